import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from '../dev/chromium';

export default defineConfig({
  outputDir: '../output/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'fr-FR',
    // Differs from the establishment's time zone, which is the only one that the app may show.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'stories', testDir: 'stories' },
    { name: 'screenshots', testDir: 'screenshots', timeout: 600_000 },
  ],
});
