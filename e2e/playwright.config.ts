import { defineConfig } from '@playwright/test';

import { getLaunchOptions } from './support/chromium';

export default defineConfig({
  testDir: 'journeys',
  outputDir: 'output/journeys',
  globalSetup: './support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // The journeys share one feed, whose prices they set.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
});
