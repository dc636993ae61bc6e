import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { useNotificationStore } from '@/lib/notifications/notification-store';
import { setInstantNotifications } from '@/lib/notifications/permission';
import { useServices } from '@/lib/services/context';
import { useProfileStore } from '@/lib/stores/profile-store';

/** Whether Settings shows `InstantNotificationsRow`. */
export function useHasInstantNotifications(): boolean {
  const { background } = useServices();
  const isGranted = useNotificationStore((state) => state.permission === 'granted');
  const isOff = useProfileStore((state) => state.profile?.preferences.notify_level === 'off');
  return background.foregroundService !== null && isGranted && !isOff;
}

export function InstantNotificationsRow() {
  const { t } = useTranslation('notifications');
  return (
    <SwitchRow
      icon="bolt"
      tone="warning"
      title={t('instant.title')}
      subtitle={t('instant.description')}
      value={useNotificationStore((state) => state.isInstantEnabled)}
      onChange={setInstantNotifications}
    />
  );
}

/** Opens once, after the user grants the notification permission. */
export function InstantNotificationsOffer() {
  const { t } = useTranslation('notifications');
  return (
    <ConfirmSheet
      isOpen={useNotificationStore((state) => state.isInstantOfferOpen)}
      title={t('instant.offerTitle')}
      message={t('instant.offerMessage')}
      confirmLabel={t('instant.offerConfirm')}
      cancelLabel={t('instant.offerDecline')}
      onConfirm={() => setInstantNotifications(true)}
      onClose={() => useNotificationStore.setState({ isInstantOfferOpen: false })}
    />
  );
}
