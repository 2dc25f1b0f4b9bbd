import { expect, test } from '@playwright/test';
import { button, chooseFile, field, marked, openApp, seedEntries, tap } from '@testing/browser';
import { DAMAGES } from '@testing/damages';
import { barriersOn } from '@testing/pageChecks';
import { recordsWith } from '@testing/records';
import { follow, TOUR, tourRecords } from '@testing/tour';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

const records = tourRecords(250);

for (const [name, taps] of Object.entries(TOUR)) {
  test(`${name} has no barriers`, async ({ page }) => {
    await openApp(page, records);
    await follow(page, taps);
    expect(await barriersOn(page)).toEqual([]);
  });
}

for (const name of ['Games', 'Money', 'Mileage & Expenses', 'Performance', 'Crew', 'Import']) {
  test(`${name} has no barriers when empty`, async ({ page }) => {
    await openApp(page, recordsWith());
    await tap(page, name);
    expect(await barriersOn(page)).toEqual([]);
  });
}

test('Onboarding has no barriers, and announces its errors', async ({ page }) => {
  await page.goto('/');
  await field(page, 'Mileage rate').fill('abc');
  await tap(page, 'Get started');
  await expect(page.getByRole('alert')).toHaveText([/at least one sport/, /digits only/]);
  expect(await barriersOn(page)).toEqual([]);
});

test('the import preview and its columns have no barriers', async ({ page }) => {
  await openApp(page, records);
  await tap(page, 'Import');
  await chooseFile(
    page,
    'Choose a file',
    'Date,Time,Home,Away\n4/3/2027,2:00 PM,Owls,Hawks\nsoon,TBD,Owls,Bears',
  );
  await button(page, /^Change columns/).waitFor();
  expect(await barriersOn(page)).toEqual([]);
  await tap(page, /^Change columns/);
  expect(await barriersOn(page)).toEqual([]);
});

test('a toast is announced and has no barriers', async ({ page }) => {
  await openApp(page, records);
  await follow(page, [...TOUR['Payment sheet'], 'Save payment']);
  await expect(page.getByRole('alert')).toHaveText('Payment saved');
  await button(page, 'Close').waitFor({ state: 'hidden' });
  expect(await barriersOn(page)).toEqual([]);
});

test('recovery has no barriers', async ({ page }) => {
  await seedEntries(page, DAMAGES['a newer format'].apply(records));
  await page.goto('/');
  await expect(marked(page, 'recovery')).toContainText('Update the app');
  expect(await barriersOn(page)).toEqual([]);
});
