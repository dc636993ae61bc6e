import { createHash, randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { Mailbox } from './mailbox';
import type { ServerClient } from './server-client';

export const TIME_ZONE = 'Europe/London';

const SCOPES = {
  mail: { url: 'https://www.googleapis.com/auth/gmail.modify', label: /send your email/ },
  filters: { url: 'https://www.googleapis.com/auth/gmail.settings.basic', label: /filters/ },
  calendar: { url: 'https://www.googleapis.com/auth/calendar.events', label: /calendar/ },
};

export type Scope = keyof typeof SCOPES;

/** Consents without a browser, and returns the body that redeems the consent. */
export async function authorizeMailbox(server: ServerClient, mailbox: Mailbox, denied: Scope[]) {
  const state = randomUUID();
  const codeVerifier = randomUUID() + randomUUID();
  const attempt = await server.send<{ authorization_url: string }>('POST', '/auth/attempts', {
    state,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
  const form = new URLSearchParams({ decision: 'allow', address: mailbox.address });
  for (const [name, { url }] of Object.entries(SCOPES)) {
    if (!denied.includes(name as Scope)) form.append('scope', url);
  }
  const response = await server.request.post(attempt.authorization_url, { data: String(form) });
  const code = new URL(response.url()).searchParams.get('code');
  return { code, state, code_verifier: codeVerifier, time_zone: TIME_ZONE };
}

async function openConsentPage(button: Locator): Promise<Page> {
  const [popup] = await Promise.all([button.page().waitForEvent('popup'), button.click()]);
  return popup;
}

/** Presses `button`, then picks `mailbox` and allows on the consent page that opens. */
export async function grantConsent(
  button: Locator,
  mailbox: Mailbox,
  deniedScopes: Scope[] = [],
): Promise<void> {
  const popup = await openConsentPage(button);
  await popup.locator(`input[value="${mailbox.address}"]`).check();
  for (const scope of deniedScopes) await popup.getByLabel(SCOPES[scope].label).uncheck();
  await submitConsentPage(popup, 'Allow');
}

/** Presses `button`, then cancels on the consent page that opens. */
export async function refuseConsent(button: Locator): Promise<void> {
  await submitConsentPage(await openConsentPage(button), 'Cancel');
}

async function submitConsentPage(popup: Page, buttonName: string): Promise<void> {
  const closed = popup.waitForEvent('close');
  // A click would race the popup closing itself.
  await popup.getByRole('button', { name: buttonName }).dispatchEvent('click');
  await closed;
}
