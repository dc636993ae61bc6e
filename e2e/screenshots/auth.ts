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

test('an expired session', async ({ app, mailbox, page }) => {
  const user = await app.signIn(mailbox);
  await page.goto('about:blank');
  await user.send('DELETE', '/auth/session');

  await app.open();

  await expect(page.getByText('You were signed out')).toBeVisible();
  await captureScreenshots(page, 'auth/welcome-expired');
});
