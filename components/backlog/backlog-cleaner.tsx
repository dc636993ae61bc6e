import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { RefreshControl } from '@/components/ui/refresh-control';
import { SkeletonRows } from '@/components/ui/skeleton';
import { sizes, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import type { BacklogCount, BacklogRun } from '@/lib/api/backlog';

import { AccountNotes } from './account-notes';
import { ClearFooter } from './clear-footer';
import { CountPanel, CountSkeleton, describeExclusions } from './count-panel';
import { ReviewList } from './review-list';
import { RunProgress } from './run-progress';
import { RunRow } from './run-row';
import { isRunInProgress, useBacklog, useCountRequest, useRefetchOnEvent } from './use-backlog';

function ActiveRun({ run }: { run: BacklogRun }) {
  const { t } = useTranslation('backlog');
  const navigation = useNavigation();
  return (
    <>
      <AccountNotes phase="run" entries={run.accounts} />
      <RunProgress run={run} />
      <Button
        variant="tinted"
        label={t('progress.open')}
        onPress={() => navigation.navigate('BacklogRun', { runId: run.id })}
      />
    </>
  );
}

function CountContent({ count }: { count: BacklogCount }) {
  const { t } = useTranslation('backlog');
  if (count.accounts.every(({ failure }) => failure !== null)) {
    return (
      <EmptyState
        icon="inbox"
        tone="neutral"
        title={t('failed.title')}
        message={t('failed.message')}
      />
    );
  }
  // A decision must stay reversible, even when keeping the last email empties the count.
  if (count.total_count === 0 && count.review_items.every((item) => item.decision === null)) {
    const message = [t(`empty.${count.done_action}`), describeExclusions(count)].join(' ').trim();
    return <EmptyState icon="done-all" tone="success" title={t('empty.title')} message={message} />;
  }
  return (
    <>
      <CountPanel count={count} />
      <ReviewList key={count.id} count={count} />
    </>
  );
}

/** The Backlog segment of the Clean up tab. */
export function BacklogCleaner() {
  const { t } = useTranslation('backlog');
  const isOnline = useIsOnline();
  const backlog = useBacklog().data;
  const lastRun = backlog?.last_run;
  const countRequest = useCountRequest('review', backlog);
  useRefetchOnEvent('mail_changed');

  // The server replaces a count whose review has not started, so that count is not shown.
  const isBeingReplaced =
    (countRequest.isIdle || countRequest.isPending) && backlog?.count?.review_page_count === 0;
  const count = backlog?.count?.is_counting || isBeingReplaced ? null : backlog?.count;
  const recount = () => countRequest.mutate('refresh');

  function renderContent() {
    if (lastRun && isRunInProgress(lastRun)) return <ActiveRun run={lastRun} />;
    if (!count && (countRequest.isError || !isOnline)) return <ErrorState onRetry={recount} />;
    if (!count) {
      return (
        <>
          <CountSkeleton />
          <SkeletonRows rowCount={3} />
        </>
      );
    }
    return (
      <>
        {!isOnline && <Banner icon="cloud-off" message={t('offline')} />}
        <AccountNotes phase="count" entries={count.accounts} onRetry={recount} />
        {lastRun?.status === 'cleared' && lastRun.completed_count > 0 && <RunRow run={lastRun} />}
        <CountContent count={count} />
      </>
    );
  }

  return (
    <>
      <ScrollView
        testID="backlog-cleaner"
        contentContainerStyle={styles.content}
        refreshControl={<RefreshControl refreshing={false} onRefresh={recount} />}
      >
        {renderContent()}
      </ScrollView>
      {count && count.rest_count > 0 && <ClearFooter key={count.id} count={count} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxxl,
  },
});
