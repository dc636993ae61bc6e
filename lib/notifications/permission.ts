import { getServices } from '@/lib/services/registry';

import { useNotificationStore } from './notification-store';

/** Rereads the permission, which the user can change in the phone's settings at any time. */
export async function refreshNotificationPermission(): Promise<void> {
  useNotificationStore.setState({ permission: await getServices().notifier.getPermission() });
}

/**
 * Shows the system's prompt, unless it was answered before. A new grant is followed by the offer
 * of instant notifications, where the platform has them.
 */
export async function requestNotificationPermission(): Promise<void> {
  const { background, notifier } = getServices();
  if (useNotificationStore.getState().hasRequestedPermission) return;
  const permission = await notifier.requestPermission();
  useNotificationStore.setState({
    permission,
    hasRequestedPermission: true,
    isInstantOfferOpen: permission === 'granted' && background.foregroundService !== null,
  });
}

export function setInstantNotifications(isInstantEnabled: boolean): void {
  useNotificationStore.setState({ isInstantEnabled, isInstantOfferOpen: false });
}
