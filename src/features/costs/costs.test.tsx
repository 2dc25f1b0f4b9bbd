import { launch, openRow, screen, stored, tap, tick, type } from '@testing/phone';
import { aGame, aTrip, recordsWith } from '@testing/records';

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
