import { expect, test } from './support';
import {
  archiveRest,
  buildOldNewsletters,
  buildOldRequest,
  openCleanUp,
  openConfirmation,
} from './support/backlog';

test('acceptance 12: clearing 500 old messages shows the count and the height', async ({
  app,
  mailbox,
  page,
}) => {
  const requests = ['Lease', 'Reference', 'Deposit'].map((subject) => buildOldRequest(subject));
  await mailbox.deliverAll([...requests, ...buildOldNewsletters(497)]);
  await app.signIn(mailbox);

  await page.getByRole('button', { name: /500 older emails/ }).click();
  await expect(page.getByText('Worth a look first · 3')).toBeVisible();
  await page.getByRole('button', { name: 'Keep Lease' }).click();
  await page.getByRole('button', { name: 'Clear Deposit' }).click();
  await archiveRest(page, 498);

  const result = page.getByTestId('backlog-result');
  await expect(result).toContainText('498emails cleared');
  await expect(result.getByRole('img', { name: 'A pile of paper 10 cm high' })).toBeVisible();
  await expect(result).toContainText('Taller than a coffee mug');
  const inbox = await mailbox.listMessages('in:inbox');
  expect(inbox.map(({ subject }) => subject).sort()).toEqual(['Lease', 'Reference']);
});

test('nothing is cleared before the confirmation', async ({ app, mailbox, page }) => {
  await mailbox.deliverAll([buildOldRequest('Lease'), ...buildOldNewsletters(20)]);
  await app.signIn(mailbox);
  await openCleanUp(page);

  await page.getByRole('button', { name: 'Clear Lease' }).click();
  await openConfirmation(page, 21);
  await page.getByRole('button', { name: 'Cancel' }).click();
  await app.advanceClock({ minutes: 1 });

  expect(await mailbox.listMessages('in:inbox is:unread')).toHaveLength(21);
});

test('mail that arrives after the count is untouched', async ({ app, mailbox, page }) => {
  await mailbox.deliverAll(buildOldNewsletters(20));
  await app.signIn(mailbox);
  await openCleanUp(page);
  await expect(page.getByRole('button', { name: 'Clear the rest (20)' })).toBeVisible();

  await mailbox.deliverAll([{ subject: 'New' }, ...buildOldNewsletters(1)]);
  await archiveRest(page, 20);

  await expect(page.getByTestId('backlog-result')).toBeVisible();
  expect(await mailbox.listMessages('in:inbox')).toHaveLength(2);
});

test('an interrupted run shows its progress after a restart, and finishes', async ({
  app,
  mailbox,
  page,
}) => {
  await mailbox.deliverAll(buildOldNewsletters(20));
  await app.signIn(mailbox);
  await openCleanUp(page);
  await mailbox.injectFault({ method: 'messages.batchModify', count: null });
  await archiveRest(page, 20);

  await app.open();
  await openCleanUp(page);
  await expect(page.getByText('of 20 emails cleared')).toBeVisible();
  await mailbox.clearFaults();
  await app.advanceClock({ minutes: 1 });

  await expect(page.getByText('You cleared 20 emails')).toBeVisible();
  await expect(page.getByText('No backlog')).toBeVisible();
});

test('Undo restores the labels, and the mail is counted again', async ({ app, mailbox, page }) => {
  await mailbox.deliverAll(buildOldNewsletters(20));
  const expectedMessages = await mailbox.listMessages();
  await app.signIn(mailbox);
  await openCleanUp(page);
  await archiveRest(page, 20);

  await page.getByRole('button', { name: 'Undo', exact: true }).click();

  await expect(page.getByText('20 emails are back in your inbox.')).toBeVisible();
  expect(await mailbox.listMessages()).toEqual(expectedMessages);
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('button', { name: 'Clear the rest (20)' })).toBeVisible();
});

test('mail cleared by marking it read is not counted again', async ({ app, mailbox, page }) => {
  await mailbox.deliverAll(buildOldNewsletters(20));
  await app.signIn(mailbox, { preferences: { done_action: 'mark_read' } });
  await openCleanUp(page);

  await openConfirmation(page, 20);
  await page.getByRole('button', { name: 'Mark 20 as read' }).click();
  await expect(page.getByTestId('backlog-result')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByText('No backlog')).toBeVisible();
  expect(await mailbox.listMessages('in:inbox is:read')).toHaveLength(20);
});

test('a review row opens its email', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildOldRequest('Lease', { text: 'Could you sign page four?' }));
  await app.signIn(mailbox);
  await openCleanUp(page);

  await page.getByTestId('review-row').getByTestId('mail-row').click();

  await expect(page.getByText('Could you sign page four?').last()).toBeVisible();
});
