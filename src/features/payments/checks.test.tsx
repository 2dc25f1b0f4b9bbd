import { button, launch, openRow, screen, stored, tap, tick, type } from '@testing/phone';
import {
  aGame,
  anAdjustment,
  aPayment,
  AT_FREE_LIMIT,
  daysFromNow,
  owedGames,
  recordsWith,
} from '@testing/records';

const CHECK = { batchId: 'check', method: 'check' };
const remaining = () => screen.getByTestId('remaining-balance');
const amountsOf = (name) => stored()[name].map(({ amount }) => amount);

async function recordPayment() {
  await tap('Money');
  await openRow('payer-row');
  await tap('Record payment');
}

async function openCheck() {
  await tap('Money', 'Payments received');
  await openRow('receipt-row');
}

test('$450 typed for a $500 check is corrected, and deleting the check restores $540', async () => {
  await launch(recordsWith({ games: owedGames(Array(9).fill(6000)) }));
  await recordPayment();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('540.00');
  type('Amount', '450');
  await tap('Check', 'Save payment', 'Back', 'Payments received', /Check · Metro/, 'Edit');
  expect(remaining()).toHaveTextContent('$90.00');
  type('Amount', '500');
  expect(remaining()).toHaveTextContent('$40.00');
  await tap('Save payment');
  expect(amountsOf('payments')).toEqual([...Array(8).fill(6000), 2000]);

  await tap('Delete check', 'Back');
  expect(screen.getByTestId('money-outstanding')).toHaveTextContent('$540.00');
});

test('a net deposit reopens with its choice, and draws in the next game as it grows', async () => {
  await launch(recordsWith({ games: owedGames(Array(3).fill(7500)) }));
  await recordPayment();
  await tick('Team 1 vs Lincoln');
  type('Amount', '138');
  await tap('Deduction', 'Save payment');
  expect(amountsOf('adjustments')).toEqual([600, 600]);

  await openRow('receipt-row');
  await tap('Edit');
  expect(button('Deduction')).toBeSelected();
  expect(screen.getByRole('checkbox', { name: 'Team 1 vs Lincoln' })).not.toBeChecked();
  type('Amount', '207');
  await tap('Save payment');
  expect([amountsOf('payments'), amountsOf('adjustments')]).toEqual([
    Array(3).fill(6900),
    Array(3).fill(600),
  ]);
});

test('a new note moves no cent, and a new amount keeps the shares that were typed', async () => {
  const games = owedGames([6000, 6000, 6000]);
  const payments = [1000, 6000, 500].map((amount, index) => aPayment(games[index], amount, CHECK));
  const adjustments = [anAdjustment(games[2], 'bonus', 123, payments[2].id)];
  await launch(recordsWith({ games, payments, adjustments }));
  await openCheck();
  await tap('Edit');
  type('Note', '1042');
  await tap('Save payment');
  expect(stored()).toMatchObject({
    payments: payments.map((share) => ({ ...share, note: '1042' })),
    adjustments,
  });
  await tap('Edit');
  type('Amount', '100');
  await tap('Save payment');
  expect(amountsOf('payments')).toEqual([1000, 6000, 3000]);
});

test('a check pays and completes a game that was never marked, and leaves future games out', async () => {
  const unmarked = aGame({ id: 'constructor', payer: 'Metro', startAt: daysFromNow(-2) });
  const future = aGame({ payer: 'Metro', homeTeam: 'Later', startAt: daysFromNow(9) });
  await launch(recordsWith({ games: [unmarked, future, ...owedGames([6000, 6000])] }));
  await recordPayment();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('180.00');
  expect(screen.getByText(/also completes 1 game/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Later vs Lincoln' })).not.toBeChecked();
  expect(remaining()).toHaveTextContent('$0.00');
  await tap('Save payment');
  expect(stored().games.map(({ status }) => status)).toEqual([
    'completed',
    'scheduled',
    'completed',
    'completed',
  ]);
});

test('past the free limit such a check opens the Paywall, and leaving that keeps the draft', async () => {
  await launch(
    recordsWith({ games: owedGames([6000, 6000], { status: 'scheduled' }), entitlement: AT_FREE_LIMIT }),
  );
  await recordPayment();
  type('Note', '1042');
  await tap('Save payment');
  expect(screen.getByTestId('paywall')).toHaveTextContent(/would complete 2 games/);
  await tap('Back');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('1042');
  expect(stored().payments).toEqual([]);
  await tap('Save payment', /^Monthly/);
  expect(stored()).toMatchObject({
    games: Array(2).fill({ status: 'completed' }),
    payments: Array(2).fill({ note: '1042' }),
  });
});

describe('with a $120 check for two games', () => {
  const games = owedGames([6000, 6000]);
  const records = recordsWith({ games, payments: games.map((game) => aPayment(game, 6000, CHECK)) });

  test('deleting a game names the check and its new total, and offers to edit it first', async () => {
    await launch(records);
    await tap('Games');
    await openRow();
    await tap('Delete game');
    expect(screen.getByText(/The \$120.00 check of .* becomes \$60.00/)).toBeOnTheScreen();
    await tap('Edit the check first');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('120.00');
    expect(stored().games).toHaveLength(2);
  });

  test('deleting selected games says so too', async () => {
    await launch(records);
    await tap('Games', 'Select');
    await openRow();
    await tap('Delete');
    expect(screen.getByText(/The \$120.00 check of .* becomes \$60.00/)).toBeOnTheScreen();
  });

  test('deleting the whole check from one of its games ends on Payments received', async () => {
    await launch(records);
    await openCheck();
    await openRow();
    await tap('Delete whole check');
    expect(screen.getByTestId('received-total')).toHaveTextContent('$0.00');
  });
});
