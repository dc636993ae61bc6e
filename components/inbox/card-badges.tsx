import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AccountBadge, PriorityBadge, StateBadge, SyncBadge } from '@/components/mail/badges';
import { Touchable } from '@/components/ui/touchable';
import { sizes } from '@/constants/theme';
import type { Card } from '@/lib/api/types';
import { useAccount } from '@/lib/stores/profile-store';
import { useSyncStates } from '@/lib/stores/sync-states';
import { setAccountFilter, useAccountFilter } from '@/lib/stores/view-store';
import { getThreadKey } from '@/lib/triage/cards';

const BADGE_HEIGHT = 26;
const TARGET_PADDING = (sizes.touchTarget - BADGE_HEIGHT) / 2;

type CardBadgesProps = { card: Card; now: Date; acceptsPress: () => boolean };

/** The top row of a Stack card. Its account badge toggles the filter. */
export function CardBadges({ card, now, acceptsPress }: CardBadgesProps) {
  const { t } = useTranslation('inbox');
  const label = useAccount(card.account_id)?.label;
  const isFiltered = useAccountFilter() !== null;
  const syncState = useSyncStates().byThreadKey.get(getThreadKey(card));

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={t(isFiltered ? 'filter.showAll' : 'filter.showOnly', { label })}
        style={styles.accountTarget}
        onPress={() => acceptsPress() && setAccountFilter(isFiltered ? null : card.account_id)}
      >
        <AccountBadge accountId={card.account_id} />
      </Touchable>
      <View style={styles.priority}>
        <PriorityBadge priority={card.priority} />
      </View>
      {syncState && <SyncBadge syncState={syncState} />}
      <StateBadge card={card} now={now} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  accountTarget: {
    maxWidth: '55%',
    marginVertical: -TARGET_PADDING,
    paddingVertical: TARGET_PADDING,
  },
  priority: { flexGrow: 1, flexDirection: 'row' },
});
