import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { moveDeviceTo } from '@testing/deviceZone';
import { localMoment } from '@/domain/calendar';
import { formatTime } from '@/shared/utils/formatDate';
import { refreshToday } from '@/state/today';
import { inCurrentZone } from './inCurrentZone';

afterEach(() => jest.restoreAllMocks());

function arriveIn(zone) {
  moveDeviceTo(zone);
  act(refreshToday);
}

function Kickoff({ name }) {
  const [time] = useState(() => formatTime(Date.parse('2027-04-10T23:00Z')));
  return <Text>{`${name} ${time}`}</Text>;
}

test('a time entered after a change of zone shows as it was entered', () => {
  arriveIn('America/Los_Angeles');
  expect(formatTime(localMoment('2027-04-10', '19:00'))).toMatch(/^7:00\sPM$/);
  moveDeviceTo('America/New_York');
  const start = localMoment('2027-04-10', '19:00');
  expect(start.toISOString()).toBe('2027-04-10T23:00:00.000Z');
  expect(formatTime(start)).toMatch(/^7:00\sPM$/);
});

test('a change of zone draws a screen anew, and leaves a form as it is', () => {
  const screenNamed = (name) => inCurrentZone({ route: { name }, children: <Kickoff name={name} /> });
  arriveIn('America/Los_Angeles');
  render(
    <>
      {screenNamed('Home')}
      {screenNamed('GameEditor')}
    </>,
  );
  arriveIn('America/New_York');
  expect(screen.getByText(/Home 7:00/)).toBeOnTheScreen();
  expect(screen.getByText(/GameEditor 4:00/)).toBeOnTheScreen();
});
