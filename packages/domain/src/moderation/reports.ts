import { z } from 'zod';
import { createTextSchema } from '../text/user-text.ts';

export const REPORT_REASONS = [
  'harassment',
  'threat',
  'outing_or_blackmail',
  'sexual_content',
  'scam',
  'fake_profile',
  'underage',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const URGENT_REPORT_REASONS: readonly ReportReason[] = [
  'threat',
  'outing_or_blackmail',
  'underage',
];

export const MAX_REPORT_NOTE_LENGTH = 1000;

export const reportInputSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose what happened.'),
  note: createTextSchema({ maxLength: MAX_REPORT_NOTE_LENGTH, isMultiline: true }).default(''),
});
