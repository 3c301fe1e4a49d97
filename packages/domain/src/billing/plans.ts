export const SUBSCRIPTION_PLANS = ['monthly', 'quarterly'] as const;
export type SubscriptionPlan = (typeof SUBSCRIPTION_PLANS)[number];

export const PLAN_MONTH_COUNTS: Record<SubscriptionPlan, number> = { monthly: 1, quarterly: 3 };
