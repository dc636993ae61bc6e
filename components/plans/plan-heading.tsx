import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { fontScaleLimits, radii, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import type { Plan } from '@/lib/api/plans';
import type { Account } from '@/lib/api/types';
import { describeSchedule, formatPlanDate, getPlanTitle } from '@/lib/plans/plan-text';
import { useTheme } from '@/lib/theme/use-theme';

import { PLAN_ICONS } from './plan-icons';

const DATE_TILE_SIZE = 48;

function DateTile({ plan }: { plan: Plan }) {
  const tone = plan.is_cancelled ? 'neutral' : 'primary';
  const backgroundColor = useTheme().tones[tone].background;
  const textProps = { tone, maxFontSizeMultiplier: fontScaleLimits.fixed } as const;

  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Text variant="label" style={styles.month} {...textProps}>
        {formatPlanDate(plan, plan.start, { month: 'short' })}
      </Text>
      <Text variant="title" style={styles.day} {...textProps}>
        {formatPlanDate(plan, plan.start, { day: 'numeric' })}
      </Text>
    </View>
  );
}

type PlanHeadingProps = {
  plan: Plan;
  /** Named in a list that mixes several accounts. */
  account?: Account;
};

export function PlanHeading({ plan, account }: PlanHeadingProps) {
  const { t } = useTranslation('plans');
  const isLargeText = useIsLargeText();
  const isKeptAfterCancellation = plan.is_cancelled && plan.status === 'added' && !plan.invite;
  const location = plan.location && !plan.title.includes(plan.location) ? plan.location : null;
  const details = [
    describeSchedule(plan),
    isKeptAfterCancellation ? t('status.stillInCalendar') : location,
    plan.invite && t('invite.organizer', { name: plan.invite.organizer }),
  ];

  return (
    <View style={styles.heading}>
      <View style={styles.leading}>
        <DateTile plan={plan} />
        {account && (
          <Text
            variant="tab"
            tone={account.color}
            numberOfLines={1}
            isCentered
            maxFontSizeMultiplier={1}
            style={styles.account}
          >
            {account.label}
          </Text>
        )}
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="heading" numberOfLines={3} style={styles.title}>
            {getPlanTitle(plan)}
          </Text>
          {!isLargeText && <Icon name={PLAN_ICONS[plan.category]} size={22} />}
        </View>
        {details.filter(Boolean).map((line, index) => (
          <Text key={index} variant="secondary" color="textSecondary" numberOfLines={4}>
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  leading: { alignItems: 'center', gap: 2 },
  account: { width: DATE_TILE_SIZE + spacing.sm, marginHorizontal: -spacing.xs },
  tile: {
    minWidth: DATE_TILE_SIZE,
    minHeight: DATE_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.icon,
  },
  month: { textTransform: 'uppercase' },
  day: { marginVertical: -2 },
  text: { flex: 1, gap: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
});
