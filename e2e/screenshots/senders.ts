import type { Page } from '@playwright/test';

import { buildNewsletterEmail, captureScreenshots, expect, test } from '../support';
import {
  buildListEmail,
  fillFilterList,
  getButton,
  MAILTO_URI,
  openBundleMenu,
  openDetailMenu,
  openListMenu,
  openMutedAndBlocked,
  openNoisySenders,
  openRowMenu,
  PAGE_URL,
  repeatEmail,
  resetEndpoint,
} from '../support/senders';

const LONG_SENDER =
  'International Association of Lighthouse Keepers <quarterly-newsletter-and-announcements@members.lighthouse-keepers.example>';

async function captureWhenShown(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreenshots(page, `senders/${name}`);
}

test.beforeEach(({ server }) => resetEndpoint(server));

test('Noisy senders in the demo mail', async ({ app, google, page }) => {
  await app.signIn(await google.loadDemoMailboxes());
  await openNoisySenders(page);

  await captureWhenShown(page, 'Most unopened mail', 'noisy');
});

test('handled, long and offline senders', async ({ app, mailbox, page }) => {
  await mailbox.deliverAll([
    ...repeatEmail(buildNewsletterEmail(), 12),
    ...repeatEmail(buildNewsletterEmail({ sender: LONG_SENDER }), 7),
    ...repeatEmail(buildNewsletterEmail({ sender: 'Fern Market <offers@fern.example>' }), 3),
  ]);
  await app.signIn(mailbox);
  await openNoisySenders(page);
  await getButton(page, 'Unsubscribe from Design Digest').tap();
  await captureWhenShown(page, 'Unsubscribed from', 'noisy-unsubscribed');

  await app.setOffline(true);
  await getButton(page, 'Mute Fern Market').tap();
  await getButton(page, /^Block International/).tap();
  await captureWhenShown(page, 'Gmail empties Trash', 'block-long');
  await getButton(page, 'Block').tap();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreenshots(page, 'senders/noisy-offline');

  await app.setOffline(false);
  await openMutedAndBlocked(page);
  await captureWhenShown(page, 'Blocked · 1', 'muted-and-blocked');
  await getButton(page, 'Back').last().tap();
  await captureWhenShown(page, '1 muted, 1 blocked', 'settings-row');
});

test('loading, failed and empty', async ({ app, mailbox, page, server }) => {
  const sendersUrl = `${server.url}/senders{,/noisy}`;
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(sendersUrl, (route) => failure.then(() => route.abort()));
  await app.signIn(mailbox);
  await openNoisySenders(page);
  await captureScreenshots(page, 'senders/noisy-loading');

  failRequests();
  await captureWhenShown(page, 'That didn’t load', 'noisy-error');

  await page.unroute(sendersUrl);
  await getButton(page, 'Retry').tap();
  await captureWhenShown(page, 'No noisy senders', 'noisy-empty');
  await openMutedAndBlocked(page);
  await captureWhenShown(page, 'No one is muted', 'muted-and-blocked-empty');
});

test('the menus', async ({ app, mailbox, page }) => {
  await mailbox.deliverAll(repeatEmail(buildNewsletterEmail(), 4));
  await app.signIn(mailbox);
  await openBundleMenu(page);
  await captureScreenshots(page, 'senders/bundle-menu');

  await app.open();
  await openDetailMenu(page);
  await captureScreenshots(page, 'senders/detail-menu');

  await app.open();
  await openRowMenu(page);
  await captureScreenshots(page, 'senders/long-press');
  await getButton(page, /^Block/).tap();
  await captureWhenShown(page, 'Gmail empties Trash', 'block');
});

test('each option after a failure', async ({ app, mailbox, page, server }) => {
  await resetEndpoint(server, 500);
  await mailbox.deliver(buildListEmail([PAGE_URL, MAILTO_URI], { isOneClick: true }));
  await mailbox.injectFault({ method: 'messages.send', status: 400 });
  await app.signIn(mailbox);
  await openListMenu(page);
  await getButton(page, /^Unsubscribe/).tap();
  await captureWhenShown(page, 'Couldn’t unsubscribe', 'unsubscribe-failed');

  await getButton(page, 'Options').tap();
  await captureWhenShown(page, 'Send email', 'unsubscribe-email');

  await getButton(page, 'Send email').tap();
  await getButton(page, 'Options').tap();
  await captureWhenShown(page, 'Open their page', 'unsubscribe-page');
});

test('no header, at the filter limit', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildListEmail([]));
  await fillFilterList(mailbox);
  await app.signIn(mailbox);
  await openListMenu(page);
  await getButton(page, /^Unsubscribe/).tap();
  await captureWhenShown(page, 'offers no way', 'no-header');

  await getButton(page, 'Block').tap();
  await captureWhenShown(page, 'filter list is full', 'filter-limit');
});

test('without the filter permission', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildNewsletterEmail());
  await app.signIn(mailbox, { deniedScopes: ['filters'] });
  await openListMenu(page);
  await getButton(page, /^Block/).tap();

  await captureWhenShown(page, 'Allow with Google', 'no-permission');
});
