import type { Identifier } from '@overlap/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readBody } from '../../../api/api-client.ts';
import { useApi } from '../../../api/api-context.ts';

const QUERY_KEY = ['identifiers'];

export function useIdentifiers(): UseQueryResult<{ identifiers: Identifier[] }> {
  const api = useApi();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readBody(api.GET('/v1/me/identifiers')),
    meta: { isPersisted: true, invalidatedBy: ['account_changed'] },
  });
}

/** The mutation takes the code that was sent to `identifier`. */
export function useSaveIdentifier(
  identifier: Identifier,
): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (code) =>
      api.POST('/v1/me/identifiers', { body: { identifier: identifier.value, code } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
    meta: { handledErrors: 'all' },
  });
}
