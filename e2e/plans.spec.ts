import { expect, test } from './support';
import {
  addEvent,
  buildFlightEmail,
  buildInviteEmail,
  INVITED_EVENT,
  listEvents,
} from './support/plans';

test('acceptance 8: Add in Plans creates an event with the flight times', async ({
  app,
  mailbox,
  page,
  server,
}) => {
  await mailbox.deliver(buildFlightEmail());
  await app.signIn(mailbox);
  await page.getByRole('tab', { name: 'Plans' }).click();
  expect(await listEvents(server, mailbox)).toEqual([]);

  await page.getByTestId('plans-found').getByRole('button', { name: 'Add NW 482' }).click();

  await expect
    .poll(() => listEvents(server, mailbox))
    .toMatchObject([
      {
        start: { dateTime: '2027-01-22T18:05:00+00:00', timeZone: 'Europe/London' },
        end: { dateTime: '2027-01-22T21:40:00-05:00', timeZone: 'America/New_York' },
      },
    ]);
  await expect(page.getByTestId('plans-added')).toContainText('Fri 18:05 – Fri 21:40 Boston time');
});

test('acceptance 11: Maybe sets the calendar response to tentative', async ({
  app,
  mailbox,
  page,
  server,
}) => {
  await addEvent(server, mailbox, INVITED_EVENT);
  await mailbox.deliver(buildInviteEmail());
  await app.signIn(mailbox);
  await page.getByTestId('card-subject').click();
  const maybe = page.getByTestId('thread-screen').getByRole('radio', { name: 'Maybe' });

  await maybe.click();

  await expect
    .poll(async () => (await listEvents(server, mailbox))[0]?.attendees)
    .toEqual([
      { email: 'alex@example.com', responseStatus: 'tentative' },
      { email: 'tom@example.com', responseStatus: 'accepted' },
    ]);
  await expect(maybe).toBeChecked();
});

test('Add on the Stack card adds the plan and keeps the card', async ({
  app,
  mailbox,
  page,
  server,
}) => {
  await mailbox.deliver(buildFlightEmail());
  await app.signIn(mailbox);

  await page.getByRole('button', { name: 'Add NW 482' }).click();

  await expect.poll(() => listEvents(server, mailbox)).toHaveLength(1);
  await expect(page.getByTestId('card-plan')).toContainText('Added');
});

test('automatic adding moves the same event and shows what changed', async ({
  app,
  mailbox,
  page,
  server,
}) => {
  await mailbox.deliver(buildFlightEmail());
  await app.signIn(mailbox);
  await page.getByRole('tab', { name: 'Plans' }).click();
  await page.getByRole('switch', { name: 'Add plans automatically' }).click();
  await expect(page.getByTestId('plans-added')).toContainText('NW 482');
  const [event] = await listEvents(server, mailbox);

  await mailbox.deliver(buildFlightEmail({ departure: '19:20' }));

  await expect(page.getByTestId('plans-added')).toContainText(/Changed from Fri,? 22 Jan, 18:05/);
  expect(await listEvents(server, mailbox)).toMatchObject([
    { id: event?.id, start: { dateTime: '2027-01-22T19:20:00+00:00' } },
  ]);
});

test('an answer given offline survives a restart and reaches the organiser once', async ({
  app,
  mailbox,
  page,
}) => {
  await mailbox.deliver(buildInviteEmail());
  await app.signIn(mailbox);
  const yes = page.getByRole('radio', { name: 'Yes' });
  await expect(yes).toBeVisible();
  await app.setOffline(true);
  await yes.click();
  await app.open();
  await expect(yes).toBeChecked();

  await app.setOffline(false);

  await expect
    .poll(() => mailbox.listSentMessages())
    .toMatchObject([{ subject: 'Accepted: Design review' }]);
});

test('an invite for 16:00 in Sofia on 3 June shows 14:00 in London', async ({
  app,
  mailbox,
  page,
}) => {
  await mailbox.deliver(buildInviteEmail({ lines: ['DTSTART;TZID=Europe/Sofia:20270603T160000'] }));
  await app.signIn(mailbox);

  await page.getByTestId('card-subject').click();

  await expect(page.getByTestId('thread-screen').getByTestId('plan')).toContainText('Thu 14:00');
});

test('a malformed invite shows its email with a note', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildInviteEmail({ lines: ['DTSTART:soon'] }));
  await app.signIn(mailbox);

  await page.getByTestId('card-subject').click();

  await expect(page.getByTestId('thread-screen')).toContainText('Could you bring the prototype?');
  await expect(page.getByText('The invitation in this email can’t be read')).toBeVisible();
});
