import { REPORT_REASONS } from '@overlap/domain';
import { z } from 'zod';
import { useRequestDraft, type RequestDraft } from '../../ui/use-request-draft.ts';
import type { SafetyRoutes } from './routes.ts';

const draftSchema = z.object({ reason: z.enum(REPORT_REASONS).nullable(), note: z.string() });

export type ReportValues = z.infer<typeof draftSchema>;

export function useReportDraft({
  userId,
  messageId,
}: SafetyRoutes['Report']): RequestDraft<ReportValues> {
  return useRequestDraft(`report/${messageId ?? userId}`, draftSchema);
}
