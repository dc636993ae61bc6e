import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupByDay } from '@/components/mail/day-sections';
import { SectionedList, type Section } from '@/components/mail/sectioned-list';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { ignoreApiError } from '@/lib/api/client';
import type { Card } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import { refreshCards, useCardsStore } from '@/lib/stores/cards-store';
import { useSyncStates } from '@/lib/stores/sync-states';
import { getReturnTime, getThreadKey } from '@/lib/triage/cards';

import { ScheduledRow } from './scheduled-row';

type ScheduledListProps = { kind: 'todos' | 'later'; cards: readonly Card[]; now: Date };

function getTime(card: Card): number {
  return getReturnTime(card) ?? 0;
}

function groupTodos(cards: readonly Card[], now: Date): Section<Card>[] {
  const selectCards = (daySign: number) =>
    cards.filter((card) => Math.sign(differenceInCalendarDays(getTime(card), now)) === daySign);
  return [
    { title: i18n.t('todos:section.overdue'), tone: 'danger', items: selectCards(-1) },
    { title: i18n.t('todos:section.today'), tone: 'warning', items: selectCards(0) },
    { title: i18n.t('todos:section.upcoming'), items: selectCards(1) },
  ];
}

function EmptyList({ kind }: Pick<ScheduledListProps, 'kind'>) {
  const { t } = useTranslation('todos');
  const { refreshedAt, hasRefreshFailed } = useCardsStore();

  if (refreshedAt !== null) {
    return (
      <EmptyState
        icon={kind === 'todos' ? 'task-alt' : 'schedule'}
        tone={kind === 'todos' ? 'primary' : 'warning'}
        title={t(`empty.${kind}Title`)}
        message={t(`empty.${kind}Message`)}
      />
    );
  }
  if (hasRefreshFailed) return <ErrorState onRetry={() => refreshCards().catch(ignoreApiError)} />;
  return (
    <View style={styles.skeleton}>
      <SkeletonRows />
    </View>
  );
}

/** `cards` are soonest first. */
export function ScheduledList({ kind, cards, now }: ScheduledListProps) {
  const syncStates = useSyncStates().byThreadKey;
  return (
    <SectionedList
      sections={kind === 'todos' ? groupTodos(cards, now) : groupByDay(cards, getTime, now)}
      getKey={getThreadKey}
      renderItem={(card) => (
        <ScheduledRow card={card} now={now} syncState={syncStates.get(getThreadKey(card))} />
      )}
      emptyState={<EmptyList kind={kind} />}
    />
  );
}

const styles = StyleSheet.create({ skeleton: { marginTop: spacing.lg } });
