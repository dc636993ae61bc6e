import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { clearBundle } from '@/components/mail/card-commands';
import { groupByDay } from '@/components/mail/day-sections';
import { MailRow } from '@/components/mail/mail-row';
import { SectionedList } from '@/components/mail/sectioned-list';
import { SenderShortcut } from '@/components/senders/sender-shortcut';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useNow } from '@/hooks/use-now';
import { useSyncStates } from '@/lib/stores/sync-states';
import { useAccountFilter } from '@/lib/stores/view-store';
import { getThreadKey } from '@/lib/triage/cards';
import { getReceivedTime } from '@/lib/triage/stack-order';

import { useFrozenCards } from './use-frozen-cards';
import { filterStack, useStack } from './use-stack';

export function BundleScreen() {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const now = useNow();
  const stack = useStack();
  const accountId = useAccountFilter();
  const bundle = useMemo(() => filterStack(stack, accountId).bundle, [stack, accountId]);
  const cards = useFrozenCards(bundle, true);
  const sections = useMemo(() => groupByDay(cards, getReceivedTime, now), [cards, now]);
  const syncStates = useSyncStates().byThreadKey;
  const header = <Header leading="back" title={t('bundle.screenTitle')} />;

  if (cards.length === 0) {
    return (
      <Screen isScrollable header={header}>
        <EmptyState
          icon="done-all"
          tone="success"
          title={t('bundle.emptyTitle')}
          message={t('bundle.emptyMessage')}
          action={{ label: t('bundle.back'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      hasFooterSurface
      testID="bundle-screen"
      header={header}
      footer={
        <Button
          icon="done-all"
          label={t('bundle.clear', { count: cards.length })}
          onPress={() => {
            clearBundle(cards);
            navigation.goBack();
          }}
        />
      }
    >
      <SectionedList
        sections={sections}
        getKey={getThreadKey}
        renderItem={(card) => (
          <SenderShortcut card={card}>
            <MailRow card={card} syncState={syncStates.get(getThreadKey(card))} />
          </SenderShortcut>
        )}
      />
    </Screen>
  );
}
