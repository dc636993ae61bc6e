import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { sizes, spacing } from '@/constants/theme';
import type { Card } from '@/lib/api/types';
import { useServices } from '@/lib/services/context';
import { useAccounts } from '@/lib/stores/profile-store';
import { setAccountFilter, useAccountFilter } from '@/lib/stores/view-store';

/** `cards` are the Stack's cards of all accounts. The Bundle can wait, so it is not counted. */
export function AccountChips({ cards }: { cards: readonly Card[] }) {
  const { t } = useTranslation('inbox');
  const { haptics } = useServices();
  const accounts = useAccounts();
  const selectedId = useAccountFilter();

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
        count={cards.length || undefined}
        isSelected={selectedId === null}
        onPress={() => selectAccount(null)}
      />
      {accounts.map(({ id, label, color }) => (
        <Chip
          key={id}
          label={label}
          dotTone={color}
          count={cards.filter((card) => card.account_id === id).length || undefined}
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
