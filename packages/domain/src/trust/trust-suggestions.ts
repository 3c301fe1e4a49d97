import { TRUST_RULES } from './trust-rules.ts';

interface TrustProgress {
  isVerified: boolean;
  /** The count of `date_met` adjustments. */
  rewardedDateCount: number;
}

export interface TrustSuggestion {
  reason: 'verified' | 'date_met';
  remainingPoints: number;
}

/** Lists the adjustments that can still raise the member's score. */
export function listTrustSuggestions(progress: TrustProgress): TrustSuggestion[] {
  const { points: datePoints, maxCount: maxDateCount = 0 } = TRUST_RULES.date_met;
  const suggestions: TrustSuggestion[] = [
    { reason: 'verified', remainingPoints: progress.isVerified ? 0 : TRUST_RULES.verified.points },
    {
      reason: 'date_met',
      remainingPoints: (maxDateCount - progress.rewardedDateCount) * datePoints,
    },
  ];
  return suggestions.filter(({ remainingPoints }) => remainingPoints > 0);
}
