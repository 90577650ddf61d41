import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './test/support/chromium';

export default defineConfig({
  testDir: 'test/journeys',
  globalSetup: './test/support/build-browser-app.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  reporter: 'list',
  // Generous, so that a loaded machine slows the journeys without failing them.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
