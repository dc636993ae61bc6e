import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { BacklogRow } from '@/components/backlog/backlog-row';
import { GradientCircle } from '@/components/ui/gradient-circle';
import { Group, Panel } from '@/components/ui/panel';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { fontScaleLimits, radii, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { formatNumber } from '@/lib/format/numbers';
import { useCardsStore } from '@/lib/stores/cards-store';
import { useAccount } from '@/lib/stores/profile-store';
import { useQueueStore } from '@/lib/stores/queue-store';
import { setAccountFilter } from '@/lib/stores/view-store';
import { makeStyles } from '@/lib/theme/make-styles';
import { computeDayCounts } from '@/lib/triage/day-counts';

import { useIsCompactStack } from './card-surface';

function Checkmark() {
  const styles = useStyles();
  const size = useIsCompactStack() ? 108 : 168;
  const scale = useSharedValue(0.6);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, { mass: 1, stiffness: 180, damping: 14 }));
  }, [scale]);

  return (
    <Animated.View style={[styles.halo, { width: size, height: size }, animatedStyle]}>
      <GradientCircle
        size={Math.round(size * 0.64)}
        icon="check"
        gradient="success"
        shadow="card"
      />
    </Animated.View>
  );
}

type InboxZeroProps = {
  accountId: string | null;
  /** The number of emails that the filter hides. */
  hiddenCount: number;
};

export function InboxZero({ accountId, hiddenCount }: InboxZeroProps) {
  const { t } = useTranslation('inbox');
  const styles = useStyles();
  const label = useAccount(accountId)?.label;
  const { today, refreshedAt } = useCardsStore();
  const actions = useQueueStore((state) => state.actions);
  const counts = computeDayCounts(today, refreshedAt, actions, useNow());
  const totalCount = counts.done_count + counts.replied_count + counts.later_count;

  return (
    <ScrollView testID="inbox-zero" contentContainerStyle={styles.content}>
      <Checkmark />
      <View style={styles.text}>
        <Text role="heading" variant="display" isCentered>
          {hiddenCount > 0 ? t('zero.accountTitle', { label }) : t('zero.title')}
        </Text>
        <Text color="textSecondary" isCentered>
          {t('zero.cleared', { count: totalCount })}
        </Text>
      </View>
      {totalCount > 0 && (
        <View style={styles.counts}>
          {(['done', 'replied', 'later'] as const).map((name) => (
            <Panel key={name} accessible style={styles.count}>
              <Text variant="title">{formatNumber(counts[`${name}_count`])}</Text>
              <Text
                variant="secondary"
                color="textSecondary"
                maxFontSizeMultiplier={fontScaleLimits.compact}
              >
                {t(`zero.${name}`)}
              </Text>
            </Panel>
          ))}
        </View>
      )}
      {hiddenCount > 0 && (
        <Group>
          <Row
            hasChevron
            icon="all-inbox"
            title={t('zero.showAll')}
            subtitle={t('zero.otherAccounts', { count: hiddenCount })}
            onPress={() => setAccountFilter(null)}
          />
        </Group>
      )}
      <BacklogRow accountId={accountId} />
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxxl * 2,
  },
  halo: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.successTint,
  },
  text: { gap: spacing.sm, marginVertical: spacing.md },
  counts: { flexDirection: 'row', gap: 10 },
  count: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
}));
