import { create } from 'zustand';

import {
  FREE_ENTITLEMENT,
  type Entitlement,
  type SubscriptionService,
} from '@/lib/services/subscriptions';

const SAMPLE_PLAN = { id: 'plus', name: 'Topcard Plus', price: '$4.99 a month' };

export type SubscriptionScenario = 'free' | 'onSale' | 'subscribed' | 'refusing';

export const useSubscriptionScenario = create<{ scenario: SubscriptionScenario }>(() => ({
  scenario: 'free',
}));

async function getEntitlement(): Promise<Entitlement> {
  const { scenario } = useSubscriptionScenario.getState();
  if (scenario === 'refusing') throw new Error('The subscription scenario is "refusing".');
  if (scenario === 'free') return FREE_ENTITLEMENT;
  return { activePlan: scenario === 'subscribed' ? SAMPLE_PLAN : null, plansOnSale: [SAMPLE_PLAN] };
}

/** Reports whichever scenario the demo controls have selected. */
export const devSubscriptions: SubscriptionService = {
  getEntitlement,
  restore: getEntitlement,
  async purchase(planId) {
    const { plansOnSale } = await getEntitlement();
    if (!plansOnSale.some(({ id }) => id === planId))
      throw new Error(`planId "${planId}" is not on sale.`);
    useSubscriptionScenario.setState({ scenario: 'subscribed' });
    return getEntitlement();
  },
};
