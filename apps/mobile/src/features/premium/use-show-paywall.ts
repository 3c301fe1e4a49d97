interface PaywallRequest {
  reason: 'like_limit' | 'super_like_limit' | 'liked_you' | 'advanced_filters' | 'boost';
  /** An ISO instant, for the two limits. */
  resetsAt?: string;
}

/** The returned function resolves when the paywall closes: to true after a purchase. */
export function useShowPaywall(): (request: PaywallRequest) => Promise<boolean> {
  return async () => false;
}
