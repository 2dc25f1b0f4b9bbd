// Shared by the browser tests, the benchmark and the screenshots.
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Page } from '@playwright/test';
import sirv from 'sirv';
import type { Records } from '@/domain/records';
import { recordsIn, storedEntries, type Entries } from './storedFormat';

export async function serveBuild(folder = 'dist') {
  const server = createServer(sirv(folder, { etag: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => void server.close(),
  };
}

/** Fills the browser's storage from a blank page of the app's origin. */
export async function seedEntries(page: Page, entries: Entries) {
  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.goto('/blank');
  await page.evaluate((stored) => {
    localStorage.clear();
    for (const [key, value] of Object.entries(stored)) localStorage.setItem(key, value);
  }, entries);
}

export async function openApp(page: Page, records: Records) {
  await seedEntries(page, storedEntries(records));
  await page.goto('/');
  await page.getByTestId('home-outstanding').waitFor();
}

/** A control on the screen in front; those further down the stack are hidden. */
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const marked = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
export const words = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await button(page, name).last().click();
}

/** Returns a function that gives the taps made since. */
export async function countTaps(page: Page) {
  const counter = await page.evaluateHandle(() => {
    const count = { taps: 0 };
    addEventListener('pointerup', () => count.taps++, true);
    return count;
  });
  return () => counter.evaluate(({ taps }) => taps);
}

export const storageOf = (page: Page): Promise<Entries> => page.evaluate(() => ({ ...localStorage }));

export const storedIn = async (page: Page) => recordsIn(await storageOf(page));

export async function downloadedBy(page: Page, name: string | RegExp) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return readFile(await download.path(), 'utf8');
}

export async function chooseFile(page: Page, name: string, content: string | Buffer) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, name)]);
  await chooser.setFiles({
    name: 'picked',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
}
