import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Dot } from '@/components/ui/dot';
import { Icon } from '@/components/ui/icon';
import { PANEL_PADDING } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { fontScaleLimits, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { Card } from '@/lib/api/types';
import { formatTimestamp } from '@/lib/format/dates';
import { useServices } from '@/lib/services/context';
import { useAccount } from '@/lib/stores/profile-store';
import { getSenderName } from '@/lib/triage/cards';
import type { SyncState } from '@/lib/triage/queued-action';

import { StateBadge, SyncBadge } from './badges';
import { getSubject } from './card-text';
import { HighlightedText } from './highlighted-text';
import { useCardActions } from './use-card-actions';

type MailRowProps = {
  card: Card;
  /** Replaces the summary on the third line. */
  detail?: string;
  /** Words to highlight in the sender, the subject and the third line. */
  highlightTerms?: readonly string[];
  /** Replaces the timestamp. */
  trailing?: ReactNode;
  /** Shows the pending marker. */
  syncState?: SyncState;
  /** Replaces opening the thread. */
  onPress?: (card: Card) => void;
};

/** A card as a three-line row, for a Group. A tap opens it and a long press shows its actions. */
export const MailRow = memo(function MailRow({
  card,
  detail = card.summary || card.preview,
  highlightTerms,
  trailing,
  syncState,
  onPress,
}: MailRowProps) {
  const { t } = useTranslation('inbox');
  const { openThread, showMenu } = useCardActions();
  const account = useAccount(card.account_id);
  const isLargeText = useIsLargeText();
  const now = useServices().clock.getNow();
  const senderName = getSenderName(card);
  const timestamp = formatTimestamp(card.received_at, now);
  const hasAttachments = card.attachment_names.length > 0;
  const hasBadges = syncState !== undefined || (card.state !== 'new' && card.state !== 'done');
  const spokenParts = [
    card.is_unread && t('badge.unread'),
    senderName,
    getSubject(card),
    detail,
    timestamp,
    account?.label,
    card.is_starred && t('badge.starred'),
    hasAttachments && t('badge.attachment'),
    card.state === 'muted' && t('badge.muted'),
    card.state === 'blocked' && t('badge.blocked'),
    card.state === 'later' && t('action.later'),
    card.state === 'todo' && t('action.todo'),
    syncState && t(`badge.${syncState}`),
  ];

  return (
    <Touchable
      testID="mail-row"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'longpress', label: t('list.moreOptions') }]}
      onAccessibilityAction={() => showMenu(card)}
      onPress={() => (onPress ?? openThread)(card)}
      onLongPress={() => showMenu(card)}
      style={styles.row}
    >
      {!isLargeText && <Avatar name={senderName} />}
      <View style={styles.lines}>
        <View style={styles.firstLine}>
          <Text
            variant={card.is_unread ? 'bodyStrong' : 'body'}
            numberOfLines={1}
            style={styles.sender}
          >
            <HighlightedText text={senderName} terms={highlightTerms} />
          </Text>
          {account && <Dot tone={account.color} />}
          <View style={styles.spacer} />
          {card.is_starred && <Icon name="star" size={15} tone="warning" />}
          {hasAttachments && <Icon name="attach-file" size={15} />}
          {trailing ?? (
            <Text
              variant="secondary"
              color="textSecondary"
              maxFontSizeMultiplier={fontScaleLimits.compact}
              style={styles.timestamp}
            >
              {timestamp}
            </Text>
          )}
        </View>
        <Text
          variant="subject"
          color={card.is_unread ? 'text' : 'textSecondary'}
          numberOfLines={isLargeText ? 2 : 1}
        >
          <HighlightedText text={getSubject(card)} terms={highlightTerms} />
        </Text>
        {detail ? (
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            <HighlightedText text={detail} terms={highlightTerms} />
          </Text>
        ) : null}
        {hasBadges && (
          <View style={styles.badges}>
            {syncState && <SyncBadge syncState={syncState} />}
            <StateBadge card={card} now={now} />
          </View>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 1 },
  firstLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  sender: { flexShrink: 1 },
  timestamp: { flexShrink: 0 },
  spacer: { flexGrow: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
