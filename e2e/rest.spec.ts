import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Locator, type Page } from '@playwright/test';
import { button, field, marked, openApp, storedIn, tap, words } from '@testing/browser';
import { doubleText } from '@testing/pageChecks';
import { aGame, anExpense, aPayment, aReview, daysFromNow, recordsWith } from '@testing/records';
import { tourRecords } from '@testing/tour';
import { CURRENCY_NAMES } from '@/domain/currencies';
import { SUGGESTED_SETTINGS } from '@/domain/records';

const spending = (amount: number, currency = 'USD') =>
  recordsWith({ expenses: [anExpense({ amount })], settings: { ...SUGGESTED_SETTINGS, currency } });

/** How many lines the text takes, and whether any of it lies outside its element's parent. */
const fitOf = (amount: Locator) =>
  amount.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const lines = [...range.getClientRects()];
    const room = element.parentElement!.getBoundingClientRect();
    return { lines: lines.length, cut: lines.some(({ right }) => right > room.right + 1) };
  });

test('a tile holds a five-figure amount on one line in every currency, at 320 points', async ({ page }) => {
  test.slow();
  await page.setViewportSize({ width: 320, height: 568 });
  for (const currency of Object.keys(CURRENCY_NAMES)) {
    await openApp(page, spending(4_888_888, currency));
    await tap(page, 'Mileage & Expenses');
    await page.evaluate(() => document.fonts.ready.then(() => undefined));
    expect(await fitOf(marked(page, 'costs-spent')), currency).toEqual({ lines: 1, cut: false });
  }
});

test('at large text a tile’s amount keeps every digit', async ({ page }) => {
  await openApp(page, spending(568_250));
  await tap(page, 'Mileage & Expenses');
  const amount = marked(page, 'costs-spent');
  await doubleText(page);
  await page.addStyleTag({ content: 'html{font-size:200%}' });
  await expect.poll(() => fitOf(amount)).toEqual({ lines: 1, cut: false });
  await page.addStyleTag({ content: '[data-testid=costs-spent]{font-size:40px!important}' });
  expect(await fitOf(amount)).toMatchObject({ cut: false });
});

/** Opens a game that is 40% paid, and returns each width that its bar was drawn at, as a share. */
async function barWidths(page: Page) {
  const game = aGame();
  await openApp(page, recordsWith({ games: [game], payments: [aPayment(game, 2400)] }));
  await page.waitForTimeout(1200);
  const seen = await page.evaluateHandle(() => {
    const shares = new Set<number>();
    new MutationObserver(() => {
      const bar = [...document.querySelectorAll<HTMLElement>('[style*=scaleX]')].at(-1);
      if (bar && document.querySelector('[data-testid=game-balance]'))
        shares.add(Number(/scaleX\((.*)\)/.exec(bar.style.transform)?.[1]));
    }).observe(document.body, { subtree: true, childList: true, attributes: true });
    return shares;
  });
  await marked(page, 'game-row').first().click();
  const widths = () => seen.evaluate((shares) => [...shares]);
  await expect.poll(widths).toContain(0.4);
  return widths();
}

test('a bar fills from empty', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  expect((await barWidths(page))[0]).toBe(0);
});

test('under reduced motion a bar is full at once', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  expect(await barWidths(page)).toEqual([0.4]);
});

test('blocks keep their contrast on the first frame of their rise', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await page.clock.setFixedTime(Date.now());
  await openApp(page, tourRecords(20));
  for (const taps of [[], ['Money'], ['Back', 'Mileage & Expenses'], ['Back', 'Performance']]) {
    await tap(page, ...taps);
    // Animated goes by the clock, so with that stopped the blocks stay as they start.
    await expect(page.locator('[style*="translateY(10px)"]').first()).toBeAttached();
    const { violations } = await new AxeBuilder({ page }).withRules('color-contrast').analyze();
    expect(violations.flatMap(({ nodes }) => nodes.map(({ html }) => html))).toEqual([]);
  }
});

test('a trip for last year’s game is dated by it and shown in its season', async ({ page }) => {
  await openApp(
    page,
    recordsWith({ games: [aGame({ startAt: '2024-11-15T02:00:00Z', location: 'Field 3' })] }),
  );
  await tap(page, 'Mileage & Expenses', 'Add mileage', /^Game:/);
  await field(page, 'Search').fill('nov 14 field');
  await tap(page, /Jefferson/);
  await expect(field(page, 'Date')).toHaveValue('2024-11-14');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await field(page, 'Miles').fill('12.50');
  await tap(page, 'Save');
  await expect(words(page, 'Season 2024')).toBeVisible();
  await expect(marked(page, 'costs-mileage')).toHaveText('$8.75');
  await expect.poll(() => storedIn(page)).toMatchObject({ mileage: [{ date: '2024-11-14', to: 'Field 3' }] });
});

test('the search in Past reviews keeps its focus while the list empties and fills', async ({ page }) => {
  const game = aGame({ status: 'completed', startAt: daysFromNow(-2), location: 'Quill Park' });
  await openApp(page, recordsWith({ games: [game], reviews: [aReview(game)] }));
  await tap(page, 'Performance');
  await field(page, 'Search').pressSequentially('quix');
  await expect(words(page, 'Nothing matches.')).toBeVisible();
  await page.keyboard.press('Backspace');
  await expect(words(page, /Quill Park/)).toBeVisible();
});

test('a search in Past reviews stays in place, and its last match can be reached', async ({ page }) => {
  const games = Array.from({ length: 40 }, (_, day) =>
    aGame({ status: 'completed', startAt: daysFromNow(-1 - day), location: `Quill Park ${day + 1}` }),
  );
  await openApp(page, recordsWith({ games, reviews: games.map((game) => aReview(game)) }));
  await tap(page, 'Performance');
  const search = field(page, 'Search');
  await expect(words(page, /Quill Park 14$/)).toBeAttached();
  await search.evaluate((input) => input.scrollIntoView());
  const place = await search.boundingBox();
  await search.pressSequentially('quill', { delay: 80 });
  expect(await search.boundingBox()).toEqual(place);
  await expect(async () => {
    await words(page, /Quill Park/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(words(page, /Quill Park 40$/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
});

for (const [locale, date] of [
  ['pt-BR', '14 de nov. de 2028'],
  ['fi-FI', '14.11.2028'],
  ['ja-JP', '2028年11月14日'],
  ['th-TH', '14 พ.ย. 2571'],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test('the picker finds a game by its date as the row spells it', async ({ page }) => {
      const games = ['14', '28'].map((day) => aGame({ startAt: `2028-11-${day}T18:00:00.000Z` }));
      await openApp(page, recordsWith({ games }));
      await tap(page, 'Mileage & Expenses', 'Add expense', /^Game:/);
      await expect(words(page, date)).toBeVisible();
      await field(page, 'Search').fill(date);
      await expect(button(page, /Jefferson/)).toHaveText([new RegExp(date)]);
    });
  });
}
