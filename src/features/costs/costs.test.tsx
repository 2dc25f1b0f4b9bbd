import { button, launch, openRow, pickDate, screen, stored, tap, tick, type } from '@testing/phone';
import { aGame, anExpense, aTrip, recordsWith } from '@testing/records';
import { calendarDateOf, localMoment } from '@/domain/calendar';

test('acceptance 5: 12.5 miles round trip at $0.70 is worth $17.50', async () => {
  await launch(recordsWith());
  await tap('Mileage & Expenses', 'Add mileage', 'Save');
  expect(screen.getByText('Enter a number, like 12.5.')).toBeOnTheScreen();
  type('Miles', '12.5');
  await tick('Round trip');
  expect(screen.getByLabelText('Miles (one way)')).toHaveDisplayValue('12.5');
  await tap('Save');
  expect(screen.getByRole('button', { name: /25 miles/ })).toHaveTextContent(/\$17.50/);
});

test('a new rate prices new trips and leaves old ones alone', async () => {
  const game = aGame();
  await launch(recordsWith({ games: [game], mileage: [aTrip()] }));
  await tap('Settings');
  type('Mileage rate', '0.725');
  await tap('Save');
  await openRow();
  await tap('Add mileage');
  type('Miles', '25');
  await tap('Save');
  expect(screen.getByText('$18.13')).toBeOnTheScreen();
  await tap('Back', 'Mileage & Expenses');
  expect(screen.getByTestId('costs-mileage')).toHaveTextContent('$35.63');
  expect(stored().mileage).toMatchObject([{ rateCents: 70 }, { rateCents: 72.5, gameId: game.id }]);
});

test('an expense is added to a game, edited and deleted', async () => {
  const game = aGame();
  await launch(recordsWith({ games: [game], mileage: [aTrip()] }));
  await tap('Mileage & Expenses', 'Add expense', 'Dues', /^Game:/, /Jefferson/);
  type('Amount', '80');
  await tap('Save');
  expect(screen.getByText('$97.50')).toBeOnTheScreen();
  await tap(/Dues/);
  type('Amount', '85');
  await tap('Save');
  expect(stored().expenses).toMatchObject([{ amount: 8500, category: 'dues', gameId: game.id }]);
  await tap(/Dues/, 'Delete expense', 'Delete');
  expect(screen.getByTestId('costs-spent')).toHaveTextContent('$0.00');
});

const gameOn = (date, time, changes) => aGame({ startAt: localMoment(date, time).toISOString(), ...changes });

describe.each([
  ['mileage', 'Add mileage', 'Miles', aTrip, /25 miles/],
  ['expenses', 'Add expense', 'Amount', anExpense, /Meals/],
])('in %s', (list, add, label, anEntry, row) => {
  const november = gameOn('2024-11-14', '23:30');
  const march = gameOn('2025-03-08', '10:00', { homeTeam: 'Adams', awayTeam: '' });

  async function startEntry() {
    await launch(recordsWith({ games: [november, march] }));
    await tap('Mileage & Expenses', add);
    type(label, '10');
  }

  test('an untouched date follows the game, and the list turns to the entry and names its game', async () => {
    await startEntry();
    await tap(/^Game:/, /Adams/, /^Game:/, /Jefferson/, 'Save');
    expect(stored()[list]).toMatchObject([{ date: '2024-11-14', gameId: november.id }]);
    expect(screen.getByText('Season 2024')).toBeOnTheScreen();
    expect(button(/Nov 14, 2024/)).toHaveTextContent(/Jefferson vs Lincoln/);
  });

  test('with the game taken off again, the date is today', async () => {
    await startEntry();
    await tap(/^Game:/, /Jefferson/, /^Game:/, 'No game', 'Save');
    expect(stored()[list]).toMatchObject([{ date: calendarDateOf(Date.now()), gameId: null }]);
  });

  test('a chosen date stays, also when the entry is opened again', async () => {
    await startEntry();
    await pickDate(localMoment('2023-12-30'));
    await tap(/^Game:/, /Jefferson/, 'Save');
    await tap(/Dec 30, 2023/, /^Game:/, /Adams/, 'Save');
    expect(stored()[list]).toMatchObject([{ date: '2023-12-30', gameId: march.id }]);
  });

  test('an entry on its game’s day follows a change of game, and the list follows it and its Undo', async () => {
    const today = aGame({ homeTeam: 'Madison' });
    await launch(recordsWith({ games: [march, today], [list]: [anEntry({ gameId: today.id })] }));
    await tap(
      'Mileage & Expenses',
      list === 'mileage' ? 'Mileage' : 'Expenses',
      row,
      /^Game:/,
      /Adams/,
      'Save',
    );
    expect(button(row)).toHaveTextContent(/Adams.*Mar 8, 2025/);
    await tap('Undo');
    expect(button(row)).toHaveTextContent(/Madison/);
  });
});

test('a trip moves with its game in the editor, and back with Undo', async () => {
  const game = aGame();
  const trip = aTrip({ gameId: game.id });
  await launch(recordsWith({ games: [game], mileage: [trip] }));
  await openRow();
  await tap('Edit');
  await pickDate(localMoment('2031-05-02'));
  await tap('Save');
  expect(stored().mileage).toEqual([{ ...trip, date: '2031-05-02' }]);
  await tap('Undo');
  expect(stored().mileage).toEqual([trip]);
});

describe('a second trip to a place', () => {
  const mileage = [
    aTrip({ date: '2024-05-01', from: 'Home', to: 'st marys park', miles: 18.4, roundTrip: true }),
    aTrip({ date: '2024-04-01', to: 'St. Mary’s Park', miles: 30, roundTrip: false }),
  ];
  const records = () => recordsWith({ games: [aGame({ location: 'St. Mary’s Park' })], mileage });
  const LAST_WAY = { from: 'Home', miles: 18.4, roundTrip: true };

  test('opens from its game with the latest miles and round trip', async () => {
    await launch(records());
    await openRow();
    await tap('Add mileage');
    expect(screen.getByText('As on your last trip there.')).toBeOnTheScreen();
    await tap('Save');
    expect(stored().mileage[2]).toMatchObject(LAST_WAY);
  });

  test('gets them when the game is picked or the end is typed, and loses them with the place', async () => {
    await launch(records());
    await tap('Mileage & Expenses', 'Add mileage', /^Game:/, /Jefferson/);
    expect(screen.getByLabelText('Miles (one way)')).toHaveDisplayValue('18.4');
    type('End', 'Quill Park');
    expect(screen.getByLabelText('Miles')).toHaveDisplayValue('');
    type('End', 'St Marys Park');
    await tap('Save');
    expect(stored().mileage[2]).toMatchObject(LAST_WAY);
  });

  test('neither replaces nor doubles miles that were typed', async () => {
    await launch(records());
    await tap('Mileage & Expenses', 'Add mileage');
    type('Miles', '12.50');
    await tap(/^Game:/, /Jefferson/, 'Save');
    expect(stored().mileage[2]).toMatchObject({ miles: 12.5, roundTrip: false, to: 'St. Mary’s Park' });
  });
});

test('the picker tells apart games with no teams, and finds them by date, time and place', async () => {
  const noTeams = { homeTeam: '', awayTeam: '' };
  const games = [
    gameOn('2024-11-14', '09:00', { ...noTeams, location: 'Field 3' }),
    gameOn('2024-11-14', '11:00', { ...noTeams, location: 'Field 2' }),
    gameOn('2024-11-14', '15:00', { ...noTeams, location: 'Field 1' }),
    gameOn('2024-12-14', '11:00', { ...noTeams, location: 'Quill Park' }),
  ];
  await launch(recordsWith({ games }));
  await tap('Mileage & Expenses', 'Add expense', /^Game:/);
  expect(button(/Field 3/)).toHaveTextContent(/Nov 14, 2024 · 9:00\sAM · Field 3/);
  expect(screen.getByLabelText('Search')).toHaveProp('returnKeyType', 'search');
  const placesFor = (search) => {
    type('Search', search);
    return games
      .map(({ location }) => location)
      .filter((place) => screen.queryByText(new RegExp(`M · ${place}$`)));
  };
  expect(placesFor('field 3')).toEqual(['Field 3']);
  expect(placesFor('Nov 14')).toEqual(['Field 3', 'Field 2', 'Field 1']);
  expect(placesFor('11:00 november')).toEqual(['Field 2']);
  expect(placesFor('2024-12-14')).toEqual(['Quill Park']);
  expect(placesFor('Field 1 Dec')).toEqual([]);
});

test.each([
  ['Use 0.725', 72.5],
  ['Keep 72.50', 7250],
])('a trip’s rate of 72.5 asks whether cents were meant: %s', async (answer, rateCents) => {
  await launch(recordsWith());
  await tap('Mileage & Expenses', 'Add mileage');
  expect(screen.getByText(/USD/)).toBeOnTheScreen();
  type('Miles', '10');
  type('Rate per mile', '72.5');
  await tap('Save');
  expect(stored().mileage).toEqual([]);
  await tap(answer);
  expect(stored().mileage).toMatchObject([{ rateCents }]);
});
