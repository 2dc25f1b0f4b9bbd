import { expect, test, type Page } from '@playwright/test';
import {
  button,
  chooseFile,
  countTaps,
  field,
  marked,
  openApp,
  storedIn,
  tap,
  words,
} from '@testing/browser';
import { aFeed, FORTY_GAMES, longCalendar, serveFeeds, THREE_GAMES } from '@testing/feedServer';
import { aGame, PRO, recordsWith } from '@testing/records';

let server: Awaited<ReturnType<typeof serveFeeds>>;
test.beforeAll(async () => void (server = await serveFeeds()));
test.afterAll(() => server.stop());

const knownGame = aGame({ startAt: '2027-04-10T14:00:00.000Z' });
const toast = (page: Page, message: string) => page.getByRole('alert').getByText(message, { exact: true });

async function addFeed(page: Page, path: string) {
  await openApp(page, recordsWith());
  await tap(page, 'Import');
  await field(page, 'Feed URL').fill(`${server.url}${path}?token=secret`);
  await tap(page, 'Add feed');
}

test('acceptance 9: of three events one is a duplicate, and two scheduled games are added', async ({
  page,
}) => {
  await openApp(page, recordsWith({ games: [knownGame] }));
  await tap(page, 'Import');
  await chooseFile(page, 'Choose a file', THREE_GAMES);

  await expect(words(page, 'Add 2 · 1 duplicate')).toBeVisible();
  await expect(words(page, /Apr 17, 2027, 11:00\sAM/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Jefferson vs Lincoln' })).not.toBeChecked();
  await button(page, 'Add 2').dblclick();
  const arrived = { status: 'scheduled', fee: 0 };
  await expect
    .poll(async () => (await storedIn(page)).games)
    .toMatchObject([{ id: knownGame.id, fee: 6000 }, arrived, arrived]);
});

test('acceptance 10: a refresh offline says so, changes no games and can be retried', async ({
  page,
  context,
}) => {
  const feed = aFeed({ url: `${server.url}/good` });
  const records = recordsWith({ games: [knownGame], feeds: [feed] });
  await openApp(page, records);
  await tap(page, 'Import');
  await button(page, 'Refresh').waitFor();
  await context.setOffline(true);
  await tap(page, 'Refresh');
  await expect(toast(page, 'Feed unreachable')).toBeVisible();
  await expect
    .poll(() => storedIn(page))
    .toMatchObject({ games: records.games, feeds: [{ ...feed, lastError: 'Feed unreachable' }] });

  await context.setOffline(false);
  await tap(page, 'Retry refresh');
  await expect(button(page, 'Add 2')).toBeEnabled();
});

test('a feed is imported once, and its address stays out of sight', async ({ page }) => {
  await addFeed(page, '/good');
  await tap(page, 'Add 3', 'Dismiss');
  await expect(words(page, /^Last fetched/)).toBeVisible();
  await expect(page.locator('body')).not.toContainText('secret');
  await tap(page, 'Refresh');
  await expect(words(page, '3 duplicates')).toBeVisible();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});

for (const [path, message] of [
  ['/missing', 'Feed unreachable'],
  ['/html', 'Not a calendar file'],
  ['/oversized', 'This feed is larger than the limit of 5 MB.'],
] as const) {
  test(`the feed ${path} is refused, and its address stays in the field`, async ({ page }) => {
    await addFeed(page, path);
    await expect(toast(page, message)).toBeVisible();
    await expect(field(page, 'Feed URL')).toHaveValue(`${server.url}${path}?token=secret`);
    expect(await storedIn(page)).toMatchObject({ games: [], feeds: [] });
  });
}

test('a slow feed shows progress, and is given up at the deadline', async ({ page }) => {
  await page.clock.install();
  await addFeed(page, '/slow');
  await expect(words(page, /Fetching the feed… \d+ KB/)).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(toast(page, 'Feed unreachable')).toBeVisible();
});

test('a refresh always asks the server, and leaves no copy in the cache', async ({ page }) => {
  await addFeed(page, '/unchanging');
  await tap(page, 'Add 1', 'Refresh');
  await expect(button(page, 'Update 1')).toBeEnabled();
  const cached = await page.evaluate(
    async (url) => (await fetch(url, { cache: 'force-cache' })).text(),
    `${server.url}/unchanging?token=secret`,
  );
  expect(cached).toContain('Field 3');
});

test('40 games, 18 of them paid, come in with 4 taps from Home', async ({ page }) => {
  await openApp(page, recordsWith({ entitlement: PRO }));
  const taps = await countTaps(page);
  await tap(page, 'Import');
  await chooseFile(page, 'Choose a file', FORTY_GAMES);
  await page.getByRole('checkbox', { name: 'Bring in fees and payments' }).click();
  await marked(page, 'import-confirm').click();
  await expect(words(page, '40 games imported')).toBeVisible();
  expect(await taps()).toBe(4);

  await expect.poll(async () => (await storedIn(page)).payments).toHaveLength(18);
  await tap(page, 'Back');
  await expect(marked(page, 'home-outstanding')).toHaveText('$1,100.00');
});

test('30 imported games get a fee and a payer within 3 taps', async ({ page }) => {
  await openApp(page, recordsWith());
  await tap(page, 'Import');
  await chooseFile(page, 'Choose a file', longCalendar(30));
  await tap(page, 'Add 30');
  const taps = await countTaps(page);
  await tap(page, 'Set fee and payer');
  await field(page, 'Fee').fill('55');
  await field(page, 'Paid by').fill('Valley League');
  await tap(page, 'Save');
  await expect(words(page, /have no fee/)).toBeHidden();
  expect(await taps()).toBeLessThanOrEqual(3);
  await expect
    .poll(async () => (await storedIn(page)).games)
    .toMatchObject(Array(30).fill({ fee: 5500, payer: 'Valley League', status: 'scheduled' }));
});
