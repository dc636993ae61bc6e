import { expect, type Page } from '@playwright/test';

import { buildNewsletterEmail, buildRequestEmail, type Email } from './emails';

const MINUTES_PER_DAY = 24 * 60;

export function buildOldNewsletters(count: number): Email[] {
  return Array.from({ length: count }, (_, index) =>
    buildNewsletterEmail({ subject: `Issue ${index}`, age_minutes: 20 * MINUTES_PER_DAY + index }),
  );
}

export function buildOldRequest(subject: string, overrides: Email = {}): Email {
  return buildRequestEmail({ subject, age_minutes: 30 * MINUTES_PER_DAY, ...overrides });
}

export async function openCleanUp(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Clean up' }).click();
}

export async function openConfirmation(page: Page, restCount: number): Promise<void> {
  await page.getByRole('button', { name: `Clear the rest (${restCount})` }).click();
}

export async function archiveRest(page: Page, restCount: number): Promise<void> {
  await openConfirmation(page, restCount);
  await page.getByRole('button', { name: `Archive ${restCount} emails` }).click();
  await expect(page.getByTestId('backlog-run-screen')).toBeVisible();
}
