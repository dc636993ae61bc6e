import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dot } from '@/components/ui/dot';
import { Divider, Panel } from '@/components/ui/panel';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/constants/theme';
import type { BacklogCount } from '@/lib/api/backlog';
import { formatNumber } from '@/lib/format/numbers';
import { i18n } from '@/lib/i18n';
import { useAccounts } from '@/lib/stores/profile-store';
import { useTheme } from '@/lib/theme/use-theme';

const EXCLUSIONS = ['starred', 'scheduled', 'kept'] as const;

/** Names the old mail that the count leaves out; undefined when there is none. */
export function describeExclusions(count: BacklogCount): string | undefined {
  const parts = EXCLUSIONS.filter((name) => count[`${name}_count`] > 0).map((name) =>
    i18n.t(`backlog:count.${name}`, { number: count[`${name}_count`] }),
  );
  if (parts.length === 0) return undefined;
  return i18n.t('backlog:count.excluded', { list: parts.join(', ') });
}

function AccountShares({ count }: { count: BacklogCount }) {
  const { t } = useTranslation('backlog');
  const { tones } = useTheme();
  const shares = useAccounts().flatMap((account) => {
    const entry = count.accounts.find(({ account_id }) => account_id === account.id);
    return entry && !entry.failure ? [{ ...account, messageCount: entry.message_count }] : [];
  });
  if (count.accounts.length < 2 || count.total_count === 0) return null;

  return (
    <>
      <View aria-hidden style={styles.bar}>
        {shares
          .filter(({ messageCount }) => messageCount > 0)
          .map(({ id, color, messageCount }) => (
            <View
              key={id}
              style={[
                styles.share,
                { flex: messageCount, backgroundColor: tones[color].foreground },
              ]}
            />
          ))}
      </View>
      <View style={styles.legend}>
        {shares.map(({ id, color, label, messageCount }) => (
          <View key={id} style={styles.legendEntry}>
            <Dot tone={color} />
            <Text variant="secondary" color="textSecondary" style={styles.legendText}>
              {t('count.account', { label, number: messageCount })}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

export function CountPanel({ count }: { count: BacklogCount }) {
  const { t } = useTranslation('backlog');
  const { total_count, undecided_count, rest_count, done_action } = count;
  const lines = [
    undecided_count > 0 && t('count.split', { undecided: undecided_count, rest: rest_count }),
    describeExclusions(count),
  ].filter(Boolean);

  return (
    <Panel testID="backlog-count" style={styles.panel}>
      <View accessible>
        <Text variant="hero">{formatNumber(total_count)}</Text>
        <Text color="textSecondary">{t(`count.${done_action}`, { count: total_count })}</Text>
      </View>
      <AccountShares count={count} />
      {lines.length > 0 && (
        <>
          <Divider />
          <Text variant="secondary" color="textSecondary">
            {lines.join('\n')}
          </Text>
        </>
      )}
    </Panel>
  );
}

export function CountSkeleton() {
  const { t } = useTranslation('backlog');
  return (
    <Panel accessible role="progressbar" aria-label={t('count.loading')} style={styles.panel}>
      <Skeleton width={112} height={48} radius={radii.icon} style={styles.numberSkeleton} />
      <Text color="textSecondary">{t('count.loading')}</Text>
      <Skeleton height={8} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingHorizontal: 18, paddingBottom: spacing.lg },
  numberSkeleton: { marginTop: spacing.xs },
  bar: { flexDirection: 'row', gap: 3 },
  share: { minWidth: 8, height: 8, borderRadius: radii.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg, rowGap: spacing.xs },
  legendEntry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  legendText: { flexShrink: 1 },
});
