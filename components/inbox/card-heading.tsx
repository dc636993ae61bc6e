import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { describeThread, getSubject } from '@/components/mail/card-text';
import { useCardActions } from '@/components/mail/use-card-actions';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { fontScaleLimits, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { Card } from '@/lib/api/types';
import { formatTimestamp } from '@/lib/format/dates';
import { getSenderName } from '@/lib/triage/cards';

import { CARD_GAP } from './card-surface';

const SPOKEN_ACTIONS = ['done', 'later', 'mute', 'reply', 'todo'] as const;
const COMPACT_AVATAR_SIZE = 36;
const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: fontScaleLimits.compact };

type CardHeadingProps = { card: Card; now: Date; isCompact: boolean; subjectLineCount: number };

/** A card's sender and subject: one screen-reader element, with every action of the card. */
export function CardHeading({ card, now, isCompact, subjectLineCount }: CardHeadingProps) {
  const { t } = useTranslation('inbox');
  const actions = useCardActions();
  const isLargeText = useIsLargeText();
  const senderName = getSenderName(card);

  function performSpokenAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'activate') actions.openThread(card);
    if (actionName === 'done') actions.markDone(card);
    if (actionName === 'later') actions.saveForLater(card);
    if (actionName === 'mute') actions.mute(card);
    if (actionName === 'reply') actions.reply(card);
    if (actionName === 'todo') actions.chooseTodo(card);
  }

  return (
    <View
      accessible
      role="button"
      testID="card-heading"
      accessibilityHint={t('card.openHint')}
      accessibilityActions={[
        { name: 'activate', label: t('action.open') },
        ...SPOKEN_ACTIONS.map((name) => ({ name, label: t(`action.${name}`) })),
      ]}
      onAccessibilityAction={performSpokenAction}
      style={{ gap: isCompact ? spacing.xs : CARD_GAP }}
    >
      <View style={styles.senderRow}>
        {!isLargeText && (
          <Avatar name={senderName} size={isCompact ? COMPACT_AVATAR_SIZE : undefined} />
        )}
        <View style={styles.senderText}>
          <Text variant="heading" style={styles.senderName} {...LINE_PROPS}>
            {senderName}
          </Text>
          {!isLargeText && (
            <Text variant="secondary" color="textSecondary" {...LINE_PROPS}>
              {describeThread(card)}
            </Text>
          )}
        </View>
        <Text variant="secondary" color="textSecondary" {...LINE_PROPS}>
          {formatTimestamp(card.received_at, now)}
        </Text>
      </View>
      <Text
        testID="card-subject"
        variant={isCompact ? 'navigation' : 'title'}
        numberOfLines={subjectLineCount}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {getSubject(card)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  senderRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  senderText: { flex: 1 },
  // Keeps a right-to-left name beside its avatar.
  senderName: { alignSelf: 'flex-start', maxWidth: '100%' },
});
