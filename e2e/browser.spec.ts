import { readdirSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { button, field, marked, openApp, storedIn, tap, words } from '@testing/browser';
import { aGame, recordsWith } from '@testing/records';

test('Back and Forward walk the stack, and Back asks before it drops a draft', async ({ page }) => {
  await openApp(page, recordsWith({ games: [aGame()] }));
  await tap(page, 'Games', /Jefferson/);
  await page.goBack();
  await expect(field(page, 'Search games')).toBeVisible();
  await page.goForward();
  await tap(page, 'Edit');
  await field(page, 'Fee').fill('75');
  await page.goBack();
  await tap(page, 'Keep editing');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(field(page, 'Fee')).toHaveValue('75');
  await page.goBack();
  await tap(page, 'Discard');
  await expect(marked(page, 'game-balance')).toHaveText('$60.00');
  await page.goBack();
  await expect(field(page, 'Search games')).toBeVisible();
});

test('Back with a sheet open leaves no sheet behind', async ({ page }) => {
  await openApp(page, recordsWith({ games: [aGame()] }));
  await tap(page, /Jefferson/, 'Add payment');
  await page.goBack();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a stale or made-up address opens something sensible', async ({ page }) => {
  await openApp(page, recordsWith());
  await page.goto('/?screen=GameDetail&gameId=gone');
  await expect(words(page, 'This game no longer exists')).toBeVisible();
  await page.goto('/?screen=Nowhere');
  await expect(marked(page, 'home-earned')).toBeVisible();
});

test('once Home is idle, a lost connection breaks nothing', async ({ page, context }) => {
  await openApp(page, recordsWith({ games: [aGame({ status: 'completed' })] }));
  const fetched = () =>
    page.evaluate(
      () => performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.js')).length,
    );
  await expect.poll(fetched).toBe(readdirSync('dist/_expo/static/js/web').length);
  await context.setOffline(true);
  await tap(page, 'Money');
  await expect(page.getByRole('img', { name: /\$60.00/ })).toBeVisible();
  await tap(page, 'Back', 'Crew', 'Add crew member');
  await expect(field(page, 'Phone')).toBeVisible();
  await tap(page, 'Back', 'Back', 'Settings', /^Subscription/, /^Monthly/);
  await expect(words(page, 'The store cannot be reached')).toBeVisible();
});

test('a chart that failed to load can be tried again', async ({ page }) => {
  await page.route('**/giftedCharts-*', (route) => route.abort());
  await openApp(page, recordsWith({ games: [aGame({ status: 'completed' })] }));
  await tap(page, 'Money');
  await expect(words(page, 'This part did not load')).toBeVisible();
  await page.unroute('**/giftedCharts-*');
  await tap(page, 'Try again');
  await expect(words(page, 'This part did not load')).toBeHidden();
  await expect(page.getByRole('img', { name: /\$60.00/ })).toBeVisible();
});

test('Import can be tried again if it failed to load', async ({ page }) => {
  await page.route('**/ImportSteps-*', (route) => route.abort());
  await openApp(page, recordsWith({ games: [aGame()] }));
  await tap(page, 'Import');
  await expect(words(page, 'This part did not load')).toBeVisible();
  await page.unroute('**/ImportSteps-*');
  await tap(page, 'Try again');
  await expect(button(page, 'Choose a file')).toBeVisible();
});

test('times follow a change of time zone with the app open', async ({ browser }) => {
  // Playwright's own zone cannot be changed later.
  const page = await browser.newPage({ timezoneId: undefined });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Chicago' });
  await openApp(page, recordsWith({ games: [aGame({ startAt: '2100-01-02T01:00:00.000Z' })] }));
  await expect(words(page, /7:00.PM/)).toBeVisible();
  await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(words(page, /5:00.PM/)).toBeVisible();
  await page.close();
});

test('on a desktop the app is a centred column, and the core job works by keyboard', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, recordsWith());
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 400, width: 480 });

  async function tabTo(target) {
    await target.waitFor();
    for (let presses = 0; presses < 60; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) break;
      await page.keyboard.press('Tab');
    }
    await expect(target).toBeFocused();
  }
  async function activate(name) {
    await tabTo(button(page, name));
    await page.keyboard.press('Enter');
  }

  await activate('Add game');
  await tabTo(field(page, 'Home team'));
  await page.keyboard.type('Jefferson\nLincoln\nMetro\nJV\n60');
  await activate('Save');
  await activate('Add payment');
  await tabTo(field(page, 'Amount'));
  await page.keyboard.type('25');
  await activate('Save payment');
  await expect
    .poll(() => storedIn(page))
    .toMatchObject({
      games: [{ awayTeam: 'Lincoln', fee: 6000, payer: 'Metro' }],
      payments: [{ amount: 2500 }],
    });
  await activate('Change status');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('under reduced motion a sheet appears without sliding', async ({ page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, recordsWith({ games: [aGame()] }));
  await tap(page, /Jefferson/);
  await page.evaluate(() => {
    window.heights = new Set();
    const note = () =>
      window.heights.add(parseInt(document.querySelector('[data-testid=AnimatedView]')?.style.height) || 0);
    new MutationObserver(note).observe(document.body, { subtree: true, childList: true, attributes: true });
  });
  await tap(page, 'Add payment', 'Save payment');
  expect(await page.evaluate(() => [...window.heights].filter(Boolean))).toHaveLength(1);
});

test('a tap outside a sheet does not lose what was typed', async ({ page }) => {
  await openApp(page, recordsWith({ games: [aGame()] }));
  await tap(page, /Jefferson/, 'Add payment');
  await field(page, 'Amount').fill('25');
  await page.mouse.click(200, 100);
  await page.waitForTimeout(500);
  await expect(field(page, 'Amount')).toHaveValue('25');
});
