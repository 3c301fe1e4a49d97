import { HOUR_MS } from '@overlap/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readBody, type ApiSchemas } from './api-client.ts';
import { useApi } from './api-context.ts';

/** The operator's settings, and which optional providers the server has. */
export function useAppConfig(): UseQueryResult<ApiSchemas['AppConfig']> {
  const api = useApi();
  return useQuery({
    queryKey: ['app-config'],
    queryFn: () => readBody(api.GET('/v1/config')),
    staleTime: HOUR_MS,
    meta: { isPersisted: true },
  });
}
