import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './scripts/chromium';

const PORT = Number(process.env.E2E_PORT ?? 8099);

// The tests build their records in the browser's zone.
process.env.TZ = PHONE.timezoneId;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE,
    baseURL: `http://127.0.0.1:${PORT}`,
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
  },
  webServer: { command: `sirv dist --host 127.0.0.1 --port ${PORT} --dev --quiet`, port: PORT },
});
