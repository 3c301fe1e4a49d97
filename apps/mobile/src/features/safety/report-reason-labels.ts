import type { ReportReason } from '@overlap/domain';

export const REPORT_REASON_LABELS: Record<ReportReason, string> = {
  harassment: 'Harassment or hate',
  threat: 'Threats or violence',
  outing_or_blackmail: 'Outing or blackmail',
  sexual_content: 'Unwanted sexual content',
  scam: 'Scam or spam',
  fake_profile: 'Fake profile',
  underage: 'Under 18',
  other: 'Something else',
};
