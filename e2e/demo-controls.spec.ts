import type { Page } from '@playwright/test';

import { buildRequestEmail, expect, test } from './support';

test.use({ showDemoControls: true });

async function pressControl(page: Page, name: string) {
  await page.getByRole('button', { name: 'Demo controls' }).click();
  await page.getByRole('button', { name }).click();
}

test('a delivered sample reaches the Stack', async ({ app, mailbox, page }) => {
  await app.signIn(mailbox);

  await pressControl(page, 'Login code');

  await expect(page.getByTestId('top-card')).toContainText(/code/i);
});

test('the clock advances', async ({ app, mailbox, page }) => {
  await app.signIn(mailbox);

  await pressControl(page, '1 day');

  await expect.poll(async () => (await app.getNow()).getUTCDate()).toBe(12);
});

test('an expired token asks for reconnecting', async ({ app, mailbox, page }) => {
  await app.signIn(mailbox);

  await pressControl(page, 'Expire this mailbox’s token');

  await expect(page.getByText('needs you to sign in again')).toBeVisible();
});

test('the fake mailbox lists messages with their labels', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildRequestEmail({ subject: 'Budget approval' }));
  await app.signIn(mailbox);

  await page.getByRole('button', { name: 'Demo controls' }).click();
  await page.getByRole('tab', { name: 'Fake Gmail' }).click();

  await expect(page.getByRole('dialog')).toContainText(/Budget approval.*INBOX/s);
});
