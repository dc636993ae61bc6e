import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  buildNewsletterHtml,
  deliverThread,
  openTopCard,
  TRACKER_ORIGIN,
  waitForCachedThread,
} from './support/reading';
import { buildRequestEmail, expect, test } from './support';

const getScreen = (page: Page) => page.getByTestId('thread-screen');
const getBody = (page: Page) => page.frameLocator('iframe[title="Email content"]');

async function chooseMenuItem(page: Page, name: string): Promise<void> {
  await getScreen(page).getByRole('button', { name: 'More options' }).click();
  await page.getByTestId('thread-menu').getByRole('button', { name }).click();
}

/** Answers every request to the tracker from the test, and returns the list of their URLs. */
async function recordTrackerRequests(page: Page): Promise<string[]> {
  const urls: string[] = [];
  await page.route(`${TRACKER_ORIGIN}/**`, (route) => {
    urls.push(route.request().url());
    return route.fulfill({ status: 204 });
  });
  return urls;
}

test('a long thread shows its summary and collapses the history', async ({
  app,
  mailbox,
  page,
}) => {
  const message = await deliverThread(mailbox, 5);
  await app.signIn(mailbox);

  await openTopCard(page, message.subject);

  await expect(page.getByTestId('thread-summary')).toContainText('prototype');
  await expect(page.getByTestId('message')).toContainText('Wednesday works better for Tom');
  await expect(getScreen(page).getByText('4 earlier messages')).toBeVisible();
  await expect(getScreen(page).getByText('Is the room free?')).toBeHidden();
});

test('an earlier message expands to its full text', async ({ app, mailbox, page }) => {
  const message = await deliverThread(mailbox, 5);
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);

  await page.getByText('4 earlier messages').click();
  await page.getByTestId('collapsed-message').first().getByRole('button').click();

  await expect(page.getByTestId('message').first()).toContainText('Which one should we test?');
});

test('a reply that arrives while the thread is open appears', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);

  await mailbox.deliver({ thread_id: message.thread_id, text: 'Friday is fine too.' });

  await expect(page.getByTestId('message').last()).toContainText('Friday is fine too.');
});

test('the importance override reaches the server', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver(buildRequestEmail());
  const user = await app.signIn(mailbox);
  await openTopCard(page, message.subject);

  await page.getByRole('button', { name: 'Change importance' }).click();
  await page.getByRole('radio', { name: 'Low' }).click();

  await expect(getScreen(page).getByTestId('priority-badge')).toContainText('Low');
  await expect
    .poll(() => user.send('GET', '/stack'))
    .toMatchObject({ entries: [{ priority: 'low' }] });
});

test('Star stars the email in Gmail', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);

  await chooseMenuItem(page, 'Star');

  await mailbox.expectLabels(message, { present: ['STARRED'] });
});

test('a confirmed Move to Trash trashes the email in Gmail', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);

  await chooseMenuItem(page, 'Move to Trash');
  await expect(page.getByText('Move to Trash?')).toBeVisible();
  await page.getByRole('button', { name: 'Move to Trash' }).click();

  await mailbox.expectLabels(message, { present: ['TRASH'] });
});

test('Done archives the email and returns to the Stack', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);

  await getScreen(page).getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('Inbox zero')).toBeVisible();
  await mailbox.expectLabels(message, { absent: ['INBOX'] });
});

test('an attachment opens with its name and content', async ({ app, mailbox, page }) => {
  const attachments = [{ name: 'Résumé.txt', content_type: 'text/plain', text: 'Ten years' }];
  const message = await mailbox.deliver(buildRequestEmail({ attachments }));
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Open Résumé.txt' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('Résumé.txt');
  expect(await readFile(await download.path(), 'utf8')).toBe('Ten years');
});

test('no form of remote content makes a request', async ({ app, mailbox, page }) => {
  const requestedUrls = await recordTrackerRequests(page);
  const html = `<h1 style="background-image:url(${TRACKER_ORIGIN}/1)">Offer</h1>
    <img src="${TRACKER_ORIGIN}/2" srcset="${TRACKER_ORIGIN}/3 2x"><video poster="${TRACKER_ORIGIN}/4"></video>
    <p style="background:\\75rl(${TRACKER_ORIGIN}/5)">Today</p><style>@import "${TRACKER_ORIGIN}/6";</style>`;
  const message = await mailbox.deliver(buildRequestEmail({ html }));
  await app.signIn(mailbox);

  await openTopCard(page, message.subject);

  await expect(getBody(page).getByText('Offer')).toBeVisible();
  await expect
    .poll(() =>
      getBody(page)
        .locator('html')
        .evaluate(() => document.readyState),
    )
    .toBe('complete');
  expect(requestedUrls).toEqual([]);
});

test('Show images loads the remote images', async ({ app, mailbox, page }) => {
  const requestedUrls = await recordTrackerRequests(page);
  const message = await mailbox.deliver(buildRequestEmail({ html: buildNewsletterHtml(1) }));
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);

  await page.getByRole('button', { name: 'Show images' }).click();

  await expect.poll(() => requestedUrls).toEqual([`${TRACKER_ORIGIN}/cover.png`]);
});

test('a newsletter fits the width and grows to its full height', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver(buildRequestEmail({ html: buildNewsletterHtml(12) }));
  await app.signIn(mailbox);

  await openTopCard(page, message.subject);

  const measureOverflow = () =>
    getBody(page)
      .locator('topcard-body')
      .evaluate((body) => ({
        width: body.scrollWidth - body.clientWidth,
        height: document.documentElement.scrollHeight - innerHeight,
      }));
  await expect.poll(measureOverflow).toEqual({ width: 0, height: 0 });
});

test('a prefetched email opens offline after a restart', async ({ app, mailbox, page }) => {
  const message = await deliverThread(mailbox, 5);
  await app.signIn(mailbox);
  await waitForCachedThread(page, message);
  await app.setOffline(true);
  await app.open();

  await openTopCard(page, message.subject);

  await expect(page.getByTestId('message')).toContainText('Could you bring the prototype?');
  await expect(page.getByTestId('thread-summary')).toContainText('prototype');
});
