import type { reportInputSchema } from '@overlap/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { z } from 'zod';
import { useApi } from '../../api/api-context.ts';
import type { RequestDraft } from '../../ui/use-request-draft.ts';
import type { ReportValues } from './report-draft.ts';
import type { SafetyRoutes } from './routes.ts';

export function useSendReport(
  { userId: targetId, messageId }: SafetyRoutes['Report'],
  draft: RequestDraft<ReportValues>,
): UseMutationResult<unknown, Error, z.infer<typeof reportInputSchema>> {
  const api = useApi();
  return useMutation({
    mutationFn: (input) =>
      api.POST('/v1/reports', {
        body: { ...input, clientId: draft.getClientId(), targetId, messageId },
      }),
    onSuccess: draft.discardDraft,
  });
}
