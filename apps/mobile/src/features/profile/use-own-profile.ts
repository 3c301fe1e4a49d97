import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';

export type OwnProfile = ApiSchemas['OwnProfile'];

export const OWN_PROFILE_QUERY_KEY = ['own-profile'];

export function useOwnProfile(): UseQueryResult<OwnProfile> {
  const api = useApi();
  return useQuery({
    queryKey: OWN_PROFILE_QUERY_KEY,
    queryFn: () => readBody(api.GET('/v1/me/profile')),
    // The Discover filters also write the age range and the distance.
    staleTime: 0,
    meta: { isPersisted: true, invalidatedBy: ['account_changed'] },
  });
}
