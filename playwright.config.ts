import { defineConfig } from '@playwright/test';

import { chromiumOptions } from './dev/chromium';
import { SITE_URL } from './e2e/support/site';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Tests play real audio, so a stalled CI runner can miss a cue. A retried test is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  // Tracks play in real time, so two workers keep even two cores only partly busy.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: SITE_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    // A service worker would precache the app in every test, and hide requests from `route`.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: chromiumOptions(),
  },
  webServer: { command: 'node --import tsx e2e/support/serve.ts', url: SITE_URL },
});
