import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { sizes, spacing } from '@/constants/theme';
import { useServices } from '@/lib/services/context';
import { useAccounts } from '@/lib/stores/profile-store';
import { setAccountFilter, useAccountFilter } from '@/lib/stores/view-store';
import type { Stack } from '@/lib/triage/stack-order';

import { filterStack } from './use-stack';

/** An account's share of the Bundle counts as one card. */
function countCards(stack: Stack, accountId: string): number {
  const { cards, bundle } = filterStack(stack, accountId);
  return cards.length + Math.min(bundle.length, 1);
}

/** `stack` has all accounts. */
export function AccountChips({ stack }: { stack: Stack }) {
  const { t } = useTranslation('inbox');
  const { haptics } = useServices();
  const accounts = useAccounts();
  const selectedId = useAccountFilter();
  const counts = accounts.map(({ id }) => countCards(stack, id));

  function selectAccount(accountId: string | null) {
    haptics.play('selection');
    setAccountFilter(accountId);
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      testID="account-chips"
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t('filter.all')}
        count={counts.reduce((sum, count) => sum + count, 0) || undefined}
        isSelected={selectedId === null}
        onPress={() => selectAccount(null)}
      />
      {accounts.map(({ id, label, color }, index) => (
        <Chip
          key={id}
          label={label}
          dotTone={color}
          count={counts[index] || undefined}
          isSelected={selectedId === id}
          onPress={() => selectAccount(selectedId === id ? null : id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin },
});
