import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { DISCOVERY_QUERY_KEY, getCachedCards } from './use-cards.ts';

export type MemberDetail = ApiSchemas['MemberDetail'];
export type MemberProfile = ApiSchemas['MemberProfile'];

export function getMemberQueryKey(userId: string): string[] {
  return [...DISCOVERY_QUERY_KEY, 'member', userId];
}

export function useMemberProfile(userId: string): UseQueryResult<MemberDetail> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery<MemberDetail>({
    queryKey: getMemberQueryKey(userId),
    queryFn: () => readBody(api.GET('/v1/members/{userId}', { params: { path: { userId } } })),
    // A card holds the whole profile, so its detail opens at once and offline.
    initialData() {
      const data = getCachedCards(queryClient);
      const profile = data?.cards.find((card) => card.id === userId);
      const relationship = { canSwipe: true, hasLiked: false, matchId: null };
      return data && profile && { profile, viewer: data.viewer, relationship };
    },
    staleTime: 0,
    meta: { invalidatedBy: ['match_ended'] },
  });
}
