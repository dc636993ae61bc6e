import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Panel } from '@/components/ui/panel';
import { Touchable } from '@/components/ui/touchable';
import { spacing } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import type { Plan } from '@/lib/api/plans';
import { hasEnded } from '@/lib/plans/overlay';
import { getPlanTitle } from '@/lib/plans/plan-text';
import { useAccounts } from '@/lib/stores/profile-store';

import { ClashNote } from './clash-note';
import { PlanHeading } from './plan-heading';
import { PlanBadges, PlanChangeNote } from './plan-status';
import { RsvpControl } from './rsvp-control';
import { useCalendarCheck } from './use-calendar-check';
import { usePlanActions } from './use-plan-actions';

type PlanPanelProps = {
  /** As displayed. */
  plan: Plan;
  /** Set in the Plans tab, where the heading opens the email and the plan can be dismissed. */
  onOpenEmail?: () => void;
};

export function PlanPanel({ plan, onOpenEmail }: PlanPanelProps) {
  const { t } = useTranslation('plans');
  const actions = usePlanActions(plan);
  const accounts = useAccounts();
  const account = accounts.find(({ id }) => id === plan.account_id);
  const isOver = hasEnded(plan, useNow());
  const isActive = !isOver && !plan.is_cancelled;
  const isInList = onOpenEmail !== undefined;
  const isAdded = plan.status === 'added';
  const isOpenInvite = isActive && plan.invite !== null;
  const checksCalendar = isOpenInvite && !(isInList && isAdded);
  const check = useCalendarCheck(plan, checksCalendar);

  const isDeclined = plan.invite?.response === 'declined';
  const isOnCalendar = isAdded || (check.data?.is_on_calendar === true && !isDeclined);
  const canAdd = isActive && !isOnCalendar && !isDeclined && !check.isLoading;
  const canUpdate = isActive && plan.is_calendar_outdated;
  const canDismiss = isInList && (!isAdded || plan.is_cancelled);
  const title = getPlanTitle(plan);

  return (
    <Panel testID="plan" style={styles.panel}>
      {isInList ? (
        <Touchable accessibilityHint={t('openHint')} onPress={onOpenEmail}>
          <PlanHeading plan={plan} account={accounts.length > 1 ? account : undefined} />
        </Touchable>
      ) : (
        <View accessible>
          <PlanHeading plan={plan} />
        </View>
      )}
      {!isOver && <PlanChangeNote plan={plan} />}
      {checksCalendar && !plan.is_all_day && <ClashNote check={check} />}
      {isOpenInvite && <RsvpControl plan={plan} onRespond={actions.respond} />}
      <PlanBadges
        plan={plan}
        isOver={isOver}
        showsCalendarBadge={isActive && isOnCalendar && !isInList && !plan.is_calendar_outdated}
      />
      {(canDismiss || canAdd || canUpdate) && (
        <View style={styles.buttons}>
          {canDismiss && (
            <Button
              variant="secondary"
              isCompact
              label={t('action.dismiss')}
              aria-label={t('action.dismissNamed', { title })}
              style={styles.button}
              onPress={actions.dismiss}
            />
          )}
          {canAdd && (
            <Button
              variant={plan.invite ? 'tinted' : 'primary'}
              isCompact
              label={t(isInList ? 'action.add' : 'action.addToCalendar')}
              aria-label={isInList ? t('action.addNamed', { title }) : t('action.addToCalendar')}
              style={styles.button}
              onPress={actions.add}
            />
          )}
          {canUpdate && (
            <Button
              isCompact
              label={t('action.updateCalendar')}
              style={styles.button}
              onPress={actions.add}
            />
          )}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, flexBasis: 120 },
});
