import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Panel } from '@/components/ui/panel';
import { SectionLabel } from '@/components/ui/section-label';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { Thread } from '@/lib/api/threads';

import { useThreadSummary } from './use-thread';

export function ThreadSummary({ thread }: { thread: Thread }) {
  const { t } = useTranslation(['detail', 'common']);
  const { data: summary, isError, isFetching, refetch } = useThreadSummary(thread);

  if (summary === '') return null;
  if (isError && !isFetching) {
    return (
      <Banner
        tone="neutral"
        icon="notes"
        message={t('summary.failed')}
        action={{ label: t('common:retry'), onPress: () => void refetch() }}
      />
    );
  }
  return (
    <Panel tone="primary" testID="thread-summary">
      <SectionLabel color="link" style={styles.label}>
        {t('summary.title', { count: thread.messages.length })}
      </SectionLabel>
      {summary ? (
        <Text variant="bodyMedium" selectable>
          {summary}
        </Text>
      ) : (
        <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.lines}>
          <Skeleton />
          <Skeleton width="65%" />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: 0, marginBottom: spacing.xs },
  lines: { gap: spacing.sm, paddingVertical: spacing.xs },
});
