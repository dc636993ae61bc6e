import { AppState, type AppStateStatus } from 'react-native';

import { apiClient } from '@/lib/api/client';
import type { NotificationList } from '@/lib/api/notifications';
import type { Card, Preferences } from '@/lib/api/types';
import { useNotificationStore } from '@/lib/notifications/notification-store';
import type { NotificationPayload } from '@/lib/services/notifications';
import { useCardsStore } from '@/lib/stores/cards-store';
import { useProfileStore } from '@/lib/stores/profile-store';
import { useSessionStore } from '@/lib/stores/session-store';
import { restoreAppData } from '@/lib/stores/start';
import { clearUserData } from '@/lib/stores/user-store';
import { getThreadKey } from '@/lib/triage/cards';

import { buildProfile } from './factories';
import { getFakeServices } from './fake-services';

/** Leaves a signed-in user with the permission granted. Offline, so queued actions stay queued. */
export async function signInWithNotifications(preferences: Partial<Preferences> = {}) {
  await restoreAppData();
  await clearUserData();
  const { network, notifier } = getFakeServices();
  network.setOnline(false);
  useProfileStore.setState({ profile: buildProfile({ preferences }) });
  useSessionStore.setState({ status: 'signed_in', token: 'token' });
  useNotificationStore.setState({ permission: await notifier.requestPermission() });
  AppState.currentState = 'active';
  setServerNotifications([]);
}

export function setServerNotifications(
  notifications: NotificationPayload[],
  withdrawnIds: string[] = [],
): void {
  const data: NotificationList = { notifications, withdrawn_ids: withdrawnIds };
  jest.spyOn(apiClient, 'get').mockResolvedValue({ data });
}

export function setStoredCards(cards: Card[]): void {
  useCardsStore.setState({ cards: new Map(cards.map((card) => [getThreadKey(card), card])) });
}

export function getDisplayedPayloads(): NotificationPayload[] {
  return getFakeServices().notifier.useDisplayed.getState().payloads;
}

/** Replaces AppState's listeners, and returns a function that changes the state. */
export function controlAppState(): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => {
    AppState.currentState = state;
    [...listeners].forEach((listener) => listener(state));
  };
}
