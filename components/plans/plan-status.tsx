import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SyncBadge } from '@/components/mail/badges';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { spacing } from '@/constants/theme';
import type { Plan } from '@/lib/api/plans';
import { selectPlanActions } from '@/lib/plans/overlay';
import { describeChange } from '@/lib/plans/plan-text';
import { retryAction } from '@/lib/stores/action-queue';
import { useQueueStore } from '@/lib/stores/queue-store';
import { useSyncStates } from '@/lib/stores/sync-states';

import { PlanNote } from './plan-note';

export function PlanChangeNote({ plan }: { plan: Plan }) {
  const { t } = useTranslation('plans');
  const change = describeChange(plan);
  if (!change) return null;

  const keptText = t(plan.is_calendar_outdated ? 'change.keptEdit' : 'change.keptEvent');
  const outdatedText = plan.is_calendar_outdated ? t('change.outdated') : null;
  const calendarText = plan.has_kept_event ? keptText : outdatedText;
  const text = calendarText ? `${change}\n${calendarText}` : change;
  return <PlanNote icon="update" tone="warning" text={text} />;
}

type PlanBadgesProps = { plan: Plan; isOver: boolean; showsCalendarBadge: boolean };

/** Renders nothing for an open suggestion without waiting changes. */
export function PlanBadges({ plan, isOver, showsCalendarBadge }: PlanBadgesProps) {
  const { t } = useTranslation(['plans', 'common']);
  const { byActionId } = useSyncStates();
  const actions = useQueueStore((state) => state.actions);
  const unsyncedAction = selectPlanActions(actions, plan.id).find(({ id }) => byActionId.has(id));
  const syncState = unsyncedAction && byActionId.get(unsyncedAction.id);
  if (!plan.is_cancelled && !isOver && !showsCalendarBadge && !syncState) return null;

  return (
    <View style={styles.row}>
      {plan.is_cancelled && (
        <Badge tone="danger" icon="event-busy" label={t('status.cancelledBySender')} />
      )}
      {isOver && !plan.is_cancelled && <Badge icon="history" label={t('status.ended')} />}
      {showsCalendarBadge && (
        <Badge tone="success" icon="event-available" label={t('status.inCalendar')} />
      )}
      {syncState && <SyncBadge syncState={syncState} />}
      {unsyncedAction && syncState === 'failed' && (
        <Button
          variant="plain"
          isCompact
          label={t('common:retry')}
          onPress={() => retryAction(unsyncedAction.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
