import type { NotificationPayload, NotificationPermission } from '@/lib/services/notifications';
import { getCurrentTime } from '@/lib/stores/current-time';
import { createUserStore } from '@/lib/stores/user-store';
import { getThreadKey } from '@/lib/triage/cards';

/** Longer than the server lists a notification, so that none is shown a second time. */
const RECORD_RETENTION_MS = 3 * 24 * 60 * 60_000;

/** What the phone stores about a notification. It has no text, and so no login code. */
export interface NotificationRecord {
  status: 'scheduled' | 'shown' | 'cancelled';
  revision: number;
  threadKey: string | null;
  /** When it was or will be shown, in epoch ms. */
  showAt: number;
  /** When its login code expires, in epoch ms. */
  expiresAt: number | null;
}

interface NotificationState {
  records: Record<string, NotificationRecord>;
  /** Null until the system has been asked. Not stored. */
  permission: NotificationPermission | null;
  hasRequestedPermission: boolean;
  isInstantEnabled: boolean;
  /** Not stored. */
  isInstantOfferOpen: boolean;
  pushToken: string | null;
}

export const useNotificationStore = createUserStore<NotificationState>(
  {
    records: {},
    permission: null,
    hasRequestedPermission: false,
    isInstantEnabled: false,
    isInstantOfferOpen: false,
    pushToken: null,
  },
  {
    name: 'notifications',
    version: 1,
    partialize: ({ records, hasRequestedPermission, isInstantEnabled, pushToken }) => ({
      records,
      hasRequestedPermission,
      isInstantEnabled,
      pushToken,
    }),
  },
);

export function getRecord(id: string): NotificationRecord | undefined {
  return useNotificationStore.getState().records[id];
}

export function isDisplayed({ status, showAt }: NotificationRecord): boolean {
  return status !== 'cancelled' && showAt <= getCurrentTime();
}

export function findRecordIds(
  isSelected: (record: NotificationRecord, id: string) => boolean,
): string[] {
  return Object.entries(useNotificationStore.getState().records)
    .filter(([id, record]) => isSelected(record, id))
    .map(([id]) => id);
}

export function saveRecord(
  { id, revision, target, login_code: loginCode }: NotificationPayload,
  status: NotificationRecord['status'],
  showAt = getCurrentTime(),
): void {
  const threadKey = target.type === 'thread' ? getThreadKey(target) : null;
  const expiresAt = loginCode && Date.parse(loginCode.expires_at);
  const cutoff = getCurrentTime() - RECORD_RETENTION_MS;
  useNotificationStore.setState(({ records }) => ({
    records: {
      ...Object.fromEntries(Object.entries(records).filter(([, other]) => other.showAt > cutoff)),
      [id]: { status, revision, threadKey, showAt, expiresAt },
    },
  }));
}

/** Marks the records cancelled. One whose time is still to come is deleted, as it may be set again. */
export function cancelRecords(ids: readonly string[]): void {
  const now = getCurrentTime();
  useNotificationStore.setState(({ records }) => ({
    records: Object.fromEntries(
      Object.entries(records)
        .filter(([id, record]) => !ids.includes(id) || record.showAt <= now)
        .map(([id, record]) => [
          id,
          ids.includes(id) ? { ...record, status: 'cancelled' } : record,
        ]),
    ),
  }));
}
