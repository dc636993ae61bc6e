import type { Page } from '@playwright/test';

import type { App } from './app';
import type { Email } from './emails';

export const LOGIN_CODE = '482913';

export function buildCodeEmail(overrides: Email = {}): Email {
  return {
    sender: 'Acme <login@acme.example>',
    subject: `${LOGIN_CODE} is your sign-in code`,
    text: 'Your verification code is 482 913.\n\nIf you did not ask for it, ignore this email.',
    labels: ['INBOX', 'UNREAD', 'CATEGORY_UPDATES'],
    ...overrides,
  };
}

/** Sets the answer to the system's permission prompt. Call it before `signIn`. */
export function setNotificationPermission(app: App, answer: 'granted' | 'denied'): Promise<void> {
  return app.setStoredValue('topcard.dev.notificationPermission', answer);
}

/** Makes the preview offer instant notifications, as Android does. Call it before `signIn`. */
export function enableForegroundService(app: App): Promise<void> {
  return app.setStoredValue('topcard.dev.foregroundService', '1');
}

/** Returns a live list of the kind of each push that the app presents. */
export function recordPushes(page: Page): string[] {
  const kinds: string[] = [];
  page.on('console', (message) => {
    const kind = /^\[push\] (\w+)/.exec(message.text())?.[1];
    if (kind) kinds.push(kind);
  });
  return kinds;
}
