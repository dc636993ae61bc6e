import { AppState } from 'react-native';

import type { NotificationPayload } from '@/lib/services/notifications';
import { readStoredText } from '@/test/app-data';
import { TEST_NOW } from '@/test/fake-clock';
import { getFakeServices } from '@/test/fake-services';
import { buildCodePayload, buildMailPayload } from '@/test/notification-factories';
import {
  getDisplayedPayloads,
  setServerNotifications,
  signInWithNotifications,
} from '@/test/notification-setup';

import { synchronizeNotifications } from './presenter';

const TEN_MINUTES_MS = 600_000;
const codePayload = buildCodePayload(new Date(TEST_NOW.getTime() + TEN_MINUTES_MS));

beforeEach(() => signInWithNotifications());

async function receiveNotifications(...payloads: NotificationPayload[]) {
  setServerNotifications(payloads);
  await synchronizeNotifications();
}

test('shows a notification once, however often it is listed', async () => {
  await receiveNotifications(buildMailPayload());

  await Promise.all([synchronizeNotifications(), synchronizeNotifications()]);

  expect(getFakeServices().push.send.mock.calls).toEqual([['user', buildMailPayload()]]);
});

test('a merged revision replaces the displayed notification', async () => {
  const merged = buildMailPayload({ revision: 2, body: 'Friday is fine too.' });
  await receiveNotifications(buildMailPayload());

  await receiveNotifications(merged);

  expect(getDisplayedPayloads()).toEqual([merged]);
});

test('a merged revision is audible when the first was never shown', async () => {
  await receiveNotifications(buildMailPayload({ revision: 2 }));

  expect(getDisplayedPayloads()).toMatchObject([{ revision: 1 }]);
});

test('removes a notification that the server no longer lists', async () => {
  await receiveNotifications(buildMailPayload());

  await receiveNotifications();

  expect(getDisplayedPayloads()).toEqual([]);
});

test.each([
  ['active', 0],
  ['background', 1],
] as const)('with the app %s, missed mail gives %d notifications', async (state, expectedCount) => {
  AppState.currentState = state;
  getFakeServices().clock.advance(TEN_MINUTES_MS);

  await receiveNotifications(buildMailPayload());

  expect(getDisplayedPayloads()).toHaveLength(expectedCount);
});

test('a missed login code is shown on opening the app', async () => {
  getFakeServices().clock.advance(TEN_MINUTES_MS - 1);

  await receiveNotifications(codePayload);

  expect(getDisplayedPayloads()).toEqual([codePayload]);
});

test('an expired login code is not shown', async () => {
  getFakeServices().clock.advance(TEN_MINUTES_MS);

  await receiveNotifications(codePayload);

  expect(getDisplayedPayloads()).toEqual([]);
});

test('the stored record has no login code', async () => {
  await receiveNotifications(codePayload);

  const stored = await readStoredText();

  expect(stored).toContain(codePayload.id);
  expect(stored).not.toContain('482913');
});

test('a notification that could not be shown is tried at the next fetch', async () => {
  getFakeServices().push.send.mockRejectedValueOnce(new Error('unavailable'));
  await expect(receiveNotifications(buildMailPayload())).rejects.toThrow('unavailable');

  await synchronizeNotifications();

  expect(getDisplayedPayloads()).toHaveLength(1);
});
