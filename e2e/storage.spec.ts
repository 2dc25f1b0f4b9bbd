import { writeFile } from 'node:fs/promises';
import { expect, test } from '@playwright/test';
import {
  button,
  chooseFile,
  downloadedBy,
  field,
  marked,
  openApp,
  seedEntries,
  storageOf,
  storedIn,
  tap,
  words,
} from '@testing/browser';
import { career } from '@testing/career';
import { DAMAGES } from '@testing/damages';
import { aGame, aPayment, aReview, aTrip, PRO, recordsWith } from '@testing/records';
import { format1Entries, storedEntries } from '@testing/storedFormat';

const game = aGame();
const records = recordsWith({ games: [game], payments: [aPayment(game, 2500)], entitlement: PRO });

async function payTheRest(page) {
  await marked(page, 'game-row').click();
  await tap(page, 'Add payment', 'Save payment');
}

async function fillStorage(page) {
  await page.waitForFunction(() => localStorage.getItem('officiating:reserve'));
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('ballast', (localStorage.getItem('ballast') ?? '') + 'x'.repeat(size));
      } catch {}
    }
  });
}

for (const [name, { apply, reason }] of Object.entries(DAMAGES)) {
  test(`${name} opens recovery and leaves storage byte for byte`, async ({ page }) => {
    await seedEntries(page, apply(records));
    await page.goto('/');
    await expect(marked(page, 'recovery')).toContainText(reason);
    await tap(page, 'Try again');
    expect(JSON.parse(await downloadedBy(page, 'Save the raw data to a file'))).toEqual(apply(records));
    await page.reload();
    expect(await storageOf(page)).toEqual(apply(records));
  });
}

test('a failed read opens recovery, and Try again opens the records', async ({ page }) => {
  await seedEntries(page, storedEntries(records));
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    window.mendStorage = () => (Storage.prototype.getItem = getItem);
    Storage.prototype.getItem = () => {
      throw new Error('I/O');
    };
  });
  await page.goto('/');
  await expect(marked(page, 'recovery')).toContainText('could not be read');
  expect(await storageOf(page)).toEqual(storedEntries(records));
  await page.evaluate(() => void window.mendStorage());
  await tap(page, 'Try again');
  await expect(marked(page, 'home-outstanding')).toHaveText('$35.00');
});

test('a full quota shows the banner, leaving asks first, and the save succeeds once there is room', async ({
  page,
}) => {
  await openApp(page, records);
  await fillStorage(page);
  await payTheRest(page);
  await expect(words(page, /^Not saved$/)).toBeVisible();
  await expect(marked(page, 'game-balance')).toHaveText('$0.00');
  expect(await storedIn(page)).toEqual(records);
  const asked = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await asked).dismiss();
  await page.evaluate(() => localStorage.removeItem('ballast'));
  await tap(page, 'Retry');
  await expect(words(page, /^Not saved$/)).toBeHidden();
  expect((await storedIn(page)).payments).toHaveLength(2);
});

test('a wordy store from version 1.0.0 upgrades, warns when nearly full, and deletes when quite full', async ({
  page,
}) => {
  const past = Array.from({ length: 1850 }, () =>
    aGame({ status: 'completed', startAt: '2020-05-01T15:00:00.000Z', notes: 'n'.repeat(750) }),
  );
  const [first, second] = [aGame({ status: 'completed' }), aGame({ status: 'completed' })];
  const games = [first, ...past, second];
  const mileage = games.map(({ id }) => aTrip({ gameId: id }));
  const reviews = games.map((reviewed) => aReview(reviewed));
  await seedEntries(page, format1Entries({ ...records, games, payments: [], mileage, reviews }));
  await page.goto('/');
  await expect(words(page, 'Storage is nearly full')).toBeVisible();

  for (const doomed of [first, second]) {
    await page.goto(`/?screen=GameDetail&gameId=${doomed.id}`);
    if (doomed === second) await fillStorage(page);
    const rootBefore = (await storageOf(page))['officiating:root'];
    await tap(page, 'Delete game', 'Delete');
    await page.waitForFunction((root) => localStorage.getItem('officiating:root') !== root, rootBefore);
    await expect(words(page, /^Not saved$/)).toBeHidden();
  }
  await page.goto(`/?screen=GameDetail&gameId=${second.id}`);
  await expect(words(page, 'This game no longer exists')).toBeVisible();
});

test('the form refuses a date in the year 9999', async ({ page }) => {
  await openApp(page, records);
  await tap(page, 'Add game');
  await field(page, 'Date').fill('9999-12-31');
  await tap(page, 'Save');
  await expect(words(page, 'Choose a date from 1900 to 2199.')).toBeVisible();
  expect((await storedIn(page)).games).toHaveLength(1);
});

test('a second tab waits, then takes over with the first one’s changes', async ({ page, context }) => {
  await openApp(page, records);
  const second = await context.newPage();
  await second.goto('/');
  await expect(words(second, 'open in another tab')).toBeVisible();
  await expect(second.getByRole('button')).toHaveCount(0);
  await payTheRest(page);
  await expect.poll(async () => (await storedIn(second)).payments).toHaveLength(2);
  await page.close();
  await expect(marked(second, 'home-outstanding')).toHaveText('$0.00');
});

test('Delete all data leaves only Pro, and a backup brings back equal records', async ({ page }) => {
  const whole = career(250);
  await openApp(page, whole);
  await tap(page, 'Settings');
  const backup = await downloadedBy(page, 'Save a backup');
  await tap(page, 'Delete all data');
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await tap(page, 'Delete everything');
  await expect(button(page, 'Get started')).toBeVisible();
  await expect
    .poll(async () => Object.keys(await storageOf(page)).sort())
    .toEqual([expect.stringContaining(':entitlement:'), 'officiating:reserve', 'officiating:root']);

  await chooseFile(page, 'Restore a backup', backup);
  await tap(page, 'Restore');
  await expect(words(page, /^Pro$/)).toBeVisible();
  await expect(marked(page, 'home-earned')).toBeVisible();
  await expect
    .poll(() => storedIn(page))
    .toEqual({ ...whole, entitlement: expect.objectContaining({ isPro: true }) });
});

test('a backup over 50 MB is refused by name', async ({ page }) => {
  await openApp(page, records);
  await tap(page, 'Settings');
  const path = test.info().outputPath('huge.json');
  await writeFile(path, Buffer.alloc(51 * 1024 * 1024));
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Restore a backup')]);
  await chooser.setFiles(path);
  await expect(words(page, 'larger than the limit of 50 MB')).toBeVisible();
  expect(await storedIn(page)).toEqual(records);
});
