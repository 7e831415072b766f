import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/testing/chromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: './e2e', testMatch: '*.spec.ts' },
    { name: 'bench', testDir: './bench', testMatch: '*.bench.ts', timeout: 600_000 },
    {
      name: 'screenshots',
      testDir: './e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
