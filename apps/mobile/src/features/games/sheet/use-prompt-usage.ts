import type { PromptUseCounts } from '@overlap/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { readBody } from '../../../api/api-client.ts';
import { useApi } from '../../../api/api-context.ts';

export function usePromptUsage(matchId: string): UseQueryResult<{ useCounts: PromptUseCounts }> {
  const api = useApi();
  return useQuery({
    queryKey: ['prompt-usage', matchId],
    queryFn: () =>
      readBody(
        api.GET('/v1/matches/{matchId}/games/prompt-usage', { params: { path: { matchId } } }),
      ),
    // A draw from cached counts could repeat the latest game's prompt.
    gcTime: 0,
  });
}
