export interface PaywallRequest {
  reason: 'like_limit' | 'super_like_limit' | 'liked_you' | 'advanced_filters' | 'boost';
  /** An ISO instant, for the two limits. */
  resetsAt?: string;
}

export type PremiumRoutes = {
  Premium: undefined;
  Paywall: PaywallRequest;
};
