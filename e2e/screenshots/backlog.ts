import type { Page } from '@playwright/test';

import type { Backlog, BacklogRun } from '@/lib/api/backlog';

import { captureScreenshots, expect, START_TIME, test } from '../support';
import {
  archiveRest,
  buildOldNewsletters,
  buildOldRequest,
  openCleanUp,
  openConfirmation,
} from '../support/backlog';

const COUNT_FOR_EACH_OBJECT = [1, 9, 24, 70, 300, 503, 1500, 5200, 10000, 30000, 45000, 100000];

async function captureWhenShown(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreenshots(page, `backlog/${name}`);
}

test('reviewing, clearing and undoing the demo mail', async ({ app, google, page }) => {
  await app.signIn(await google.loadDemoMailboxes());
  await openCleanUp(page);
  await captureWhenShown(page, 'Worth a look first', 'review');

  await page
    .getByRole('button', { name: /^Keep / })
    .first()
    .click();
  await page
    .getByTestId('review-row')
    .nth(1)
    .getByRole('button', { name: /^Clear / })
    .click();
  await captureWhenShown(page, '1 you kept', 'decisions');
  await page.getByTestId('backlog-cleaner').getByRole('button').last().scrollIntoViewIfNeeded();
  await captureScreenshots(page, 'backlog/review-end');

  await page.getByRole('button', { name: /^Clear the rest/ }).click();
  await captureWhenShown(page, 'Nothing is deleted', 'confirmation');
  await page.getByRole('button', { name: /^Archive/ }).click();
  await captureWhenShown(page, 'if you had printed', 'result');
  await page.getByRole('button', { name: 'Undo', exact: true }).click();
  await captureWhenShown(page, 'Clearing undone', 'undone');
});

test('loading, failed and empty', async ({ app, mailbox, page, server }) => {
  const countUrl = `${server.url}/backlog/count`;
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(countUrl, (route) => failure.then(() => route.abort()));
  await app.signIn(mailbox);
  await openCleanUp(page);
  await captureWhenShown(page, 'Counting your older email', 'loading');

  failRequests();
  await captureWhenShown(page, 'That didn’t load', 'error');

  await page.unroute(countUrl);
  await page.getByRole('button', { name: 'Retry' }).click();
  await captureWhenShown(page, 'No backlog', 'empty');
});

test('Inbox zero, an expired account, offline and an outage', async ({
  app,
  google,
  mailbox,
  page,
}) => {
  const workMailbox = await google.createMailbox({ address: 'alex@work.example' });
  const sender = 'Dr Maximiliana Featherstonehaugh-Cholmondeley <max@example.org>';
  const subject = 'The revised agreement for the lease of the upstairs flat, with my comments';
  await mailbox.deliverAll([buildOldRequest(subject, { sender }), ...buildOldNewsletters(40)]);
  await app.signIn([mailbox, workMailbox]);
  await captureWhenShown(page, '41 older emails', 'inbox-zero');

  await workMailbox.revokeTokens();
  await openCleanUp(page);
  await captureWhenShown(page, 'Worth a look first', 'expired-account');
  await app.setOffline(true);
  await captureWhenShown(page, 'Clearing needs a connection', 'offline');
  await app.setOffline(false);

  await mailbox.injectFault({ method: 'messages.batchModify', count: null });
  await archiveRest(page, 40);
  await captureWhenShown(page, 'Topcard will keep trying', 'progress');
  await mailbox.clearFaults();
  await app.advanceClock({ minutes: 1 });
  await page.getByRole('button', { name: 'Close' }).click();
  await captureWhenShown(page, '1 to decide on', 'after-run');
});

test('marking read, with nothing to review', async ({ app, mailbox, page }) => {
  await mailbox.deliverAll(buildOldNewsletters(12));
  await app.signIn(mailbox, { preferences: { done_action: 'mark_read' } });
  await openCleanUp(page);
  await captureWhenShown(page, 'Nothing here looks important', 'no-candidates');
  await openConfirmation(page, 12);
  await captureWhenShown(page, 'Mark 12 emails as read?', 'confirmation-mark-read');
});

for (const messageCount of COUNT_FOR_EACH_OBJECT) {
  test(`the drawing for ${messageCount} messages`, async ({ app, mailbox, page, server }) => {
    const lastRun: BacklogRun = {
      id: 'run',
      status: 'cleared',
      done_action: 'archive',
      run_at: START_TIME,
      accounts: [],
      completed_count: messageCount,
      remaining_count: 0,
    };
    await page.route(`${server.url}/backlog{,/count}`, async (route) => {
      const response = await route.fetch();
      const backlog: Backlog = await response.json();
      await route.fulfill({ response, json: { ...backlog, last_run: lastRun } });
    });
    await app.signIn(mailbox);
    await openCleanUp(page);

    await page.getByRole('button', { name: /You cleared/ }).click();

    await captureWhenShown(page, 'if you had printed', `drawing-${messageCount}`);
  });
}
