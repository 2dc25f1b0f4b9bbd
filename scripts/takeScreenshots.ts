// Takes the README's pictures from the web build, on made-up records.
import { chromium } from '@playwright/test';
import { field, marked, openApp, serveBuild, tap } from '@testing/browser';
import { career } from '@testing/career';
import { chromiumOptions, PHONE } from './chromium';

const TODAY = new Date('2027-10-16T15:00:00Z');
process.env.TZ = PHONE.timezoneId;

async function main() {
  const server = await serveBuild();
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage({ ...PHONE, baseURL: server.url, reducedMotion: 'reduce' });
  const shoot = async (name: string) => {
    await page.waitForLoadState('networkidle');
    await page.waitForTimeout(500);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  };

  const records = career(200, 7, TODAY);
  await page.clock.install({ time: TODAY });
  await openApp(page, { ...records, entitlement: { ...records.entitlement, expiresAt: null } });
  await shoot('home');
  await marked(page, 'game-row').first().click();
  await tap(page, 'Add payment');
  await field(page, 'Amount').fill('25');
  await tap(page, 'Cash');
  await shoot('payment');
  await tap(page, 'Close', 'Discard', 'Back', 'Money');
  await shoot('money');
  await marked(page, 'payer-row').first().click();
  await tap(page, 'Record payment');
  const net = 0.92 * Number(await field(page, 'Amount').inputValue());
  await field(page, 'Amount').fill(net.toFixed(2));
  await tap(page, 'Check', 'Deduction');
  await shoot('check');

  await browser.close();
  server.stop();
}

void main();
