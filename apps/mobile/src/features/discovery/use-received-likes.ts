import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { CURSOR_PAGINATION } from '../../api/query-client.ts';
import { useCurrentUser } from '../../session/use-current-user.ts';
import { DISCOVERY_QUERY_KEY } from './use-cards.ts';

export const RECEIVED_LIKES_QUERY_KEY = [...DISCOVERY_QUERY_KEY, 'received-likes'];

export function useReceivedLikes(): UseInfiniteQueryResult<
  InfiniteData<ApiSchemas['ReceivedLikes']>
> {
  const api = useApi();
  const { isPremium } = useCurrentUser();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...RECEIVED_LIKES_QUERY_KEY, { isPremium }],
    queryFn: ({ pageParam: cursor }) =>
      readBody(api.GET('/v1/likes/received', { params: { query: { cursor } } })),
  });
}
