import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../api/api-context.ts';
import { useServices } from '../../platform/services.ts';
import { useChatClient } from '../chat/chat-context.ts';

/** Asks first, and resolves to whether the match was ended. */
export function useUnmatch(): UseMutationResult<boolean, Error, { matchId: string; name: string }> {
  const api = useApi();
  const chatClient = useChatClient();
  const { dialogs } = useServices();
  return useMutation({
    async mutationFn({ matchId, name }) {
      const isConfirmed = await dialogs.requestConfirmation({
        title: `Unmatch ${name}?`,
        message:
          "Your chat and planned dates end for you both, and you can't undo this. Your journal notes stay.",
        confirmLabel: 'Unmatch',
        isDestructive: true,
      });
      if (isConfirmed) {
        await api.DELETE('/v1/matches/{matchId}', { params: { path: { matchId } } });
        chatClient.removeMatch(matchId);
      }
      return isConfirmed;
    },
  });
}
