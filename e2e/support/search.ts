import type { Locator, Page } from '@playwright/test';

export function getSearchField(page: Page): Locator {
  return page.getByRole('searchbox');
}

export function openSearch(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Search', exact: true }).click();
}

export async function askQuestion(page: Page, text: string): Promise<void> {
  await getSearchField(page).fill(text);
  await getSearchField(page).press('Enter');
}
