import { captureScreenshots, expect, grantConsent, refuseConsent, test } from '../support';

test('signing in', async ({ app, mailbox, page }) => {
  const continueButton = page.getByRole('button', { name: 'Continue with Google' });
  await app.open();
  await expect(continueButton).toBeVisible();
  await captureScreenshots(page, 'auth/welcome');

  await app.setOffline(true);
  await continueButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenshots(page, 'auth/welcome-offline');
  await app.setOffline(false);

  await refuseConsent(continueButton);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshots(page, 'auth/consent-refused');

  await grantConsent(page.getByRole('button', { name: 'Retry' }), mailbox);
  await expect(page.getByRole('button', { name: 'Show my mail' })).toBeVisible();
  await captureScreenshots(page, 'auth/done-action');
});
