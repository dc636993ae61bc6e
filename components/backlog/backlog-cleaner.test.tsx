import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { BacklogCount } from '@/lib/api/backlog';
import { flushPromises, setOnline, startSignedInApp } from '@/test/app-data';
import { buildBacklogCount, buildBacklogRun } from '@/test/backlog-factories';
import { buildAccount } from '@/test/factories';
import { failWith } from '@/test/fake-api';
import { getCurrentRoute, renderScreen } from '@/test/render';

import { BacklogCleaner } from './backlog-cleaner';

const CLEAR_ROUTE = 'POST /backlog/runs/run/clear';
const DECISION_ROUTE = 'POST /backlog/runs/run/decisions';

async function renderCleaner(overrides: Partial<BacklogCount> = {}) {
  const app = await startSignedInApp();
  let backlog = { count: buildBacklogCount(overrides), last_run: null };
  app.routes['GET /backlog'] = () => backlog;
  app.routes['POST /backlog/count'] = () => backlog;
  app.routes['POST /backlog/runs/run/review'] = () => {
    backlog = { count: buildBacklogCount(), last_run: null };
    return backlog;
  };
  renderScreen(<BacklogCleaner />);
  await flushPromises();
  return app;
}

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushPromises();
}

test('the count explains what it leaves out', async () => {
  await renderCleaner({ starred_count: 3, kept_count: 1200 });

  expect(await screen.findByText(/Left out: 3 starred, 1,200 you kept\./)).toBeOnTheScreen();
});

test('the first review page is read without a tap', async () => {
  await renderCleaner({ review_page_count: 0, has_next_review_page: true, review_items: [] });

  expect(await screen.findByText('Gmail marked it as important')).toBeOnTheScreen();
});

test('the confirmation states the count, the Done action and the unreviewed count', async () => {
  const app = await renderCleaner({ done_action: 'mark_read', unreviewed_count: 14 });

  await pressButton('Clear the rest (503)');

  expect(await screen.findByText('Mark 503 emails as read?')).toBeOnTheScreen();
  expect(screen.getByText(/includes 14 that may be important/)).toBeOnTheScreen();
  expect(app.requests.map(({ route }) => route)).not.toContain(CLEAR_ROUTE);
});

test('confirming opens the run', async () => {
  const app = await renderCleaner();
  const run = buildBacklogRun({ status: 'clearing' });
  app.routes[CLEAR_ROUTE] = () => ({ count: null, last_run: run });

  await pressButton('Clear the rest (503)');
  await pressButton('Archive 503 emails');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('BacklogRun'));
});

test('a failed confirmation is shown in the sheet', async () => {
  const app = await renderCleaner();
  app.routes[CLEAR_ROUTE] = failWith(503);

  await pressButton('Clear the rest (503)');
  await pressButton('Archive 503 emails');

  expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
});

test('a decision shows before the server answers', async () => {
  const app = await renderCleaner();
  app.routes[DECISION_ROUTE] = () => new Promise(() => {});

  await pressButton('Keep Lease');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Keep Lease' })).toBeSelected());
});

test('a decision that is not saved is reverted and reported', async () => {
  const app = await renderCleaner();
  app.routes[DECISION_ROUTE] = failWith(503);

  await pressButton('Keep Lease');

  expect(await screen.findByText(/That wasn’t saved/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Keep Lease' })).not.toBeSelected(),
  );
});

test('an account that could not be counted is not reported as empty', async () => {
  await renderCleaner({
    accounts: [{ account_id: buildAccount().id, message_count: 0, failure: 'unavailable' }],
    total_count: 0,
    rest_count: 0,
    review_items: [],
  });

  expect(await screen.findByText(/isn’t counted because Gmail didn’t answer/)).toBeOnTheScreen();
  expect(screen.queryByText('No backlog')).toBeNull();
});

test('clearing is disabled while offline', async () => {
  await renderCleaner();
  await screen.findByText('Lease');

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Clear the rest (503)' })).toBeDisabled();
});
