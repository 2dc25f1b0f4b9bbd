import { button, launch, press, screen, settle, stored, tap, type } from '@testing/phone';
import { aGame, aPayment, aReview, aTrip, daysFromNow, PRO, recordsWith } from '@testing/records';

const past = (homeTeam, changes) => aGame({ homeTeam, startAt: daysFromNow(-2), ...changes });
const tickRow = (name) => press(screen.getByRole('checkbox', { name }));
const statuses = () => stored().games.map(({ status }) => status);

test('Mark played is one change with one Undo, and names the games that it skipped', async () => {
  const records = recordsWith({
    games: [
      past('Owls'),
      past('Bears', { status: 'suspended' }),
      past('Foxes', { status: 'canceled' }),
      past('Herons', { startAt: daysFromNow(3) }),
    ],
  });
  await launch(records);
  await tap('Games', 'Select');
  expect(button('Mark played')).toBeDisabled();
  await tap('Select all', 'Mark played');
  expect(statuses()).toEqual(['completed', 'completed', 'canceled', 'scheduled']);
  expect(stored().entitlement.freeGamesUsed).toBe(2);
  expect(
    screen.getByText(
      '2 games marked played. Skipped 1 canceled: Foxes vs Lincoln. Skipped 1 not started yet: Herons vs Lincoln.',
    ),
  ).toBeOnTheScreen();
  await tap('Undo');
  expect(stored()).toEqual(records);
});

test('when every ticked game is skipped, it says why and keeps the ticks', async () => {
  await launch(recordsWith({ games: [past('Owls', { status: 'postponed' })] }));
  await tap('Games', 'Select', 'Select all', 'Mark played');
  expect(screen.getByText('Nothing changed. Skipped 1 postponed: Owls vs Lincoln.')).toBeOnTheScreen();
  expect(screen.getByText('1 selected')).toBeOnTheScreen();
});

test('too few free games open the Paywall: dismissing changes nothing, buying completes them all', async () => {
  const records = recordsWith({
    games: [past('Owls'), past('Bears')],
    entitlement: { ...recordsWith().entitlement, freeGamesUsed: 4 },
  });
  await launch(records);
  await tap('Games', 'Select', 'Select all', 'Mark played', 'Not now');
  expect(stored().games).toEqual(records.games);
  await tap('Mark played', /^Yearly/);
  expect(statuses()).toEqual(['completed', 'completed']);
});

test('Select all takes the filtered list, and a ticked game that a filter hides is left alone', async () => {
  await launch(recordsWith({ games: [past('Owls'), past('Bears'), past('Bearcats')], entitlement: PRO }));
  await tap('Games', 'Select');
  await tickRow(/Owls/);
  type('Search games', 'bear');
  await settle();
  expect(screen.getByText('0 selected')).toBeOnTheScreen();
  await tap('Select all');
  await tickRow(/Bearcats/);
  await tap('Mark played');
  expect(statuses()).toEqual(['scheduled', 'completed', 'scheduled']);
});

test('Set fee and payer leaves a blank field as it is, and refuses a bad or empty form', async () => {
  const games = [past('Owls', { payer: 'Metro' }), past('Bears', { fee: 0 })];
  await launch(recordsWith({ games, payments: [aPayment(games[0], 6000)] }));
  await tap('Games', 'Select', 'Select all', 'Set fee and payer', 'Save');
  expect(screen.getByText('Enter a fee, a payer or both.')).toBeOnTheScreen();
  type('Fee', '7.555');
  await tap('Save');
  expect(screen.getByText(/at most 2 decimals/)).toBeOnTheScreen();
  type('Fee', '75');
  expect(screen.getByText('This replaces the fee of 1 game, 1 with payments.')).toBeOnTheScreen();
  await tap('Save');
  expect(stored().games).toMatchObject([
    { fee: 7500, payer: 'Metro' },
    { fee: 7500, payer: '' },
  ]);

  await tap('Select', 'Select all', 'Set fee and payer', 'The home team', 'Save');
  expect(stored().games).toMatchObject([
    { fee: 7500, payer: 'Owls' },
    { fee: 7500, payer: 'Bears' },
  ]);
  await tap('Undo');
  expect(stored().games).toMatchObject([{ payer: 'Metro' }, { payer: '' }]);
});

test('Delete says what goes with the games, and one Undo brings it all back', async () => {
  const games = [past('Owls', { status: 'completed' }), past('Bears'), past('Foxes')];
  const records = recordsWith({
    games,
    payments: [aPayment(games[0], 2500)],
    mileage: [aTrip({ gameId: games[1].id })],
    reviews: [aReview(games[0])],
  });
  await launch(records);
  await tap('Games', 'Select');
  await tickRow(/Owls/);
  await tickRow(/Bears/);
  await tap('Delete');
  expect(screen.getByText(/\$35.00 still owed, \$25.00 in payments, 1 trip, 1 review/)).toBeOnTheScreen();
  await tap('Delete');
  expect(stored()).toMatchObject({ games: [games[2]], payments: [], mileage: [], reviews: [] });
  await tap('Undo');
  expect(stored()).toEqual(records);
});

test('Record payment pays and completes the ticked games of several payers, and names the rest', async () => {
  const games = [
    past('Owls', { payer: 'Metro' }),
    past('Bears', { payer: 'County', status: 'completed' }),
    past('Foxes', { fee: 0 }),
    past('Herons', { status: 'completed' }),
  ];
  const records = recordsWith({ games, payments: [aPayment(games[3], 6000)] });
  await launch(records);
  await tap('Games', 'Select', 'Select all', 'Record payment', 'Cancel');
  expect(screen.getByText('4 selected')).toBeOnTheScreen();
  await tap('Record payment');
  expect(
    screen.getByText(
      '2 games to pay. Skipped 1 with no fee: Foxes vs Lincoln. Skipped 1 with nothing left to pay: Herons vs Lincoln.',
    ),
  ).toBeOnTheScreen();
  await tap('Save payment');
  expect(stored().payments.map(({ amount }) => amount)).toEqual([6000, 6000, 6000]);
  expect(statuses()).toEqual(['completed', 'completed', 'scheduled', 'completed']);
  expect(screen.queryByText(/selected$/)).toBeNull();
  await tap('Undo');
  expect(stored()).toEqual(records);
});
