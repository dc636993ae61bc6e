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
  saveRecord,
  useNotificationStore,
  type NotificationRecord,
} from './notification-store';

export async function presentNotification(payload: NotificationPayload): Promise<void> {
  const { notifier, push } = getServices();
  const userId = useProfileStore.getState().profile?.user_id;
  if (!userId || useNotificationStore.getState().permission !== 'granted') return;
  if (payload.login_code && Date.parse(payload.login_code.expires_at) <= getCurrentTime()) return;
  if (isAlreadyHandled(payload)) return;

  const wasScheduled = getRecord(payload.id)?.status === 'scheduled';
  // Saved before any await, because the socket and a fetch can deliver one payload concurrently.
  saveRecord(payload, 'shown');
  if (wasScheduled) {
    const hasTriggerFired = !(await notifier.getScheduledIds()).includes(payload.id);
    if (hasTriggerFired) return;
    await notifier.cancel([payload.id]);
  }
  await push.send(userId, payload);
}

function isAlreadyHandled({ id, revision }: NotificationPayload): boolean {
  const record = getRecord(id);
  return record !== undefined && record.status !== 'scheduled' && record.revision >= revision;
}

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
  const now = getCurrentTime();
  return cancelNotifications((record) => record.threadKey === threadKey && record.showAt <= now);
}

/** Applies what the server sent or withdrew while the socket was closed. */
export const synchronizeNotifications = coalesceCalls(async () => {
  const { notifications, withdrawn_ids: withdrawnIds } = await fetchNotifications();
  await cancelNotifications((_record, id) => withdrawnIds.includes(id));
  for (const payload of notifications) {
    // With the app open, missed mail is already in the Stack, and a burst of banners adds nothing.
    if (payload.kind !== 'mail' || AppState.currentState !== 'active') {
      await presentNotification(payload);
    } else if (!isAlreadyHandled(payload)) {
      saveRecord(payload, 'shown');
    }
  }
});
