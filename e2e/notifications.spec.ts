import type { Page } from '@playwright/test';

import { buildRequestEmail, expect, swipeCard, test } from './support';
import {
  buildCodeEmail,
  enableForegroundService,
  LOGIN_CODE,
  recordPushes,
  setNotificationPermission,
} from './support/notifications';

const CODE_PATTERN = /482\W?913/;

/** Every value in localStorage, which backs AsyncStorage and the keychain, and in the file cache. */
function readStoredText(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const texts = [JSON.stringify(localStorage)];
    for (const name of await caches.keys()) {
      const responses = await (await caches.open(name)).matchAll();
      texts.push(...(await Promise.all(responses.map((response) => response.text()))));
    }
    return texts.join('\n');
  });
}

test.describe('with the permission granted', () => {
  test.beforeEach(({ app }) => setNotificationPermission(app, 'granted'));

  test('acceptance 5: a Todo proposes Thursday, then tops the Stack with one push', async ({
    app,
    mailbox,
    page,
  }) => {
    await mailbox.deliver(buildRequestEmail());
    const user = await app.signIn(mailbox);
    await page.getByTestId('todo-button').click();
    await expect(page.getByTestId('todo-due')).toContainText(/Thu.* 14 Jan/);
    await expect(page.getByTestId('todo-due')).toContainText('by Thursday');
    await page.getByRole('button', { name: 'Add Todo' }).click();
    await app.advanceClock({ minutes: 1 });
    await expect
      .poll(() => user.send('GET', '/stack'))
      .toMatchObject({ entries: [{ due_at: '2027-01-14T09:00:00Z' }] });

    await app.advanceClockTo('2027-01-14T08:50:00Z');
    await mailbox.deliver(buildRequestEmail({ subject: 'Newer request' }));
    await page.getByRole('button', { name: 'Dismiss notification' }).click();
    await app.advanceClockTo('2027-01-14T09:00:01Z');

    await expect(page.getByTestId('top-card')).toContainText('Budget approval');
    await expect(page.getByTestId('top-card')).toContainText('Due today');
    await expect(page.getByTestId('notification')).toHaveText([/Due now: Budget approval/]);
    expect(await user.send('GET', '/notifications')).toMatchObject({
      notifications: [{ kind: 'mail' }, { kind: 'todo' }],
    });
  });

  test('acceptance 9: codes only pushes a code with Copy, and no important email', async ({
    app,
    context,
    mailbox,
    page,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write'], { origin: app.url });
    const pushes = recordPushes(page);
    await app.signIn(mailbox, { preferences: { notify_level: 'codes_only' } });

    await mailbox.deliver(buildRequestEmail());
    await expect(page.getByTestId('top-card')).toContainText('Budget approval');
    await mailbox.deliver(buildCodeEmail());

    const notification = page.getByTestId('notification');
    await expect(notification).toHaveText([/482913 is your Acme verification code/]);
    await notification.getByRole('button', { name: 'Copy' }).click();
    await expect(page.getByTestId('toast')).toContainText('Code copied');
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(LOGIN_CODE);
    expect(pushes).toEqual(['login_code']);
  });

  test('acceptance 4: mail from a muted sender triggers no push', async ({
    app,
    mailbox,
    page,
  }) => {
    const sender = 'Dana Wells <dana@digest.example>';
    const pushes = recordPushes(page);
    const user = await app.signIn(mailbox);
    await mailbox.deliver(buildRequestEmail({ sender }));
    await page.getByRole('button', { name: 'Dismiss notification' }).click();
    await swipeCard(page.getByTestId('top-card'), 'down');
    await app.advanceClock({ minutes: 5 });
    await expect.poll(() => user.send('GET', '/stack')).toMatchObject({ entries: [] });

    await mailbox.deliver(buildRequestEmail({ sender, subject: 'Another request' }));
    // Pushes arrive in order, so this one shows that the muted sender's would have come by now.
    await mailbox.deliver(buildCodeEmail());

    await expect(page.getByTestId('notification')).toHaveText([/verification code/]);
    expect(pushes).toEqual(['mail', 'login_code']);
  });

  test('tapping a notification opens the email', async ({ app, mailbox, page }) => {
    await app.signIn(mailbox);
    await mailbox.deliver(buildRequestEmail());

    await page.getByTestId('notification').getByText('Priya Nair', { exact: true }).click();

    await expect(page.getByRole('heading', { name: 'Budget approval' }).last()).toBeVisible();
    await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  });

  test('Done on a notification archives the email', async ({ app, mailbox, page }) => {
    await app.signIn(mailbox);
    const message = await mailbox.deliver(buildRequestEmail());

    await page.getByTestId('notification').getByRole('button', { name: 'Done' }).click();

    await mailbox.expectLabels(message, { absent: ['INBOX'] });
  });

  test('archiving in Gmail removes the card and its notification', async ({
    app,
    mailbox,
    page,
  }) => {
    await app.signIn(mailbox);
    // A code's banner has no timeout of its own, so only the withdrawal can remove it.
    const message = await mailbox.deliver(buildCodeEmail());
    await expect(page.getByTestId('notification')).toBeVisible();

    await mailbox.modifyLabels(message, { remove: ['INBOX'] });

    await expect(page.getByTestId('notification')).toBeHidden();
    await expect(page.getByTestId('inbox-zero')).toBeVisible();
  });

  test('a Later reminder fires offline', async ({ app, mailbox, page }) => {
    await mailbox.deliver(buildRequestEmail());
    await app.signIn(mailbox);
    await expect(page.getByTestId('top-card')).toBeVisible();
    await app.setOffline(true);
    await swipeCard(page.getByTestId('top-card'), 'left');
    await expect(page.getByTestId('top-card')).toBeHidden();

    await app.advanceClockTo('2027-01-12T08:00:01Z');

    await expect(page.getByTestId('notification')).toHaveText([/Back in your Stack/]);
  });

  test('the phone holds no code after expiry, even offline', async ({ app, mailbox, page }) => {
    await app.signIn(mailbox);
    await mailbox.deliverAll([buildRequestEmail({ age_minutes: 90 }), buildCodeEmail()]);
    await page.getByTestId('notification').getByText('Acme', { exact: true }).click();
    await expect(page.getByText('If you did not ask for it').last()).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
    await app.setOffline(true);
    await swipeCard(page.getByTestId('top-card'), 'left');
    await page.getByRole('button', { name: /list/i }).click();

    await app.advanceClock({ minutes: 10, seconds: 1 });

    await expect(page.locator('body')).not.toContainText(CODE_PATTERN);
    const storedText = await readStoredText(page);
    expect(storedText).toContain('Budget approval');
    expect(storedText).not.toMatch(CODE_PATTERN);
  });

  test('the purged email is cached without its code', async ({ app, mailbox, page }) => {
    await app.signIn(mailbox);
    await mailbox.deliver(buildCodeEmail());
    await expect(page.getByTestId('top-card')).toContainText(/Disappears in (10|9):/);

    await app.advanceClock({ minutes: 10, seconds: 1 });

    await expect(page.getByTestId('notification')).toBeHidden();
    await expect.poll(() => readStoredText(page)).toContain('•••••• is your sign-in code');
    expect(await readStoredText(page)).not.toMatch(CODE_PATTERN);
  });
});

test('a refused permission shows a banner with Open Settings', async ({ app, mailbox, page }) => {
  await setNotificationPermission(app, 'denied');
  await app.signIn(mailbox);
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Turn on' }).click();

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('granting the permission offers instant notifications', async ({ app, mailbox, page }) => {
  await enableForegroundService(app);
  await app.signIn(mailbox);
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('button', { name: 'Stay connected' }).click();

  await expect(page.getByRole('switch', { name: /Instant notifications/ })).toBeChecked();
});
