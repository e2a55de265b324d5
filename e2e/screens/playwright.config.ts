import {defineConfig} from '@playwright/test';
import tests from '../playwright.config';

process.env.FRONT_END = 'preview';

export default defineConfig(tests, {
  globalSetup: '../support/buildFrontEnds.ts',
  testMatch: 'capture.ts',
  fullyParallel: true,
  timeout: 180_000,
});
