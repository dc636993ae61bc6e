import { openTopCard } from '../support/reading';
import { buildRequestEmail, captureScreenshots, expect, test } from '../support';
import {
  attachFile,
  dictateReply,
  getDraftText,
  getReviewStep,
  openNewEmail,
  tapSend,
} from '../support/compose';
import { dictate, hearPhrase, setMicrophonePermission } from '../support/speech';
import { expectTopSubject } from '../support/stack';

const BUDGET_EMAIL = buildRequestEmail({
  subject: 'Q1 budget sign-off',
  cc: ['Marcus Okafor <marcus@example.com>', 'Tom Weber <tom@example.com>'],
  attachments: [{ name: 'budget-v3.csv' }],
});

test('a voice reply', async ({ app, mailbox, page }) => {
  await mailbox.deliver(BUDGET_EMAIL);
  await app.signIn(mailbox);
  await page.getByTestId('reply-button').tap();
  await captureScreenshots(page, 'compose/voice-idle');

  await page.getByTestId('hold-to-talk').tap();
  await hearPhrase(
    page,
    'The budget looks good and I approve it. Also can we move the hiring line',
  );
  await hearPhrase(page, 'to March', { isFinal: false });
  await captureScreenshots(page, 'compose/voice-listening');

  await page.getByTestId('hold-to-talk').tap();
  await expect(getDraftText(page)).toBeVisible();
  await captureScreenshots(page, 'compose/draft');

  await page.getByTestId('voice-button').tap();
  await hearPhrase(page, 'make it more formal', { isFinal: false });
  await captureScreenshots(page, 'compose/change-by-voice');

  await page.getByTestId('voice-button').tap();
  await expect(getDraftText(page)).toHaveValue(/^Dear/);
  await page.getByText('Reply all (3)').tap();
  await dictate(page.getByTestId('voice-button'), 'add a joke');
  await expect(page.getByText(/add a joke/)).toBeVisible();
  await captureScreenshots(page, 'compose/not-understood');

  await page.getByRole('button', { name: 'Discard draft' }).tap();
  await captureScreenshots(page, 'compose/discard');
  await page.getByRole('button', { name: 'Cancel' }).tap();

  await tapSend(page);
  await captureScreenshots(page, 'compose/sent');
});

test('a pending draft', async ({ app, mailbox, page }) => {
  await mailbox.deliver(BUDGET_EMAIL);
  await app.signIn(mailbox);
  // The handler never responds, so the request stays pending.
  await page.route('**/compose/draft', () => {});
  await page.getByTestId('reply-button').tap();
  await dictate(
    page.getByTestId('hold-to-talk'),
    'tell her the budget looks good and i approve it',
  );
  await expect(page.getByText(/^Writing/)).toBeVisible();
  await captureScreenshots(page, 'compose/drafting');
});

test('a pending revision', async ({ app, mailbox, page }) => {
  await mailbox.deliver(BUDGET_EMAIL);
  await app.signIn(mailbox);
  await page.route('**/compose/revise', () => {});
  await dictateReply(page, 'tell her the budget looks good and i approve it');
  await dictate(page.getByTestId('voice-button'), 'make it shorter');
  await expect(getDraftText(page)).not.toBeEditable();
  await captureScreenshots(page, 'compose/revising');
});

test('a new email', async ({ app, google, page }) => {
  await app.signIn(await google.loadDemoMailboxes());
  await openNewEmail(page);
  await expect(getReviewStep(page).getByText('Priya Nair')).toBeVisible();
  await captureScreenshots(page, 'compose/new');

  await page.getByRole('button', { name: /^From / }).tap();
  await captureScreenshots(page, 'compose/from');
  await page.getByRole('radio', { name: /design@harbor/ }).tap();

  await getReviewStep(page).getByText('Priya Nair').tap();
  await page.getByRole('textbox', { name: 'To' }).fill('tom at harbor');
  await tapSend(page);
  await captureScreenshots(page, 'compose/invalid-recipient');

  await getReviewStep(page).getByRole('button', { name: 'Close' }).tap();
  await page.getByTestId('drafts-banner').getByText('View').tap();
  await captureScreenshots(page, 'compose/drafts');
});

test('a forward with long content', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver({
    ...BUDGET_EMAIL,
    sender: 'Maximiliana Featherstonehaugh-Castellanos <maximiliana@example.com>',
    subject: 'Request for participation in a longitudinal, multi-institution study of design',
  });
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);
  await page.getByRole('button', { name: 'Forward' }).tap();
  await page.getByRole('textbox', { name: 'To' }).fill('research.office@university.example,');
  await attachFile(page, 'Participant information sheet and consent form, final.pdf', 2_400_000);
  await attachFile(page, 'Interview recording.pdf', 24_000_000);
  await expect(page.getByTestId('toast')).toContainText('25 MB');
  await captureScreenshots(page, 'compose/forward');
});

test('a denied microphone', async ({ app, mailbox, page }) => {
  await mailbox.deliver(BUDGET_EMAIL);
  await app.signIn(mailbox);
  await setMicrophonePermission(page, 'denied');
  await page.getByTestId('reply-button').tap();
  await captureScreenshots(page, 'compose/microphone-denied');
});

test('an offline reply', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver(BUDGET_EMAIL);
  await app.signIn(mailbox);
  await expectTopSubject(page, message.subject);
  await app.setOffline(true);
  await dictateReply(page, 'The budget looks good and I approve it.');
  await captureScreenshots(page, 'compose/offline');
});

test('an unconfirmed send', async ({ app, mailbox, page }) => {
  await mailbox.deliver(BUDGET_EMAIL);
  await app.signIn(mailbox);
  await mailbox.injectFault({ method: 'messages.send', drops_connection: true });
  await dictateReply(page, 'tell her i approve it');
  await tapSend(page);
  await app.advanceClock({ seconds: 6 });
  await expect(page.getByText(/1 change is waiting/)).toBeVisible();
  await app.advanceClock({ minutes: 2 });
  await expect(page.getByTestId('drafts-banner')).toBeVisible();
  await captureScreenshots(page, 'compose/unconfirmed-stack');

  await page.getByTestId('reply-button').tap();
  await captureScreenshots(page, 'compose/unconfirmed');
  await tapSend(page);
  await captureScreenshots(page, 'compose/send-again');
});
