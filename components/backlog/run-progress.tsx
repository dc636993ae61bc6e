import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconSquare } from '@/components/ui/icon-square';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import type { BacklogRun } from '@/lib/api/backlog';
import { formatNumber } from '@/lib/format/numbers';

export function RunProgress({ run }: { run: BacklogRun }) {
  const { t } = useTranslation('backlog');
  const phase = run.status === 'undoing' ? 'undoing' : 'clearing';
  const totalCount = run.completed_count + run.remaining_count;

  return (
    <View style={styles.container}>
      <IconSquare icon={phase === 'undoing' ? 'undo' : 'cleaning-services'} size={72} />
      <View accessible>
        <Text variant="hero" isCentered>
          {formatNumber(run.completed_count)}
        </Text>
        <Text variant="heading" isCentered>
          {t(`progress.${phase}`, { count: totalCount })}
        </Text>
      </View>
      <ProgressBar
        progress={run.completed_count / totalCount}
        label={t(`progress.${phase}Label`)}
        style={styles.bar}
      />
      <Text color="textSecondary" isCentered>
        {t('progress.background')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
  },
  bar: { alignSelf: 'stretch' },
});
