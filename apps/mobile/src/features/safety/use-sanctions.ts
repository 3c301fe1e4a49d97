import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { readBody, type ApiSchemas } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { CURRENT_USER_QUERY_KEY } from '../../session/use-current-user.ts';

const SANCTIONS_QUERY_KEY = ['sanctions'];

export function useActiveSanctions(): UseQueryResult<ApiSchemas['ActiveSanctions']> {
  const api = useApi();
  return useQuery({
    queryKey: SANCTIONS_QUERY_KEY,
    queryFn: () => readBody(api.GET('/v1/sanctions/active')),
    // A cached response would describe the previous sanction.
    gcTime: 0,
    meta: { invalidatedBy: ['account_changed'] },
  });
}

export function useAcknowledgeWarning(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (warningId) =>
      api.PUT('/v1/warnings/{warningId}/acknowledgement', { params: { path: { warningId } } }),
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY });
      await queryClient.invalidateQueries({ queryKey: SANCTIONS_QUERY_KEY });
    },
  });
}

export function useSendAppeal(
  banId: string,
  onSent: () => void,
): UseMutationResult<unknown, Error, { text: string }> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.PUT('/v1/bans/{banId}/appeal', { params: { path: { banId } }, body }),
    onSuccess: onSent,
    onSettled: () => queryClient.invalidateQueries({ queryKey: SANCTIONS_QUERY_KEY }),
    meta: { errorMessages: { appeal_exists: "You've already appealed this ban." } },
  });
}
