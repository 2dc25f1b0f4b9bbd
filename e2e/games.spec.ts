import { expect, test } from '@playwright/test';
import { button, countTaps, field, marked, openApp, storedIn, tap } from '@testing/browser';
import { career } from '@testing/career';
import { aGame, daysFromNow, PRO, recordsWith } from '@testing/records';

test('another game at the same place is 2 taps', async ({ page }) => {
  await openApp(page, recordsWith({ games: [aGame({ location: 'Field 3' })] }));
  await marked(page, 'game-row').click();
  const taps = await countTaps(page);
  await tap(page, 'Add another', 'Save');
  await expect.poll(() => storedIn(page)).toMatchObject({ games: [{}, { location: 'Field 3', fee: 6000 }] });
  expect(await taps()).toBe(2);
  await tap(page, 'Back');
  await expect(marked(page, 'home-earned')).toBeVisible();
});

test('Needs attention says what is missing, and a new fee updates every balance', async ({ page }) => {
  const games = [aGame({ startAt: daysFromNow(-3) }), aGame({ status: 'completed', fee: 0, payer: 'Metro' })];
  await openApp(page, recordsWith({ games }));
  await expect(marked(page, 'game-row')).toHaveText([/Needs a fee/, /Needs a status/]);
  await tap(page, /Needs a fee/, 'Set the fee');
  await field(page, 'Fee').fill('75');
  await tap(page, 'Save');
  await expect(marked(page, 'game-balance')).toHaveText('$75.00');
  await tap(page, 'Back');
  await expect(marked(page, 'home-outstanding')).toHaveText('$75.00');
  await expect(marked(page, 'game-row')).toHaveCount(1);

  await tap(page, 'Add game', 'Metro');
  await expect(field(page, 'Paid by')).toHaveValue('Metro');
});

test('Games opens near today among 2,500, and search finds an old game', async ({ page }) => {
  const records = career(2500);
  const ahead = Array.from({ length: 80 }, (_, day) => aGame({ startAt: daysFromNow(30 + day) }));
  const games = [
    ...records.games,
    ...ahead,
    aGame({ homeTeam: 'Today’s hosts' }),
    aGame({ location: 'Old Quarry', startAt: daysFromNow(-3000) }),
  ];
  await openApp(page, { ...records, games, entitlement: PRO });
  await tap(page, 'Games');
  await expect(button(page, /Today’s hosts/)).toBeInViewport();
  await field(page, 'Search games').fill('quarry');
  await expect(marked(page, 'game-row')).toHaveText([/Old Quarry/]);
});
