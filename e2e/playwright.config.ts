import {defineConfig} from '@playwright/test';
import {VIEWPORTS} from '../dev/testing/viewports.ts';
import {getLaunchOptions} from './support/chromium.ts';

// Workers inherit the variable, so concurrent runs never share an output directory.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: '.',
  testMatch: '**/*.spec.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    launchOptions: getLaunchOptions(),
    viewport: VIEWPORTS.tablet,
    locale: 'en-GB',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
