import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountBadge, PriorityBadge, StateBadge, SyncBadge } from '@/components/mail/badges';
import { getSubject } from '@/components/mail/card-text';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { fontScaleLimits, sizes, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import type { Card } from '@/lib/api/types';
import { useSyncStates } from '@/lib/stores/sync-states';
import { getThreadKey } from '@/lib/triage/cards';

import { ImportanceSheet } from './importance-sheet';

export function ThreadHeading({ card }: { card: Card }) {
  const { t } = useTranslation(['detail', 'inbox']);
  const now = useNow();
  const syncState = useSyncStates().byThreadKey.get(getThreadKey(card));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View>
      <View style={styles.badges}>
        <AccountBadge accountId={card.account_id} />
        <Touchable
          aria-label={t('importance.change', { priority: t(`inbox:priority.${card.priority}`) })}
          style={styles.priority}
          onPress={() => setIsSheetOpen(true)}
        >
          <PriorityBadge priority={card.priority} />
          <Icon name="arrow-drop-down" size={22} />
        </Touchable>
        <StateBadge card={card} now={now} />
        {card.is_starred && <Badge tone="warning" icon="star" label={t('inbox:badge.starred')} />}
        {syncState && <SyncBadge syncState={syncState} />}
      </View>
      <Text
        role="heading"
        variant="title"
        selectable
        maxFontSizeMultiplier={fontScaleLimits.fixed}
        style={styles.subject}
      >
        {getSubject(card)}
      </Text>
      {isSheetOpen && <ImportanceSheet card={card} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  priority: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  subject: { marginTop: spacing.xs },
});
