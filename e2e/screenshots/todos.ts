import { buildRequestEmail, captureScreenshots, expect, test } from '../support';
import { expectTopSubject, openTodosSegment, swipeSubject } from '../support/stack';

const REQUESTS = [
  ['Priya Nair', 'Q1 budget sign-off', 'by 5 pm today'],
  ['Oak Street Homes', 'Lease renewal', 'by 20 January'],
  ['Tom Weber', 'Conference abstract', 'by Thursday'],
  ['Elena Lopez', 'Photos from Saturday', 'by Friday'],
  ['Marcus Okafor', 'Design review notes', 'by Friday'],
] as const;
const SEGMENTS = ['Todos', 'Later', 'Recent'] as const;

test('the sheets and the Todos tab', async ({ app, mailbox, page }) => {
  await mailbox.deliverAll(
    REQUESTS.map(([name, subject, deadline], index) =>
      buildRequestEmail({
        sender: `${name} <sender${index}@example.com>`,
        subject,
        text: `Could you send this back ${deadline}?`,
        age_minutes: index,
      }),
    ),
  );
  await app.signIn(mailbox);
  for (const [index, [, subject]] of REQUESTS.slice(0, 3).entries()) {
    await expectTopSubject(page, subject);
    await page.getByTestId('todo-button').tap();
    if (index === 2) await captureScreenshots(page, 'todos/todo-sheet');
    await page.getByRole('button', { name: 'Add Todo' }).tap();
  }
  await page.getByTestId('later-button').tap();
  await captureScreenshots(page, 'todos/later-sheet');
  await page.getByRole('button', { name: 'Pick a date and time' }).tap();
  await captureScreenshots(page, 'todos/later-picker');
  await page.getByRole('button', { name: 'Save for later' }).tap();
  await expect(page.getByTestId('toast')).toBeHidden();

  for (const segment of SEGMENTS) {
    await openTodosSegment(page, segment);
    await captureScreenshots(page, `todos/${segment.toLowerCase()}`);
  }

  const refusal = { status: 422, headers: { 'Access-Control-Allow-Origin': '*' }, json: {} };
  await page.route('**/actions/done', (route) => route.fulfill(refusal));
  await page.getByRole('tab', { name: 'Inbox' }).tap();
  await swipeSubject(page, REQUESTS[4][1], 'right');
  await page.getByRole('button', { name: 'View' }).tap();
  await app.setOffline(true);
  await page.getByTestId('recent-row').first().getByRole('button', { name: /^Undo/ }).tap();
  await expect(page.getByTestId('toast')).toBeHidden();
  await captureScreenshots(page, 'todos/recent-pending');
});

test('a past date and the empty tab', async ({ app, mailbox, page }) => {
  await mailbox.deliver(buildRequestEmail({ age_minutes: 6 * 24 * 60 }));
  await app.signIn(mailbox);
  for (const segment of SEGMENTS) {
    await openTodosSegment(page, segment);
    await captureScreenshots(page, `todos/${segment.toLowerCase()}-empty`);
  }

  await page.getByRole('tab', { name: 'Inbox' }).tap();
  await page.getByTestId('todo-button').tap();
  await expect(page.getByText(/has passed/)).toBeVisible();
  await captureScreenshots(page, 'todos/todo-sheet-past');
});

test('loading, failure and offline', async ({ app, mailbox, page }) => {
  await page.route('**/stack', () => {});
  await app.signIn(mailbox);
  await openTodosSegment(page, 'Todos');
  await captureScreenshots(page, 'todos/loading');

  await page.route('**/stack', (route) => route.abort());
  await app.open();
  await openTodosSegment(page, 'Todos');
  await expect(page.getByTestId('todos-screen').getByText('That didn’t load')).toBeVisible();
  await captureScreenshots(page, 'todos/error');

  await app.setOffline(true);
  await captureScreenshots(page, 'todos/offline');
});
