import { z } from 'zod';
import { useDraft, type Draft } from '../../storage/use-draft.ts';

const draftSchema = z.object({ reason: z.string() });

export function useReasonDraft(caseId: string): Draft<z.infer<typeof draftSchema>> {
  return useDraft(`decision-reason/${caseId}`, draftSchema);
}
