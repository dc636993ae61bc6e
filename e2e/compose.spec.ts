import type { Page } from '@playwright/test';

import { openTopCard } from './support/reading';
import {
  buildRequestEmail,
  buildSentEmail,
  expect,
  swipeCard,
  test,
  type App,
  type Mailbox,
} from './support';
import {
  attachFile,
  dictateReply,
  getDraftText,
  getReviewStep,
  openNewEmail,
  tapSend,
} from './support/compose';
import { dictate, hearPhrase, holdToTalk, setMicrophonePermission } from './support/speech';
import { expectTopSubject, getTopCard } from './support/stack';

async function endUndoWindow(app: App): Promise<void> {
  await app.advanceClock({ seconds: 6 });
}

/** `pauseAt` rejects a past time, so its target must outlast the call's own latency. */
const PAUSE_MARGIN_MS = 15_000;

/**
 * Taps Send, then the toast's `label`. The page's timers are paused meanwhile, because the toast
 * and the Undo window expire after 5 s of real time. Requires `page.clock.install()`.
 */
async function sendAndTapToastAction(page: Page, label: string): Promise<void> {
  await page.clock.pauseAt(Date.now() + PAUSE_MARGIN_MS);
  await tapSend(page);
  await page.getByTestId('toast').getByText(label).tap();
  await page.clock.resume();
}

async function waitForSentMessage(mailbox: Mailbox) {
  await expect.poll(() => mailbox.listSentMessages()).toHaveLength(1);
  const [message] = await mailbox.listSentMessages();
  return message;
}

test('acceptance 6: a spoken reply is revised by voice and sent only on Send', async ({
  app,
  mailbox,
  page,
}) => {
  const message = await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);

  await dictateReply(
    page,
    'tell her i just wanted to say that the budget looks really good',
    'and um ask if she can send the final numbers',
  );
  await expect(getDraftText(page)).toHaveValue(
    /^Hi Priya,\n\nI just wanted to say that the budget looks really good.\n\nCan you send the final numbers\?/,
  );
  await dictate(page.getByTestId('voice-button'), 'make it shorter');
  await expect(getDraftText(page)).toHaveValue(
    /^Hi Priya,\n\nThe budget looks good. Can you send the final numbers\?/,
  );
  await app.advanceClock({ minutes: 5 });
  expect(await mailbox.listSentMessages()).toEqual([]);

  await tapSend(page);
  await expect(page.getByText('Inbox zero')).toBeVisible();
  await endUndoWindow(app);

  expect(await waitForSentMessage(mailbox)).toMatchObject({
    thread_id: message.thread_id,
    text: expect.stringContaining('The budget looks good. Can you send the final numbers?'),
  });
  await mailbox.expectLabels(message, { present: ['INBOX'] });
});

test('a hold survives finger movement and a recogniser that ends', async ({
  app,
  mailbox,
  page,
}) => {
  await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);
  await page.getByTestId('reply-button').tap();

  const touch = await holdToTalk(page.getByTestId('hold-to-talk'));
  await hearPhrase(page, 'thursday works');
  await touch.moveTo({ x: 50, y: -70 });
  await page.evaluate(() => topcardSpeech.endSession());
  await hearPhrase(page, 'see you then');
  await touch.release();

  await expect(getDraftText(page)).toHaveValue(/Thursday works\. See you then\./);
});

test('Undo cancels the send and reopens the draft', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildRequestEmail());
  await page.clock.install();
  await app.signIn(mailbox);
  await dictateReply(page, 'thursday works');

  await sendAndTapToastAction(page, 'Undo');
  await endUndoWindow(app);

  await expect(getDraftText(page)).toHaveValue(/Thursday works/);
  expect(await mailbox.listSentMessages()).toEqual([]);
});

test('Done in the toast sends the reply and archives the email', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver(buildRequestEmail());
  await page.clock.install();
  await app.signIn(mailbox);
  await dictateReply(page, 'thursday works');

  await sendAndTapToastAction(page, 'Done');
  await endUndoWindow(app);

  await waitForSentMessage(mailbox);
  await mailbox.expectLabels(message, { absent: ['INBOX'] });
});

test('an offline reply goes once to the Reply-To address after three hours and a restart', async ({
  app,
  mailbox,
  page,
}) => {
  const message = await mailbox.deliver(
    buildRequestEmail({ headers: { 'Reply-To': 'Finance <finance@example.com>' } }),
  );
  await app.signIn(mailbox);
  await expectTopSubject(page, message.subject);
  await app.setOffline(true);

  await dictateReply(page, 'Approved, thank you');
  await expect(getDraftText(page)).toHaveValue('Approved, thank you');
  await expect(getReviewStep(page).getByText('finance@example.com')).toBeVisible();
  await tapSend(page);
  await expect(getTopCard(page)).toBeHidden();
  await app.advanceClock({ hours: 3 });
  await app.open();
  await app.setOffline(false);

  expect((await waitForSentMessage(mailbox))?.headers.to).toBe('Finance <finance@example.com>');
});

test('three swipes and a reply made offline all arrive after three hours', async ({
  app,
  mailbox,
  page,
}) => {
  const messages = await mailbox.deliverAll(
    [1, 2, 3, 4].map((age) => buildRequestEmail({ subject: `Request ${age}`, age_minutes: age })),
  );
  const swipedMessages = messages.slice(0, 3);
  await app.signIn(mailbox, { preferences: { done_action: 'archive' } });
  await expectTopSubject(page, 'Request 1');
  await app.setOffline(true);
  for (const { subject } of swipedMessages) {
    await expectTopSubject(page, subject);
    await swipeCard(getTopCard(page), 'right');
  }
  await expectTopSubject(page, 'Request 4');
  await dictateReply(page, 'Approved, thank you');
  await tapSend(page);
  await app.advanceClock({ hours: 3 });

  await app.setOffline(false);

  for (const message of swipedMessages) await mailbox.expectLabels(message, { absent: ['INBOX'] });
  expect((await waitForSentMessage(mailbox))?.thread_id).toBe(messages[3]?.thread_id);
  await expect(page.getByText(/waiting/)).toBeHidden();
  expect(await mailbox.listSentMessages()).toHaveLength(1);
});

test('a reply whose response from Gmail is lost is sent once', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);
  await mailbox.injectFault({ method: 'messages.send', is_applied: true, drops_connection: true });
  await dictateReply(page, 'thursday works');
  await tapSend(page);

  const response = page.waitForResponse((item) => item.url().endsWith('/actions/send'));
  await endUndoWindow(app);

  expect((await response).status()).toBe(204);
  expect(await mailbox.listSentMessages()).toHaveLength(1);
});

test('an unconfirmed send waits for the user to send it again', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);
  await mailbox.injectFault({ method: 'messages.send', drops_connection: true });
  await dictateReply(page, 'thursday works');
  await tapSend(page);
  await endUndoWindow(app);
  await expect(page.getByText(/1 change is waiting/)).toBeVisible();
  await app.advanceClock({ minutes: 2 });

  await page.getByTestId('toast').getByText('Review').tap();
  await tapSend(page);
  expect(await mailbox.listSentMessages()).toEqual([]);
  await page.getByRole('button', { name: 'Send again' }).tap();
  await endUndoWindow(app);

  await waitForSentMessage(mailbox);
});

test('a forward carries the original attachment and a new one', async ({ app, mailbox, page }) => {
  await mailbox.deliver(
    buildSentEmail(mailbox.address, 'Tom Weber <tom@example.com>', { age_minutes: 60 }),
  );
  const message = await mailbox.deliver(
    buildRequestEmail({ attachments: [{ name: 'budget.csv' }] }),
  );
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);

  await page.getByRole('button', { name: 'Forward' }).tap();
  await page.getByRole('textbox', { name: 'To' }).fill('web');
  await getReviewStep(page).getByText('Tom Weber').tap();
  await attachFile(page, 'Résumé notes.pdf', 2_000_000);
  await expect(getReviewStep(page).getByText('2 MB')).toBeVisible();
  await tapSend(page);
  await endUndoWindow(app);

  expect(await waitForSentMessage(mailbox)).toMatchObject({
    subject: 'Fwd: Budget approval',
    headers: { to: 'Tom Weber <tom@example.com>' },
    attachment_names: ['budget.csv', 'Résumé notes.pdf'],
  });
});

test('a new email survives a restart and is found under Drafts', async ({ app, mailbox, page }) => {
  await app.signIn(mailbox);
  await openNewEmail(page);
  await page.getByRole('textbox', { name: 'To' }).fill('ana@example.com');
  await page.getByRole('textbox', { name: 'Subject' }).fill('Lunch');
  await getDraftText(page).fill('Are you free on Friday?');

  await app.open();
  await page.getByTestId('drafts-banner').getByText('View').tap();
  await page.getByText('Lunch').tap();

  await expect(getDraftText(page)).toHaveValue('Are you free on Friday?');
});

test('a denied microphone leaves the keyboard and a way to Settings', async ({
  app,
  mailbox,
  page,
}) => {
  await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);
  await setMicrophonePermission(page, 'denied');

  await page.getByTestId('reply-button').tap();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(getDraftText(page)).toBeFocused();
  await page.keyboard.type('Approved.');
  await tapSend(page);
  await endUndoWindow(app);

  expect((await waitForSentMessage(mailbox))?.text).toMatch(/^Approved\./);
});
