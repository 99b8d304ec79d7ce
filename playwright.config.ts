import {defineConfig} from '@playwright/test';

import {chromiumOptions} from './dev/testing/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions,
    actionTimeout: 15_000,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
  },
});
