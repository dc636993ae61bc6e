import { ignoreApiError } from '@/lib/api/client';
import { fetchPlans, type Plan } from '@/lib/api/plans';
import { subscribeToEvent } from '@/lib/realtime/events';
import type { Unsubscribe } from '@/lib/services/types';
import { createRefresher } from '@/lib/stores/refresher';
import { createUserStore } from '@/lib/stores/user-store';

interface PlansState {
  /** The server's upcoming plans by start; null until the first response. */
  plans: Plan[] | null;
  hasRefreshFailed: boolean;
}

export const usePlansStore = createUserStore<PlansState>(
  { plans: null, hasRefreshFailed: false },
  { name: 'plans', version: 1, partialize: ({ plans }) => ({ plans }) },
);

const loadPlans = createRefresher(async () => {
  usePlansStore.setState({ plans: await fetchPlans(), hasRefreshFailed: false });
});

/** A failed request sets `hasRefreshFailed` and keeps the stored plans. */
export async function refreshPlans(): Promise<void> {
  try {
    await loadPlans();
  } catch (error) {
    ignoreApiError(error);
    usePlansStore.setState({ hasRefreshFailed: true });
  }
}

export function replacePlan(plan: Plan): void {
  usePlansStore.setState(({ plans }) => ({
    plans: plans && plans.map((stored) => (stored.id === plan.id ? plan : stored)),
  }));
}

/** Keeps the stored plans current while the tab is closed, so that it also opens offline. */
export function startPlanUpdates(): Unsubscribe {
  const unsubscribers = ['ready', 'plans_changed'].map((type) =>
    subscribeToEvent(type, () => void refreshPlans()),
  );
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
