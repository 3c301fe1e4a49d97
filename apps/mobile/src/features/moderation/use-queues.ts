import { MINUTE_MS, type CaseKind } from '@overlap/domain';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readBody, type ApiClient, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { CURSOR_PAGINATION } from '../../api/query-client.ts';
import { useCurrentUser } from '../../session/use-current-user.ts';
import type { CaseKey } from './routes.ts';

/** The prefix of every query that a decision changes. */
export const MODERATION_QUERY_KEY = ['moderation'];

// Other moderators change these lists without a signal, so `gcTime: 0` loads them on every visit.

export function useQueueCounts(): UseQueryResult<ApiSchemas['QueueCount'][]> {
  const api = useApi();
  return useQuery({
    queryKey: [...MODERATION_QUERY_KEY, 'counts'],
    queryFn: async () => (await readBody(api.GET('/v1/moderation/queues'))).queues,
    enabled: useCurrentUser().role === 'moderator',
    refetchInterval: MINUTE_MS,
  });
}

export function useQueue(
  caseKind: CaseKind,
): UseInfiniteQueryResult<InfiniteData<{ items: ApiSchemas['CaseSummary'][] }>> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...MODERATION_QUERY_KEY, 'queue', caseKind],
    queryFn: ({ pageParam: cursor }) =>
      readBody(
        api.GET('/v1/moderation/cases/{caseKind}', {
          params: { path: { caseKind }, query: { cursor } },
        }),
      ),
    gcTime: 0,
  });
}

export function useCaseDetail(caseKey: CaseKey): UseQueryResult<ApiSchemas['CaseDetail']> {
  const api = useApi();
  return useQuery({
    queryKey: ['moderation-case', caseKey],
    queryFn: () =>
      readBody(api.GET('/v1/moderation/cases/{caseKind}/{caseId}', { params: { path: caseKey } })),
    gcTime: 0,
  });
}

export function useAuditLog(): UseInfiniteQueryResult<
  InfiniteData<{ items: ApiSchemas['AuditEntry'][] }>
> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...MODERATION_QUERY_KEY, 'audit-log'],
    queryFn: ({ pageParam: cursor }) =>
      readBody(api.GET('/v1/moderation/audit-log', { params: { query: { cursor } } })),
    gcTime: 0,
  });
}

export async function fetchFirstCaseId(api: ApiClient, caseKind: CaseKind): Promise<string | null> {
  const params = { path: { caseKind }, query: { limit: 1 } };
  const { items } = await readBody(api.GET('/v1/moderation/cases/{caseKind}', { params }));
  return items[0]?.id ?? null;
}
