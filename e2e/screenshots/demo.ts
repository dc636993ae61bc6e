import { captureScreenshots, expect, test } from '../support';

test('the test-login chooser', async ({ app, google, page }) => {
  await google.loadDemoMailboxes();
  await app.open();

  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  const popup = await popupPromise;

  await expect(popup.getByRole('heading', { name: 'Choose an account' })).toBeVisible();
  await captureScreenshots(popup, 'demo/consent');
});

test('the Stack with the demo mail', async ({ app, google, page }) => {
  await app.signIn(await google.loadDemoMailboxes());

  await expect(page.getByTestId('top-card')).toBeVisible();
  await captureScreenshots(page, 'demo/stack');
});
