import { expect, type Locator, type Page } from '@playwright/test';

import { dictate } from './speech';

export function getReviewStep(page: Page): Locator {
  return page.getByTestId('review-step');
}

export function getDraftText(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Email text' });
}

/** Replies to the top card by voice, and waits for the draft. */
export async function dictateReply(page: Page, ...phrases: string[]): Promise<void> {
  await page.getByTestId('reply-button').tap();
  await dictate(page.getByTestId('hold-to-talk'), ...phrases);
  await expect(getDraftText(page)).toBeVisible();
}

export async function openNewEmail(page: Page): Promise<void> {
  await page.getByRole('button', { name: /list/i }).tap();
  await page.getByRole('button', { name: 'Write an email' }).tap();
}

export async function attachFile(page: Page, name: string, byteCount: number): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach files' }).tap();
  const buffer = Buffer.alloc(byteCount, 'a');
  await (await chooser).setFiles({ name, mimeType: 'application/pdf', buffer });
}

export async function tapSend(page: Page): Promise<void> {
  await getReviewStep(page).getByRole('button', { name: 'Send', exact: true }).tap();
}
