import { useNavigation } from '@react-navigation/native';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AccountBadge, PriorityBadge } from '@/components/mail/badges';
import { clearBundle } from '@/components/mail/card-commands';
import { getSubject } from '@/components/mail/card-text';
import { Avatar } from '@/components/ui/avatar';
import { Divider } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { fontScaleLimits, sizes, spacing, typography } from '@/constants/theme';
import type { Card } from '@/lib/api/types';
import { formatNumber } from '@/lib/format/numbers';
import { useAccounts } from '@/lib/stores/profile-store';
import { groupBySender } from '@/lib/triage/bundle';
import { getSenderName } from '@/lib/triage/cards';

import { getFaceStyle, useIsCompactStack } from './card-surface';
import { countFittingItems, useMeasuredHeight } from './fit-content';

/** Shown until the list has been measured. */
const DEFAULT_SENDER_COUNT = 3;
const ROW_TEXT_HEIGHT = typography.bodyStrong.lineHeight + typography.secondary.lineHeight;
const ROW_PADDING = spacing.sm;
const DIVIDER_HEIGHT = 1;

type BundleFaceProps = { cards: readonly Card[]; acceptsPress: () => boolean };

export const BundleFace = memo(function BundleFace({ cards, acceptsPress }: BundleFaceProps) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const isCompact = useIsCompactStack();
  const accounts = useAccounts().filter(({ id }) => cards.some((card) => card.account_id === id));
  const [listHeight, measureList] = useMeasuredHeight();
  const fontScale = Math.min(useWindowDimensions().fontScale, fontScaleLimits.body);
  const contentHeight = Math.max(sizes.avatar, ROW_TEXT_HEIGHT * fontScale);
  const rowHeight = contentHeight + 2 * ROW_PADDING + DIVIDER_HEIGHT;
  const senderCount =
    listHeight === null ? DEFAULT_SENDER_COUNT : countFittingItems(listHeight, rowHeight);
  const groups = groupBySender(cards).slice(0, senderCount);
  const otherCount = groups.reduce((count, group) => count - group.cardCount, cards.length);

  return (
    <Pressable
      role="button"
      testID="bundle-card"
      accessibilityActions={[{ name: 'clear', label: t('bundle.clear', { count: cards.length }) }]}
      onAccessibilityAction={() => clearBundle(cards)}
      onPress={() => acceptsPress() && navigation.navigate('Bundle')}
      style={getFaceStyle(isCompact)}
    >
      <View style={styles.badges}>
        {accounts.map(({ id }) => (
          <AccountBadge key={id} accountId={id} />
        ))}
        <PriorityBadge priority="low" />
      </View>
      <Text
        variant={isCompact ? 'navigation' : 'title'}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {t('bundle.title', { count: cards.length })}
      </Text>
      <View style={styles.list} onLayout={measureList}>
        {groups.map(({ newestCard, cardCount }, index) => (
          <Fragment key={newestCard.sender.address}>
            {index > 0 && <Divider />}
            <Row
              isFlush
              numberOfLines={1}
              leading={<Avatar name={getSenderName(newestCard)} />}
              title={getSenderName(newestCard)}
              subtitle={getSubject(newestCard)}
              style={styles.sender}
              trailing={
                <Text variant="secondaryStrong" color="textSecondary">
                  {formatNumber(cardCount)}
                </Text>
              }
            />
          </Fragment>
        ))}
      </View>
      {/* Always one line, so that its text cannot change how many senders fit. */}
      <Text
        variant="secondary"
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={fontScaleLimits.compact}
      >
        {otherCount > 0 && groups.length > 0
          ? t('bundle.more', { count: otherCount })
          : t('bundle.swipeHint')}
      </Text>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  // The rows' own padding separates them from the title and the last line.
  list: { flex: 1, marginVertical: -ROW_PADDING, overflow: 'hidden' },
  sender: { paddingVertical: ROW_PADDING },
});
