import { defineConfig } from '@playwright/test';

import { launchOptions } from './e2e/support/chromium';

export default defineConfig({
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'accessibility', testDir: 'e2e/screenshots', testMatch: '*.ts' },
  ],
});
