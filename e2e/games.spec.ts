import { expect, test } from '@playwright/test';
import { button, countTaps, field, marked, openApp, storedIn, tap, words } from '@testing/browser';
import { career } from '@testing/career';
import { aGame, PRO, recordsWith } from '@testing/records';

const LASTING_PRO = { ...PRO, expiresAt: null };
const ATTENTION = /^Needs attention/;

/** A day of October 2027. The tests run on Sunday the 10th, at 8 PM. */
const at = (day, hour) => new Date(2027, 9, day, hour).toISOString();

test.beforeEach(({ page }) => page.clock.install({ time: at(10, 20) }));

test('another game at the same place is 2 taps', async ({ page }) => {
  await openApp(page, recordsWith({ games: [aGame({ location: 'Field 3', startAt: at(10, 9) })] }));
  await marked(page, 'game-row').click();
  const taps = await countTaps(page);
  await tap(page, 'Add another', 'Save');
  await expect.poll(() => storedIn(page)).toMatchObject({ games: [{}, { location: 'Field 3', fee: 6000 }] });
  expect(await taps()).toBe(2);
  await tap(page, 'Back');
  await expect(marked(page, 'home-earned')).toBeVisible();
});

test('last week’s 9 games are marked played in 2 taps', async ({ page }) => {
  const games = Array.from({ length: 9 }, (_, index) => aGame({ startAt: at(3 + (index % 6), 9 + index) }));
  await openApp(
    page,
    recordsWith({ games: [...games, aGame({ startAt: at(12, 18) })], entitlement: LASTING_PRO }),
  );
  const taps = await countTaps(page);
  await tap(page, ATTENTION, 'Mark all played');
  await expect(words(page, 'All caught up')).toBeVisible();
  expect(await taps()).toBe(2);
  await tap(page, 'Back');
  await expect(marked(page, 'home-earned')).toHaveText('$540.00');
  await expect(marked(page, 'home-outstanding')).toHaveText('$540.00');
});

test('a six-game day, paid in one lump of cash, is within 22 taps', async ({ page }) => {
  await openApp(page, recordsWith({ entitlement: LASTING_PRO }));
  const taps = await countTaps(page);
  await tap(page, 'Add game', 'Completed');
  const first = { Time: '08:00', 'Home team': 'Owls', 'Paid by': 'County League', Fee: '45' };
  for (const [label, text] of Object.entries(first)) await field(page, label).fill(text);
  await tap(page, 'Save');
  for (const team of ['Bears', 'Foxes', 'Otters', 'Wolves', 'Herons']) {
    await tap(page, 'Add another');
    await field(page, 'Home team').fill(team);
    await tap(page, 'Save');
  }
  await tap(page, 'Back', 'Games', 'Select', 'Select all', 'Record payment', 'Cash', 'Save payment');
  await expect(button(page, 'Select')).toBeVisible();
  expect(await taps()).toBe(20);

  await expect(marked(page, 'game-row')).toHaveText(Array(6).fill(/CompletedPaid/));
  await expect
    .poll(async () => (await storedIn(page)).payments)
    .toMatchObject(Array(6).fill({ amount: 4500, method: 'cash' }));
  await tap(page, 'Back');
  await expect(marked(page, 'home-earned')).toHaveText('$270.00');
  await expect(marked(page, 'home-outstanding')).toHaveText('$0.00');
});

test('Needs attention says what is missing, and a fee typed on its row updates every balance', async ({
  page,
}) => {
  const games = [
    aGame({ startAt: at(7, 9) }),
    aGame({ startAt: at(8, 9), status: 'completed', fee: 0, payer: 'Metro' }),
  ];
  await openApp(page, recordsWith({ games }));
  await tap(page, ATTENTION);
  await expect(marked(page, 'game-row')).toHaveText([/Needs a fee/, /Needs a status/]);
  await field(page, 'Fee').fill('75');
  await field(page, 'Fee').press('Enter');
  await expect(marked(page, 'game-row')).toHaveCount(1);
  await tap(page, 'Back');
  await expect(marked(page, 'home-outstanding')).toHaveText('$75.00');

  await tap(page, 'Add game', 'Metro', '$75.00');
  await expect(field(page, 'Paid by')).toHaveValue('Metro');
  await expect(field(page, 'Fee')).toHaveValue('75.00');
});

test('a double tap on Played marks one game, not the one that slides under it', async ({ page }) => {
  await openApp(page, recordsWith({ games: [7, 8].map((day) => aGame({ startAt: at(day, 9) })) }));
  await tap(page, ATTENTION);
  await button(page, 'Played').first().dblclick({ delay: 80 });
  await tap(page, 'Back');
  await expect(marked(page, 'home-earned')).toHaveText('$60.00');
});

test('with three next games, Home’s first screen has the totals, Needs attention and every way on', async ({
  page,
}) => {
  const games = [7, 11, 12, 13].map((day) => aGame({ startAt: at(day, 18), fee: 1_234_567 }));
  await openApp(page, recordsWith({ games }));
  await expect(marked(page, 'game-row')).toHaveCount(3);
  const destinations = ['Games', 'Money', 'Mileage & Expenses', 'Performance', 'Crew', 'Import', 'Settings'];
  for (const part of [
    marked(page, 'home-earned'),
    marked(page, 'home-outstanding'),
    words(page, '0 of 5 free games used'),
    marked(page, 'game-row').last(),
    ...[ATTENTION, ...destinations].map((name) => button(page, name)),
  ]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
});

test('Games runs in date order, and opens on today under its month among 2,500', async ({ page }) => {
  const records = career(2500, 1, new Date(at(-20, 12)));
  const october = Array.from({ length: 80 }, (_, index) =>
    aGame({ homeTeam: `Hosts ${index + 1}`, startAt: at(index + 1, 18) }),
  );
  const old = aGame({ location: 'Old Quarry', startAt: at(-3000, 18) });
  await openApp(page, { ...records, games: [...records.games, ...october, old] });
  await tap(page, 'Games');
  const today = button(page, /Hosts 10 .*Sun 6:00/);
  const heading = page.getByRole('heading', { name: 'October 2027' });
  await expect(today).toBeInViewport({ ratio: 1 });
  await expect(heading).toBeInViewport({ ratio: 1 });
  const topOf = async (part) => (await part.boundingBox()).y;
  const tops = await Promise.all([heading, today, button(page, /Hosts 11 /)].map(topOf));
  expect(tops[1] - tops[0]).toBeLessThan(122);
  // The browser's list counts on this height.
  expect(tops[2] - tops[1]).toBe(122);
  expect((await today.boundingBox()).height).toBe(114);

  const list = await today.evaluateHandle(
    (row) => row.parentElement.parentElement.parentElement.parentElement,
  );
  await field(page, 'Search games').fill('quarry');
  await expect(marked(page, 'game-row')).toHaveText([/Old Quarry/]);
  await field(page, 'Search games').fill('');
  await expect(today).toBeInViewport({ ratio: 1 });
  expect(await list.evaluate((element) => element.isConnected)).toBe(true);
});

test('Games shows its rows when a filter, a jump or an Undo takes it to its top', async ({ page }) => {
  const games = Array.from({ length: 120 }, (_, index) =>
    aGame({
      homeTeam: `Hosts ${index - 50}`,
      startAt: at(index - 50, 18),
      status: index < 60 ? 'completed' : 'scheduled',
    }),
  );
  await openApp(page, recordsWith({ games }));
  const today = button(page, /Hosts 10 /);
  for (const taps of [['Games'], ['Scheduled'], ['Scheduled']]) {
    await tap(page, ...taps);
    await expect(today).toBeInViewport();
  }
  await today.hover();
  await page.mouse.wheel(0, -100_000);
  await expect(button(page, /Hosts -50 /)).toBeInViewport();

  await tap(page, 'Select', 'Select all', 'Delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await tap(page, 'Undo');
  await expect(today).toBeInViewport();
});

test('a rejected save scrolls to the field that is wrong, each time', async ({ page }) => {
  await openApp(page, recordsWith());
  await tap(page, 'Add game');
  await field(page, 'Date').fill('');
  await field(page, 'Notes').fill('x'.repeat(20_000));
  const dateError = words(page, 'Choose a date.');
  for (let attempt = 0; attempt < 2; attempt++) {
    await field(page, 'Notes').scrollIntoViewIfNeeded();
    await expect(field(page, 'Date')).not.toBeInViewport();
    await tap(page, 'Save');
    await expect(dateError).toBeInViewport();
  }
  await field(page, 'Date').fill('2027-10-10');
  await tap(page, 'Save');
  await expect(words(page, /^Use at most \d+ characters/)).toBeInViewport();
});
