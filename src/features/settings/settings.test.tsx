import { lastSharedText, launch, screen, stored, tap } from '@testing/phone';
import { aGame, AT_FREE_LIMIT, recordsWith } from '@testing/records';

test('a new currency is applied only after saying that it relabels', async () => {
  await launch(recordsWith({ games: [aGame({ status: 'completed' })] }));
  await tap('Settings', /^Currency:/, 'EUR · Euro', /^Season starts/, 'August', 'Save');
  expect(screen.getByText(/relabeled, not converted/)).toBeOnTheScreen();
  expect(stored().settings.currency).toBe('USD');
  await tap('Change currency');
  expect(screen.getByTestId('home-earned')).toHaveTextContent('€60.00');
  expect(screen.getByText(/^Aug 1, \d+ – Jul 31/)).toBeOnTheScreen();
});

test('export goes to the share sheet, and needs no Pro', async () => {
  await launch(recordsWith({ games: [aGame({ status: 'completed' })], entitlement: AT_FREE_LIMIT }));
  await tap('Settings', 'Export CSV', /Export games/);
  expect(await lastSharedText()).toMatch(/Jefferson,Lincoln.*Completed,,60.00,60.00,0.00,60.00/);
});
