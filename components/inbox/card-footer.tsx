import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fontScaleLimits, spacing } from '@/constants/theme';

const MAX_ATTACHMENT_BADGE_COUNT = 2;

export function AttachmentBadges({ names }: { names: readonly string[] }) {
  const { t } = useTranslation('inbox');
  const hiddenCount = names.length - MAX_ATTACHMENT_BADGE_COUNT;
  if (names.length === 0) return null;

  return (
    <View style={styles.row}>
      {names.slice(0, MAX_ATTACHMENT_BADGE_COUNT).map((name, index) => (
        <Badge key={index} icon="attach-file" label={name} />
      ))}
      {hiddenCount > 0 && (
        <Badge label={t('card.moreAttachments', { count: hiddenCount })} style={styles.count} />
      )}
    </View>
  );
}

/** The last line of a card: why it has its rank, or how far the first sync is. */
export function CardNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} />
      <Text
        variant="secondary"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.compact}
        style={styles.note}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm - 2 },
  count: { flexShrink: 0 },
  note: { flexShrink: 1 },
});
