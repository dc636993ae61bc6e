import { expect, type Locator, type Page } from '@playwright/test';

import { swipeCard } from './gestures';

export function getTopCard(page: Page): Locator {
  return page.getByTestId('top-card');
}

export async function expectTopSubject(page: Page, subject: string): Promise<void> {
  await expect(getTopCard(page).getByTestId('card-subject')).toHaveText(subject);
}

/** Waits until the card with `subject` is on top, and swipes it. */
export async function swipeSubject(
  page: Page,
  subject: string,
  direction: Parameters<typeof swipeCard>[1],
): Promise<void> {
  await expectTopSubject(page, subject);
  await swipeCard(getTopCard(page), direction);
}

export async function openTodosSegment(page: Page, name: 'Todos' | 'Later' | 'Recent') {
  await page.getByRole('tab', { name: 'Todos', exact: true }).last().tap();
  await page.getByTestId('todos-screen').getByRole('tab', { name }).tap();
}
