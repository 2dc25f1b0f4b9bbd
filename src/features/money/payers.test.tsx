import { Share } from 'react-native';
import { launch, openRow, screen, stored, tap, tick, type } from '@testing/phone';
import { aPayment, owedGames, recordsWith } from '@testing/records';

async function openPayer(records) {
  await launch(recordsWith(records));
  await tap('Money');
  await openRow('payer-row');
}

test('chosen games are written off, and Money shows the step', async () => {
  await openPayer({ games: owedGames([6000, 4500, 3000]) });
  await tap('Write off');
  await tick('Team 1 vs Lincoln');
  await tap('Write off', 'Back');
  expect(screen.getByTestId('money-outstanding')).toHaveTextContent('$60.00');
  expect(screen.getByTestId('money-earned')).toHaveTextContent('$60.00');
  expect(screen.getByText('− Written off')).toBeOnTheScreen();
  await tap('Undo');
  expect(screen.getByTestId('money-outstanding')).toHaveTextContent('$135.00');
});

test('renaming merges two payers, and the page follows an Undo back', async () => {
  const games = [
    ...owedGames([9000], { payer: 'Jefferson HS' }),
    ...owedGames([6000], { payer: 'Jefferson High School' }),
  ];
  await openPayer({ games });
  await tap('Rename');
  type('Name', ' ');
  await tap('Save');
  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  await tap('Jefferson High School');
  expect(screen.getByText(/merges it with Jefferson High School, which has 1 game/)).toBeOnTheScreen();
  await tap('Save');
  expect(screen.getByText('$150.00')).toBeOnTheScreen();
  expect(stored().games.map(({ payer }) => payer)).toEqual(Array(2).fill('Jefferson High School'));
  await tap('Undo');
  expect(screen.getByRole('heading', { name: 'Jefferson HS' })).toBeOnTheScreen();
});

test('a reminder hands the dates, games and total to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  const games = owedGames([6000, 4500], { startAt: new Date(2026, 10, 3, 19).toISOString() });
  await openPayer({ games, payments: [aPayment(games[1], 2000)] });
  await tap('Send reminder');
  expect(share.mock.lastCall[0].message.replace(/\u202f/g, ' ').split('\n')).toEqual([
    'Hello. My records show 2 games still unpaid by Metro:',
    '',
    'Nov 3, 2026, 7:00 PM: Team 1 vs Lincoln, $60.00',
    'Nov 3, 2026, 7:00 PM: Team 2 vs Lincoln, $25.00 ($20.00 received)',
    '',
    'Total: $85.00',
    'Thank you.',
  ]);
});

test('a payer with only unmarked games is listed apart, and a paid-up one stays reachable', async () => {
  const [paid] = owedGames([6000], { payer: 'County' });
  await launch(
    recordsWith({
      games: [paid, ...owedGames([4500], { status: 'scheduled' })],
      payments: [aPayment(paid, 6000)],
    }),
  );
  await tap('Money');
  expect(screen.getByText('Nobody owes you anything.')).toBeOnTheScreen();
  expect(screen.getByTestId('payer-row')).toHaveTextContent(/Metro.*1 game not marked played, for \$45.00/);
  await openRow('payer-row');
  expect(screen.getByText('Nothing owed yet')).toBeOnTheScreen();
  await tap('Back', 'Paid-up payers');
  await openRow('payer-row');
  expect(screen.getByTestId('receipt-row')).toHaveTextContent(/Cash · County\$60.00/);
});
