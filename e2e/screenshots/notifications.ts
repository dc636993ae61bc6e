import { buildRequestEmail, captureScreenshots, expect, test } from '../support';
import {
  buildCodeEmail,
  enableForegroundService,
  setNotificationPermission,
} from '../support/notifications';

test('a login code', async ({ app, mailbox, page }) => {
  await setNotificationPermission(app, 'granted');
  await app.signIn(mailbox);
  await mailbox.deliver(buildCodeEmail());

  await expect(page.getByTestId('notification')).toBeVisible();
  await captureScreenshots(page, 'notifications/code-banner');

  await page.getByRole('button', { name: 'Dismiss notification' }).click();
  await captureScreenshots(page, 'notifications/code-card');

  await page.getByTestId('card-subject').click();
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await captureScreenshots(page, 'notifications/code-detail');

  await page.getByRole('button', { name: 'Back' }).click();
  await app.advanceClock({ minutes: 11 });
  await expect(page.getByTestId('card-subject')).toContainText('••••••');
  await captureScreenshots(page, 'notifications/code-expired');
});

test('an important email', async ({ app, mailbox, page }) => {
  await setNotificationPermission(app, 'granted');
  await app.signIn(mailbox);
  await mailbox.deliver(buildRequestEmail());

  await expect(page.getByTestId('notification')).toBeVisible();
  await captureScreenshots(page, 'notifications/mail-banner');
});

test('a refused permission', async ({ app, mailbox, page }) => {
  await setNotificationPermission(app, 'denied');
  await app.signIn(mailbox);
  await page.getByRole('button', { name: 'Settings' }).click();

  await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
  await captureScreenshots(page, 'notifications/permission-offer');

  await page.getByRole('button', { name: 'Turn on' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await captureScreenshots(page, 'notifications/permission-denied');
});

test('instant notifications', async ({ app, mailbox, page }) => {
  await enableForegroundService(app);
  await app.signIn(mailbox);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Turn on' }).click();

  await expect(page.getByRole('button', { name: 'Stay connected' })).toBeVisible();
  await captureScreenshots(page, 'notifications/instant-offer');

  await page.getByRole('button', { name: 'Stay connected' }).click();
  await page.getByRole('switch', { name: /Instant notifications/ }).scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'notifications/instant-setting');
});
