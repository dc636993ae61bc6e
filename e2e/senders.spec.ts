import { buildNewsletterEmail, buildReceiptEmail, expect, grantConsent, test } from './support';
import {
  buildListEmail,
  expectToast,
  fillFilterList,
  getButton,
  listEndpointRequests,
  MAILTO_URI,
  openBundleMenu,
  openDetailMenu,
  openListMenu,
  openMutedAndBlocked,
  openNoisySenders,
  openRowMenu,
  PAGE_URL,
  repeatEmail,
  resetEndpoint,
} from './support/senders';

const ADDRESS = 'news@digest.example';
const TRASH_FILTER = { criteria: { from: ADDRESS }, action: { addLabelIds: ['TRASH'] } };
const ONE_CLICK_REQUEST = { path: '/unsubscribe', body: 'List-Unsubscribe=One-Click' };
const UNDO_WINDOW = { seconds: 5 };
const MENUS = {
  detail: openDetailMenu,
  'long press': openListMenu,
  'Bundle list': openBundleMenu,
};

test.beforeEach(({ server }) => resetEndpoint(server));

for (const [menuName, openMenu] of Object.entries(MENUS)) {
  test.describe(`from the ${menuName}`, () => {
    test('one tap sends the one-click request', async ({ app, mailbox, page, server }) => {
      await mailbox.deliver(buildNewsletterEmail());
      await app.signIn(mailbox);
      await openMenu(page);

      await getButton(page, /^Unsubscribe/).tap();

      await expectToast(page, 'Unsubscribed from Design Digest');
      expect(await listEndpointRequests(server)).toEqual([ONE_CLICK_REQUEST]);
    });

    test('the email is shown, and sent after its confirmation', async ({ app, mailbox, page }) => {
      await mailbox.deliver(buildListEmail([MAILTO_URI]));
      await app.signIn(mailbox);
      await openMenu(page);
      await getButton(page, /^Unsubscribe/).tap();
      await expect(page.getByRole('dialog')).toContainText(/leave@digest.example.*Remove me/);
      await app.advanceClock(UNDO_WINDOW);
      expect(await mailbox.listSentMessages()).toEqual([]);

      await getButton(page, 'Send email').tap();

      await expectToast(page, 'Sent the unsubscribe email');
      expect(await mailbox.listSentMessages()).toMatchObject([
        { subject: 'Remove me', headers: { to: 'leave@digest.example' } },
      ]);
    });

    test('a plain link opens in the browser', async ({ app, context, mailbox, page, server }) => {
      await context.route(PAGE_URL, (route) => route.fulfill({ body: 'Preferences' }));
      await mailbox.deliver(buildListEmail([PAGE_URL]));
      await app.signIn(mailbox);
      await openMenu(page);
      await getButton(page, /^Unsubscribe/).tap();

      const openedPage = context.waitForEvent('page');
      await getButton(page, 'Open their page').tap();

      await expect(await openedPage).toHaveURL(PAGE_URL);
      expect(await listEndpointRequests(server)).toEqual([]);
    });

    test('without a header, Block is offered and confirmed', async ({ app, mailbox, page }) => {
      await mailbox.deliver(buildListEmail([]));
      await app.signIn(mailbox);
      await openMenu(page);
      await getButton(page, /^Unsubscribe/).tap();
      await expect(page.getByText('Gmail empties Trash after 30 days.')).toBeVisible();
      expect(await mailbox.listFilters()).toEqual([]);

      await getButton(page, 'Block').tap();

      await expect.poll(() => mailbox.listFilters()).toMatchObject([TRASH_FILTER]);
    });
  });
}

test('a failed request is reported, with the email next', async ({
  app,
  mailbox,
  page,
  server,
}) => {
  await resetEndpoint(server, 500);
  await mailbox.deliver(buildListEmail([PAGE_URL, MAILTO_URI], { isOneClick: true }));
  await app.signIn(mailbox);
  await openListMenu(page);

  await getButton(page, /^Unsubscribe/).tap();
  await expectToast(page, 'Couldn’t unsubscribe from Design Digest');
  await getButton(page, 'Options').tap();

  await expect(page.getByText('Their unsubscribe service didn’t answer.')).toBeVisible();
  await expect(getButton(page, 'Send email')).toBeVisible();
  expect(await mailbox.listSentMessages()).toEqual([]);
});

test('an offline unsubscribe survives a restart', async ({ app, mailbox, page, server }) => {
  await mailbox.deliver(buildNewsletterEmail());
  await app.signIn(mailbox);
  await openListMenu(page);
  await app.setOffline(true);
  await getButton(page, /^Unsubscribe/).tap();
  await expectToast(page, 'once you’re online');

  await app.open();
  await app.setOffline(false);

  await expectToast(page, 'Unsubscribed from Design Digest');
  expect(await listEndpointRequests(server)).toEqual([ONE_CLICK_REQUEST]);
  await openRowMenu(page);
  await expect(getButton(page, /^Unsubscribed/)).toBeVisible();
});

test('an offline Block clears the cards at once', async ({ app, mailbox, page }) => {
  await mailbox.deliverAll(repeatEmail(buildNewsletterEmail(), 2));
  await app.signIn(mailbox);
  await openBundleMenu(page);
  await app.setOffline(true);

  await getButton(page, /^Block/).tap();
  await getButton(page, 'Block').tap();

  await expect(page.getByTestId('mail-row').filter({ visible: true })).toHaveCount(0);
  await app.setOffline(false);
  await expect.poll(() => mailbox.listFilters()).toMatchObject([TRASH_FILTER]);
});

test('Block at the filter limit says so and offers Mute', async ({ app, mailbox, page }) => {
  await fillFilterList(mailbox);
  await mailbox.deliver(buildNewsletterEmail());
  await app.signIn(mailbox);
  await openListMenu(page);

  await getButton(page, /^Block/).tap();
  await getButton(page, 'Block').tap();
  await expectToast(page, 'Gmail’s filter list is full');
  await getButton(page, 'Mute').tap();

  await expect(page.getByTestId('mail-row')).toContainText('Muted');
});

test('Block succeeds when the filter already exists', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildNewsletterEmail());
  await mailbox.addFilters([TRASH_FILTER]);
  const user = await app.signIn(mailbox);
  await openListMenu(page);

  await getButton(page, /^Block/).tap();
  await getButton(page, 'Block').tap();

  await expect
    .poll(() => user.send('GET', '/senders'))
    .toMatchObject({ senders: [{ address: ADDRESS, blocked_at: expect.any(String) }] });
  expect(await mailbox.listFilters()).toHaveLength(1);
});

test('Block asks for the missing filter permission first', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildNewsletterEmail());
  await app.signIn(mailbox, { deniedScopes: ['filters'] });
  await openListMenu(page);
  await getButton(page, /^Block/).tap();

  await grantConsent(getButton(page, 'Allow with Google'), mailbox);
  await getButton(page, 'Block').tap();

  await expect.poll(() => mailbox.listFilters()).toMatchObject([TRASH_FILTER]);
});

test('Unblock in Settings deletes the filter', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildNewsletterEmail());
  await app.signIn(mailbox);
  await openListMenu(page);
  await getButton(page, /^Block/).tap();
  await getButton(page, 'Block').tap();
  await expect.poll(() => mailbox.listFilters()).toHaveLength(1);
  await openMutedAndBlocked(page);

  await getButton(page, 'Unblock Design Digest').tap();

  await expect(page.getByText('No one is muted or blocked')).toBeVisible();
  await expect.poll(() => mailbox.listFilters()).toEqual([]);
});

test('Noisy senders ranks by unopened mail, and mutes', async ({ app, mailbox, page }) => {
  await mailbox.deliverAll([
    ...repeatEmail(buildReceiptEmail(), 2),
    ...repeatEmail(buildNewsletterEmail(), 3),
  ]);
  const user = await app.signIn(mailbox);
  await openNoisySenders(page);
  await expect(page.getByTestId('noisy-sender')).toContainText(['Design Digest', 'Corner Books']);

  await getButton(page, 'Mute Design Digest').tap();

  await expect(getButton(page, 'Unmute Design Digest')).toBeVisible();
  await expect
    .poll(() => user.send('GET', '/senders'))
    .toMatchObject({ senders: [{ address: ADDRESS, muted_at: expect.any(String) }] });
});
