import { buildReceiptEmail, buildRequestEmail, expect, holdUntilVisible, test } from './support';

test('the List pages through the whole inbox, newest first', async ({ app, mailbox, page }) => {
  await mailbox.deliverAll(
    Array.from({ length: 130 }, (_, index) =>
      buildReceiptEmail({ subject: `Receipt ${index}`, age_minutes: index * 12 * 60 }),
    ),
  );
  await app.signIn(mailbox);

  await page.getByRole('button', { name: 'Show as a list' }).tap();

  await expect(page.getByText('Receipt 0', { exact: true })).toBeInViewport();
  await page.getByTestId('mail-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4_000);
    await expect(page.getByText('Receipt 129')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('a long press offers Done, which archives the email', async ({ app, mailbox, page }) => {
  const message = await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);
  await page.getByRole('button', { name: 'Show as a list' }).tap();

  await holdUntilVisible(page.getByTestId('mail-row'), page.getByTestId('card-menu'));
  await page.getByRole('button', { name: /^Done/ }).tap();

  await mailbox.expectLabels(message, { absent: ['INBOX'] });
  await expect(page.getByText('Your inbox is empty')).toBeVisible();
});

test('the List follows changes made in another client', async ({ app, mailbox, page }) => {
  const archived = await mailbox.deliver(buildRequestEmail({ subject: 'Archived elsewhere' }));
  await app.signIn(mailbox);
  await page.getByRole('button', { name: 'Show as a list' }).tap();
  await expect(page.getByTestId('mail-row')).toContainText(['Archived elsewhere']);

  await mailbox.modifyLabels(archived, { remove: ['INBOX'] });
  await mailbox.deliver(buildRequestEmail({ subject: 'Arrival' }));

  await expect(page.getByTestId('mail-row').filter({ visible: true })).toHaveText([/Arrival/]);
});

test('the List shows old mail from its cache after a restart offline', async ({
  app,
  mailbox,
  page,
}) => {
  await mailbox.deliver(buildReceiptEmail({ subject: 'Old receipt', age_minutes: 60 * 24 * 60 }));
  await app.signIn(mailbox);
  await page.getByRole('button', { name: 'Show as a list' }).tap();
  await expect(page.getByText('Old receipt')).toBeVisible();
  await app.setOffline(true);

  await app.open();

  await expect(page.getByText('Old receipt')).toBeVisible();
});
