import type { Page } from '@playwright/test';

import { captureScreenshots, expect, test } from '../support';
import { addEvent, buildFlightEmail, buildInviteEmail, INVITED_EVENT } from '../support/plans';

async function openPlans(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Plans' }).click();
}

async function captureWhenShown(page: Page, text: string, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreenshots(page, `plans/${name}`);
}

test('the plans of the demo mail', async ({ app, google, page }) => {
  await app.signIn(await google.loadDemoMailboxes());
  await openPlans(page);

  await captureWhenShown(page, 'Nothing else at this time', 'found');
  await page.getByText('Stay at Casa Alfama').scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'plans/found-bookings');
});

test('loading, failed and empty', async ({ app, mailbox, page, server }) => {
  const plansUrl = `${server.url}/plans`;
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(plansUrl, (route) => failure.then(() => route.abort()));
  await app.signIn(mailbox);
  await openPlans(page);
  await captureScreenshots(page, 'plans/loading');

  failRequests();
  await captureWhenShown(page, 'That didn’t load', 'error');

  await page.unroute(plansUrl);
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureWhenShown(page, 'No plans coming up', 'empty');
});

test('a flight that is added, changed and cancelled', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildFlightEmail());
  await app.signIn(mailbox);
  await captureWhenShown(page, 'London → Boston', 'card-flight');

  await page.getByRole('button', { name: 'Add NW 482' }).click();
  await captureWhenShown(page, 'Added “NW 482', 'card-added');

  await openPlans(page);
  await mailbox.deliver(buildFlightEmail({ departure: '19:20' }));
  await captureWhenShown(page, 'Update calendar', 'changed');

  await mailbox.deliver(buildFlightEmail({ departure: '19:20', status: 'Cancelled' }));
  await captureWhenShown(page, 'Cancelled by the sender', 'cancelled');
});

test('an invite with a clash', async ({ app, mailbox, page, server }) => {
  await addEvent(server, mailbox, INVITED_EVENT);
  await addEvent(server, mailbox, {
    summary: 'Hiring sync',
    start: '2027-01-13T14:30:00Z',
    end: '2027-01-13T15:00:00Z',
  });
  await mailbox.deliver(buildInviteEmail());
  await app.signIn(mailbox);
  await captureWhenShown(page, 'Maybe', 'card-invite');

  await page.getByTestId('card-subject').click();
  await captureWhenShown(page, 'Clashes with Hiring sync', 'invite-clash');

  await app.setOffline(true);
  await page.getByTestId('thread-screen').getByRole('radio', { name: 'Maybe' }).click();
  await captureScreenshots(page, 'plans/invite-offline');
});

test('a long recurring invite', async ({ app, mailbox, page }) => {
  await mailbox.deliver(
    buildInviteEmail({
      title: 'Quarterly planning and budget review for the international onboarding programme',
      lines: [
        'DTSTART:20270106T090000Z',
        'DTEND:20270106T103000Z',
        'RRULE:FREQ=WEEKLY;INTERVAL=2',
        'LOCATION:Conference Centre West, fourth floor, 1200 Harbour Boulevard, Portsmouth',
      ],
    }),
  );
  await app.signIn(mailbox);
  await page.getByTestId('card-subject').click();

  await captureWhenShown(page, 'Add to calendar', 'invite-long');
});

test('a malformed invite', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildInviteEmail({ lines: ['DTSTART:soon'] }));
  await app.signIn(mailbox);
  await page.getByTestId('card-subject').click();

  await captureWhenShown(page, 'can’t be read', 'invite-malformed');
});

test('without calendar access, and offline', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildFlightEmail());
  await app.signIn(mailbox, { deniedScopes: ['calendar'] });
  await openPlans(page);
  await captureWhenShown(page, 'Found in your mail', 'no-access');

  await app.setOffline(true);
  await page.getByRole('button', { name: 'Dismiss NW 482' }).click();
  await captureWhenShown(page, 'Your changes will sync later', 'offline-dismissed');
});
