/** Queues each plan action with its label and toast. Screens use `usePlanActions`. */
import type { Plan, RsvpResponse } from '@/lib/api/plans';
import { i18n } from '@/lib/i18n';
import { PLAN_ACTION_KINDS, selectPlanActions } from '@/lib/plans/overlay';
import { getPlanTitle } from '@/lib/plans/plan-text';
import { replacePlan } from '@/lib/plans/plans-store';
import { getServices } from '@/lib/services/registry';
import { registerActionHandlers } from '@/lib/stores/action-handlers';
import { discardAction, enqueueAction, type ActionRequest } from '@/lib/stores/action-queue';
import { findAction, getActions } from '@/lib/stores/queue-store';
import { showErrorToast, showToast } from '@/lib/stores/toast-store';
import { UNDO_WINDOW_MS } from '@/lib/triage/queue-rules';

const t = i18n.getFixedT(null, 'plans');

/** Retrying these cannot succeed, so the action is dropped with an explanation. */
const FINAL_ERROR_CODES = [
  'calendar_scope_missing',
  'permission_denied',
  'plan_cancelled',
  'invite_mismatch',
  'send_unconfirmed',
  'not_found',
] as const;

for (const kind of PLAN_ACTION_KINDS) {
  registerActionHandlers(kind, {
    onSuccess: (_action, plan) => replacePlan(plan),
    onFailure(action, error) {
      const code = FINAL_ERROR_CODES.find((finalCode) => finalCode === error.code);
      if (!code) return;
      discardAction(action.id);
      showErrorToast(t(`errors.${code}`));
    },
  });
}

/** Replaces the plan's failed actions, which would block it, and its unsent ones of this kind. */
function enqueuePlanAction(plan: Plan, request: ActionRequest) {
  for (const action of selectPlanActions(getActions(), plan.id)) {
    if (action.status === 'failed' || action.kind === request.kind) discardAction(action.id);
  }
  return enqueueAction({ ...request, accountId: plan.account_id, orderKey: `plan/${plan.id}` });
}

export function addPlan(plan: Plan, accountLabel: string): void {
  const values = { title: getPlanTitle(plan), account: accountLabel };
  const label = t(plan.status === 'added' ? 'queued.update' : 'queued.add', values);
  enqueuePlanAction(plan, { kind: 'add_plan', payload: { plan_id: plan.id }, label });
  getServices().haptics.play('success');
  showToast({ message: label, icon: 'event-available' });
}

export function respondToInvite(plan: Plan, response: RsvpResponse): void {
  const label = t(`queued.${response}`, { title: getPlanTitle(plan) });
  enqueuePlanAction(plan, { kind: 'rsvp', payload: { plan_id: plan.id, response }, label });
  showToast({ id: `rsvp/${plan.id}`, message: label, icon: 'event-available' });
}

export function dismissPlan(plan: Plan): void {
  const title = getPlanTitle(plan);
  const { id, label } = enqueuePlanAction(plan, {
    kind: 'dismiss_plan',
    payload: { plan_id: plan.id, is_dismissed: true },
    label: t('queued.dismiss', { title }),
    hasUndoWindow: true,
  });

  function restorePlan(): void {
    if (findAction(id)?.wasAttempted === false) return discardAction(id);
    enqueuePlanAction(plan, {
      kind: 'dismiss_plan',
      payload: { plan_id: plan.id, is_dismissed: false },
      label: t('queued.restore', { title }),
    });
  }

  showToast({
    message: label,
    icon: 'event-busy',
    durationMs: UNDO_WINDOW_MS,
    actions: [{ label: i18n.t('undo'), onPress: restorePlan }],
  });
}
