export const TRUST_REASONS = [
  'verified',
  'verification_lapsed',
  'date_met',
  'report_actioned',
  'report_reversed',
  'message_flagged',
  'message_cleared',
] as const;
export type TrustReason = (typeof TRUST_REASONS)[number];

/** `maxCount` limits how many adjustments with one reason a member can receive. */
export const TRUST_RULES: Record<TrustReason, { points: number; maxCount?: number }> = {
  verified: { points: 20 },
  verification_lapsed: { points: -20 },
  date_met: { points: 5, maxCount: 4 },
  report_actioned: { points: -15 },
  report_reversed: { points: 15 },
  message_flagged: { points: -5 },
  message_cleared: { points: 5 },
};

/** Discover hides a profile whose score is lower. */
export const MIN_VISIBLE_TRUST_SCORE = 20;
