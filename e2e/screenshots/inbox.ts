import {
  buildNewsletterEmail,
  buildRequestEmail,
  buildSentEmail,
  captureScreenshots,
  expect,
  holdUntilVisible,
  startTouch,
  swipeCard,
  test,
} from '../support';
import { expectTopSubject, getTopCard, swipeSubject } from '../support/stack';

const MAIL_URL_PATTERN = /\/(stack|inbox)(\?|$)/;

test('the Stack and its swipes', async ({ app, google, page }) => {
  await app.signIn(await google.loadDemoMailboxes());
  await expect(getTopCard(page)).toBeVisible();
  await captureScreenshots(page, 'inbox/first-run');

  await swipeCard(getTopCard(page), 'right');
  await page.screenshot({ path: 'screenshots/inbox/undo-light.png' });
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreenshots(page, 'inbox/stack');
  await app.setOffline(true);
  await captureScreenshots(page, 'inbox/stack-offline');
  await app.setOffline(false);

  const touch = await startTouch(getTopCard(page));
  const offsets = { done: { x: 150, y: 10 }, later: { x: -150, y: 10 }, mute: { x: 0, y: 200 } };
  for (const [name, offset] of Object.entries(offsets)) {
    await touch.moveTo(offset);
    await page.screenshot({ path: `screenshots/inbox/swipe-${name}-light.png` });
  }
});

test('the List', async ({ app, google, page }) => {
  await app.signIn(await google.loadDemoMailboxes());
  await page.getByRole('button', { name: 'Show as a list' }).tap();
  const firstRow = page.getByTestId('mail-row').first();
  await expect(firstRow).toBeVisible();
  await captureScreenshots(page, 'inbox/list');

  await app.setOffline(true);
  await holdUntilVisible(firstRow, page.getByTestId('card-menu'));
  await captureScreenshots(page, 'inbox/long-press');

  await page.getByRole('button', { name: /^Later/ }).tap();
  await captureScreenshots(page, 'inbox/list-offline');
});

test('the Bundle and Inbox zero', async ({ app, mailbox, page }) => {
  const senders = ['Design Digest', 'Fern Market', 'Trail Club', 'City Library', 'Bean Weekly'];
  await mailbox.deliverAll(
    senders.flatMap((name, index) =>
      Array.from({ length: 6 - index }, (_, issue) =>
        buildNewsletterEmail({
          sender: `${name} <news@list${index}.example>`,
          subject: `${name}, issue ${40 - issue}`,
          age_minutes: issue * 600 + index,
        }),
      ),
    ),
  );
  await app.signIn(mailbox);
  await expect(page.getByTestId('bundle-card')).toBeVisible();
  await captureScreenshots(page, 'inbox/bundle');

  await page.getByRole('button', { name: 'Open list' }).tap();
  await captureScreenshots(page, 'inbox/bundle-list');

  await page
    .getByTestId('bundle-screen')
    .getByRole('button', { name: /^Clear/ })
    .tap();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreenshots(page, 'inbox/zero');

  await page.getByRole('button', { name: 'Show as a list' }).tap();
  await expect(page.getByText('Your inbox is empty')).toBeVisible();
  await captureScreenshots(page, 'inbox/list-empty');
});

test('long content, banners and the mute question', async ({ app, mailbox, page }) => {
  const subject = 'Re: Fwd: Updated quarterly planning schedule for the northern offices '.repeat(
    2,
  );
  await mailbox.deliverAll([
    buildSentEmail(mailbox.address, 'max@example.com'),
    buildRequestEmail({
      sender: 'Maximiliana Wolfeschlegelstein-Hausenberger <max@example.com>',
      subject,
      cc: ['tom@example.com', 'ana@example.com'],
      text: `Could you review the schedule by Thursday? ${'It moved again this week. '.repeat(40)}`,
      attachments: ['schedule-final-revised.xlsx', 'floor-plan.pdf', 'notes.txt'].map((name) => ({
        name,
      })),
    }),
  ]);
  await app.signIn(mailbox);
  await swipeSubject(page, subject, 'down');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await captureScreenshots(page, 'inbox/mute-confirmation');

  await page.getByRole('button', { name: 'Cancel' }).tap();
  await expectTopSubject(page, subject);
  await captureScreenshots(page, 'inbox/long-content');

  await mailbox.revokeTokens();
  await expect(page.getByRole('button', { name: 'Reconnect' })).toBeVisible();
  await captureScreenshots(page, 'inbox/reconnect');
});

test('right-to-left mail', async ({ app, mailbox, page }) => {
  const subject = 'زيارتي إلى بوسطن في 20 يناير';
  await mailbox.deliver(
    buildRequestEmail({
      sender: 'ليلى حداد <layla@example.com>',
      subject,
      text: 'سأزور بوسطن الشهر القادم لحضور مؤتمر. هل لديك وقت لنشرب القهوة معاً؟',
    }),
  );
  await app.signIn(mailbox);
  await expectTopSubject(page, subject);
  await captureScreenshots(page, 'inbox/right-to-left');

  await app.setOffline(true);
  await swipeSubject(page, subject, 'left');
  await page.getByRole('button', { name: 'Show as a list' }).tap();
  await captureScreenshots(page, 'inbox/right-to-left-list');
});

test('loading and failure', async ({ app, mailbox, page }) => {
  await page.route(MAIL_URL_PATTERN, () => {});
  await app.signIn(mailbox);
  await expect(page.getByText('Getting your mail')).toBeVisible();
  await captureScreenshots(page, 'inbox/loading');
  await page.getByRole('button', { name: 'Show as a list' }).tap();
  await captureScreenshots(page, 'inbox/list-loading');

  await page.route(MAIL_URL_PATTERN, (route) => route.abort());
  await app.open();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreenshots(page, 'inbox/list-error');
  await page.getByRole('button', { name: 'Show one at a time' }).tap();
  await captureScreenshots(page, 'inbox/error');

  await app.setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreenshots(page, 'inbox/offline-empty');
});

for (const kind of ['login_code', 'flight_change', 'invite']) {
  test(`the card for ${kind}`, async ({ app, mailbox, page }) => {
    await app.signIn(mailbox);
    await mailbox.deliverSample(kind);
    await expect(getTopCard(page)).toBeVisible();
    await captureScreenshots(page, `inbox/card-${kind.replace('_', '-')}`);
  });
}
