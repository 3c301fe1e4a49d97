import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { CURSOR_PAGINATION } from '../../api/query-client.ts';

export type Notification = ApiSchemas['Notification'];

export const NOTIFICATIONS_QUERY_KEY = ['notifications', 'list'];
const UNREAD_COUNT_QUERY_KEY = ['notifications', 'unread-count'];

export function useNotifications(): UseInfiniteQueryResult<
  InfiniteData<{ items: Notification[] }>
> {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: NOTIFICATIONS_QUERY_KEY,
    queryFn: ({ pageParam: cursor }) =>
      readBody(api.GET('/v1/notifications', { params: { query: { cursor } } })),
    meta: { isPersisted: true, invalidatedBy: ['notifications_changed', 'match_ended'] },
  });
}

export function useUnreadNotificationCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_QUERY_KEY,
    queryFn: () => readBody(api.GET('/v1/notifications/unread-count')),
    meta: { isPersisted: true, invalidatedBy: ['notifications_changed', 'match_ended'] },
  });
  return data?.unreadCount ?? 0;
}

/** A failure is not displayed: the badge remains, and the next visit tries again. */
export function useMarkNotificationsRead(): (newestId: string) => void {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (newestId: string) =>
      api.PUT('/v1/notifications/read-marker', { body: { newestId } }),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_QUERY_KEY }),
        queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_QUERY_KEY }),
      ]),
    meta: { handledErrors: 'all' },
  }).mutate;
}
