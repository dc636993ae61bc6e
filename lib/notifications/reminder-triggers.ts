/** Mirrors Todo and Later times as local triggers, so that they fire with the app closed. */
import type { Preferences } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import type { NotificationPayload } from '@/lib/services/notifications';
import { getServices } from '@/lib/services/registry';
import { coalesceCalls } from '@/lib/stores/coalesce-calls';
import { getCurrentTime } from '@/lib/stores/current-time';
import { getReminders } from '@/lib/stores/displayed-cards';
import { useProfileStore } from '@/lib/stores/profile-store';
import { getCardRef, getSenderName, redactLoginCode } from '@/lib/triage/cards';
import type { Reminder } from '@/lib/triage/reminders';

import { getRecord, saveRecord, useNotificationStore } from './notification-store';
import { cancelNotifications } from './presenter';

/** Android keeps 50 pending triggers and iOS 64. The remainder is for login code expiry. */
export const MAX_TRIGGER_COUNT = 45;

/** Matches the server's rule in `notifications/levels.py`. */
const REMINDER_KINDS_BY_LEVEL: Record<Preferences['notify_level'], Reminder['kind'][]> = {
  top: ['todo', 'later'],
  important: ['todo', 'later'],
  codes_only: ['todo'],
  off: [],
};

/** Equals the id of the server's notification for the same reminder, so only one of them shows. */
function buildReminderId({ kind, card, dueAt }: Reminder): string {
  return `${kind}:${card.account_id}:${card.thread_id}:${Math.floor(dueAt / 1000)}`;
}

function buildPayload(reminder: Reminder): NotificationPayload {
  // The system stores a trigger's text until it fires, which is after any login code has expired.
  const card = redactLoginCode(reminder.card);
  const subject = card.subject || getSenderName(card);
  return {
    id: buildReminderId(reminder),
    revision: 1,
    kind: reminder.kind,
    title: i18n.t(`notifications:reminders.${reminder.kind}`, { subject }),
    body: card.summary,
    target: { type: 'thread', ...getCardRef(card) },
    login_code: null,
    updated_at: new Date(reminder.dueAt).toISOString(),
  };
}

function selectSchedulableReminders(): Reminder[] {
  const level = useProfileStore.getState().profile?.preferences.notify_level;
  if (!level || useNotificationStore.getState().permission !== 'granted') return [];
  return getReminders()
    .filter(({ kind }) => REMINDER_KINDS_BY_LEVEL[level].includes(kind))
    .slice(0, MAX_TRIGGER_COUNT);
}

export const synchronizeReminderTriggers = coalesceCalls(async () => {
  const { notifier } = getServices();
  const scheduledIds = await notifier.getScheduledIds();
  const now = getCurrentTime();
  const reminders = selectSchedulableReminders();
  const reminderIds = reminders.map(buildReminderId);

  await cancelNotifications((record, id) => record.showAt > now && !reminderIds.includes(id));
  for (const reminder of reminders) {
    const payload = buildPayload(reminder);
    // The server's copy is already shown when the phone's clock is behind the server's.
    if (scheduledIds.includes(payload.id) || getRecord(payload.id)?.status === 'shown') continue;
    await notifier.schedule(payload, new Date(reminder.dueAt));
    saveRecord(payload, 'scheduled', reminder.dueAt);
  }
});
