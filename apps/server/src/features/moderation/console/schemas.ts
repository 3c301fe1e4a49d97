import { CASE_KINDS, MODERATION_ACTIONS, REPORT_REASONS } from '@overlap/domain';
import { z } from 'zod';
import { photoSchema } from '../../photos/index.ts';
import { memberSummarySchema } from '../../profiles/index.ts';
import { MESSAGE_CATEGORIES } from '../../text-classification/index.ts';
import { caseEvidenceSchema } from '../evidence-schemas.ts';

export const caseKindSchema = z.enum(CASE_KINDS);

const sanctionKindSchema = z.enum(['warning', 'ban']);

const queueCountSchema = z
  .object({ kind: caseKindSchema, caseCount: z.int(), urgentCount: z.int() })
  .meta({ id: 'QueueCount' });
export type QueueCount = z.infer<typeof queueCountSchema>;

export const queueCountsSchema = z.object({ queues: z.array(queueCountSchema) });

const caseCategorySchema = z.enum([...new Set([...REPORT_REASONS, ...MESSAGE_CATEGORIES])]);
export type CaseCategory = z.infer<typeof caseCategorySchema>;

const caseShape = {
  kind: caseKindSchema,
  id: z.uuid(),
  /** The reason of a report, or the categories of a flagged text. */
  categories: z.array(caseCategorySchema),
  isUrgent: z.boolean(),
  createdAt: z.date(),
};

export const caseSummarySchema = z
  .object({ ...caseShape, target: memberSummarySchema.nullable() })
  .meta({ id: 'CaseSummary' });
export type CaseSummary = z.infer<typeof caseSummarySchema>;

/** A name is null if the account is purged or has no profile. */
export const auditEntrySchema = z
  .object({
    id: z.uuid(),
    caseKind: caseKindSchema,
    action: z.enum(MODERATION_ACTIONS),
    reason: z.string(),
    sanctionKind: sanctionKindSchema.nullable(),
    moderatorName: z.string().nullable(),
    targetName: z.string().nullable(),
    createdAt: z.date(),
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.infer<typeof auditEntrySchema>;

const caseTargetSchema = z
  .object({
    id: z.uuid(),
    name: z.string().nullable(),
    age: z.int().nullable(),
    status: z.enum(['active', 'warned', 'banned', 'deleting']),
    isVerified: z.boolean(),
    trustScore: z.int(),
    strikeCount: z.int(),
    createdAt: z.date(),
    bio: z.string(),
    promptAnswers: z.array(z.string()),
    photos: z.array(photoSchema),
  })
  .meta({ id: 'CaseTarget' });
export type CaseTarget = z.infer<typeof caseTargetSchema>;

export const caseDetailSchema = z
  .object({
    ...caseShape,
    evidence: caseEvidenceSchema,
    target: caseTargetSchema,
    /** The latest decisions about the target, without approvals. */
    history: z.array(auditEntrySchema),
  })
  .meta({ id: 'CaseDetail' });
export type CaseDetail = z.infer<typeof caseDetailSchema>;

export const decisionResultSchema = z
  .object({ sanctionKind: sanctionKindSchema.nullable(), nextCaseId: z.uuid().nullable() })
  .meta({ id: 'DecisionResult' });
export type DecisionResult = z.infer<typeof decisionResultSchema>;
