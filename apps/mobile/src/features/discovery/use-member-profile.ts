import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';

export type MemberDetail = ApiSchemas['MemberDetail'];
export type MemberProfile = ApiSchemas['MemberProfile'];

export function useMemberProfile(userId: string): UseQueryResult<MemberDetail> {
  const api = useApi();
  return useQuery({
    queryKey: ['discovery', 'member', userId],
    queryFn: () => readBody(api.GET('/v1/members/{userId}', { params: { path: { userId } } })),
    meta: { invalidatedBy: ['match_ended'] },
  });
}
