import { AccessibilityInfo } from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import { launch, openRow, screen, tap, type } from '@testing/phone';
import { aGame, recordsWith } from '@testing/records';

test('a sheet keeps still under reduced motion, and a tap outside cannot lose typed text', async () => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  await launch(recordsWith({ games: [aGame()] }));
  await openRow();
  await tap('Add payment');
  const sheet = () => screen.UNSAFE_getByType(RBSheet).props;
  expect(sheet()).toMatchObject({
    openDuration: 0,
    closeDuration: 0,
    closeOnPressMask: true,
    closeOnPressBack: true,
  });
  type('Amount', '25');
  expect(sheet().closeOnPressMask).toBe(false);
});
