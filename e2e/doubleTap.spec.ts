import { expect, test } from '@playwright/test';
import { field, marked, openApp, storedIn } from '@testing/browser';
import { aGame, aPayment, owedGames, PRO, recordsWith } from '@testing/records';
import { follow, targetOf } from '@testing/tour';

const GAME = { testId: 'game-row' };
const games = owedGames(Array(9).fill(6000));
const records = recordsWith({
  games: [...games, aGame()],
  payments: games.slice(0, 8).map((game) => aPayment(game, 1000, { batchId: 'check', method: 'check' })),
  entitlement: PRO,
});

// The way there, what is tapped twice, and a control that one tap brings up.
const DOUBLE_TAPS = {
  'Add payment': [[GAME], 'Add payment', 'Save payment'],
  'Complete and get paid': [[GAME], 'Complete and get paid', 'Save payment'],
  'Change status': [[GAME], 'Change status', /^Postponed/],
  'Record payment': [['Money', { testId: 'payer-row' }], 'Record payment', 'Save payment'],
  'Add game': [[], 'Add game', 'Save'],
  'a row of a check': [
    ['Money', 'Payments received', { testId: 'receipt-row' }],
    /^Team 7/,
    'Delete payment',
  ],
};

async function centreOf(target) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  return [x + width / 2, y + height / 2];
}

for (const [name, [way, tapped, shown]] of Object.entries(DOUBLE_TAPS)) {
  for (const apartMs of [80, 350]) {
    test(`the second tap on ${name}, ${apartMs} ms later, does nothing`, async ({ page }) => {
      await page.clock.install();
      await openApp(page, records);
      await follow(page, way);
      const spot = await centreOf(targetOf(page, tapped));
      // The page's clock stands still, so that a busy machine cannot stretch the gap.
      await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
      await page.mouse.click(...spot);
      await page.clock.runFor(apartMs);
      await page.mouse.click(...spot);
      await page.clock.runFor(2000);
      await expect(targetOf(page, shown)).toBeVisible();
      expect(await storedIn(page)).toEqual(records);
    });
  }
}

test('quick taps that are meant all count', async ({ page }) => {
  await openApp(page, records);
  await follow(page, ['Money', { testId: 'payer-row' }, 'Record payment']);
  const spots = [
    await centreOf(field(page, 'Team 1 vs Lincoln')),
    await centreOf(field(page, 'Team 2 vs Lincoln')),
  ];
  for (const spot of spots) await page.mouse.click(...spot);
  await expect(field(page, 'Amount')).toHaveValue('360.00');

  await follow(page, ['Back', 'Discard', 'Back', 'Payments received']);
  await page.mouse.dblclick(...(await centreOf(targetOf(page, 'Previous year'))));
  await expect(marked(page, 'received-total').locator('../../..')).toContainText(
    `${new Date().getFullYear() - 2}`,
  );
});
