import { lastSharedText, launch, screen, stored, tap, type } from '@testing/phone';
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

test('Onboarding asks when the season starts, with January as the default', async () => {
  await launch();
  await tap('Soccer', 'Season starts in: January', 'August', 'Get started');
  expect(stored().settings.seasonStartMonth).toBe(8);
  expect(screen.getByText(/^Aug 1, \d+ – Jul 31/)).toBeOnTheScreen();
});

test.each([
  ['70', 'Use 0.70', 70],
  ['72.5', 'Use 0.725', 72.5],
  ['12', 'Keep 12.00', 1200],
])('in Onboarding, a rate of %s asks whether cents were meant: %s', async (typed, answer, rateCents) => {
  await launch();
  expect(screen.getByText('USD per mile')).toBeOnTheScreen();
  type('Mileage rate', typed);
  await tap('Soccer', 'Get started');
  expect(screen.getByText(`Did you mean ${typed} cents?`)).toBeOnTheScreen();
  await tap(answer);
  expect(stored().settings.mileageRateCents).toBe(rateCents);
});

test('Settings asks about a rate above 5.00 only when it is newly typed', async () => {
  await launch(recordsWith());
  await tap('Settings');
  type('Mileage rate', '5');
  await tap('Save', 'Settings');
  type('Mileage rate', '5.01');
  await tap('Save', 'Close');
  expect(stored().settings.mileageRateCents).toBe(500);
  await tap('Save', 'Keep 5.01', 'Settings', 'Baseball', 'Save');
  expect(stored().settings).toMatchObject({ mileageRateCents: 501, defaultSports: ['soccer', 'baseball'] });
});
