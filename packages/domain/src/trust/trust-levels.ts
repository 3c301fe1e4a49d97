export type TrustLevel = 'low' | 'standard' | 'high' | 'highest';

// A new member is `standard`, verification reaches `high`, and three met dates more `highest`.
const MIN_STANDARD_SCORE = 40;
const MIN_HIGH_SCORE = 70;
const MIN_HIGHEST_SCORE = 85;

export const TRUST_LEVEL_LABELS: Record<TrustLevel, string> = {
  low: 'Low trust',
  standard: 'Good standing',
  high: 'Trusted',
  highest: 'Highly trusted',
};

export function getTrustLevel(trustScore: number): TrustLevel {
  if (trustScore >= MIN_HIGHEST_SCORE) {
    return 'highest';
  }
  if (trustScore >= MIN_HIGH_SCORE) {
    return 'high';
  }
  return trustScore >= MIN_STANDARD_SCORE ? 'standard' : 'low';
}
