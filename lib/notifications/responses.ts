/** Handles taps on a notification and on its buttons. */
import type { CardRef } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import type { NotificationResponse } from '@/lib/services/notifications';
import { getServices } from '@/lib/services/registry';
import { enqueueAction, flushActions } from '@/lib/stores/action-queue';
import { useDisplayStore } from '@/lib/stores/displayed-cards';
import { useSessionStore } from '@/lib/stores/session-store';
import { restoreAppData } from '@/lib/stores/start';
import { createUserStore } from '@/lib/stores/user-store';
import { getCardRef, getThreadKey } from '@/lib/triage/cards';
import { getNextMorning } from '@/lib/triage/schedule-presets';

import { refreshNotificationPermission } from './permission';
import { cancelNotifications, dismissThreadNotifications } from './presenter';
import { synchronizeReminderTriggers } from './reminder-triggers';

/** A response that needs the app on screen. `useNotificationResponses` consumes it. */
export const usePendingResponse = createUserStore<{ response: NotificationResponse | null }>({
  response: null,
});

/** Also runs with no screen mounted, in a process that the system started for this response. */
export async function handleNotificationResponse(response: NotificationResponse): Promise<void> {
  await restoreAppData();
  if (useSessionStore.getState().status !== 'signed_in') return;
  const { action, payload } = response;
  await cancelNotifications((_record, id) => id === payload.id);
  if (action === 'open' || action === 'copy') return usePendingResponse.setState({ response });
  if (payload.target.type !== 'thread') return;

  enqueueCardAction(action, getCardRef(payload.target), payload.title);
  await dismissThreadNotifications(getThreadKey(payload.target));
  await refreshNotificationPermission();
  await synchronizeReminderTriggers();
  await flushActions();
}

function enqueueCardAction(kind: 'done' | 'later', cardRef: CardRef, title: string): void {
  const card = useDisplayStore
    .getState()
    .cards.find(
      (card) =>
        getThreadKey(card) === getThreadKey(cardRef) && card.message_id === cardRef.message_id,
    );
  const details = { card, cardRef, label: i18n.t(`notifications:queued.${kind}`, { title }) };
  if (kind === 'done') {
    enqueueAction({ ...details, kind, payload: { card: cardRef } });
  } else {
    const until = getNextMorning(getServices().clock.getNow()).toISOString();
    enqueueAction({ ...details, kind, payload: { card: cardRef, until } });
  }
}
