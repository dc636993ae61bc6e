import type { Plan } from '@/lib/api/plans';
import type { QueuedAction } from '@/lib/triage/queued-action';

export const PLAN_ACTION_KINDS = ['add_plan', 'dismiss_plan', 'rsvp'] as const;

export type PlanAction = QueuedAction<(typeof PLAN_ACTION_KINDS)[number]>;

export function selectPlanActions(actions: readonly QueuedAction[], planId: string): PlanAction[] {
  return actions.filter(
    (action): action is PlanAction =>
      'plan_id' in action.payload && action.payload.plan_id === planId,
  );
}

function applyAction(plan: Plan, action: PlanAction): Plan {
  switch (action.kind) {
    case 'add_plan':
      return { ...plan, status: 'added', is_calendar_outdated: false, has_kept_event: false };
    case 'dismiss_plan':
      if (action.payload.is_dismissed) return { ...plan, status: 'dismissed' };
      return plan.status === 'dismissed' ? { ...plan, status: 'pending' } : plan;
    case 'rsvp': {
      const { response } = action.payload;
      const status = response === 'declined' ? 'dismissed' : 'added';
      return { ...plan, status, invite: plan.invite && { ...plan.invite, response } };
    }
  }
}

/** Returns the server's `plan` as it will be once the queued `actions` have been applied. */
export function applyPlanActions(plan: Plan, actions: readonly QueuedAction[]): Plan {
  return selectPlanActions(actions, plan.id)
    .filter((action) => action.status !== 'failed')
    .reduce(applyAction, plan);
}

export function hasEnded(plan: Plan, now: Date): boolean {
  return plan.recurrence === null && new Date((plan.end ?? plan.start).at) < now;
}
