import { z } from 'zod';
import { createTextSchema } from '../text/user-text.ts';

/** A `ban` case is an active ban, which a moderator can reverse without an appeal. */
export const CASE_KINDS = [
  'report',
  'flagged_text',
  'photo',
  'verification',
  'appeal',
  'ban',
] as const;
export type CaseKind = (typeof CASE_KINDS)[number];

const FAVORABLE_ACTIONS = ['approve', 'dismiss', 'reverse_ban'] as const;
const ADVERSE_ACTIONS = ['reject', 'warn', 'ban'] as const;
export const MODERATION_ACTIONS = [...FAVORABLE_ACTIONS, ...ADVERSE_ACTIONS] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];
export type AdverseAction = (typeof ADVERSE_ACTIONS)[number];

/** `warn` and `ban` also reject the photo, text or selfie, or action the report. */
export const ACTIONS_BY_CASE_KIND: Record<CaseKind, readonly ModerationAction[]> = {
  report: ['dismiss', 'warn', 'ban'],
  flagged_text: ['approve', 'reject', 'warn', 'ban'],
  photo: ['approve', 'reject', 'warn', 'ban'],
  verification: ['approve', 'reject', 'warn', 'ban'],
  appeal: ['reverse_ban', 'reject'],
  ban: ['reverse_ban'],
};

export const MAX_DECISION_REASON_LENGTH = 500;

export const adverseDecisionSchema = z.object({
  action: z.enum(ADVERSE_ACTIONS),
  reason: createTextSchema({
    maxLength: MAX_DECISION_REASON_LENGTH,
    requiredMessage: 'Give a reason. The member will see it.',
  }),
});

export const caseDecisionSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(FAVORABLE_ACTIONS) }),
  adverseDecisionSchema,
]);
export type CaseDecision = z.infer<typeof caseDecisionSchema>;

export function isAdverseAction(action: ModerationAction): action is AdverseAction {
  return ADVERSE_ACTIONS.some((adverseAction) => adverseAction === action);
}

export function isAdverseDecision(
  decision: CaseDecision,
): decision is z.infer<typeof adverseDecisionSchema> {
  return isAdverseAction(decision.action);
}
