import { useMemo } from 'react';

import type { Plan } from '@/lib/api/plans';
import { applyPlanActions } from '@/lib/plans/overlay';
import { useQueueStore } from '@/lib/stores/queue-store';

/** Returns `plans` with the pending actions applied. */
export function useDisplayedPlans(plans: readonly Plan[] | null): Plan[] {
  const actions = useQueueStore((state) => state.actions);
  return useMemo(
    () => (plans ?? []).map((plan) => applyPlanActions(plan, actions)),
    [plans, actions],
  );
}
