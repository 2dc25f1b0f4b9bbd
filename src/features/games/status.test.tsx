import { launch, openRow, pickDate, relaunch, screen, stored, tap } from '@testing/phone';
import { aGame, anAdjustment, recordsWith } from '@testing/records';

const FIRST_START = new Date(2027, 2, 1, 18, 30).toISOString();
const MAKE_UP_START = new Date(2027, 2, 20, 18, 30).toISOString();

async function open(records) {
  await launch(records);
  await tap('Games');
  await openRow();
}

test('a slip onto Postponed can be undone', async () => {
  const records = recordsWith({ games: [aGame()] });
  await open(records);
  await tap('Change status', /^Postponed/);
  expect(stored().games[0].status).toBe('postponed');
  expect(screen.getByRole('alert', { name: 'Game marked postponed' })).toBeOnTheScreen();
  await tap('Undo');
  expect(stored()).toEqual(records);
});

test.each([
  ['status sheet', ['Change status', /It was not postponed/]],
  ['editor', ['Edit', 'Scheduled', 'Save', 'It was not postponed', 'Save']],
])('later, the %s takes the slip back and keeps the real date', async (_, taps) => {
  await open(recordsWith({ games: [aGame({ startAt: FIRST_START })] }));
  await tap('Change status', /^Postponed/);
  await relaunch();
  await tap('Games');
  await openRow();
  await tap(...taps);
  expect(stored().games).toMatchObject([{ status: 'scheduled', startAt: FIRST_START, postponedFrom: null }]);
});

test.each([
  ['status sheet', ['Change status', /^Scheduled/]],
  ['editor', ['Edit', 'Scheduled', 'Save']],
])('with the make-up date saved, the %s accepts Scheduled', async (_, taps) => {
  await open(recordsWith({ games: [aGame({ startAt: FIRST_START })] }));
  await tap('Change status', /^Postponed/, 'Edit');
  await pickDate(new Date(2027, 2, 20, 12));
  await tap('Save');
  expect(stored().games).toMatchObject([{ status: 'postponed', startAt: MAKE_UP_START }]);
  await tap(...taps);
  expect(stored().games).toMatchObject([{ status: 'scheduled', startAt: MAKE_UP_START }]);
});

test('undoing a new game closes its screen', async () => {
  await launch(recordsWith());
  await tap('Games', 'Add game', 'Save', 'Undo');
  expect(screen.queryByText('Not found')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Games' })).toBeOnTheScreen();
  expect(stored().games).toEqual([]);
});

test('undoing a completion gives the free game back', async () => {
  const entitlement = { ...recordsWith().entitlement, freeGamesUsed: 4 };
  await open(recordsWith({ games: [aGame()], entitlement }));
  await tap('Change status', /^Completed/);
  expect(stored().entitlement.freeGamesUsed).toBe(5);
  await tap('Undo', 'Back', 'Back');
  expect(screen.getByText('4 of 5 free games used')).toBeOnTheScreen();
});

test.each([
  ['status sheet', ['Change status', /^Scheduled/]],
  ['editor', ['Edit', 'Scheduled', 'Save']],
])('the %s says first that a canceled game will lose its cancellation fee', async (_, taps) => {
  const game = aGame({ status: 'canceled' });
  await open(recordsWith({ games: [game], adjustments: [anAdjustment(game, 'cancellation_fee', 3500)] }));
  await tap(...taps);
  expect(screen.getByText(/removes its \$35.00 cancellation fee/)).toBeOnTheScreen();
  expect(stored().adjustments).toHaveLength(1);
  await tap('Mark scheduled');
  expect(stored()).toMatchObject({ games: [{ status: 'scheduled' }], adjustments: [] });
});
