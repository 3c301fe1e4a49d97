import { datePlanProposalSchema, type DatePlanProposal } from '@overlap/domain';
import { z } from 'zod';
import type { AccountStorage } from '../../storage/account-storage.ts';
import { useRequestDraft, type RequestDraft } from '../../ui/use-request-draft.ts';

const draftSchema = z.object({
  title: z.string(),
  place: z.string(),
  pin: datePlanProposalSchema.shape.pin,
  slots: z.array(z.iso.datetime()),
});

function getDraftName(matchId: string): string {
  return `date-plan/${matchId}`;
}

export function useDatePlanDraft(matchId: string): RequestDraft<DatePlanProposal> {
  return useRequestDraft(getDraftName(matchId), draftSchema);
}

export function discardDatePlanDraft(storage: AccountStorage, matchId: string): void {
  storage.removeValue({ area: 'unsent', name: getDraftName(matchId) });
}
