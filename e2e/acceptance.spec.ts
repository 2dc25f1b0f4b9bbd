import { expect, test } from '@playwright/test';
import { button, field, marked, openApp, storedIn, tap, words } from '@testing/browser';
import { aGame, aPayment, aReview, AT_FREE_LIMIT, aTrip, recordsWith } from '@testing/records';

test('acceptance 1: a fresh install has no games and 0 of 5 free games used', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'Soccer', 'Get started');
  await expect(words(page, '0 of 5 free games used')).toBeVisible();
  await tap(page, 'Games');
  await expect(words(page, 'Add a game, or import')).toBeVisible();
});

test('acceptance 2: the sport sets the positions and clears the earlier one', async ({ page }) => {
  await openApp(page, recordsWith());
  await tap(page, 'Add game', 'Volleyball', 'Libero Tracker', 'Wrestling');
  const positions = page.getByRole('group', { name: 'Position' });
  await expect(positions.getByRole('button')).toHaveText(['Referee', 'Assistant Referee']);
  await expect(positions.getByRole('button', { pressed: true })).toHaveCount(0);
});

for (const status of ['Scheduled', 'Completed']) {
  test(`acceptance 3 and 4: a ${status} game is paid in parts, across a restart`, async ({ page }) => {
    await openApp(page, recordsWith());
    await tap(page, 'Add your first game', status);
    await field(page, 'Fee').fill('60');
    await button(page, 'Save').dblclick();
    await expect(marked(page, 'game-balance')).toHaveText('$60.00');
    await page.reload();
    await tap(page, 'Add payment');
    await field(page, 'Amount').click();
    await page.keyboard.type('25');
    await expect(marked(page, 'remaining-balance')).toHaveText('$35.00');
    await button(page, 'Save payment').dblclick();
    await expect(marked(page, 'game-balance')).toHaveText('$35.00');

    await page.goto('/');
    await tap(page, 'Money');
    await expect(marked(page, 'money-outstanding')).toHaveText('$35.00');
    await marked(page, 'game-row').click();
    await tap(page, 'Add payment', 'Save payment');
    await expect(words(page, /^Paid$/)).toBeVisible();
    await tap(page, 'Back');
    await expect(marked(page, 'money-outstanding')).toHaveText('$0.00');
    expect(await storedIn(page)).toMatchObject({
      games: [{ fee: 6000 }],
      payments: [{ amount: 2500 }, { amount: 3500 }],
    });
  });
}

test('acceptance 5: 12.5 miles round trip at $0.70 is worth $17.50', async ({ page }) => {
  await openApp(page, recordsWith());
  await tap(page, 'Mileage & Expenses', 'Add mileage');
  await field(page, 'Miles').fill('12.5');
  await field(page, 'Round trip').check();
  await tap(page, 'Save');
  await expect(button(page, /^25 miles/)).toContainText('$17.50');
});

test('acceptance 6: a sixth completion opens the Paywall; dismissing changes nothing, buying finishes it', async ({
  page,
}) => {
  await openApp(page, recordsWith({ games: [aGame()], entitlement: AT_FREE_LIMIT }));
  await marked(page, 'game-row').click();
  await tap(page, 'Change status', /^Completed/);
  await expect(marked(page, 'paywall')).toBeVisible();
  await page.goBack();
  await expect(words(page, /^Scheduled$/)).toBeVisible();

  await tap(page, 'Edit', 'Completed', 'Save', 'Not now', 'Save', /^Yearly/);
  await expect(marked(page, 'game-balance')).toBeVisible();
  await expect(words(page, /^Completed$/)).toBeVisible();
});

test('acceptance 7: a soccer review has six questions and needs every one rated', async ({ page }) => {
  await openApp(page, recordsWith({ games: [aGame({ status: 'completed' })] }));
  await tap(page, 'Games', /Jefferson/, 'Start review');
  const fours = button(page, '4');
  await expect(fours).toHaveCount(6);
  for (const index of [0, 1, 2, 3, 4]) await fours.nth(index).click();
  await tap(page, 'Save');
  await expect(words(page, 'Rate this from 1 to 5.')).toBeVisible();
  await tap(page, '4', 'Save');
  await expect(words(page, 'Rated 4.0 of 5')).toBeVisible();
});

test('acceptance 8: a scheduled game cannot be reviewed', async ({ page }) => {
  await openApp(page, recordsWith({ games: [aGame()] }));
  await marked(page, 'game-row').click();
  await expect(button(page, 'Start review')).toBeDisabled();
  await expect(words(page, 'Complete the game first')).toBeVisible();
});

test('acceptance 11: deleting a game takes its payment, mileage and review', async ({ page }) => {
  const game = aGame({ status: 'completed' });
  await openApp(
    page,
    recordsWith({
      games: [game],
      payments: [aPayment(game, 2500)],
      mileage: [aTrip({ gameId: game.id })],
      reviews: [aReview(game)],
    }),
  );
  await tap(page, 'Games', /Jefferson/, 'Delete game', 'Delete');
  await expect(words(page, 'No games yet')).toBeVisible();
  await tap(page, 'Back');
  await expect(marked(page, 'home-earned')).toHaveText('$0.00');
  await expect(marked(page, 'home-outstanding')).toHaveText('$0.00');
  expect(await storedIn(page)).toMatchObject({ games: [], payments: [], mileage: [], reviews: [] });
});
