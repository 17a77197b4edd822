import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

import { chromiumOptions, PERMISSIONS } from './scripts/lib/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '.cache/e2e',
  globalSetup: './e2e/build-editions.ts',
  fullyParallel: true,
  // The tests record in real time, and each needs a little more than one core.
  workers: Math.max(1, Math.floor(availableParallelism() * 0.75)),
  timeout: 300_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    permissions: PERMISSIONS,
    locale: 'de-DE',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
