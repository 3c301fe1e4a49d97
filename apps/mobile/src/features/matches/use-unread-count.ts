import { useQuery, type QueryClient } from '@tanstack/react-query';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';

const QUERY_KEY = ['matches', 'unread-count'];

/** Every changes response carries the count, so a signal needs no request of its own for it. */
export function setUnreadCount(queryClient: QueryClient, unreadCount: number): void {
  void queryClient.cancelQueries({ queryKey: QUERY_KEY });
  queryClient.setQueryData(QUERY_KEY, { unreadCount });
}

export function useUnreadCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readBody(api.GET('/v1/matches/unread-count')),
    meta: { isPersisted: true },
  });
  return data?.unreadCount ?? 0;
}
