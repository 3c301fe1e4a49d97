import type { NotificationPreferences } from '@overlap/domain';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';

const PREFERENCES_QUERY_KEY = ['notifications', 'preferences'];

export function useNotificationPreferences(): UseQueryResult<NotificationPreferences> {
  const api = useApi();
  return useQuery({
    queryKey: PREFERENCES_QUERY_KEY,
    queryFn: () => readBody(api.GET('/v1/notifications/preferences')),
    meta: { isPersisted: true },
  });
}

export function useUpdateNotificationPreferences(): UseMutationResult<
  NotificationPreferences,
  Error,
  Partial<NotificationPreferences>
> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => readBody(api.PATCH('/v1/notifications/preferences', { body })),
    onSuccess: (preferences) => queryClient.setQueryData(PREFERENCES_QUERY_KEY, preferences),
    // Updates run in sequence, so that an older response cannot overwrite a newer one.
    scope: { id: 'notification-preferences' },
  });
}
