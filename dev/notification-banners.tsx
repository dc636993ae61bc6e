import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { ACTIONS_BY_KIND, type NotificationPayload } from '@/lib/services/notifications';
import { makeStyles } from '@/lib/theme/make-styles';

import type { MemoryNotifier } from './services/memory-notifier';

const BANNER_DURATION_MS = 12_000;
const MAX_BANNER_COUNT = 3;

/** Draws the notifications that a phone's system would draw. */
export function NotificationBanners({ notifier }: { notifier: MemoryNotifier }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const payloads = notifier.useDisplayed((state) => state.payloads);

  return (
    <View style={[styles.host, { top: top + spacing.sm }]}>
      {payloads.slice(0, MAX_BANNER_COUNT).map((payload) => (
        <NotificationBanner key={payload.id} notifier={notifier} payload={payload} />
      ))}
    </View>
  );
}

type NotificationBannerProps = { notifier: MemoryNotifier; payload: NotificationPayload };

function NotificationBanner({ notifier, payload }: NotificationBannerProps) {
  const styles = useStyles();
  const { t } = useTranslation('notifications');
  const actions = ACTIONS_BY_KIND[payload.kind];

  useEffect(() => {
    // The preview has no notification shade, so a login code stays until it is used or expires.
    if (payload.login_code) return;
    const timeout = setTimeout(() => notifier.cancel([payload.id]), BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notifier, payload]);

  return (
    <View testID="notification" role="status" style={styles.banner}>
      <View style={styles.header}>
        <Touchable
          style={styles.content}
          onPress={() => notifier.respond({ action: 'open', payload })}
        >
          <View style={styles.appIcon}>
            <Logo size={26} />
          </View>
          <View style={styles.texts}>
            <Text variant="bodyStrong" numberOfLines={1}>
              {payload.title}
            </Text>
            <Text variant="subject" color="textSecondary" numberOfLines={3}>
              {payload.body}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          label="Dismiss notification"
          color="textSecondary"
          onPress={() => notifier.cancel([payload.id])}
        />
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Touchable
              key={action}
              style={[styles.action, index > 0 && styles.separatedAction]}
              onPress={() => notifier.respond({ action, payload })}
            >
              <Text variant="bodyStrong" color="link">
                {t(`actions.${action}`)}
              </Text>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  host: { position: 'absolute', left: spacing.sm, right: spacing.sm, gap: spacing.sm },
  banner: {
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.floating,
  },
  header: { flexDirection: 'row', alignItems: 'flex-start', paddingEnd: spacing.xs },
  content: { flex: 1, flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingEnd: 0 },
  appIcon: {
    width: sizes.iconSquare,
    height: sizes.iconSquare,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.icon,
    backgroundColor: colors.primaryTint,
  },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border },
  action: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  separatedAction: { borderStartWidth: 1, borderColor: colors.border },
}));
