import fs from 'node:fs';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

/** The system's browser, so that nothing is downloaded. */
function findChromium(): string {
  const found = ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) =>
      (process.env.PATH ?? '').split(path.delimiter).map((dir) => path.join(dir, name)),
    )
    .find((file) => fs.existsSync(file));
  if (!found) throw new Error('The browser tests need `chromium` on the PATH.');
  return found;
}

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : 1,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
