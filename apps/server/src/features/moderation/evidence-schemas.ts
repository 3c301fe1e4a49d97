import { REPORT_REASONS, VERIFICATION_POSES } from '@overlap/domain';
import { z } from 'zod';
import { photoSchema } from '../photos/index.ts';

const evidenceMessageSchema = z
  .object({
    sequence: z.int(),
    isFromTarget: z.boolean(),
    /** Marks the message that was reported or flagged. */
    isReported: z.boolean(),
    kind: z.enum(['text', 'game', 'date']),
    text: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: 'EvidenceMessage' });
export type EvidenceMessage = z.infer<typeof evidenceMessageSchema>;

/** What a moderator needs to decide a case. An appeal has the evidence of its ban. */
export const caseEvidenceSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('photo'), photo: photoSchema }),
    z.object({
      kind: z.literal('report'),
      reason: z.enum(REPORT_REASONS),
      note: z.string(),
      /** Whether actioning this report bans the member. */
      isFinalStrike: z.boolean(),
      messages: z.array(evidenceMessageSchema),
    }),
    z.object({
      kind: z.literal('flagged_text'),
      source: z.enum(['message', 'game', 'date_plan', 'like_comment', 'profile']),
      text: z.string(),
      messages: z.array(evidenceMessageSchema),
    }),
    z.object({
      kind: z.literal('verification'),
      pose: z.enum(VERIFICATION_POSES),
      selfie: photoSchema,
      comparedPhotos: z.array(photoSchema),
    }),
    z.object({
      kind: z.literal('ban'),
      reason: z.string(),
      createdAt: z.date(),
      appealText: z.string().nullable(),
    }),
  ])
  .meta({ id: 'CaseEvidence' });
export type CaseEvidence = z.infer<typeof caseEvidenceSchema>;
