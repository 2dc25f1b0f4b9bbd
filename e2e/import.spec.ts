import { expect, test, type Page } from '@playwright/test';
import type { Feed } from '@/domain/records';
import { button, chooseFile, field, openApp, storedIn, tap, words } from '@testing/browser';
import { serveFeeds, THREE_GAMES } from '@testing/feedServer';
import { aGame, recordsWith } from '@testing/records';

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

  await expect(words(page, '2 new · 1 duplicate')).toBeVisible();
  await expect(words(page, /Apr 17, 2027, 11:00\sAM/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Jefferson vs Lincoln' })).not.toBeChecked();
  await button(page, 'Import 2 games').dblclick();
  const arrived = { status: 'scheduled', fee: 0 };
  await expect.poll(async () => (await storedIn(page)).games).toMatchObject([knownGame, arrived, arrived]);
});

test('acceptance 10: a refresh offline says so, changes no games and can be retried', async ({
  page,
  context,
}) => {
  const feed: Feed = {
    id: 'feed',
    url: `${server.url}/good`,
    sport: 'soccer',
    lastFetchedAt: null,
    lastError: null,
    importedUids: [],
  };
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
  await expect(button(page, 'Import 2 games')).toBeEnabled();
});

test('a feed is imported once, and its address stays out of sight', async ({ page }) => {
  await addFeed(page, '/good');
  await tap(page, 'Import 3 games', 'Dismiss');
  await expect(words(page, /^Last fetched/)).toBeVisible();
  await expect(page.locator('body')).not.toContainText('secret');
  await tap(page, 'Refresh');
  await expect(words(page, '3 duplicates')).toBeVisible();
  await expect(button(page, 'Import 0 games')).toBeDisabled();
});

for (const [path, message] of [
  ['/missing', 'Feed unreachable'],
  ['/html', 'Not a calendar file'],
  ['/oversized', 'This feed is larger than the limit of 5 MB.'],
] as const) {
  test(`the feed ${path} is refused, with a retry`, async ({ page }) => {
    await addFeed(page, path);
    await expect(toast(page, message)).toBeVisible();
    await expect(button(page, 'Retry refresh')).toBeEnabled();
    expect((await storedIn(page)).games).toEqual([]);
  });
}

test('a slow feed shows progress, and is given up at the deadline', async ({ page }) => {
  await page.clock.install();
  await addFeed(page, '/slow');
  await expect(words(page, /Fetching the feed… \d+ KB/)).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(toast(page, 'Feed unreachable')).toBeVisible();
});
