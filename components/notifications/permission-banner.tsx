import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { useNotificationStore } from '@/lib/notifications/notification-store';
import { requestNotificationPermission } from '@/lib/notifications/permission';
import { useServices } from '@/lib/services/context';
import { useProfileStore } from '@/lib/stores/profile-store';

/** Renders only when the user's level needs notifications and the system does not allow them. */
export function NotificationPermissionBanner({ style }: Pick<ViewProps, 'style'>) {
  const { t } = useTranslation('notifications');
  const { links } = useServices();
  const isDenied = useNotificationStore((state) => state.permission === 'denied');
  const hasRequested = useNotificationStore((state) => state.hasRequestedPermission);
  const isOff = useProfileStore((state) => state.profile?.preferences.notify_level === 'off');
  if (!isDenied || isOff) return null;

  return hasRequested ? (
    <Banner
      icon="notifications-off"
      message={t('permission.denied')}
      action={{ label: t('permission.openSettings'), onPress: links.openSystemSettings }}
      style={style}
    />
  ) : (
    <Banner
      tone="primary"
      icon="notifications"
      message={t('permission.offer')}
      action={{ label: t('permission.turnOn'), onPress: requestNotificationPermission }}
      style={style}
    />
  );
}
