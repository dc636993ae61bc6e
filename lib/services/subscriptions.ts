export type SubscriptionPlan = {
  id: string;
  name: string;
  /** Formatted by the store, with currency and period. */
  price: string;
};

export type Entitlement = {
  /** The paid plan that the user holds, or null on the free plan. */
  activePlan: SubscriptionPlan | null;
  plansOnSale: SubscriptionPlan[];
};

export type SubscriptionService = {
  getEntitlement(): Promise<Entitlement>;
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
};

export const FREE_ENTITLEMENT: Entitlement = { activePlan: null, plansOnSale: [] };
