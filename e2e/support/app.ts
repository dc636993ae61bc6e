import { existsSync } from 'node:fs';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import type { Schemas } from '@/lib/api/types';

import { WEB_BUILD_DIRECTORY } from './export-web-build';
import type { Mailbox } from './mailbox';
import type { ServerClient } from './server-client';
import { authorizeMailbox, type Scope } from './sign-in';

export interface SignInOptions {
  preferences?: Schemas['PreferencesUpdate'];
  deniedScopes?: Scope[];
}

type ServerClock = { now: string };
type Duration = { days?: number; hours?: number; minutes?: number; seconds?: number };

/** The dev/ web build in the test's browser, talking to the worker's server. */
export class App {
  /** Another origin than the server's, as under `npm run dev`. */
  readonly url: string;

  constructor(
    private readonly page: Page,
    private readonly server: ServerClient,
  ) {
    this.url = server.url.replace('127.0.0.1', 'localhost');
  }

  /** Serves the build and the clock from the test, as a phone has both while it is offline. */
  async install({ showDemoControls }: { showDemoControls: boolean }): Promise<void> {
    // Chromium does not count a routed page as local, so it asks before reaching the server.
    await this.page.context().grantPermissions(['local-network-access'], { origin: this.url });
    await this.page.route(`${this.url}/**`, (route) => {
      const { pathname } = new URL(route.request().url());
      const filePath = path.join(WEB_BUILD_DIRECTORY, decodeURIComponent(pathname));
      const isFile = path.extname(filePath) !== '' && existsSync(filePath);
      return route.fulfill({
        path: isFile ? filePath : path.join(WEB_BUILD_DIRECTORY, 'index.html'),
      });
    });
    await this.page.route(`${this.server.url}/dev/clock`, async (route) =>
      route.fulfill({ json: await this.server.send('GET', '/dev/clock') }),
    );
    await this.setStoredValue('topcard.dev.apiUrl', this.server.url);
    if (!showDemoControls) await this.setStoredValue('topcard.dev.hideControls', '1');
  }

  /** Starts the app, or restarts it with what it has stored. */
  async open(): Promise<void> {
    await this.page.goto(this.url);
  }

  /** Writes to the app's localStorage. Call `open` afterwards. */
  async setStoredValue(key: string, value: string): Promise<void> {
    // Any document of the app's origin gives access to its storage, and this one runs no script.
    await this.page.goto(`${this.url}/metadata.json`);
    await this.page.evaluate((entry) => localStorage.setItem(...entry), [key, value] as const);
  }

  /**
   * Signs in through the API, links the other mailboxes, completes their first sync and opens the
   * app past onboarding. Resolves to a client with the user's session.
   */
  async signIn(
    mailboxes: Mailbox | readonly [Mailbox, ...Mailbox[]],
    { preferences, deniedScopes = [] }: SignInOptions = {},
  ): Promise<ServerClient> {
    const [firstMailbox, ...otherMailboxes] = 'address' in mailboxes ? [mailboxes] : mailboxes;
    const grant = await authorizeMailbox(this.server, firstMailbox, deniedScopes);
    const { token } = await this.server.send<{ token: string }>('POST', '/auth/session', grant);
    const user = this.server.withToken(token);
    await user.send('PATCH', '/preferences', { is_onboarded: true, ...preferences });
    for (const mailbox of otherMailboxes) {
      await user.send('POST', '/accounts', await authorizeMailbox(user, mailbox, deniedScopes));
    }
    await this.server.send('POST', '/dev/sync');
    await this.setStoredValue('session-token', token);
    await this.open();
    await expect(this.page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
    return user;
  }

  async getNow(): Promise<Date> {
    return new Date((await this.server.send<ServerClock>('GET', '/dev/clock')).now);
  }

  /** Advances the server's clock, runs the jobs that became due, then updates the app's clock. */
  async advanceClock({ days = 0, hours = 0, minutes = 0, seconds = 0 }: Duration): Promise<void> {
    const totalSeconds = ((days * 24 + hours) * 60 + minutes) * 60 + seconds;
    await this.server.send('POST', '/dev/clock/advance', { seconds: totalSeconds });
    const clockResponse = this.page.waitForResponse(`${this.server.url}/dev/clock`);
    await this.page.evaluate(() => dispatchEvent(new Event('topcard-clock-changed')));
    await (await clockResponse).finished();
  }

  async advanceClockTo(time: string | Date): Promise<void> {
    const milliseconds = new Date(time).getTime() - (await this.getNow()).getTime();
    await this.advanceClock({ seconds: milliseconds / 1000 });
  }

  /** Airplane mode. `open` still works. */
  setOffline(isOffline: boolean): Promise<void> {
    return this.page.context().setOffline(isOffline);
  }
}
