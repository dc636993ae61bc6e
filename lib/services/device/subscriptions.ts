import { FREE_ENTITLEMENT, type SubscriptionService } from '../subscriptions';

/** Topcard has one free plan and nothing on sale. */
export const freeSubscriptions: SubscriptionService = {
  getEntitlement: async () => FREE_ENTITLEMENT,
  restore: async () => FREE_ENTITLEMENT,
  async purchase(planId) {
    throw new Error(`planId "${planId}" is not on sale.`);
  },
};
