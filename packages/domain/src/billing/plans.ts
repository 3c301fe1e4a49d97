export const SUBSCRIPTION_PLANS = ['monthly', 'quarterly'] as const;
export type SubscriptionPlan = (typeof SUBSCRIPTION_PLANS)[number];
