/** The only module that imports notifee, so that a fork with the same API can replace it. */
import notifee, {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type AndroidAction,
  type Event,
  type Notification,
  type NotificationSettings,
  type TimestampTrigger,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { lightTheme } from '@/constants/theme';
import { i18n } from '@/lib/i18n';

import {
  ACTIONS_BY_KIND,
  type ForegroundService,
  type NotificationAction,
  type NotificationKind,
  type NotificationPayload,
  type NotificationPermission,
  type NotificationResponse,
  type Notifier,
} from '../notifications';

const CHANNEL_IMPORTANCES = {
  mail: AndroidImportance.HIGH,
  codes: AndroidImportance.HIGH,
  reminders: AndroidImportance.HIGH,
  updates: AndroidImportance.DEFAULT,
  connection: AndroidImportance.MIN,
};
type ChannelId = keyof typeof CHANNEL_IMPORTANCES;

const CHANNELS_BY_KIND: Record<NotificationKind, ChannelId> = {
  mail: 'mail',
  login_code: 'codes',
  todo: 'reminders',
  later: 'reminders',
  plan: 'updates',
  search: 'updates',
};

/** `plugins/with-notifications.js` installs the drawable. */
const ANDROID_APPEARANCE = { smallIcon: 'ic_notification', color: lightTheme.colors.primary };
const OPEN_APP = { id: 'default', launchActivity: 'default' };
/** Carries the format version, because the system keeps notifications across an app update. */
const PAYLOAD_KEY = 'payload_v1';

export function createNotifeeNotifier(): Notifier {
  let registration: Promise<unknown> | undefined;
  const registerOnce = () => (registration ??= registerChannelsAndCategories());

  return {
    getPermission: async () => toPermission(await notifee.getNotificationSettings()),
    async requestPermission() {
      await registerOnce();
      return toPermission(await notifee.requestPermission());
    },
    async show(payload) {
      await registerOnce();
      await notifee.displayNotification(buildNotification(payload));
      if (payload.login_code && Platform.OS === 'ios') {
        await scheduleCodeReplacement(payload, new Date(payload.login_code.expires_at));
      }
    },
    async schedule(payload, time) {
      await registerOnce();
      await notifee.createTriggerNotification(buildNotification(payload), buildTrigger(time));
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    async cancel(ids) {
      await Promise.all(ids.map((id) => notifee.cancelNotification(id)));
    },
    cancelAll: () => notifee.cancelAllNotifications(),
    setResponseHandler(handler) {
      const handleEvent = async ({ type, detail }: Event) => {
        if (type !== EventType.PRESS && type !== EventType.ACTION_PRESS) return;
        const response = toResponse(detail.notification, detail.pressAction?.id);
        if (response) await handler(response);
      };
      notifee.onForegroundEvent(handleEvent);
      notifee.onBackgroundEvent(handleEvent);
    },
    async getLaunchResponse() {
      // iOS reports the launching tap as an ordinary event.
      const launch = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
      // Without `pressAction`, Android is replaying an old intent for a recreated activity.
      return launch?.pressAction ? toResponse(launch.notification, launch.pressAction.id) : null;
    },
  };
}

/** Call it once, as the entry point loads. Android only. */
export function createNotifeeForegroundService(): ForegroundService {
  // The service runs while this promise is pending, and `stopForegroundService` ends it.
  notifee.registerForegroundService(() => new Promise(() => {}));

  return {
    async start() {
      await registerChannelsAndCategories();
      await notifee.displayNotification({
        id: 'connection',
        title: i18n.t('notifications:instant.title'),
        body: i18n.t('notifications:instant.ongoing'),
        android: {
          ...ANDROID_APPEARANCE,
          channelId: 'connection',
          asForegroundService: true,
          foregroundServiceTypes: [
            AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
          ],
          ongoing: true,
          pressAction: OPEN_APP,
        },
      });
    },
    stop: () => notifee.stopForegroundService(),
  };
}

/** Each of these calls does nothing on the other platform. */
function registerChannelsAndCategories(): Promise<unknown> {
  const channels = (Object.keys(CHANNEL_IMPORTANCES) as ChannelId[]).map((id) => ({
    id,
    name: i18n.t(`notifications:channels.${id}`),
    importance: CHANNEL_IMPORTANCES[id],
    sound: 'default',
  }));
  const categories = Object.entries(ACTIONS_BY_KIND).map(([kind, actions]) => ({
    id: kind,
    actions: actions.map((id) => ({
      id,
      title: i18n.t(`notifications:actions.${id}`),
      // iOS refuses clipboard writes from the background.
      foreground: id === 'copy',
      // Someone holding the locked phone must not archive mail or copy a login code.
      authenticationRequired: true,
    })),
  }));
  return Promise.all([
    notifee.createChannels(channels),
    notifee.setNotificationCategories(categories),
  ]);
}

function buildNotification(payload: NotificationPayload): Notification {
  const { id, kind, target, login_code: loginCode } = payload;
  const body = formatText(payload.body);
  const isUpdate = payload.revision > 1;

  return {
    id,
    title: formatText(payload.title),
    body,
    data: { [PAYLOAD_KEY]: JSON.stringify(payload) },
    android: {
      ...ANDROID_APPEARANCE,
      channelId: CHANNELS_BY_KIND[kind],
      importance: CHANNEL_IMPORTANCES[CHANNELS_BY_KIND[kind]],
      actions: ACTIONS_BY_KIND[kind].map(buildAndroidAction),
      pressAction: OPEN_APP,
      onlyAlertOnce: true,
      showTimestamp: true,
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      ...(loginCode && {
        timeoutAfter: Math.max(1, Date.parse(loginCode.expires_at) - Date.now()),
      }),
    },
    ios: {
      categoryId: kind,
      threadId: target.type === 'thread' ? `${target.account_id}:${target.thread_id}` : kind,
      ...(isUpdate ? { interruptionLevel: 'passive' } : { sound: 'default' }),
    },
  };
}

/** On Android, notifee renders a notification's text as HTML. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function buildAndroidAction(id: NotificationAction): AndroidAction {
  return {
    title: i18n.t(`notifications:actions.${id}`),
    pressAction: id === 'copy' ? { ...OPEN_APP, id } : { id },
  };
}

function buildTrigger(time: Date): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    // notifee rejects a timestamp that has passed by the time it is validated.
    timestamp: Math.max(time.getTime(), Date.now() + 1000),
    // Android 14 denies exact alarms by default.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  };
}

/** iOS has no notification timeout, but a later notification with the same id replaces this one. */
async function scheduleCodeReplacement(payload: NotificationPayload, time: Date): Promise<void> {
  const replacement: Notification = {
    id: payload.id,
    title: i18n.t('notifications:code.expiredTitle'),
    body: i18n.t('notifications:code.expired'),
    ios: { interruptionLevel: 'passive' },
  };
  await notifee.createTriggerNotification(replacement, buildTrigger(time));
}

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED ? 'granted' : 'denied';
}

function toResponse(notification?: Notification, actionId?: string): NotificationResponse | null {
  const serializedPayload = notification?.data?.[PAYLOAD_KEY];
  if (typeof serializedPayload !== 'string') return null;
  const payload: NotificationPayload = JSON.parse(serializedPayload);
  const action = ACTIONS_BY_KIND[payload.kind].find((id) => id === actionId) ?? 'open';
  return { action, payload };
}
