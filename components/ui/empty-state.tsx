import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useIsOnline } from '@/hooks/use-is-online';

import { Button } from './button';
import type { IconName } from './icon';
import { IconSquare } from './icon-square';
import { Text } from './text';

type EmptyStateProps = PropsWithChildren<{
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}>;

export function EmptyState({ icon, title, message, tone, action, children }: EmptyStateProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      {!isLargeText && <IconSquare icon={icon} tone={tone} size={72} />}
      <View style={styles.text}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="tinted" style={styles.action} {...action} />}
      {children}
    </View>
  );
}

type ErrorStateProps = { title?: string; message?: string; onRetry: () => void };

/** A failed load. While the phone is offline it says so instead of `title` and `message`. */
export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  const { t } = useTranslation();
  const action = { label: t('retry'), onPress: () => void onRetry() };

  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="warning"
        title={t('error.offlineTitle')}
        message={t('error.offlineMessage')}
        action={action}
      />
    );
  }
  return (
    <EmptyState
      icon="error-outline"
      tone="danger"
      title={title ?? t('error.title')}
      message={message ?? t('error.message')}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xxl,
  },
  text: { width: '100%', maxWidth: 320, gap: spacing.sm },
  action: { minWidth: 140 },
});
