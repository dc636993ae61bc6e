import { buildRequestEmail, expect, test } from './support';
import { expectTopSubject, getTopCard, openTodosSegment, swipeSubject } from './support/stack';

const SUBJECT = 'Budget approval';

test('a left swipe brings the card back at the next 8:00', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);
  await swipeSubject(page, SUBJECT, 'left');

  await app.advanceClockTo('2027-01-12T07:58:00Z');
  await expect(page.getByTestId('inbox-zero')).toBeVisible();
  await app.advanceClock({ minutes: 2 });

  await expectTopSubject(page, SUBJECT);
  await expect(getTopCard(page)).toContainText('Back from Later');
});

test('Later keeps 8:00 local time across a daylight-saving night', async ({
  app,
  mailbox,
  page,
}) => {
  await app.signIn(mailbox);
  await app.advanceClockTo('2027-03-27T22:00:00Z');
  await app.signIn(mailbox);
  await mailbox.deliver(buildRequestEmail());

  const request = page.waitForRequest('**/actions/later');
  await swipeSubject(page, SUBJECT, 'left');

  expect((await request).postDataJSON()).toMatchObject({ until: '2027-03-28T07:00:00.000Z' });
});

test('a card saved until the weekend can be brought back', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);
  await expectTopSubject(page, SUBJECT);
  await page.getByTestId('later-button').tap();
  await page.getByRole('button', { name: /This weekend/ }).tap();
  await openTodosSegment(page, 'Later');
  await expect(page.getByRole('heading', { name: 'Saturday' })).toBeVisible();

  const response = page.waitForResponse('**/actions/restore');
  await page.getByRole('button', { name: /^Bring back/ }).tap();
  await response;
  await app.open();

  await expectTopSubject(page, SUBJECT);
});

test('a Todo made offline is listed, and completing it archives the email', async ({
  app,
  mailbox,
  page,
}) => {
  const message = await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);
  await expectTopSubject(page, SUBJECT);
  await app.setOffline(true);
  await page.getByTestId('todo-button').tap();
  await page.getByRole('button', { name: 'Add Todo' }).tap();
  await openTodosSegment(page, 'Todos');
  await expect(page.getByTestId('scheduled-row')).toContainText(/by Thursday.*Waiting to sync/);
  await app.setOffline(false);

  await page.getByRole('button', { name: /^Complete/ }).tap();

  await mailbox.expectLabels(message, { absent: ['INBOX'] });
  await expect(page.getByText('No Todos')).toBeVisible();
});

test('a Todo can be rescheduled', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);
  await expectTopSubject(page, SUBJECT);
  await page.getByTestId('todo-button').tap();
  await page.getByRole('button', { name: 'Add Todo' }).tap();
  await openTodosSegment(page, 'Todos');

  await page.getByRole('button', { name: /Change the time/ }).tap();
  await page.getByRole('button', { name: 'Next week' }).tap();
  await page.getByRole('button', { name: 'Save' }).tap();

  await expect(page.getByTestId('scheduled-row')).toContainText('18 Jan');
});
