import type { Page } from '@playwright/test';

import { expect, test, type Email } from './support';
import { recordPushes, setNotificationPermission } from './support/notifications';
import { askQuestion, getSearchField, openSearch } from './support/search';
import { hearPhrase, setMicrophonePermission } from './support/speech';

const RENT_EMAIL: Email = {
  sender: 'Oak Street Homes <martin@oak.example>',
  subject: 'Lease renewal',
  text: 'Dear Alex,\n\nThe new rent is £1,450 a month. Please sign by 20 January.',
};
const ARCHIVED_EMAIL: Email = {
  sender: 'Dana Wu <dana@example.com>',
  subject: 'Guest wifi',
  text: 'The guest network is Harbor-Guest and the password is lighthouse-42.',
  labels: [],
  age_minutes: 200 * 24 * 60,
};

const getHeadline = (page: Page) => page.getByTestId('answer').getByRole('heading');
const getMatches = (page: Page) => page.getByTestId('matches').getByTestId('mail-row');

test('keywords show matches while typing', async ({ app, mailbox, page }) => {
  await mailbox.deliverAll([RENT_EMAIL, { subject: 'Lunch' }]);
  await app.signIn(mailbox);
  await openSearch(page);

  await getSearchField(page).pressSequentially('renew');

  await expect(getMatches(page)).toHaveText([/Lease renewal/]);
});

test('a typed question gets an answer whose citation opens the email', async ({
  app,
  mailbox,
  page,
}) => {
  await mailbox.deliver(RENT_EMAIL);
  await app.signIn(mailbox);
  await openSearch(page);

  await askQuestion(page, 'How much is the new rent?');

  await expect(getHeadline(page)).toHaveText('£1,450');
  await page.getByTestId('citations').getByTestId('mail-row').click();
  await expect(page.getByRole('heading', { name: 'Lease renewal' })).toBeVisible();
});

test('a spoken question is answered when the speaker stops', async ({ app, mailbox, page }) => {
  await mailbox.deliver(RENT_EMAIL);
  await app.signIn(mailbox);

  await page.getByRole('button', { name: 'Ask', exact: true }).click();
  await hearPhrase(page, 'when do I sign the lease');

  await expect(getHeadline(page)).toHaveText(/Wednesday,? 20 January/);
});

test('a denied microphone falls back to the keyboard', async ({ app, mailbox, page }) => {
  await app.signIn(mailbox);
  await setMicrophonePermission(page, 'denied');

  await page.getByRole('button', { name: 'Ask', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(getSearchField(page)).toBeFocused();
});

test('an answer comes from the second account', async ({ app, google, mailbox, page }) => {
  const secondMailbox = await google.createMailbox({ address: 'alex@home.example' });
  await secondMailbox.deliver(RENT_EMAIL);
  await app.signIn([mailbox, secondMailbox]);
  await openSearch(page);

  await askQuestion(page, 'How much is the rent?');

  await expect(getHeadline(page)).toHaveText('£1,450');
});

test('an answer comes from archived mail that was never cached', async ({ app, mailbox, page }) => {
  await mailbox.deliver(ARCHIVED_EMAIL);
  const user = await app.signIn(mailbox);
  expect(await user.send('POST', '/search/matches', { text: 'wifi' })).toMatchObject({
    matches: [],
  });
  await openSearch(page);

  await askQuestion(page, 'What is the wifi password?');

  await expect(getHeadline(page)).toHaveText('lighthouse-42');
});

test('a question without evidence gets no answer', async ({ app, mailbox, page }) => {
  await mailbox.deliver(RENT_EMAIL);
  await app.signIn(mailbox);
  await openSearch(page);

  await askQuestion(page, 'How much is the car insurance?');

  await expect(page.getByTestId('answer')).toContainText('No answer found');
});

test('a failing account leaves a note beside the other results', async ({
  app,
  google,
  mailbox,
  page,
}) => {
  const secondMailbox = await google.createMailbox({ address: 'alex@home.example' });
  await mailbox.deliver(ARCHIVED_EMAIL);
  await app.signIn([mailbox, secondMailbox]);
  await secondMailbox.injectFault({ method: 'messages.list', count: null });
  await openSearch(page);

  await getSearchField(page).fill('lighthouse');

  await expect(getMatches(page)).toHaveText([/Guest wifi/]);
  await expect(page.getByText(/didn’t respond/)).toBeVisible();
});

test('offline, the cards on the phone are searched, with a note', async ({
  app,
  mailbox,
  page,
}) => {
  await mailbox.deliver(RENT_EMAIL);
  await app.signIn(mailbox);
  await expect(page.getByTestId('top-card')).toContainText('Lease renewal');
  await app.setOffline(true);
  await openSearch(page);

  await getSearchField(page).fill('lease');

  await expect(getMatches(page)).toHaveText([/Lease renewal/]);
  await expect(page.getByText(/Searching only the mail saved on this phone/)).toBeVisible();
});

test.describe('Keep looking', () => {
  test.beforeEach(async ({ app, mailbox, page }) => {
    await setNotificationPermission(app, 'granted');
    await app.signIn(mailbox, { preferences: { notify_level: 'codes_only' } });
    await openSearch(page);
    await askQuestion(page, 'How much is the new rent?');
    await page.getByRole('switch', { name: /Keep looking/ }).click();
    await expect(page.getByText('Looking again at 10:10')).toBeVisible();
  });

  test('with new mail, a notification opens the updated answer', async ({ app, mailbox, page }) => {
    await page.getByRole('button', { name: 'Back' }).click();
    await mailbox.deliver(RENT_EMAIL);

    await app.advanceClock({ minutes: 10 });
    await page
      .getByTestId('notification')
      .getByText(/New answer/)
      .click();

    await expect(getHeadline(page)).toHaveText('£1,450');
    await expect(getSearchField(page)).toHaveValue('How much is the new rent?');
  });

  test('with new mail, the open screen updates', async ({ app, mailbox, page }) => {
    await mailbox.deliver(RENT_EMAIL);

    await app.advanceClock({ minutes: 10 });

    await expect(getHeadline(page)).toHaveText('£1,450');
  });

  test('without new mail, nothing is pushed', async ({ app, page }) => {
    const pushes = recordPushes(page);

    await app.advanceClock({ minutes: 10 });

    await expect(page.getByTestId('follow-up-outcome')).toContainText('Nothing new');
    expect(pushes).toEqual([]);
  });
});
