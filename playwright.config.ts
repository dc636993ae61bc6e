import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import { PHONE_VIEWPORT } from './e2e/support/screenshots';
import { TIME_ZONE } from './e2e/support/sign-in';

export default defineConfig({
  globalSetup: './e2e/support/export-web-build.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs its own server, database and browser.
  workers: '50%',
  reporter: 'list',
  timeout: 90_000,
  // Outlasts the 5 s Undo window, after which an action reaches the mailbox.
  expect: { timeout: 15_000 },
  use: {
    viewport: PHONE_VIEWPORT,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    colorScheme: 'light',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      testMatch: '*.ts',
      timeout: 600_000,
    },
  ],
});
