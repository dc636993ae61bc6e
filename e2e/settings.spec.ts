import type { Page } from '@playwright/test';

import type { Profile } from '@/lib/api/profile';

import {
  buildRequestEmail,
  expect,
  grantConsent,
  swipeCard,
  test,
  type ServerClient,
} from './support';

const WORK_ADDRESS = 'alex@harbor.example';

async function pressButtons(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

function fetchProfile(user: ServerClient) {
  return user.send<Profile>('GET', '/me');
}

function pollPreferences(user: ServerClient) {
  return expect.poll(async () => (await fetchProfile(user)).preferences);
}

test('changing the Done action changes what a swipe does in Gmail', async ({
  app,
  mailbox,
  page,
}) => {
  const message = await mailbox.deliver(buildRequestEmail());
  await app.signIn(mailbox);

  await pressButtons(page, 'Settings', /^Swiping right/);
  await page.getByRole('radio', { name: 'Mark it as read' }).click();
  await pressButtons(page, 'Back');
  await swipeCard(page.getByTestId('top-card'), 'right');

  await mailbox.expectLabels(message, { present: ['INBOX'], absent: ['UNREAD'] });
});

test('the notification level is saved', async ({ app, mailbox, page }) => {
  const user = await app.signIn(mailbox);

  await pressButtons(page, 'Settings', /^Notifications/);
  await page.getByRole('radio', { name: 'Login codes only' }).click();

  await pollPreferences(user).toMatchObject({ notify_level: 'codes_only' });
});

test('automatic adding of plans is saved', async ({ app, mailbox, page }) => {
  const user = await app.signIn(mailbox);

  await pressButtons(page, 'Settings');
  await page.getByRole('switch', { name: 'Add plans automatically' }).click();

  await pollPreferences(user).toMatchObject({ auto_calendar: true });
});

test('a preference changed offline is reverted with a message', async ({ app, mailbox, page }) => {
  await app.signIn(mailbox);
  await pressButtons(page, 'Settings');
  await app.setOffline(true);

  await page.getByRole('switch', { name: 'Add plans automatically' }).click();

  await expect(page.getByTestId('toast')).toContainText('That wasn’t saved');
  await expect(page.getByRole('switch', { name: 'Add plans automatically' })).not.toBeChecked();
});

test('the dark appearance survives a restart', async ({ app, mailbox, page }) => {
  await app.signIn(mailbox);
  await pressButtons(page, 'Settings', /^Appearance/);
  await page.getByRole('radio', { name: 'Dark' }).click();

  await app.open();

  await expect(page.getByRole('heading', { name: 'Topcard' })).toHaveCSS(
    'color',
    'rgb(248, 250, 252)',
  );
});

test('a renamed account shows its new name on its cards', async ({
  app,
  google,
  mailbox,
  page,
}) => {
  const workMailbox = await google.createMailbox({ address: WORK_ADDRESS });
  await workMailbox.deliver(buildRequestEmail());
  await app.signIn([mailbox, workMailbox]);

  await pressButtons(page, 'Settings', new RegExp(WORK_ADDRESS), /^Name/);
  await page.getByRole('textbox', { name: 'Name' }).fill('Studio');
  await pressButtons(page, 'Save', 'Back', 'Back');

  await expect(page.getByTestId('top-card')).toContainText('Studio');
});

test('an account’s colour is saved', async ({ app, mailbox, page }) => {
  const user = await app.signIn(mailbox);

  await pressButtons(page, 'Settings', new RegExp(mailbox.address));
  await page.getByRole('radio', { name: 'Rose' }).click();

  await expect.poll(async () => (await fetchProfile(user)).accounts[0]?.color).toBe('rose');
});

test('a missing calendar permission can be granted later', async ({ app, mailbox, page }) => {
  await app.signIn(mailbox, { deniedScopes: ['calendar'] });
  await pressButtons(page, 'Settings', new RegExp(mailbox.address));

  await grantConsent(page.getByRole('button', { name: 'Allow' }), mailbox);

  await expect(page.getByText('Allowed', { exact: true })).toHaveCount(3);
});

test('removing an account takes its mail off the Stack', async ({ app, google, mailbox, page }) => {
  const workMailbox = await google.createMailbox({ address: WORK_ADDRESS });
  await workMailbox.deliver(buildRequestEmail());
  await app.signIn([mailbox, workMailbox]);
  await expect(page.getByTestId('top-card')).toBeVisible();

  await pressButtons(page, 'Settings', new RegExp(WORK_ADDRESS), 'Remove this account', 'Remove');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await pressButtons(page, 'Back');

  await expect(page.getByText('Inbox zero')).toBeVisible();
});

test('signing out revokes the session and leaves no mail on the phone', async ({
  app,
  mailbox,
  page,
}) => {
  await mailbox.deliver(buildRequestEmail({ subject: 'Budget approval' }));
  const user = await app.signIn(mailbox);
  await expect(page.getByTestId('top-card')).toBeVisible();

  await pressButtons(page, 'Settings', 'Sign out', 'Yes, sign out');

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
  await expect(fetchProfile(user)).rejects.toThrow('401');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Budget approval|alex@|session-token/);
});

test('after Delete my data, the same account starts as a new user', async ({
  app,
  mailbox,
  page,
}) => {
  await app.signIn(mailbox);

  await pressButtons(page, 'Settings', /^Privacy/, 'Delete my data', 'Delete everything');
  await grantConsent(page.getByRole('button', { name: 'Continue with Google' }), mailbox);

  await expect(page.getByRole('button', { name: 'Show my mail' })).toBeVisible();
});

test('a deep link opens Settings with the Inbox behind it', async ({ app, mailbox, page }) => {
  await app.signIn(mailbox);

  await page.goto(`${app.url}/settings`);
  await pressButtons(page, 'Back');

  await expect(page.getByRole('tab', { name: 'Inbox' })).toBeVisible();
});

test('a sheet closes when its handle is dragged down', async ({ app, mailbox, page }) => {
  await app.signIn(mailbox);
  await pressButtons(page, 'Settings', /^Appearance/);

  await page.getByTestId('DraggableView').hover();
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 5 });
  await page.mouse.up();

  await expect(page.getByRole('dialog')).toBeHidden();
});
