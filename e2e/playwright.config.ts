import {defineConfig} from '@playwright/test';
import {join} from 'node:path';
import {launchOptions} from './support/chromium';
import {runFolder} from './support/runFolder';

export default defineConfig({
  globalSetup: './support/buildFrontEnds.ts',
  outputDir: join(runFolder, 'results'),
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 20_000},
  use: {
    launchOptions,
    actionTimeout: 20_000,
    locale: 'en-GB',
    timezoneId: 'Asia/Tokyo',
    screenshot: 'only-on-failure',
  },
});
