import type { Identifier } from '@overlap/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../api/api-context.ts';

export function useRequestCode(): UseMutationResult<unknown, Error, Identifier> {
  const api = useApi();
  return useMutation({
    mutationFn: ({ value }) => api.POST('/v1/auth/codes', { body: { identifier: value } }),
    meta: { handledErrors: 'all' },
  });
}
