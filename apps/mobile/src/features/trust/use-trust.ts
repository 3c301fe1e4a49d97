import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { CURSOR_PAGINATION } from '../../api/query-client.ts';

export function useTrustSummary(): UseQueryResult<ApiSchemas['TrustSummary']> {
  const api = useApi();
  return useQuery({
    queryKey: ['trust', 'summary'],
    queryFn: () => readBody(api.GET('/v1/trust')),
    meta: { invalidatedBy: ['account_changed'] },
  });
}

export function useTrustAdjustments(): UseInfiniteQueryResult<
  InfiniteData<{ items: ApiSchemas['TrustAdjustment'][] }>
> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: ['trust', 'adjustments'],
    queryFn: ({ pageParam: cursor }) =>
      readBody(api.GET('/v1/trust/adjustments', { params: { query: { cursor } } })),
    meta: { invalidatedBy: ['account_changed'] },
  });
}
