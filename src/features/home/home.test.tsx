import { fireEvent } from '@testing-library/react-native';
import { button, launch, screen, settle, stored, tap, type } from '@testing/phone';
import { aGame, AT_FREE_LIMIT, daysFromNow, recordsWith } from '@testing/records';

const ATTENTION = /^Needs attention/;
const daysAgo = (days, changes) => aGame({ startAt: daysFromNow(-days), ...changes });

test('a past game is marked played and given its fee on its own row', async () => {
  await launch(recordsWith({ games: [daysAgo(2, { fee: 0 })] }));
  await tap(ATTENTION);
  expect(screen.getByTestId('game-row')).toHaveTextContent(/\d:\d\d\s[AP]M/);
  await tap('Played');
  type('Fee', 'sixty');
  await tap('Save');
  expect(screen.getByText(/digits only/)).toBeOnTheScreen();
  await tap('Back', 'Keep editing');
  type('Fee', '64.35');
  fireEvent(screen.getByLabelText('Fee'), 'submitEditing');
  await settle();
  expect(screen.getByText('All caught up')).toBeOnTheScreen();
  await tap('Back');
  expect(screen.getByTestId('home-outstanding')).toHaveTextContent('$64.35');
  expect(screen.queryByText(ATTENTION)).toBeNull();
});

test('Mark all played takes only the past scheduled games, with one Undo', async () => {
  const records = recordsWith({
    games: [daysAgo(2), daysAgo(3), daysAgo(40, { status: 'postponed' }), daysAgo(-2)],
  });
  await launch(records);
  await tap(ATTENTION, 'Mark all played');
  expect(stored().games.map(({ status }) => status)).toEqual([
    'completed',
    'completed',
    'postponed',
    'scheduled',
  ]);
  await tap('Undo');
  expect(stored()).toEqual(records);
});

test('at the free limit, Mark all played opens the Paywall and changes nothing', async () => {
  const records = recordsWith({ games: [daysAgo(2)], entitlement: AT_FREE_LIMIT });
  await launch(records);
  await tap(ATTENTION, 'Mark all played', 'Not now');
  expect(stored().games).toEqual(records.games);
});

test('a game postponed for over 14 days needs attention, and is settled from its row', async () => {
  const postponed = { status: 'postponed' };
  await launch(recordsWith({ games: [daysAgo(16, postponed), daysAgo(13, postponed)] }));
  expect(button(ATTENTION)).toHaveTextContent(/1 game/);
  await tap(ATTENTION, 'Change status', /^Canceled/);
  expect(stored().games.map(({ status }) => status)).toEqual(['canceled', 'postponed']);
});

test.each([
  [{ location: 'Jefferson Gym', payer: 'Jefferson' }, 'Jefferson Gym'],
  [{ location: 'Jefferson', payer: 'jefferson', assignmentLevel: 'JV' }, 'JV'],
  [{ location: 'Quill Park, Field 2', payer: 'Quill Park' }, 'Quill Park, Field 2'],
  [{ location: 'Field 3', payer: 'Metro', assignmentLevel: 'JV' }, 'JV · Field 3 · Metro'],
])('the row of %j repeats no name: %s', async (changes, details) => {
  await launch(recordsWith({ games: [aGame(changes)] }));
  expect(screen.getByText(details)).toBeOnTheScreen();
});
