import { fireEvent } from '@testing-library/react-native';
import {
  button,
  launch,
  openRow,
  pickDate,
  relaunch,
  screen,
  settle,
  stored,
  tap,
  type,
} from '@testing/phone';
import { aGame, anExpense, aPayment, aReview, aTrip, daysFromNow, recordsWith } from '@testing/records';

test('acceptance 1: a fresh install has no games and 0 of 5 free games used', async () => {
  await launch();
  await tap('Get started');
  expect(screen.getByText('Choose at least one sport.')).toBeOnTheScreen();
  await tap('Soccer', 'Get started');
  expect(screen.getByText('0 of 5 free games used')).toBeOnTheScreen();
  await tap('Games');
  expect(screen.getByText(/Add a game, or import/)).toBeOnTheScreen();
});

test('acceptance 2: the sport sets the positions and clears the earlier one', async () => {
  await launch(recordsWith());
  await tap('Add game', 'Volleyball', 'Libero Tracker', 'Wrestling');
  expect(screen.queryByText('Libero Tracker')).toBeNull();
  expect(button('Assistant Referee')).not.toBeSelected();
  await tap('Save');
  expect(stored().games).toMatchObject([{ sport: 'wrestling', positionId: '' }]);
});

test('a bad fee keeps the draft, a double tap saves one game, and it is there after a restart', async () => {
  await launch(recordsWith());
  await tap('Add your first game');
  type('Home team', 'Jefferson');
  for (const [fee, reason] of [
    ['abc', /digits only/],
    ['-5', /negative/],
    ['100,000.01', /most allowed/],
  ]) {
    type('Fee', fee);
    await tap('Save');
    expect(screen.getByText(reason)).toBeOnTheScreen();
  }
  type('Fee', '64.35');
  await tap('Completed');
  const save = button('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(stored().games).toMatchObject([{ homeTeam: 'Jefferson', fee: 6435 }]);

  await relaunch();
  expect(screen.getByTestId('home-outstanding')).toHaveTextContent('$64.35');
  expect(screen.getByText('1 of 5 free games used')).toBeOnTheScreen();
});

test('leaving a changed editor asks first', async () => {
  await launch(recordsWith());
  await tap('Add game');
  type('Away team', 'Lincoln');
  await tap('Cancel', 'Keep editing');
  expect(screen.getByLabelText('Away team')).toHaveDisplayValue('Lincoln');
  await tap('Back', 'Discard');
  expect(screen.queryByLabelText('Away team')).toBeNull();
  expect(stored().games).toEqual([]);
});

test('a postponed game is scheduled again only with a new date', async () => {
  await launch(
    recordsWith({
      games: [aGame({ status: 'postponed', startAt: new Date(2027, 2, 1, 18, 30).toISOString() })],
    }),
  );
  await tap('Games');
  await openRow();
  await tap('Change status', /Still to be played/, 'Save');
  expect(screen.getByText('A postponed game needs a new date.')).toBeOnTheScreen();
  await pickDate(new Date(2027, 2, 20, 12));
  await tap('Save');
  expect(stored().games).toMatchObject([
    { status: 'scheduled', startAt: new Date(2027, 2, 20, 18, 30).toISOString() },
  ]);
});

test('reopening a completed game warns that earnings fall', async () => {
  await launch(recordsWith({ games: [aGame({ status: 'completed' })] }));
  await tap('Games');
  await openRow();
  await tap('Change status', 'Open the editor', 'Scheduled', 'Save');
  expect(screen.getByText(/takes \$60.00 off/)).toBeOnTheScreen();
  expect(stored().games[0].status).toBe('completed');
  await tap('Mark scheduled');
  expect(stored().games[0].status).toBe('scheduled');
});

test('Add another copies the terms, moves the time on, and leaves the money behind', async () => {
  const terms = {
    sport: 'baseball',
    location: 'Field 3',
    assignmentLevel: 'JV',
    positionId: 'baseball_plate',
    payer: 'Metro',
    fee: 4500,
  };
  const game = aGame({ ...terms, status: 'completed', notes: 'Gate 2' });
  await launch(recordsWith({ games: [game], payments: [aPayment(game, 4500)] }));
  await tap('Games');
  await openRow();
  await tap('Add another', 'Save');
  const startAt = new Date(Date.parse(game.startAt) + 2 * 3_600_000).toISOString();
  expect(stored().games[1]).toMatchObject({
    ...terms,
    startAt,
    status: 'scheduled',
    homeTeam: '',
    notes: '',
    countsTowardFree: false,
  });
  expect(screen.getByTestId('game-balance')).toHaveTextContent('$45.00');
});

test('search and the Unpaid chip narrow the list', async () => {
  const games = [
    aGame({ location: 'Peña Park' }),
    aGame({ status: 'completed', payer: 'Metro' }),
    aGame({ startAt: daysFromNow(9) }),
  ];
  await launch(recordsWith({ games }));
  await tap('Games');
  type('Search games', 'PENA jeff');
  expect(screen.getAllByTestId('game-row')).toHaveLength(1);
  await tap('Unpaid');
  expect(screen.getByText('No games match')).toBeOnTheScreen();
  type('Search games', '');
  expect(screen.getByTestId('game-row')).toHaveTextContent(/Metro/);
  expect(screen.getAllByText('$60.00 outstanding')[0]).toBeOnTheScreen();
});

test('acceptance 11: deleting a game takes its payment, mileage and review, and Undo brings them back', async () => {
  const game = aGame({ status: 'completed' });
  const links = { gameId: game.id };
  const records = recordsWith({
    games: [game],
    payments: [aPayment(game, 2500)],
    mileage: [aTrip(links)],
    reviews: [aReview(game)],
    expenses: [anExpense(links)],
  });
  await launch(records);
  await tap('Games');
  await openRow();
  await tap('Delete game');
  expect(screen.getByText(/\$25.00 in 1 payment, 25 miles, your review/)).toBeOnTheScreen();
  await tap('Delete', 'Back');
  expect(stored()).toMatchObject({
    games: [],
    payments: [],
    mileage: [],
    reviews: [],
    expenses: [{ gameId: null }],
  });
  expect(screen.getByTestId('home-earned')).toHaveTextContent('$0.00');
  await tap('Undo');
  expect(stored()).toEqual(records);
});
