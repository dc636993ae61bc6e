import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { groupByDay } from '@/components/mail/day-sections';
import { SectionedList, type Section } from '@/components/mail/sectioned-list';
import { Banner } from '@/components/ui/banner';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { SkeletonRows } from '@/components/ui/skeleton';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { fetchRecentActions, type RecentAction } from '@/lib/api/actions';
import { useQueueStore } from '@/lib/stores/queue-store';
import { useSyncStates } from '@/lib/stores/sync-states';
import { getUndoneActionIds } from '@/lib/triage/overlay';
import type { QueuedAction } from '@/lib/triage/queued-action';

import { AppliedActionRow, PendingActionRow } from './recent-rows';

type Entry = QueuedAction | RecentAction;

function getEntryKey(entry: Entry): string {
  return entry.id;
}

/** Fetches the server's list while the tab is visible, and again whenever the queue sends. */
function useRecentActions(queue: readonly QueuedAction[]) {
  const isFocused = useIsFocused();
  const query = useQuery({
    queryKey: ['recent-actions'],
    queryFn: fetchRecentActions,
    enabled: isFocused,
  });
  const lastSentId = queue.findLast(({ status }) => status === 'sent')?.id;
  const { refetch } = query;
  useEffect(() => {
    if (isFocused && lastSentId) void refetch();
  }, [isFocused, lastSentId, refetch]);
  return query;
}

export function RecentList({ now }: { now: Date }) {
  const { t } = useTranslation(['todos', 'common']);
  const isOnline = useIsOnline();
  const queue = useQueueStore((state) => state.actions);
  const syncStates = useSyncStates().byActionId;
  const { data, isError, refetch } = useRecentActions(queue);

  const undoneIds = getUndoneActionIds(queue);
  const appliedActions = (data ?? []).filter(({ id }) => !undoneIds.has(id));
  const hiddenIds = new Set([...undoneIds, ...appliedActions.map(getEntryKey)]);
  const pendingActions = queue
    .filter(({ id, isSilent }) => !isSilent && !hiddenIds.has(id))
    .filter(({ id, kind }) => kind !== 'undo' || syncStates.has(id))
    .reverse();
  const sections: Section<Entry>[] = [
    { title: t('section.pending'), items: pendingActions },
    ...groupByDay(appliedActions, (action) => Date.parse(action.created_at), now),
  ];

  function renderEmptyState() {
    if (data) {
      const text = { title: t('empty.recentTitle'), message: t('empty.recentMessage') };
      return <EmptyState icon="history" tone="neutral" {...text} />;
    }
    if (isError) return <ErrorState onRetry={refetch} />;
    return (
      <View style={styles.spaced}>
        <SkeletonRows />
      </View>
    );
  }

  return (
    <SectionedList
      sections={sections}
      getKey={getEntryKey}
      renderItem={(entry) =>
        'payload' in entry ? (
          <PendingActionRow action={entry} syncState={syncStates.get(entry.id)} />
        ) : (
          <AppliedActionRow action={entry} />
        )
      }
      emptyState={renderEmptyState()}
      ListFooterComponent={
        isError && !data ? (
          <Banner
            tone="neutral"
            icon="cloud-off"
            message={t(isOnline ? 'recent.loadFailed' : 'recent.offline')}
            action={isOnline ? { label: t('common:retry'), onPress: () => refetch() } : undefined}
            style={styles.spaced}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ spaced: { marginTop: spacing.lg } });
