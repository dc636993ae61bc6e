import {
  buildNewsletterEmail,
  buildRequestEmail,
  buildSentEmail,
  dragBy,
  expect,
  startTouch,
  swipeCard,
  test,
  type Mailbox,
} from './support';
import { expectTopSubject, getTopCard, openTodosSegment, swipeSubject } from './support/stack';

/** Three equally ranked emails, which the Stack shows in the order First, Second, Third. */
function deliverThreeEmails(mailbox: Mailbox) {
  const buildEmail = (subject: string, age_minutes: number) =>
    buildRequestEmail({ subject, age_minutes, sender: `${subject} <${subject}@example.com>` });
  return mailbox.deliverAll([
    buildEmail('First', 1),
    buildEmail('Second', 2),
    buildEmail('Third', 3),
  ]);
}

test('acceptance 2: a right swipe archives, and Undo within 5 s restores', async ({
  app,
  mailbox,
  page,
}) => {
  const [first, second] = await deliverThreeEmails(mailbox);
  await app.signIn(mailbox, { preferences: { done_action: 'archive' } });

  await swipeSubject(page, 'First', 'right');
  await mailbox.expectLabels(first, { absent: ['INBOX'] });

  await swipeSubject(page, 'Second', 'right');
  await page.getByTestId('toast').getByRole('button', { name: 'Undo' }).tap();
  await expectTopSubject(page, 'Second');
  await app.advanceClock({ seconds: 10 });
  await app.open();
  await expectTopSubject(page, 'Second');
  await mailbox.expectLabels(second, { present: ['INBOX'] });
});

test('acceptance 3: with mark read, a right swipe leaves the email in the inbox, read', async ({
  app,
  mailbox,
  page,
}) => {
  const [first] = await deliverThreeEmails(mailbox);
  await app.signIn(mailbox, { preferences: { done_action: 'mark_read' } });

  await swipeSubject(page, 'First', 'right');

  await mailbox.expectLabels(first, { present: ['INBOX'], absent: ['UNREAD'] });
  await expectTopSubject(page, 'Second');
});

test('acceptance 4: after a swipe down, the sender’s next email skips the Stack', async ({
  app,
  mailbox,
  page,
}) => {
  const labels = ['INBOX', 'UNREAD', 'IMPORTANT', 'STARRED'];
  await mailbox.deliver(buildNewsletterEmail({ subject: 'Issue 1', labels }));
  await app.signIn(mailbox);

  const muteResponse = page.waitForResponse('**/actions/mute');
  await swipeSubject(page, 'Issue 1', 'down');
  await muteResponse;
  const [nextIssue] = await mailbox.deliverAll([
    buildNewsletterEmail({ subject: 'Issue 2', labels }),
    buildRequestEmail({ subject: 'From someone else' }),
  ]);

  await expectTopSubject(page, 'From someone else');
  await expect(page.getByTestId('next-card')).toHaveCount(0);
  await mailbox.expectLabels(nextIssue, { present: ['INBOX'] });
  await page.getByRole('button', { name: 'Show as a list' }).tap();
  await expect(page.getByRole('button', { name: /Issue 2.*Muted/ })).toBeVisible();
});

test('acceptance 7: an account chip shows only that account, in its colour', async ({
  app,
  google,
  mailbox,
  page,
}) => {
  const otherMailbox = await google.createMailbox({ address: 'alex@other.example' });
  await deliverThreeEmails(mailbox);
  await otherMailbox.deliverAll([
    buildRequestEmail({ subject: 'Other 1', age_minutes: 10 }),
    buildRequestEmail({ subject: 'Other 2', age_minutes: 11 }),
  ]);
  await app.signIn([mailbox, otherMailbox]);
  const badge = getTopCard(page).getByTestId('account-badge');
  const getBadgeColor = () => badge.evaluate((node) => getComputedStyle(node).backgroundColor);
  await expectTopSubject(page, 'First');
  const firstColor = await getBadgeColor();

  await page.getByTestId('account-chips').getByRole('button').last().tap();

  for (const subject of ['Other 1', 'Other 2']) {
    await expectTopSubject(page, subject);
    expect(await getBadgeColor()).not.toBe(firstColor);
    await swipeCard(getTopCard(page), 'right');
  }
  await expect(page.getByText('3 emails in your other accounts')).toBeVisible();
});

test('acceptance 10: three swipes offline are marked pending and reach Gmail on reconnecting', async ({
  app,
  mailbox,
  page,
}) => {
  const messages = await deliverThreeEmails(mailbox);
  await app.signIn(mailbox);
  await expectTopSubject(page, 'First');
  await app.setOffline(true);

  for (const { subject } of messages) await swipeSubject(page, subject, 'right');
  await expect(page.getByText('Offline. 3 changes are waiting.')).toBeVisible();
  await page.getByRole('button', { name: 'Show as a list' }).tap();
  await expect(page.getByTestId('mail-row').getByText('Waiting to sync')).toHaveCount(3);
  await app.advanceClock({ hours: 3 });
  for (const message of messages) await mailbox.expectLabels(message, { present: ['INBOX'] });
  await app.setOffline(false);

  for (const message of messages) await mailbox.expectLabels(message, { absent: ['INBOX'] });
  await expect(page.getByText('Your inbox is empty')).toBeVisible();
});

test('cached cards and a queued action survive a restart offline', async ({
  app,
  mailbox,
  page,
}) => {
  const [first] = await deliverThreeEmails(mailbox);
  await app.signIn(mailbox);
  await expectTopSubject(page, 'First');
  await app.setOffline(true);
  await swipeSubject(page, 'First', 'right');
  await expectTopSubject(page, 'Second');

  await app.open();

  await expectTopSubject(page, 'Second');
  await app.setOffline(false);
  await mailbox.expectLabels(first, { absent: ['INBOX'] });
});

test('an action that Gmail keeps failing shows Not synced, and Retry sends it', async ({
  app,
  mailbox,
  page,
}) => {
  const [first] = await deliverThreeEmails(mailbox);
  await app.signIn(mailbox);
  const unavailable = { status: 503, headers: { 'Access-Control-Allow-Origin': '*' }, json: {} };
  await page.route('**/actions/done', (route) => route.fulfill(unavailable));
  await swipeSubject(page, 'First', 'right');
  await expect(page.getByText('1 change is waiting to sync.')).toBeVisible();
  await expect(async () => {
    await app.advanceClock({ minutes: 30 });
    await expect(page.getByText('1 change wasn’t synced.')).toBeVisible({ timeout: 500 });
  }).toPass();
  await page.unroute('**/actions/done');

  await page.getByRole('button', { name: 'View' }).tap();
  await expect(page.getByText('Not synced', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: /^Retry/ }).tap();

  await mailbox.expectLabels(first, { absent: ['INBOX'] });
});

test('Undo in Recent puts an archived email back in Gmail and the Stack', async ({
  app,
  mailbox,
  page,
}) => {
  const [first] = await deliverThreeEmails(mailbox);
  await app.signIn(mailbox);
  await swipeSubject(page, 'First', 'right');
  await mailbox.expectLabels(first, { absent: ['INBOX'] });

  await openTodosSegment(page, 'Recent');
  await page.getByTestId('recent-row').getByRole('button', { name: /^Undo/ }).tap();

  await mailbox.expectLabels(first, { present: ['INBOX'] });
  await page.getByRole('tab', { name: 'Inbox' }).tap();
  await expectTopSubject(page, 'First');
});

test('a short drag springs back and opens nothing', async ({ app, mailbox, page }) => {
  await deliverThreeEmails(mailbox);
  await app.signIn(mailbox);
  await expectTopSubject(page, 'First');
  const restingBox = await getTopCard(page).boundingBox();

  await dragBy(getTopCard(page), { x: 0, y: 120 });

  await expect.poll(() => getTopCard(page).boundingBox()).toEqual(restingBox);
  await expectTopSubject(page, 'First');
});

test('an arrival during a drag does not take the swipe', async ({ app, mailbox, page }) => {
  const [first] = await deliverThreeEmails(mailbox);
  await app.signIn(mailbox);
  await expectTopSubject(page, 'First');
  const touch = await startTouch(getTopCard(page));
  await touch.moveTo({ x: 60, y: 0 });

  const arrival = await mailbox.deliver(buildRequestEmail({ subject: 'Arrival' }));
  await expect(page.getByRole('button', { name: 'All 4' })).toBeVisible();
  await touch.moveTo({ x: 180, y: 0 });
  await touch.release();

  await mailbox.expectLabels(first, { absent: ['INBOX'] });
  await mailbox.expectLabels(arrival, { present: ['INBOX'] });
});

test('muting a correspondent can be cancelled', async ({ app, mailbox, page }) => {
  await mailbox.deliverAll([
    buildSentEmail(mailbox.address, 'priya@example.com'),
    buildRequestEmail(),
  ]);
  await app.signIn(mailbox);

  await swipeSubject(page, 'Budget approval', 'down');
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await expect(getTopCard(page)).toBeInViewport({ ratio: 1 });
  await expectTopSubject(page, 'Budget approval');
});

test('one swipe clears the Bundle and reaches Inbox zero', async ({ app, mailbox, page }) => {
  const messages = await mailbox.deliverAll([buildNewsletterEmail(), buildNewsletterEmail()]);
  await app.signIn(mailbox);
  await expect(getTopCard(page)).toContainText('2 emails that can wait');

  await swipeCard(getTopCard(page), 'right');

  for (const message of messages) await mailbox.expectLabels(message, { absent: ['INBOX'] });
  await expect(page.getByText('You cleared 2 emails today.')).toBeVisible();
});

test('clearing the Bundle’s list leaves mail that arrived after it opened', async ({
  app,
  mailbox,
  page,
}) => {
  const shown = await mailbox.deliver(buildNewsletterEmail());
  await app.signIn(mailbox);
  await page.getByRole('button', { name: 'Open list' }).tap();
  const lookupResponse = page.waitForResponse('**/cards/lookup');
  const arrival = await mailbox.deliver(buildNewsletterEmail({ subject: 'Arrival' }));
  await lookupResponse;

  await page.getByTestId('bundle-screen').getByRole('button', { name: 'Clear it' }).tap();

  await mailbox.expectLabels(shown, { absent: ['INBOX'] });
  await mailbox.expectLabels(arrival, { present: ['INBOX'] });
  await expect(getTopCard(page)).toContainText('Arrival');
});

test('with reduced motion, a dragged card follows the pointer without tilting', async ({
  app,
  mailbox,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await deliverThreeEmails(mailbox);
  await app.signIn(mailbox);
  await expectTopSubject(page, 'First');

  await page.mouse.move(120, 400);
  await page.mouse.down();
  await page.mouse.move(300, 400, { steps: 10 });
  await expect(getTopCard(page)).toHaveCSS('transform', /^matrix\(1, 0, 0, 1, 1\d\d/);
  await page.mouse.up();

  await expectTopSubject(page, 'Second');
});
