import notifee, {
  AlarmType,
  AuthorizationStatus,
  EventType,
  type InitialNotification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { buildCodePayload, buildMailPayload } from '@/test/notification-factories';

import type { NotificationPayload } from '../notifications';
import { createNotifeeForegroundService, createNotifeeNotifier } from './notifee';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

/** notifee's own validators, which reject what the native side would not accept. */
const validateNotification = jest.requireActual(
  '@notifee/react-native/dist/validators/validateNotification',
).default;
const validateTrigger = jest.requireActual(
  '@notifee/react-native/dist/validators/validateTrigger',
).default;

const mockedNotifee = jest.mocked(notifee);
const isAndroid = Platform.OS === 'android';

beforeEach(() => jest.clearAllMocks());

async function showNotification(payload: NotificationPayload) {
  await createNotifeeNotifier().show(payload);
  return mockedNotifee.displayNotification.mock.calls[0]![0];
}

function buildLiveCodePayload() {
  return buildCodePayload(new Date(Date.now() + 60_000));
}

test.each([
  buildMailPayload(),
  buildMailPayload({ body: '', revision: 2 }),
  buildLiveCodePayload(),
])('builds a $kind notification that notifee accepts', async (payload) => {
  const notification = await showNotification(payload);

  expect(validateNotification(notification).id).toBe(payload.id);
});

test('creates the channel and the category that a notification uses', async () => {
  const { android, ios } = await showNotification(buildMailPayload());

  expect(mockedNotifee.createChannels).toHaveBeenCalledWith(
    expect.arrayContaining([expect.objectContaining({ id: android?.channelId })]),
  );
  expect(mockedNotifee.setNotificationCategories).toHaveBeenCalledWith(
    expect.arrayContaining([expect.objectContaining({ id: ios?.categoryId })]),
  );
});

test('Done and Later do not open the app', async () => {
  const { android } = await showNotification(buildMailPayload());

  expect(android?.actions).toEqual([
    { title: 'Done', pressAction: { id: 'done' } },
    { title: 'Later', pressAction: { id: 'later' } },
  ]);
});

test('Copy opens the app', async () => {
  const { android } = await showNotification(buildLiveCodePayload());

  const categories = mockedNotifee.setNotificationCategories.mock.calls[0]![0];
  expect(android?.actions?.[0]?.pressAction).toEqual({ id: 'copy', launchActivity: 'default' });
  expect(categories.find(({ id }) => id === 'login_code')?.actions).toMatchObject([
    { id: 'copy', foreground: true },
  ]);
});

test('a login code times out on Android', async () => {
  const { android } = await showNotification(buildLiveCodePayload());

  expect(android?.timeoutAfter).toBeCloseTo(60_000, -4);
});

test('only iOS schedules a replacement for a login code', async () => {
  const payload = buildLiveCodePayload();

  await showNotification(payload);

  const replacements = mockedNotifee.createTriggerNotification.mock.calls.map(([first]) => first);
  expect(replacements.map(({ id }) => id)).toEqual(isAndroid ? [] : [payload.id]);
  expect(JSON.stringify(replacements)).not.toContain(payload.login_code?.code);
});

test('markup in mail stays text', async () => {
  const { body } = await showNotification(buildMailPayload({ body: '<b>Q&A' }));

  expect(body).toBe(isAndroid ? '&lt;b>Q&amp;A' : '<b>Q&A');
});

test('a merged notification makes no sound', async () => {
  const { ios } = await showNotification(buildMailPayload({ revision: 2 }));

  expect(ios?.sound).toBeUndefined();
});

test('schedules a valid inexact alarm', async () => {
  const time = new Date(Date.now() + 3_600_000);

  await createNotifeeNotifier().schedule(buildMailPayload(), time);

  expect(validateTrigger(mockedNotifee.createTriggerNotification.mock.calls[0]![1])).toMatchObject({
    timestamp: time.getTime(),
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test.each([
  [EventType.PRESS, 'default', 'open'],
  [EventType.ACTION_PRESS, 'done', 'done'],
  [EventType.DISMISSED, 'default', undefined],
])('background event %s with action %s gives response %s', async (type, id, expectedAction) => {
  const payload = buildMailPayload();
  const notification = await showNotification(payload);
  const handler = jest.fn();
  createNotifeeNotifier().setResponseHandler(handler);

  await mockedNotifee.onBackgroundEvent.mock.calls[0]![0]({
    type,
    detail: { notification, pressAction: { id } },
  });

  expect(handler.mock.calls).toEqual(expectedAction ? [[{ action: expectedAction, payload }]] : []);
});

test('only Android reads the launching tap separately', async () => {
  const payload = buildMailPayload();
  const notification = await showNotification(payload);
  mockedNotifee.getInitialNotification.mockResolvedValue({
    notification,
    pressAction: { id: 'default' },
  });

  const response = await createNotifeeNotifier().getLaunchResponse();

  expect(response).toEqual(isAndroid ? { action: 'open', payload } : null);
});

test('the intent of a recreated activity is not a tap', async () => {
  const notification = await showNotification(buildMailPayload());
  mockedNotifee.getInitialNotification.mockResolvedValue({ notification } as InitialNotification);

  expect(await createNotifeeNotifier().getLaunchResponse()).toBeNull();
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'denied'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('authorization status %s is %s', async (authorizationStatus, expected) => {
  const settings = await notifee.getNotificationSettings();
  mockedNotifee.getNotificationSettings.mockResolvedValueOnce({ ...settings, authorizationStatus });

  expect(await createNotifeeNotifier().getPermission()).toBe(expected);
});

test('starts the foreground service with a valid notification', async () => {
  await createNotifeeForegroundService().start();

  const notification = mockedNotifee.displayNotification.mock.calls[0]![0];
  expect(notification.android?.asForegroundService).toBe(true);
  expect(() => validateNotification(notification)).not.toThrow();
});
