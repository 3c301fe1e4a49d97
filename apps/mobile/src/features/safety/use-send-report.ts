import type { reportInputSchema } from '@overlap/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import { useApi } from '../../api/api-context.ts';
import { useServices } from '../../platform/services.ts';

export function useSendReport(
  targetId: string,
  messageId: string | undefined,
): UseMutationResult<unknown, Error, z.infer<typeof reportInputSchema>> {
  const api = useApi();
  const { random } = useServices();
  // A request that timed out may have been stored, so sending again must reuse the id.
  const [clientId] = useState(random.createUuid);
  return useMutation({
    mutationFn: (input) =>
      api.POST('/v1/reports', { body: { ...input, clientId, targetId, messageId } }),
  });
}
