import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import {
  CHROMIUM_LAUNCH_OPTIONS,
  PHONE_VIEWPORT,
} from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  workers: Math.min(availableParallelism(), 3),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    viewport: PHONE_VIEWPORT,
    // Precaching the app takes longer than most tests. The offline tests allow it.
    serviceWorkers: 'block',
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
