import { launch, screen, stored, tap } from '@testing/phone';
import { aGame, recordsWith } from '@testing/records';

test('a new currency is applied only after saying that it relabels', async () => {
  await launch(recordsWith({ games: [aGame({ status: 'completed' })] }));
  await tap('Settings', /^Currency:/, 'EUR · Euro', /^Season starts/, 'August', 'Save');
  expect(screen.getByText(/relabeled, not converted/)).toBeOnTheScreen();
  expect(stored().settings.currency).toBe('USD');
  await tap('Change currency');
  expect(screen.getByTestId('home-earned')).toHaveTextContent('€60.00');
  expect(screen.getByText(/^Aug 1, \d+ – Jul 31/)).toBeOnTheScreen();
});
