import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../../api/api-client.ts';
import { useApi } from '../../../api/api-context.ts';
import { CURSOR_PAGINATION } from '../../../api/query-client.ts';
import { useServices } from '../../../platform/services.ts';

export type DeviceSession = ApiSchemas['DeviceSession'];

const QUERY_KEY = ['device-sessions'];

export function useDeviceSessions(): UseInfiniteQueryResult<
  InfiniteData<{ items: DeviceSession[] }>
> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: QUERY_KEY,
    queryFn: ({ pageParam: cursor }) =>
      readBody(api.GET('/v1/auth/sessions', { params: { query: { cursor } } })),
    ...CURSOR_PAGINATION,
    // No signal announces a sign-in on another device.
    staleTime: 0,
  });
}

/** Asks first, then signs out another device. */
export function useRevokeSession(): UseMutationResult<
  void,
  Error,
  { sessionId: string; deviceName: string }
> {
  const api = useApi();
  const { dialogs } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn({ sessionId, deviceName }) {
      const isConfirmed = await dialogs.requestConfirmation({
        title: `Sign out ${deviceName}?`,
        message:
          'It will need a new code to sign in. Chats saved on it are removed once it is online.',
        confirmLabel: 'Sign out',
        isDestructive: true,
      });
      if (isConfirmed) {
        await api.DELETE('/v1/auth/sessions/{sessionId}', { params: { path: { sessionId } } });
        await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      }
    },
  });
}
