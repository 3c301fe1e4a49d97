import type { CaseKind } from '@overlap/domain';

const CONDUCT_REASONS = [
  'You harassed or insulted another member.',
  'You threatened to harm, out or blackmail someone.',
  'You sent unwanted sexual content.',
  'You asked for money or sent spam.',
];
const IMPERSONATION_REASON = "Your profile uses someone else's photos or identity.";
const UNDERAGE_REASON = 'Members must be 18 or older.';

/** Each is addressed to the member, and none identifies a reporter. */
export const PRESET_REASONS: Record<CaseKind, string[]> = {
  report: [...CONDUCT_REASONS, IMPERSONATION_REASON, UNDERAGE_REASON],
  flagged_text: [...CONDUCT_REASONS, 'We removed offensive text from your profile.'],
  photo: [
    "We can't see your face clearly.",
    'The photo shows nudity or sexual content.',
    'The photo shows violence or hate.',
    'The photo shows a child.',
    'The photo has contact details or advertising.',
    IMPERSONATION_REASON,
  ],
  verification: [
    "The pose doesn't match the one we asked for.",
    'The selfie is too dark or blurry.',
    "The selfie doesn't match your profile photos.",
    "The selfie wasn't taken live.",
    UNDERAGE_REASON,
  ],
  appeal: ['We reviewed the evidence again, and the ban stands.', UNDERAGE_REASON],
  ban: [],
};
