import { buildNewsletterHtml, deliverThread, openTopCard } from '../support/reading';
import { buildRequestEmail, captureScreenshots, expect, test } from '../support';

test('a thread and its sheets', async ({ app, mailbox, page }) => {
  const message = await deliverThread(mailbox, 5);
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);
  await expect(page.getByTestId('thread-summary')).toContainText('prototype');
  await captureScreenshots(page, 'detail/thread');

  await page.getByText('Show quoted text').click();
  await page.getByText('to you, Priya, Tom').click();
  await captureScreenshots(page, 'detail/recipients');

  await page.getByText('4 earlier messages').click();
  await captureScreenshots(page, 'detail/earlier-messages');

  await page.getByTestId('thread-screen').getByRole('button', { name: 'More options' }).click();
  await captureScreenshots(page, 'detail/menu');

  await page.getByTestId('thread-menu').getByText('Change importance').click();
  await captureScreenshots(page, 'detail/importance');
});

test('a newsletter', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver(
    buildRequestEmail({
      sender: 'Design Digest <news@digest.example>',
      subject: 'Twelve grids worth stealing',
      html: buildNewsletterHtml(12),
    }),
  );
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);
  await expect(page.frameLocator('iframe').getByText('Design Digest')).toBeVisible();
  await captureScreenshots(page, 'detail/newsletter');
});

test('long content and attachments', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver(
    buildRequestEmail({
      sender: 'Maria Alexandra Konstantinopoulou-Fernández <maria@example.com>',
      subject: 'Signed contract, revised schedule and the questions from Thursday’s call',
      text: 'Could you sign at https://example.com/contracts/2027/meridian-final-version?\n\nשלום אלכס, החוזה מצורף.',
      attachments: [
        { name: 'Meridian contract, final signed version.pdf', content_type: 'application/pdf' },
        { name: 'schedule.csv', content_type: 'text/csv' },
      ],
    }),
  );
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);
  await expect(page.getByTestId('message')).toBeVisible();
  await captureScreenshots(page, 'detail/attachments');
});

for (const kind of ['invite', 'login_code']) {
  test(`an email of kind ${kind}`, async ({ app, mailbox, page }) => {
    await app.signIn(mailbox);
    const message = await mailbox.deliverSample(kind);
    await openTopCard(page, message.subject);
    await expect(page.getByTestId('message')).toBeVisible();
    await captureScreenshots(page, `detail/${kind.replace('_', '-')}`);
  });
}

test('loading and offline', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver(buildRequestEmail());
  let confirmOffline = () => {};
  const offline = new Promise<void>((resolve) => (confirmOffline = resolve));
  await page.route('**/threads/**', (route) => offline.then(() => route.abort()));
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);
  await captureScreenshots(page, 'detail/loading');

  await app.setOffline(true);
  confirmOffline();
  await expect(page.getByText('Connect to read the full email')).toBeVisible();
  await captureScreenshots(page, 'detail/offline');
});

test('a failed load and a deleted thread', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver(buildRequestEmail());
  await page.route('**/threads/**', (route) => route.fulfill({ status: 503 }));
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);
  await expect(page.getByText('The full email didn’t load.')).toBeVisible();
  await captureScreenshots(page, 'detail/failed');

  await page.route('**/threads/**', (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: 'Thread not found.' } }),
  );
  await page.getByTestId('thread-screen').getByRole('button', { name: 'Retry' }).tap();
  await expect(page.getByText('This email is gone')).toBeVisible();
  await captureScreenshots(page, 'detail/deleted');
});

test('right-to-left mail and its reply', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver(
    buildRequestEmail({
      sender: 'ليلى حداد <layla@example.com>',
      subject: 'مراجعة ميزانية الربع الأول قبل اجتماع الخميس',
      text: 'مرحباً أليكس،\n\nهل يمكنك مراجعة الميزانية المرفقة وإرسال ملاحظاتك قبل يوم الخميس؟\n\nشكراً،\nليلى',
    }),
  );
  await app.signIn(mailbox);
  await openTopCard(page, message.subject);
  await expect(page.getByTestId('message')).toBeVisible();
  await captureScreenshots(page, 'detail/right-to-left');

  await page.getByTestId('thread-screen').getByRole('button', { name: 'Reply' }).tap();
  await expect(page.getByTestId('voice-step')).toBeVisible();
  await captureScreenshots(page, 'compose/right-to-left');
});
