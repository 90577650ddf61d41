import { defineConfig } from '@playwright/test';
import journeyConfig from '../../playwright.config';

export default defineConfig({
  ...journeyConfig,
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  globalSetup: '../support/build-browser-app.ts',
  timeout: 900_000,
});
