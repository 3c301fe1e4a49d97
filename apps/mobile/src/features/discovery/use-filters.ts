import type { DiscoveryFilters } from '@overlap/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { OWN_PROFILE_QUERY_KEY } from '../profile/use-own-profile.ts';
import { CARDS_QUERY_KEY } from './use-cards.ts';

export function useFilters(): UseQueryResult<DiscoveryFilters> {
  const api = useApi();
  return useQuery({
    queryKey: ['filters'],
    queryFn: () => readBody(api.GET('/v1/discovery/filters')),
    // The profile edits the same age range and distance, so the form never starts from a cache.
    gcTime: 0,
  });
}

export function useSaveFilters(): UseMutationResult<unknown, Error, DiscoveryFilters> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.PUT('/v1/discovery/filters', { body }),
    onSuccess() {
      void queryClient.resetQueries({ queryKey: CARDS_QUERY_KEY });
      void queryClient.invalidateQueries({ queryKey: OWN_PROFILE_QUERY_KEY });
    },
  });
}
