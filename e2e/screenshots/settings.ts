import type { Page } from '@playwright/test';

import { captureScreenshots, expect, test } from '../support';

const LONG_ADDRESS = 'alexandra.featherstonehaugh@research.northern-harbor.example';

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name, exact: true }).click();
}

async function captureSheet(page: Page, buttonName: string | RegExp, screenshotName: string) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreenshots(page, `settings/${screenshotName}`);
  await page.keyboard.press('Escape');
}

test('settings and its pages', async ({ app, google, mailbox, page }) => {
  const workMailbox = await google.createMailbox({ address: 'alex@harbor.example' });
  await app.signIn([mailbox, workMailbox], { deniedScopes: ['calendar'] });
  await pressButton(page, 'Settings');
  await captureScreenshots(page, 'settings/main');
  await captureSheet(page, /^Notifications/, 'notifications');
  await captureSheet(page, /^Appearance/, 'appearance');
  await captureSheet(page, 'Sign out', 'sign-out');

  await pressButton(page, new RegExp(workMailbox.address));
  await captureScreenshots(page, 'settings/account');
  await captureSheet(page, /^Name/, 'rename');
  await captureSheet(page, 'Remove this account', 'remove-account');
  await pressButton(page, 'Back');

  await pressButton(page, /^Privacy/);
  await captureScreenshots(page, 'settings/privacy');
  await captureSheet(page, 'Delete my data', 'delete-data');
  await pressButton(page, 'Back');

  await pressButton(page, /^Your plan/);
  await captureScreenshots(page, 'settings/plan');
});

test('an expired account with a long address', async ({ app, google, mailbox, page }) => {
  const longMailbox = await google.createMailbox({ address: LONG_ADDRESS });
  await app.signIn([mailbox, longMailbox]);
  await longMailbox.revokeTokens();
  await expect(page.getByText('needs you to sign in again')).toBeVisible();

  await pressButton(page, 'Settings');
  await captureScreenshots(page, 'settings/main-reconnect');
  await pressButton(page, new RegExp(LONG_ADDRESS));
  await captureScreenshots(page, 'settings/account-reconnect');
});
