import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { fontScaleLimits, sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useNow } from '@/hooks/use-now';
import type { ThreadMessage } from '@/lib/api/threads';
import { formatTimestamp } from '@/lib/format/dates';
import { getSenderName } from '@/lib/triage/cards';

type MessageHeaderProps = Omit<TouchableProps, 'children'> & {
  message: Pick<ThreadMessage, 'sender' | 'received_at'> & { is_from_user?: boolean };
  subtitle: string;
  subtitleIcon?: IconName;
};

export function MessageHeader({
  message,
  subtitle,
  subtitleIcon,
  style,
  ...props
}: MessageHeaderProps) {
  const { t } = useTranslation('detail');
  const now = useNow();
  const isLargeText = useIsLargeText();
  const senderName = getSenderName(message) || t('message.unknownSender');
  const content = (
    <>
      {!isLargeText && <Avatar name={senderName} />}
      <View style={styles.text}>
        <View style={styles.line}>
          <Text variant="heading" numberOfLines={1} style={styles.name}>
            {message.is_from_user ? t('message.you') : senderName}
          </Text>
          <Text
            variant="secondary"
            color="textSecondary"
            maxFontSizeMultiplier={fontScaleLimits.compact}
            style={styles.time}
          >
            {formatTimestamp(message.received_at, now)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </Text>
          {subtitleIcon && <Icon name={subtitleIcon} size={18} />}
        </View>
      </View>
    </>
  );

  if (!props.onPress) return <View style={[styles.header, style]}>{content}</View>;
  return (
    <Touchable style={[styles.header, style]} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  // Not stretched, so that a right-to-left name also stays beside its avatar.
  name: { flexShrink: 1 },
  time: { marginStart: 'auto' },
  subtitle: { flexShrink: 1 },
});
