import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconSquare } from '@/components/ui/icon-square';
import { Panel } from '@/components/ui/panel';
import { Text } from '@/components/ui/text';
import { fontScaleLimits, radii, spacing } from '@/constants/theme';
import type { Plan } from '@/lib/api/plans';
import { hasEnded } from '@/lib/plans/overlay';
import { describeStart, getPlanTitle, getShortPlanTitle } from '@/lib/plans/plan-text';

import { PLAN_ICONS } from './plan-icons';
import { RsvpControl } from './rsvp-control';
import { useDisplayedPlans } from './use-displayed-plans';
import { usePlanActions } from './use-plan-actions';

const MAX_ROW_COUNT = 2;

type RowOptions = {
  isCompact: boolean;
  /** Returns false for the release of a drag, which must not also count as a press. */
  acceptsPress: () => boolean;
};

/** Returns those of a Stack card's `plans` that the card offers, as displayed. */
export function useCardPlans(plans: readonly Plan[], now: Date): Plan[] {
  return useDisplayedPlans(plans).filter(
    (plan) => !hasEnded(plan, now) && (plan.status !== 'dismissed' || plan.invite),
  );
}

/** The first of `plans`, from `useCardPlans`, each with its one-tap action. */
export function CardPlans({ plans, ...options }: RowOptions & { plans: readonly Plan[] }) {
  return plans
    .slice(0, options.isCompact ? 1 : MAX_ROW_COUNT)
    .map((plan) => <PlanRow key={plan.id} plan={plan} {...options} />);
}

function PlanRow({ plan, isCompact, acceptsPress }: RowOptions & { plan: Plan }) {
  const actions = usePlanActions(plan);
  const rsvpControl = plan.invite && !plan.is_cancelled && (
    <RsvpControl
      plan={plan}
      onRespond={(response) => acceptsPress() && actions.respond(response)}
    />
  );
  // The card's summary already gives an invite's time, and a small card has room for one row.
  if (rsvpControl && isCompact) return rsvpControl;

  return (
    <Panel testID="card-plan" style={[styles.panel, isCompact && styles.compactPanel]}>
      <View style={styles.row}>
        {!isCompact && <IconSquare icon={PLAN_ICONS[plan.category]} />}
        <View accessible style={styles.text}>
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {getShortPlanTitle(plan)}
          </Text>
          <Text
            variant="secondary"
            color="textSecondary"
            numberOfLines={isCompact ? 1 : 2}
            maxFontSizeMultiplier={fontScaleLimits.compact}
          >
            {describeStart(plan)}
          </Text>
        </View>
        <RowAction plan={plan} onAdd={() => acceptsPress() && actions.add()} />
      </View>
      {rsvpControl}
    </Panel>
  );
}

function RowAction({ plan, onAdd }: { plan: Plan; onAdd: () => void }) {
  const { t } = useTranslation('plans');
  if (plan.is_cancelled) return <Badge tone="danger" label={t('status.cancelled')} />;
  if (plan.invite) return null;
  if (plan.status === 'added' && !plan.is_calendar_outdated) {
    return <Badge tone="success" icon="check" label={t('status.added')} />;
  }

  const name = plan.is_calendar_outdated ? 'update' : 'add';
  return (
    <Button
      variant="tinted"
      isCompact
      label={t(`action.${name}`)}
      aria-label={t(`action.${name}Named`, { title: getPlanTitle(plan) })}
      style={styles.button}
      onPress={onAdd}
    />
  );
}

const styles = StyleSheet.create({
  panel: { gap: 10, padding: 10, borderRadius: radii.button },
  compactPanel: { paddingVertical: spacing.xs, paddingRight: spacing.xs },
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 10 },
  text: { flex: 1 },
  button: { paddingHorizontal: spacing.lg },
});
