import { act, fireEvent } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { button, launch, openRow, relaunch, screen, settle, stored, tap, type } from '@testing/phone';
import { aGame, aPayment, daysFromNow, owedGames, recordsWith } from '@testing/records';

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

const remaining = () => screen.getByTestId('remaining-balance');
const balance = () => screen.getByTestId('game-balance');

test('a short payment can write off the rest, and money that comes after all is not overpaid', async () => {
  await launch(recordsWith({ games: owedGames([6000]) }));
  await tap('Games');
  await openRow();
  await tap('Add payment');
  expect(screen.queryByText('Still owed')).toBeNull();
  type('Amount', '25');
  expect(button('Still owed')).toBeSelected();
  await tap('Write off');
  expect(remaining()).toHaveTextContent('$0.00');
  await tap('Save payment');
  expect(screen.getByText('Written off')).toBeOnTheScreen();

  await tap('Add payment');
  type('Amount', '35');
  expect(screen.queryByText(/overpays/)).toBeNull();
  await tap('Save payment');
  expect(screen.getByText('$60.00 received of $60.00')).toBeOnTheScreen();
});

test('travel made with a payment is edited and deleted with it', async () => {
  await launch(recordsWith({ games: [aGame()] }));
  await openRow();
  await tap('Complete and get paid');
  type('Amount', '85');
  await tap('Travel', 'Save payment');
  expect(button(/^Travel/)).toHaveTextContent(/\+\$25.00/);

  await tap(/^Cash/);
  expect(screen.getByRole('button', { name: 'Travel', selected: true })).toBeOnTheScreen();
  type('Amount', '90');
  await tap('Save payment');
  expect(stored().adjustments).toMatchObject([{ kind: 'travel', amount: 3000 }]);
  await tap(/^Cash/, 'Delete payment');
  expect(stored().adjustments).toEqual([]);
  expect(balance()).toHaveTextContent('$60.00');
});

test('an adjustment can be added, edited and deleted on the game', async () => {
  await launch(recordsWith({ games: [aGame()] }));
  await openRow();
  await tap('Add adjustment', 'Bonus');
  type('Amount', '10');
  expect(remaining()).toHaveTextContent('$70.00');
  await tap('Save', /^Bonus/, 'Deduction', 'Save');
  expect(balance()).toHaveTextContent('$50.00');
  await tap(/^Deduction/, 'Delete adjustment');
  expect(balance()).toHaveTextContent('$60.00');
});

test('a canceled game owes nothing until it has a cancellation fee', async () => {
  await launch(recordsWith({ games: [aGame({ status: 'canceled', fee: 7000 })] }));
  await tap('Games');
  await openRow();
  await tap('Add payment');
  type('Amount', '20');
  expect(remaining()).toHaveTextContent('$0.00');
  expect(screen.queryByText(/overpays/)).toBeNull();
  await tap('Close', 'Discard');
  expect(balance()).toHaveTextContent('Not owed');

  await tap('Add cancellation fee', 'Half, $35.00', 'Save');
  expect(balance()).toHaveTextContent('$35.00');
  await tap('Add payment', 'Save payment', 'Back', 'Back');
  expect(screen.getByTestId('home-earned')).toHaveTextContent('$35.00');
  expect(screen.getByTestId('home-outstanding')).toHaveTextContent('$0.00');
});

test('the method opens on the payer’s last one, and at the field on Cash when there is none', async () => {
  const [metro, county] = [...owedGames([6000]), ...owedGames([6000], { payer: 'County' })];
  const next = ['METRO', 'Parks', ''].map((payer, day) => aGame({ payer, startAt: daysFromNow(day + 1) }));
  const payments = [
    aPayment(metro, 6000, { method: 'payroll' }),
    aPayment(county, 6000, { method: 'check' }),
  ];
  await launch(recordsWith({ games: [metro, county, ...next], payments }));
  for (const [index, method] of ['Payroll', 'Cash', 'Cash'].entries()) {
    await openRow('game-row', index);
    await tap('Complete and get paid');
    expect(button(method)).toBeSelected();
    await tap('Close', 'Back');
  }
});

test.each([
  ['its X', () => fireEvent.press(button('Close'))],
  ['Back', () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose')],
  ['a drag', () => fireEvent(screen.getByTestId('sheet-handle'), 'responderGrant')],
])('a sheet with a typed amount asks before %s closes it', async (_way, close) => {
  await launch(recordsWith({ games: [aGame()] }));
  await openRow();
  await tap('Add payment');
  type('Amount', '25');
  close();
  await settle();
  await tap('Keep editing');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('25');
  close();
  await tap('Discard');
  expect(screen.queryByLabelText('Amount')).toBeNull();
  expect(stored().payments).toEqual([]);
});

test('a sheet takes no tap until the tap that opened it can no longer be half of a double tap', async () => {
  await launch(recordsWith({ games: [aGame()] }));
  await openRow();
  fireEvent.press(button('Add payment'), { nativeEvent: { pageX: 100, pageY: 800 } });
  await act(() => jest.advanceTimersByTimeAsync(350));
  await tap('Save payment');
  expect(stored().payments).toEqual([]);
  await tap('Save payment');
  expect(stored().payments).toHaveLength(1);
});
