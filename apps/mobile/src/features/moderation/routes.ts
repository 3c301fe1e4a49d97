import type { AdverseAction, CaseKind } from '@overlap/domain';

export type CaseKey = { caseKind: CaseKind; caseId: string };

export type ModerationRoutes = {
  ModerationQueue: { caseKind: CaseKind };
  ModerationCase: CaseKey;
  ModerationDecision: CaseKey & { action: AdverseAction; targetName: string };
  AuditLog: undefined;
};
