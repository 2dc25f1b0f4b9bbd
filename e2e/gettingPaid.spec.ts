import { expect, test } from '@playwright/test';
import { button, countTaps, field, marked, openApp, storedIn, tap, words } from '@testing/browser';
import { aGame, aPayment, daysFromNow, owedGames, PRO, recordsWith } from '@testing/records';

const nineGames = () =>
  Array.from({ length: 9 }, (_, index) =>
    aGame({
      status: 'completed',
      payer: index % 2 ? 'metro ' : 'Metro',
      homeTeam: `Team ${index + 1}`,
      startAt: daysFromNow((index - 9) / 1e5),
    }),
  );

async function openCheckForm(page) {
  await tap(page, 'Money');
  await marked(page, 'payer-row').click();
  await tap(page, 'Record payment');
}

test('who owes what is 1 tap from Home, across all seasons', async ({ page }) => {
  const longAgo = new Date();
  longAgo.setDate(longAgo.getDate() - 400);
  const old = aGame({ status: 'completed', startAt: longAgo.toISOString(), fee: 4500 });
  await openApp(page, recordsWith({ games: [old, ...nineGames()] }));
  const taps = await countTaps(page);
  await tap(page, 'Money');
  await expect(marked(page, 'payer-row')).toHaveText([
    /Metro\$540.009 games/,
    /No payer set\$45.001 game · 400 days/,
  ]);
  await expect(marked(page, 'payer-row').first()).toBeInViewport();
  expect(await taps()).toBe(1);
  await tap(page, /^Owed from other seasons/);
  await expect(marked(page, 'game-row')).toHaveText([/\$45.00 owed/]);
});

test('completing today’s game and taking the fee is 3 taps, and Undo is 1', async ({ page }) => {
  await openApp(page, recordsWith({ games: [aGame()] }));
  const taps = await countTaps(page);
  await marked(page, 'game-row').click();
  await tap(page, 'Complete and get paid', 'Save payment');
  await expect
    .poll(() => storedIn(page))
    .toMatchObject({ games: [{ status: 'completed' }], payments: [{ amount: 6000 }] });
  expect(await taps()).toBe(3);
  await tap(page, 'Undo');
  await expect
    .poll(() => storedIn(page))
    .toMatchObject({ games: [{ status: 'scheduled' }], payments: [], entitlement: { freeGamesUsed: 0 } });
  expect(await taps()).toBe(4);
});

test('one check for all of a payer’s games is 4 taps', async ({ page }) => {
  await openApp(page, recordsWith({ games: nineGames() }));
  const taps = await countTaps(page);
  await openCheckForm(page);
  await tap(page, 'Save payment');
  await expect(words(page, /^Paid up$/)).toBeVisible();
  expect(await taps()).toBe(4);
});

test('a $500 check for nine $60 games leaves $40, and deleting it restores $540', async ({ page }) => {
  await openApp(page, recordsWith({ games: nineGames() }));
  await openCheckForm(page);
  await field(page, 'Amount').fill('500');
  await expect(marked(page, 'remaining-balance')).toHaveText('$40.00');
  await tap(page, 'Check', 'Save payment');
  await expect(marked(page, 'game-row')).toHaveText([/Team 9.*\$40.00 owed/]);

  await tap(page, 'Back', 'Payments received', /^Check · Metro.*9 games/, 'Edit');
  await field(page, 'Note').fill('1042');
  await tap(page, 'Save payment');
  await expect
    .poll(async () => (await storedIn(page)).payments.map(({ note }) => note))
    .toEqual(Array(9).fill('1042'));
  await tap(page, 'Delete check', 'Back');
  await expect(marked(page, 'money-outstanding')).toHaveText('$540.00');
  await tap(page, 'Undo');
  await expect(marked(page, 'money-outstanding')).toHaveText('$40.00');
});

test('games can be unticked and shares edited, but must add up to the amount', async ({ page }) => {
  await openApp(page, recordsWith({ games: nineGames().slice(0, 3) }));
  await openCheckForm(page);
  await field(page, 'Team 1 vs Lincoln').uncheck();
  await expect(field(page, 'Amount')).toHaveValue('120.00');
  await field(page, 'Amount').fill('100');
  await field(page, 'Share for Team 2 vs Lincoln').fill('30');
  await expect(field(page, 'Share for Team 3 vs Lincoln')).toHaveValue('70.00');
  await expect(words(page, 'overpays by $10.00')).toBeVisible();

  await field(page, 'Share for Team 3 vs Lincoln').fill('60');
  await tap(page, 'Save payment');
  await expect(words(page, 'The shares add up to $90.00, not $100.00')).toBeVisible();
  await field(page, 'Amount').fill('90');
  await tap(page, 'Save payment');
  await expect.poll(() => storedIn(page)).toMatchObject({ payments: [{ amount: 3000 }, { amount: 6000 }] });
});

test('Money says why earned minus paid is not what is outstanding', async ({ page }) => {
  const games = nineGames().slice(0, 2);
  await openApp(page, recordsWith({ games, payments: [aPayment(games[0], 8000)] }));
  await tap(page, 'Money');
  await expect(marked(page, 'money-outstanding')).toHaveText('$60.00');
  await expect(words(page, '+ Overpaid').locator('..')).toContainText('$20.00');
});

test('a net deposit for all of a payer’s games is 5 taps', async ({ page }) => {
  await openApp(page, recordsWith({ games: owedGames(Array(7).fill(7500)) }));
  const taps = await countTaps(page);
  await openCheckForm(page);
  await field(page, 'Amount').fill('483');
  await expect(marked(page, 'remaining-balance')).toHaveText('$42.00');
  await tap(page, 'Deduction');
  await expect(marked(page, 'remaining-balance')).toHaveText('$0.00');
  await expect(marked(page, 'remaining-balance')).toHaveCSS('color', 'rgb(50, 215, 75)');
  await tap(page, 'Save payment');
  await expect(words(page, /^Paid up$/)).toBeVisible();
  expect(await taps()).toBe(5);
  await tap(page, 'Back');
  await expect(marked(page, 'money-earned')).toHaveText('$483.00');
  await expect(words(page, '− Deductions').locator('..')).toContainText('$42.00');
});

test('correcting a check is 5 taps', async ({ page }) => {
  const games = nineGames();
  const payments = games
    .slice(0, 8)
    .map((game, index) => aPayment(game, index < 7 ? 6000 : 3000, { batchId: 'check' }));
  await openApp(page, recordsWith({ games, payments }));
  const taps = await countTaps(page);
  await tap(page, 'Money', 'Payments received');
  await marked(page, 'receipt-row').click();
  await tap(page, 'Edit');
  await expect(field(page, 'Amount')).toHaveValue('450.00');
  await field(page, 'Amount').fill('500');
  await expect(marked(page, 'remaining-balance')).toHaveText('$40.00');
  await tap(page, 'Save payment');
  await expect
    .poll(async () => (await storedIn(page)).payments.map(({ amount }) => amount))
    .toEqual([...Array(8).fill(6000), 2000]);
  expect(await taps()).toBe(5);
});

test('last year’s income by payer is 3 taps, and goes by the date paid', async ({ page }) => {
  const year = new Date().getFullYear();
  const games = owedGames([6000, 7000], { startAt: new Date(year - 1, 10, 14).toISOString() });
  const payments = [
    aPayment(games[0], 6000, { paidOn: `${year - 1}-12-31` }),
    aPayment(games[1], 7000, { paidOn: `${year}-01-01` }),
  ];
  await openApp(page, recordsWith({ games, payments }));
  const taps = await countTaps(page);
  await tap(page, 'Money');
  await expect(button(page, 'Payments received')).toBeInViewport();
  await tap(page, 'Payments received');
  await expect(marked(page, 'received-total')).toHaveText('$70.00');
  await tap(page, 'Previous year');
  await expect(marked(page, 'received-total')).toHaveText('$60.00');
  await expect(words(page, 'By payer').locator('..')).toHaveText('By payerMetro$60.00');
  expect(await taps()).toBe(3);
});

test('a reminder is 3 taps', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, recordsWith({ games: owedGames([6000, 4500]) }));
  const taps = await countTaps(page);
  await tap(page, 'Money');
  await marked(page, 'payer-row').click();
  await tap(page, 'Send reminder');
  await expect(words(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Team 1 vs Lincoln, \$60.00\n.*Team 2 vs Lincoln, \$45.00\n\nTotal: \$105.00/,
  );
  expect(await taps()).toBe(3);
});

test('a toast has room of its own between the list and the buttons', async ({ page }) => {
  await openApp(page, recordsWith({ games: nineGames(), entitlement: PRO }));
  await openCheckForm(page);
  await field(page, 'Amount').fill('10');
  await tap(page, 'Save payment');
  const toast = await button(page, 'Undo').locator('..').boundingBox();
  const listBottom = await marked(page, 'game-row')
    .first()
    .evaluate((row) => {
      let list = row;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      return list.getBoundingClientRect().bottom;
    });
  expect(listBottom).toBeLessThanOrEqual(toast.y);
  expect(toast.y + toast.height).toBeLessThanOrEqual((await button(page, 'Record payment').boundingBox()).y);
});

test('a drag, and the browser’s Back, ask before a typed amount is dropped', async ({ page }) => {
  await openApp(page, recordsWith({ games: [aGame()] }));
  await marked(page, 'game-row').click();
  await tap(page, 'Add payment');
  await field(page, 'Amount').fill('25');
  await marked(page, 'sheet-handle').dragTo(field(page, 'Note'));
  await tap(page, 'Keep editing');
  await page.goBack();
  await tap(page, 'Keep editing');
  await tap(page, 'Save payment');
  await expect(marked(page, 'game-balance')).toHaveText('$35.00');
});

test('tapping a bar gives its month’s figure', async ({ page }) => {
  const year = new Date().getFullYear();
  const games = [2, 9].map((month) =>
    aGame({ status: 'completed', fee: month * 1000, startAt: new Date(year, month, 9).toISOString() }),
  );
  await openApp(page, recordsWith({ games }));
  await tap(page, 'Money');
  const march = page.getByRole('img', { name: /March/ }).getByText('M').first();
  await march.scrollIntoViewIfNeeded();
  const { x, y, width } = await march.boundingBox();
  await page.mouse.click(x + width / 2, y - 10);
  await expect(words(page, `March ${year}: $20.00`)).toBeVisible();
});
