import { useNavigation } from '@react-navigation/native';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { AccountBadge, PriorityBadge } from '@/components/mail/badges';
import { clearBundle } from '@/components/mail/card-commands';
import { getSubject } from '@/components/mail/card-text';
import { Avatar } from '@/components/ui/avatar';
import { Divider } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Card } from '@/lib/api/types';
import { formatNumber } from '@/lib/format/numbers';
import { useAccounts } from '@/lib/stores/profile-store';
import { groupBySender } from '@/lib/triage/bundle';
import { getSenderName } from '@/lib/triage/cards';

import { CARD_PADDING, useIsCompactStack } from './card-surface';
import { FadedContent } from './faded-content';

const SENDER_COUNT = 4;
const COMPACT_SENDER_COUNT = 2;

type BundleFaceProps = { cards: readonly Card[]; acceptsPress: () => boolean };

export const BundleFace = memo(function BundleFace({ cards, acceptsPress }: BundleFaceProps) {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const isCompact = useIsCompactStack();
  const accounts = useAccounts().filter(({ id }) => cards.some((card) => card.account_id === id));
  const groups = groupBySender(cards).slice(0, isCompact ? COMPACT_SENDER_COUNT : SENDER_COUNT);
  const otherCount = groups.reduce((count, group) => count - group.cardCount, cards.length);

  return (
    <Pressable
      role="button"
      testID="bundle-card"
      accessibilityActions={[{ name: 'clear', label: t('bundle.clear', { count: cards.length }) }]}
      onAccessibilityAction={() => clearBundle(cards)}
      onPress={() => acceptsPress() && navigation.navigate('Bundle')}
      style={[styles.face, isCompact && styles.compactFace]}
    >
      <View style={styles.badges}>
        {accounts.map(({ id }) => (
          <AccountBadge key={id} accountId={id} />
        ))}
        <PriorityBadge priority="low" />
      </View>
      <FadedContent>
        <Text variant={isCompact ? 'heading' : 'title'} style={styles.title}>
          {t('bundle.title', { count: cards.length })}
        </Text>
        {groups.map(({ newestCard, cardCount }, index) => (
          <Fragment key={newestCard.sender.address}>
            {index > 0 && <Divider />}
            <Row
              isFlush
              numberOfLines={1}
              leading={<Avatar name={getSenderName(newestCard)} />}
              title={getSenderName(newestCard)}
              subtitle={getSubject(newestCard)}
              style={!isCompact && styles.sender}
              trailing={
                <Text variant="secondaryStrong" color="textSecondary">
                  {formatNumber(cardCount)}
                </Text>
              }
            />
          </Fragment>
        ))}
      </FadedContent>
      {otherCount > 0 && (
        <Text variant="secondary" color="textSecondary">
          {t('bundle.more', { count: otherCount })}
        </Text>
      )}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  face: { flex: 1, gap: 14, padding: CARD_PADDING, paddingVertical: 18 },
  compactFace: { gap: spacing.sm, padding: spacing.lg, paddingVertical: spacing.md },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  title: { marginBottom: spacing.sm },
  sender: { paddingVertical: 11 },
});
