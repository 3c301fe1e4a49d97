import type { CaseKind, ModerationAction } from '@overlap/domain';
import type { ApiSchemas } from '../../api/api-client.ts';
import { REPORT_REASON_LABELS } from '../safety/report-reason-labels.ts';

export const UNNAMED_MEMBER_LABEL = 'Unnamed member';

export const QUEUE_LABELS: Record<CaseKind, string> = {
  report: 'Reports',
  flagged_text: 'Flagged messages',
  photo: 'Photos',
  verification: 'Verifications',
  appeal: 'Appeals',
  ban: 'Banned members',
};

export const CASE_LABELS: Record<CaseKind, string> = {
  report: 'Report',
  flagged_text: 'Flagged text',
  photo: 'Photo',
  verification: 'Verification',
  appeal: 'Appeal',
  ban: 'Ban',
};

export const ACTION_LABELS: Record<ModerationAction, string> = {
  approve: 'Approve',
  dismiss: 'Dismiss',
  reverse_ban: 'Lift ban',
  reject: 'Reject',
  warn: 'Warn',
  ban: 'Ban',
};

export const CATEGORY_LABELS: Record<ApiSchemas['CaseSummary']['categories'][number], string> = {
  ...REPORT_REASON_LABELS,
  abusive_language: 'Abusive language',
  sexual_pressure: 'Sexual pressure',
  money_request: 'Asking for money',
  statistical: 'Possibly hostile',
};

type Outcome = Pick<ApiSchemas['AuditEntry'], 'caseKind' | 'action' | 'sanctionKind'>;

export function describeOutcome({ caseKind, action, sanctionKind }: Outcome): string {
  const caseLabel = CASE_LABELS[caseKind];
  if (sanctionKind) {
    return `${caseLabel}: member ${sanctionKind === 'ban' ? 'banned' : 'warned'}`;
  }
  switch (action) {
    case 'approve':
      return `${caseLabel} approved`;
    case 'dismiss':
      return `${caseLabel} dismissed`;
    case 'reject':
      return `${caseLabel} rejected`;
    case 'reverse_ban':
      return 'Ban lifted';
    case 'warn':
    case 'ban':
      return `${caseLabel}: member already banned`;
  }
}
