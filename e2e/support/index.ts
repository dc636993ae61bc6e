/**
 * The fixtures of every end-to-end test. Each test starts from an empty database, no mailboxes
 * and the clock at `START_TIME`, and fails if the app logs an error.
 *
 *     test('Done archives the email', async ({ app, mailbox, page }) => {
 *       const message = await mailbox.deliver({ subject: 'Lunch' });
 *       await app.signIn(mailbox);
 *       await swipeCard(page.getByText('Lunch'), 'right');
 *       await mailbox.expectLabels(message, { absent: ['INBOX'] });
 *     });
 */
import { test as base, expect } from '@playwright/test';

import { App } from './app';
import { FakeGoogle, START_TIME } from './fake-google';
import { installFontScale } from './font-scale';
import type { Mailbox } from './mailbox';
import { ServerClient } from './server-client';
import { startServerProcess, type ServerProcess } from './server-process';

// The browser logs these itself, for requests whose failure the app handles.
const NETWORK_ERROR_PATTERN =
  /^Failed to load resource: (net::|the server responded with a status of (4\d\d|503))|^WebSocket connection to/;

interface Fixtures {
  server: ServerClient;
  google: FakeGoogle;
  /** An empty mailbox, alex@example.com. */
  mailbox: Mailbox;
  app: App;
  /** An option, set with `test.use`. */
  showDemoControls: boolean;
}

export const test = base.extend<Fixtures, { serverProcess: ServerProcess }>({
  showDemoControls: [false, { option: true }],

  serverProcess: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern
    async ({}, provide) => {
      const serverProcess = await startServerProcess();
      await provide(serverProcess);
      await serverProcess.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async server({ serverProcess, request }, provide, testInfo) {
    const server = new ServerClient(serverProcess.url, request);
    await server.send('POST', '/dev/reset', { demo_mailboxes: false, now: START_TIME });
    serverProcess.takeLog();
    await provide(server);
    const log = serverProcess.takeLog();
    if (log) await testInfo.attach('server log', { body: log });
  },

  google: ({ server }, provide) => provide(new FakeGoogle(server)),

  async mailbox({ google }, provide) {
    await provide(await google.createMailbox({ address: 'alex@example.com' }));
  },

  async app({ page, server, showDemoControls }, provide, testInfo) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isAppError = message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text());
      if (isAppError) errors.push(message.text());
    });
    const app = new App(page, server);
    await app.install({ showDemoControls });
    if (testInfo.project.name === 'screenshots') await installFontScale(page);
    await provide(app);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    expect(errors, 'errors in the browser console').toEqual([]);
  },
});

export { expect };
export type { App } from './app';
export * from './emails';
export { START_TIME } from './fake-google';
export * from './gestures';
export type { Mailbox, Message } from './mailbox';
export { captureScreenshots } from './screenshots';
export type { ServerClient } from './server-client';
export { grantConsent, refuseConsent } from './sign-in';
