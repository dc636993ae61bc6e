import { act, fireEvent, screen } from '@testing-library/react-native';

import { muteSender } from '@/components/mail/card-commands';
import type { SenderStatus } from '@/lib/api/senders';
import { UNDO_WINDOW_MS } from '@/lib/triage/queue-rules';
import { advanceTime, flushPromises, setOnline, startSignedInApp } from '@/test/app-data';
import { buildCard } from '@/test/factories';
import { failWith } from '@/test/fake-api';
import { TEST_NOW } from '@/test/fake-clock';
import { renderScreen } from '@/test/render';
import { buildStatus } from '@/test/sender-factories';

import { MutedAndBlockedRow } from './muted-and-blocked-row';
import { MutedAndBlockedScreen } from './muted-and-blocked-screen';

const MUTED = buildStatus({ muted_at: TEST_NOW.toISOString() });
const BLOCKED = buildStatus({ blocked_at: TEST_NOW.toISOString() });

async function renderStatuses(senders: SenderStatus[]) {
  const app = await startSignedInApp();
  app.routes['GET /senders'] = () => ({ senders });
  renderScreen(
    <>
      <MutedAndBlockedRow />
      <MutedAndBlockedScreen />
    </>,
  );
  await flushPromises();
  return app;
}

async function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushPromises();
}

test('the Settings row counts a Mute that is still queued', async () => {
  await renderStatuses([BLOCKED]);
  await setOnline(false);

  act(() => muteSender(buildCard()));
  await flushPromises();

  expect(screen.getByText('1 muted, 1 blocked')).toBeOnTheScreen();
});

test('an unmuted sender stays off the list when the next refresh fails', async () => {
  const app = await renderStatuses([MUTED]);
  app.routes['GET /senders'] = failWith(503);

  await pressButton('Unmute Digest');
  await advanceTime(UNDO_WINDOW_MS);

  expect(app.getSentActions()).toEqual(['unmute']);
  expect(screen.getByText('No one is muted or blocked')).toBeOnTheScreen();
});

test('Undo keeps the sender blocked without a request', async () => {
  const app = await renderStatuses([BLOCKED]);

  await pressButton('Unblock Digest');
  await pressButton('Undo');
  await advanceTime(UNDO_WINDOW_MS);

  expect(screen.getByText('Blocked · 1')).toBeOnTheScreen();
  expect(app.getSentActions()).toEqual([]);
});

test('a refused Unblock returns the sender to the list and says why', async () => {
  const app = await renderStatuses([BLOCKED]);
  app.routes['POST /actions/unblock'] = failWith(403, 'permission_denied');

  await pressButton('Unblock Digest');
  await advanceTime(UNDO_WINDOW_MS);

  expect(screen.getByText('Blocked · 1')).toBeOnTheScreen();
  expect(screen.getByText(/Couldn’t unblock/)).toBeOnTheScreen();
});

test('senders of a removed account are not listed', async () => {
  await renderStatuses([{ ...MUTED, account_id: 'removed-account' }]);

  expect(screen.getByText('No one is muted or blocked')).toBeOnTheScreen();
});
