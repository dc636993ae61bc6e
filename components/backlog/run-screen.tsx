import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState, ErrorState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { undoRun, type BacklogRun } from '@/lib/api/backlog';
import { compareHeight } from '@/lib/backlog/height';
import { formatNumber } from '@/lib/format/numbers';
import { showErrorToast } from '@/lib/stores/toast-store';
import type { RootScreenProps } from '@/navigation/types';

import { AccountNotes } from './account-notes';
import { HeightDrawing } from './height-drawing';
import { RunProgress } from './run-progress';
import { isRunInProgress, useBacklog, useBacklogMutation } from './use-backlog';

function ClearedResult({ count }: { count: number }) {
  const { t } = useTranslation('backlog');
  const comparison = compareHeight(count);
  const object = t(`objects.${comparison.objectName}`);

  return (
    <View testID="backlog-result" style={styles.centered}>
      <View accessible>
        <Text variant="hero" isCentered>
          {formatNumber(count)}
        </Text>
        <Text variant="heading" isCentered>
          {t('result.cleared', { count })}
        </Text>
      </View>
      <HeightDrawing messageCount={count} comparison={comparison} />
      <View accessible style={styles.caption}>
        <Text variant="title" isCentered>
          {t(`result.${comparison.relation}`, { object })}
        </Text>
        <Text color="textSecondary" isCentered>
          {t('result.printed', { count })}
        </Text>
      </View>
    </View>
  );
}

function RunContent({ run }: { run: BacklogRun }) {
  const { t } = useTranslation('backlog');
  const count = run.completed_count;

  if (isRunInProgress(run)) return <RunProgress run={run} />;
  if (run.status === 'undone') {
    const message = t(`result.undone.${run.done_action}`, { count });
    return <EmptyState icon="undo" title={t('result.undoneTitle')} message={message} />;
  }
  if (count > 0) return <ClearedResult count={count} />;
  const message = t(run.remaining_count > 0 ? 'result.noneBlocked' : 'result.noneLeft');
  return <EmptyState icon="inbox" tone="neutral" title={t('result.none')} message={message} />;
}

/** A confirmed run's progress, and then its result. */
export function BacklogRunScreen() {
  const { t } = useTranslation(['backlog', 'common']);
  const navigation = useNavigation<RootScreenProps<'BacklogRun'>['navigation']>();
  const { runId } = useRoute<RootScreenProps<'BacklogRun'>['route']>().params;
  const { data, isFetching, refetch } = useBacklog();
  const { mutate, isPending } = useBacklogMutation(undoRun);
  const run = data?.last_run?.id === runId ? data.last_run : undefined;
  const hasUndoableWork = run && run.completed_count + run.remaining_count > 0;
  const canUndo = hasUndoableWork && (run.status === 'clearing' || run.status === 'cleared');

  function requestUndo() {
    mutate(runId, { onError: () => showErrorToast(t('common:error.notDone')) });
  }

  const footer = (
    <>
      <Button
        label={t('result.back')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Inbox' })}
      />
      {canUndo && (
        <Button
          variant="secondary"
          label={run.status === 'clearing' ? t('progress.stop') : t('common:undo')}
          isLoading={isPending}
          onPress={requestUndo}
        />
      )}
    </>
  );

  return (
    <Screen
      isScrollable
      testID="backlog-run-screen"
      header={<Header leading="close" />}
      footer={footer}
      contentStyle={styles.content}
    >
      {run && (
        <>
          <AccountNotes
            phase="run"
            entries={run.accounts}
            onRetry={run.status === 'undone' ? requestUndo : undefined}
          />
          <RunContent run={run} />
        </>
      )}
      {!run && isFetching && (
        <ActivityIndicator aria-label={t('common:loading')} style={styles.centered} />
      )}
      {!run && !isFetching && <ErrorState onRetry={refetch} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.sm },
  centered: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  caption: { gap: spacing.xs },
});
