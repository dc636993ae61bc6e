import type { NotificationList } from '@/lib/api/notifications';
import type { Card, Preferences } from '@/lib/api/types';
import { useNotificationStore } from '@/lib/notifications/notification-store';
import type { NotificationPayload } from '@/lib/services/notifications';
import { useCardsStore } from '@/lib/stores/cards-store';
import { restoreAppData } from '@/lib/stores/start';
import { getThreadKey } from '@/lib/triage/cards';

import { startSignedInApp } from './app-data';
import { buildProfile } from './factories';
import { getFakeServices } from './fake-services';

let app: Awaited<ReturnType<typeof startSignedInApp>>;

/** Starts the real stores for a user who has granted the permission and has no notifications. */
export async function signInWithNotifications(preferences: Partial<Preferences> = {}) {
  await restoreAppData();
  app = await startSignedInApp([], buildProfile({ preferences }));
  setServerNotifications([]);
  const permission = await getFakeServices().notifier.requestPermission();
  useNotificationStore.setState({ permission });
}

export function setServerNotifications(
  notifications: NotificationPayload[],
  withdrawnIds: string[] = [],
): void {
  const list: NotificationList = { notifications, withdrawn_ids: withdrawnIds };
  app.routes['GET /notifications'] = () => list;
}

export function setStoredCards(cards: Card[]): void {
  useCardsStore.setState({ cards: new Map(cards.map((card) => [getThreadKey(card), card])) });
}

export function getDisplayedPayloads(): NotificationPayload[] {
  return getFakeServices().notifier.useDisplayed.getState().payloads;
}
