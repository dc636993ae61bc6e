/** Shows each of the server's notifications once, and removes those that no longer apply. */
import { AppState } from 'react-native';

import { fetchNotifications } from '@/lib/api/notifications';
import type { NotificationPayload } from '@/lib/services/notifications';
import { getServices } from '@/lib/services/registry';
import { coalesceCalls } from '@/lib/stores/coalesce-calls';
import { getCurrentTime } from '@/lib/stores/current-time';
import { useProfileStore } from '@/lib/stores/profile-store';

import {
  cancelRecords,
  findRecordIds,
  getRecord,
  isDisplayed,
  saveRecord,
  useNotificationStore,
  type NotificationRecord,
} from './notification-store';

/** With the app open, older mail is already in the Stack, and a burst of banners adds nothing. */
const MAX_FOREGROUND_MAIL_AGE_MS = 60_000;

export async function cancelNotifications(
  isSelected: (record: NotificationRecord, id: string) => boolean,
): Promise<void> {
  const ids = findRecordIds(
    (record, id) => record.status !== 'cancelled' && isSelected(record, id),
  );
  if (ids.length === 0) return;
  cancelRecords(ids);
  await getServices().notifier.cancel(ids);
}

/** Removes a thread's displayed notifications. Its future reminder stays scheduled. */
export function dismissThreadNotifications(threadKey: string): Promise<void> {
  return cancelNotifications((record) => record.threadKey === threadKey && isDisplayed(record));
}

/** Makes the notification centre match the server's list. */
export const synchronizeNotifications = coalesceCalls(async () => {
  const { notifications, withdrawn_ids: withdrawnIds } = await fetchNotifications();
  const currentIds = notifications.map(({ id }) => id);
  // A local trigger can fire before the server lists it, so only a withdrawal cancels that one.
  await cancelNotifications(({ status }, id) =>
    status === 'shown' ? !currentIds.includes(id) : withdrawnIds.includes(id),
  );
  for (const payload of notifications) await presentNotification(payload);
});

async function presentNotification(payload: NotificationPayload): Promise<void> {
  const { notifier, push } = getServices();
  const userId = useProfileStore.getState().profile?.user_id;
  if (!userId || useNotificationStore.getState().permission !== 'granted') return;
  const record = getRecord(payload.id);
  if (record && record.status !== 'scheduled' && record.revision >= payload.revision) return;

  if (isOutdated(payload)) return saveRecord(payload, 'shown');
  if (record?.status === 'scheduled') {
    const hasTriggerFired = !(await notifier.getScheduledIds()).includes(payload.id);
    if (hasTriggerFired) return saveRecord(payload, 'shown');
    await notifier.cancel([payload.id]);
  }
  // A later revision is silent only when it replaces one that this phone has shown.
  await push.send(userId, record?.status === 'shown' ? payload : { ...payload, revision: 1 });
  saveRecord(payload, 'shown');
}

function isOutdated({ kind, login_code: loginCode, updated_at }: NotificationPayload): boolean {
  const now = getCurrentTime();
  if (loginCode) return Date.parse(loginCode.expires_at) <= now;
  const isOld = now - Date.parse(updated_at) > MAX_FOREGROUND_MAIL_AGE_MS;
  return kind === 'mail' && isOld && AppState.currentState === 'active';
}
