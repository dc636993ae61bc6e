import { expect, type Locator, type Page } from '@playwright/test';

import { buildNewsletterEmail, type Email } from './emails';
import { holdUntilVisible } from './gestures';
import type { Mailbox } from './mailbox';
import type { ServerClient } from './server-client';

const ENDPOINT_PATH = '/dev/unsubscribe-endpoints/digest.example';
const MAX_FILTER_COUNT = 1000;

export const PAGE_URL = 'https://digest.example/unsubscribe';
export const MAILTO_URI = 'mailto:leave@digest.example?subject=Remove%20me&body=List%2042';

/** Design Digest's newsletter with `uris` in its `List-Unsubscribe` header. */
export function buildListEmail(uris: string[], { isOneClick = false } = {}): Email {
  return buildNewsletterEmail({
    headers: {
      'List-Unsubscribe': uris.map((uri) => `<${uri}>`).join(', '),
      'List-Unsubscribe-Post': isOneClick ? 'List-Unsubscribe=One-Click' : '',
    },
  });
}

export function repeatEmail(email: Email, count: number): Email[] {
  return Array.from({ length: count }, (_, index) => ({ ...email, age_minutes: index * 60 }));
}

/** Sets the status of Design Digest's one-click endpoint, and forgets its requests. */
export function resetEndpoint(server: ServerClient, statusCode = 200): Promise<void> {
  return server.send('PUT', ENDPOINT_PATH, { status_code: statusCode });
}

export function listEndpointRequests(server: ServerClient): Promise<unknown[]> {
  return server.send('GET', `${ENDPOINT_PATH}/requests`);
}

export function fillFilterList(mailbox: Mailbox): Promise<void> {
  return mailbox.addFilters(
    Array.from({ length: MAX_FILTER_COUNT }, (_, index) => ({
      criteria: { from: `sender${index}@example.org` },
      action: { addLabelIds: ['TRASH'] },
    })),
  );
}

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export async function expectToast(page: Page, text: string): Promise<void> {
  await expect(page.getByTestId('toast')).toContainText(text);
}

export async function openRowMenu(page: Page): Promise<void> {
  const row = page.getByTestId('mail-row').filter({ visible: true }).first();
  await holdUntilVisible(row, page.getByTestId('card-menu'));
}

export async function openListMenu(page: Page): Promise<void> {
  await getButton(page, 'Show as a list').tap();
  await openRowMenu(page);
}

export async function openDetailMenu(page: Page): Promise<void> {
  await getButton(page, 'Show as a list').tap();
  await page.getByTestId('mail-row').first().tap();
  await getButton(page, 'More options').tap();
}

export async function openBundleMenu(page: Page): Promise<void> {
  await getButton(page, 'Open list').tap();
  await getButton(page, 'Stop mail from Design Digest').first().tap();
}

export async function openNoisySenders(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Clean up' }).tap();
  await page.getByRole('tab', { name: 'Noisy senders' }).tap();
}

export async function openMutedAndBlocked(page: Page): Promise<void> {
  await getButton(page, 'Settings').last().tap();
  await getButton(page, /^Muted and blocked/).tap();
}
