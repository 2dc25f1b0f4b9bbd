import { fireEvent } from '@testing-library/react-native';
import { button, launch, openRow, relaunch, screen, settle, stored, tap, type } from '@testing/phone';
import { aGame, aPayment, daysFromNow, recordsWith } from '@testing/records';

test.each(['scheduled', 'completed'])('acceptance 3 and 4: a %s game is paid in parts', async (status) => {
  await launch(recordsWith({ games: [aGame({ status })] }));
  await tap('Games');
  await openRow();
  await tap('Add payment');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('60.00');
  type('Amount', '25');
  expect(screen.getByTestId('remaining-balance')).toHaveTextContent('$35.00');
  await tap('Check', 'Save payment');
  expect(screen.getByTestId('game-balance')).toHaveTextContent('$35.00');

  await relaunch();
  await tap('Money');
  expect(screen.getByTestId('money-outstanding')).toHaveTextContent('$35.00');
  await openRow();
  await tap('Add payment');
  expect(button('Check')).toBeSelected();
  await tap('Save payment');
  expect(screen.getByText('Paid')).toBeOnTheScreen();
  await tap('Back');
  expect(screen.getByTestId('money-outstanding')).toHaveTextContent('$0.00');
  expect(screen.getByTestId('money-paid')).toHaveTextContent('$60.00');
  expect(screen.queryByTestId('game-row')).toBeNull();
});

test('a zero payment is refused, an overpayment warns, and a double tap makes one record', async () => {
  await launch(recordsWith({ games: [aGame()] }));
  await openRow();
  await tap('Add payment');
  type('Amount', '0');
  await tap('Save payment');
  expect(screen.getByText('Enter an amount above zero.')).toBeOnTheScreen();

  type('Amount', '80');
  expect(screen.getByText(/overpays by \$20.00/)).toBeOnTheScreen();
  const save = button('Save payment');
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();
  expect(stored().payments.map(({ amount }) => amount)).toEqual([8000]);

  await tap('Undo');
  expect(stored().payments).toEqual([]);
});

test('a payment can be edited, and deleted with Undo', async () => {
  const game = aGame();
  await launch(recordsWith({ games: [game], payments: [aPayment(game, 2500)] }));
  await openRow();
  await tap(/Cash/);
  type('Amount', '30');
  await tap('Save payment');
  expect(screen.getByTestId('game-balance')).toHaveTextContent('$30.00');
  await tap(/Cash/, 'Delete payment');
  expect(screen.getByTestId('game-balance')).toHaveTextContent('$60.00');
  await tap('Undo');
  expect(screen.getByTestId('game-balance')).toHaveTextContent('$30.00');
});

test('a $500 check for nine $60 games leaves $40, and deleting it restores $540', async () => {
  const games = Array.from({ length: 9 }, (_, index) =>
    aGame({ status: 'completed', payer: 'Metro', startAt: daysFromNow(-index / 1e5) }),
  );
  await launch(recordsWith({ games }));
  await tap('Money');
  await openRow('payer-row');
  await tap('Record payment');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('540.00');
  type('Amount', '500');
  await tap('Check', 'Save payment', 'Back');
  expect(screen.getByTestId('money-outstanding')).toHaveTextContent('$40.00');
  expect(stored().payments.at(-1)).toMatchObject({ gameId: games[0].id, amount: 2000 });

  await tap('Payments received', /Check · Metro/, 'Delete check', 'Back');
  expect(screen.getByTestId('money-outstanding')).toHaveTextContent('$540.00');
});
