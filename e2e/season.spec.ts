import { expect, test } from '@playwright/test';
import Papa from 'papaparse';
import { chooseFile, downloadedBy, field, marked, openApp, tap, words } from '@testing/browser';
import { career } from '@testing/career';

const centsIn = (text) => Number(text.replace(/\D/g, ''));

async function exportedSums(page, table, ...columns) {
  const rows = Papa.parse(await downloadedBy(page, new RegExp(`^Export ${table}`)), { header: true }).data;
  return columns.map((column) => rows.reduce((sum, row) => sum + centsIn(row[column]), 0));
}

test('the all-time export adds up to the seasons on screen', async ({ page }) => {
  await openApp(page, career(400));
  async function acrossSeasons(screen, ...testIds) {
    await tap(page, screen, 'Next season');
    const sums = testIds.map(() => 0);
    for (let season = 0; season < 4; season++) {
      for (const [index, testId] of testIds.entries())
        sums[index] += centsIn(await marked(page, testId).innerText());
      await tap(page, 'Previous season');
    }
    await tap(page, 'Back');
    return sums;
  }
  const [earned, paid, outstanding] = await acrossSeasons(
    'Money',
    'money-earned',
    'money-paid',
    'money-outstanding',
  );
  const [mileage, spent] = await acrossSeasons('Mileage & Expenses', 'costs-mileage', 'costs-spent');
  expect(Math.min(earned, paid, outstanding, mileage, spent)).toBeGreaterThan(0);

  await tap(page, 'Settings', 'Export CSV');
  expect(await exportedSums(page, 'games', 'Earned', 'Paid', 'Outstanding')).toEqual([
    earned,
    paid,
    outstanding,
  ]);
  expect(await exportedSums(page, 'payments', 'Amount')).toEqual([paid]);
  expect(await exportedSums(page, 'mileage', 'Value')).toEqual([mileage]);
  expect(await exportedSums(page, 'expenses', 'Amount')).toEqual([spent]);
});

test('a new user works a season, from Onboarding to the year’s export', async ({ page }) => {
  await page.clock.install({ time: new Date('2027-10-30T20:00:00Z') });
  await page.goto('/');
  await tap(page, 'Soccer', 'Basketball', 'Get started', 'Add your first game', 'Completed');
  const saturday = {
    Date: '2027-09-04',
    Time: '08:00',
    'Home team': 'Owls',
    'Away team': 'Hawks',
    Fee: '45',
    'Paid by': 'County League',
    Location: 'Riverside 2',
  };
  for (const [label, text] of Object.entries(saturday)) await field(page, label).fill(text);
  await tap(page, 'Save', 'Add mileage');
  await field(page, 'Miles').fill('12.5');
  await field(page, 'Round trip').check();
  await tap(page, 'Save');
  for (const team of ['Bears', 'Foxes', 'Otters', 'Wolves', 'Herons']) {
    await tap(page, 'Add another');
    await field(page, 'Home team').fill(team);
    await tap(page, 'Save');
  }
  await tap(page, /^Yearly/);
  await expect(words(page, /^6:00\sPM/)).toBeVisible();

  await tap(page, 'Back', 'Import');
  await chooseFile(
    page,
    'Choose a file',
    'Date,Time,Home,Away\n10/16/2027,7:00 PM,Central,Lakeland\n11/20/2027,7:00 PM,Westview,Central',
  );
  await marked(page, 'import-confirm').click();
  await page.goto('/');
  await tap(page, /^Needs attention/, /Needs a status/, 'Set the fee');
  await field(page, 'Fee').fill('75');
  await tap(
    page,
    'Save',
    'Complete and get paid',
    'Save payment',
    'Back',
    'Back',
    'Money',
    /^County League/,
    'Record payment',
    'Check',
  );
  await field(page, 'Amount').fill('250');
  await tap(page, 'Save payment', 'Back');
  await expect(marked(page, 'money-earned')).toHaveText('$345.00');
  await expect(marked(page, 'money-outstanding')).toHaveText('$20.00');

  await tap(page, 'Back', 'Settings', 'Export CSV', /^Period/, '2027');
  expect(await exportedSums(page, 'payments', 'Amount')).toEqual([32_500]);
  expect(await exportedSums(page, 'mileage', 'Value')).toEqual([1750]);
});
