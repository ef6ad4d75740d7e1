import path from 'node:path';
import { defineConfig } from '@playwright/test';
import { ROOT_DIRECTORY } from '../dev/stack/paths';
import { CHROMIUM_FLAGS, findChromium } from './support/chromium';
import { VIEWPORTS } from './support/viewports';

export default defineConfig({
  testDir: __dirname,
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./support/globalSetup'),
  outputDir: path.join(ROOT_DIRECTORY, 'test-results'),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_FLAGS },
    actionTimeout: 30_000,
    viewport: VIEWPORTS.tablet,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
  },
});
