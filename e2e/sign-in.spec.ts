import type { Page } from '@playwright/test';

import {
  buildNewsletterEmail,
  buildReceiptEmail,
  buildRequestEmail,
  expect,
  grantConsent,
  refuseConsent,
  swipeCard,
  test,
} from './support';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('acceptance 1: signing in shows inbox mail, highest priority first', async ({
  app,
  mailbox,
  page,
}) => {
  await mailbox.deliverAll([
    buildRequestEmail({ subject: 'Budget approval', age_minutes: 120 }),
    buildReceiptEmail({ subject: 'Your receipt', age_minutes: 60 }),
    buildNewsletterEmail(),
  ]);
  await app.open();

  await grantConsent(getButton(page, 'Continue with Google'), mailbox);
  await getButton(page, 'Show my mail').click();

  const topCard = page.getByTestId('top-card');
  await expect(topCard).toContainText('Budget approval');
  await swipeCard(topCard, 'right');
  await expect(topCard).toContainText('Your receipt');
  await swipeCard(topCard, 'right');
  await expect(topCard).toContainText('1 email that can wait');
});

test('refused consent is explained, and Retry signs in', async ({ app, mailbox, page }) => {
  await app.open();

  await refuseConsent(getButton(page, 'Continue with Google'));
  await expect(page.getByText('Topcard needs your permission to help')).toBeVisible();
  await grantConsent(getButton(page, 'Retry'), mailbox);

  await expect(getButton(page, 'Show my mail')).toBeVisible();
});

test('consent without mail access counts as refused', async ({ app, mailbox, page }) => {
  await app.open();

  await grantConsent(getButton(page, 'Continue with Google'), mailbox, ['mail']);

  await expect(page.getByText('Topcard needs your permission to help')).toBeVisible();
});

test('consent to mail alone is enough to triage', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildRequestEmail({ subject: 'Budget approval' }));
  await app.open();

  await grantConsent(getButton(page, 'Continue with Google'), mailbox, ['calendar', 'filters']);
  await getButton(page, 'Show my mail').click();

  await expect(page.getByTestId('top-card')).toContainText('Budget approval');
});

test('a second account adds its mail to the Stack', async ({ app, google, mailbox, page }) => {
  const workMailbox = await google.createMailbox({ address: 'alex@harbor.example' });
  await workMailbox.deliver(buildRequestEmail({ subject: 'Budget approval' }));
  await app.signIn(mailbox);

  await getButton(page, 'Settings').click();
  await grantConsent(getButton(page, 'Add an account'), workMailbox);
  await expect(page.getByText('Account connected')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByTestId('top-card')).toContainText('Budget approval');
});

test('reconnecting an account fetches the mail that it missed', async ({ app, mailbox, page }) => {
  await app.signIn(mailbox);
  await mailbox.revokeTokens();
  await mailbox.deliver(buildRequestEmail({ subject: 'Budget approval' }));

  await grantConsent(getButton(page, 'Reconnect'), mailbox);

  await expect(page.getByTestId('top-card')).toContainText('Budget approval');
  await expect(page.getByText('needs you to sign in again')).toBeHidden();
});

test('other accounts keep working while one needs reconnecting', async ({
  app,
  google,
  mailbox,
  page,
}) => {
  const workMailbox = await google.createMailbox({ address: 'alex@harbor.example' });
  await app.signIn([mailbox, workMailbox]);
  await mailbox.revokeTokens();

  await workMailbox.deliver(buildRequestEmail({ subject: 'Budget approval' }));

  await expect(page.getByText('needs you to sign in again')).toBeVisible();
  await expect(page.getByTestId('top-card')).toContainText('Budget approval');
});

test('the session survives a restart while offline', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildRequestEmail({ subject: 'Budget approval' }));
  await app.signIn(mailbox);
  await expect(page.getByTestId('top-card')).toContainText('Budget approval');
  await app.setOffline(true);

  await app.open();

  await expect(page.getByText('Offline. You can keep going.')).toBeVisible();
  await expect(page.getByTestId('top-card')).toContainText('Budget approval');
});
