import { buildReceiptEmail, expect, test } from './support';

test('old mail archived in another client leaves a loaded page', async ({ app, mailbox, page }) => {
  const messages = await mailbox.deliverAll(
    Array.from({ length: 45 }, (_, index) =>
      buildReceiptEmail({ subject: `Receipt ${index}`, age_minutes: index * 24 * 60 }),
    ),
  );
  await app.signIn(mailbox);
  await page.getByRole('button', { name: 'Show as a list' }).tap();
  await page.getByTestId('mail-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4_000);
    await expect(page.getByText('Receipt 44')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await mailbox.modifyLabels(messages[43]!, { remove: ['INBOX'] });

  await expect(page.getByText('Receipt 43')).toBeHidden();
  await expect(page.getByText('Receipt 44')).toBeInViewport();
});
