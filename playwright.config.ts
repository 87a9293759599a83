import { randomBytes } from 'node:crypto';

import { defineConfig } from '@playwright/test';

// Workers inherit the id. It names the database and output directory, so that runs can overlap.
process.env.E2E_RUN_ID ??= randomBytes(4).toString('hex');

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    permissions: ['camera', 'notifications'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    {
      name: 'e2e',
      testIgnore: ['e2e/screenshots/**', 'e2e/benchmarks/**'],
      // Opens sheets without animation, because a tap on a moving sheet can reach another row.
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', workers: 1 },
    { name: 'screenshots-390', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-320',
      testDir: 'e2e/screenshots',
      use: { viewport: { width: 320, height: 693 }, deviceScaleFactor: 2 },
    },
  ],
});
