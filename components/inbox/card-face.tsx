import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type AccessibilityActionEvent } from 'react-native';

import { describeReason, describeThread, getSubject } from '@/components/mail/card-text';
import { useCardActions } from '@/components/mail/use-card-actions';
import { LoginCodePanel } from '@/components/notifications/login-code-panel';
import { CardPlans } from '@/components/plans/card-plans';
import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import type { Card } from '@/lib/api/types';
import { formatTimestamp } from '@/lib/format/dates';
import { useViewStore } from '@/lib/stores/view-store';
import { makeStyles } from '@/lib/theme/make-styles';
import { getSenderName } from '@/lib/triage/cards';

import { CardBadges } from './card-badges';
import { AttachmentBadges, CardNote } from './card-footer';
import { CARD_PADDING, useIsCompactStack } from './card-surface';
import { FadedContent } from './faded-content';
import { GestureHint } from './gesture-hint';

const SPOKEN_ACTIONS = ['done', 'later', 'mute', 'reply', 'todo'] as const;

type CardFaceProps = {
  card: Card;
  /** Returns false for the release of a drag, which must not also count as a press. */
  acceptsPress: () => boolean;
};

export const CardFace = memo(function CardFace({ card, acceptsPress }: CardFaceProps) {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const actions = useCardActions();
  const now = useNow();
  const isCompact = useIsCompactStack();
  const showsHint = useViewStore((state) => !state.hasSeenGestureHint);
  const senderName = getSenderName(card);
  const subject = getSubject(card);
  // The subject and summary give up lines so that the Copy or Add button stays on the card.
  const hasControls = card.login_code !== null || card.plans.length > 0;
  const hasSummary = !card.login_code && card.summary !== '' && card.summary !== card.subject;

  function performSpokenAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === 'activate') actions.openThread(card);
    if (actionName === 'done') actions.markDone(card);
    if (actionName === 'later') actions.saveForLater(card);
    if (actionName === 'mute') actions.mute(card);
    if (actionName === 'reply') actions.reply(card);
    if (actionName === 'todo') actions.chooseTodo(card);
  }

  // The outer Pressable is not one screen-reader element, which would hide the buttons inside it.
  return (
    <Pressable
      accessible={false}
      style={[styles.face, isCompact && styles.compactFace]}
      onPress={() => acceptsPress() && actions.openThread(card)}
    >
      <CardBadges card={card} now={now} acceptsPress={acceptsPress} />
      <FadedContent style={[styles.column, isCompact && styles.compactColumn]}>
        <View
          accessible
          role="button"
          testID="card-heading"
          accessibilityHint={t('card.openHint')}
          accessibilityActions={[
            { name: 'activate' },
            ...SPOKEN_ACTIONS.map((name) => ({ name, label: t(`action.${name}`) })),
          ]}
          onAccessibilityAction={performSpokenAction}
          style={[styles.column, isCompact && styles.compactColumn]}
        >
          <View style={styles.senderRow}>
            <Avatar name={senderName} size={isCompact ? 36 : undefined} />
            <View style={styles.senderText}>
              <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {senderName}
              </Text>
              <Text
                variant="secondary"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
              >
                {describeThread(card)}
              </Text>
            </View>
            <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {formatTimestamp(card.received_at, now)}
            </Text>
          </View>
          <Text
            testID="card-subject"
            variant={isCompact ? 'heading' : 'title'}
            numberOfLines={(isCompact ? 2 : 3) - Number(hasControls)}
            maxFontSizeMultiplier={1.4}
          >
            {subject}
          </Text>
          {hasSummary && (
            <View style={[styles.summary, isCompact && styles.compactSummary]}>
              <Text
                variant={isCompact ? 'bodyMedium' : 'summary'}
                numberOfLines={isCompact && hasControls ? 2 : 5}
              >
                {card.summary}
              </Text>
            </View>
          )}
        </View>
        {card.login_code && <LoginCodePanel loginCode={card.login_code} />}
        <CardPlans plans={card.plans} isCompact={isCompact} acceptsPress={acceptsPress} />
        {card.preview !== card.summary && <Text color="textSecondary">{card.preview}</Text>}
      </FadedContent>
      {!isCompact && <AttachmentBadges names={card.attachment_names} />}
      {showsHint && <GestureHint isCompact={isCompact} />}
      {!(showsHint && isCompact) && <CardNote icon="insights" text={describeReason(card)} />}
    </Pressable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  face: { flex: 1, gap: 14, padding: CARD_PADDING, paddingVertical: 18 },
  compactFace: { gap: spacing.sm, padding: spacing.lg, paddingVertical: spacing.md },
  column: { gap: 14 },
  compactColumn: { gap: spacing.sm },
  senderRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  senderText: { flex: 1 },
  summary: {
    paddingHorizontal: 15,
    paddingVertical: 13,
    borderRadius: radii.button,
    backgroundColor: colors.primaryTint,
  },
  compactSummary: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
}));
