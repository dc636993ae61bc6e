import { useEffect } from 'react';

import { getServices } from '@/lib/services/registry';
import { FREE_ENTITLEMENT, type Entitlement } from '@/lib/services/subscriptions';

import { createUserStore } from './user-store';

export const RESTORE_TIMEOUT_MS = 15_000;

/** The last entitlement that the subscription service reported. A failed call leaves it as it is. */
export const useEntitlementStore = createUserStore<{ entitlement: Entitlement }>(
  { entitlement: FREE_ENTITLEMENT },
  { name: 'entitlement', version: 1 },
);

async function storeEntitlement(request: Promise<Entitlement>): Promise<Entitlement> {
  const entitlement = await request;
  useEntitlementStore.setState({ entitlement });
  return entitlement;
}

/** Has no timeout, because it waits for the user in the store's payment sheet. */
export function purchasePlan(planId: string): Promise<Entitlement> {
  return storeEntitlement(getServices().subscriptions.purchase(planId));
}

export function restorePurchases(): Promise<Entitlement> {
  const { subscriptions, timers } = getServices();
  return new Promise((resolve, reject) => {
    const cancelTimer = timers.schedule(
      () => reject(new Error(`restore() exceeded ${RESTORE_TIMEOUT_MS} ms.`)),
      RESTORE_TIMEOUT_MS,
    );
    storeEntitlement(subscriptions.restore()).then(resolve, reject).finally(cancelTimer);
  });
}

/** Returns the last known entitlement at once, and refreshes it in the background. */
export function useEntitlement(): Entitlement {
  useEffect(() => {
    // The stored entitlement stays on screen, so a failed refresh needs no message.
    storeEntitlement(getServices().subscriptions.getEntitlement()).catch(() => undefined);
  }, []);
  return useEntitlementStore((state) => state.entitlement);
}
