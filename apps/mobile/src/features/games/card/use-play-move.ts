import type { GameMove, GameView } from '@overlap/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readBody } from '../../../api/api-client.ts';
import { useApi } from '../../../api/api-context.ts';
import { useServices } from '../../../platform/services.ts';
import { useSynchronizeChat } from '../../chat/use-synchronize-chat.ts';
import { useScreenedRequest } from '../../screening/use-screened-request.ts';
import { GAME_ERROR_MESSAGES } from '../error-messages.ts';
import { useMoveDraft } from './use-move-draft.ts';

/** Stays pending until the chat has loaded the changed card. */
export function usePlayMove(
  game: GameView,
): UseMutationResult<GameView | undefined, Error, GameMove> {
  const api = useApi();
  const { device } = useServices();
  const sendScreenedRequest = useScreenedRequest();
  const synchronizeChat = useSynchronizeChat();
  const { discardDraft } = useMoveDraft(game);
  const { matchId, id: gameId } = game;

  return useMutation({
    mutationFn: (move) =>
      sendScreenedRequest((isWarningConfirmed) =>
        readBody(
          api.POST('/v1/matches/{matchId}/games/{gameId}/moves', {
            params: { path: { matchId, gameId } },
            body: { move, isWarningConfirmed },
          }),
        ),
      ),
    async onSuccess(changedGame) {
      if (changedGame) {
        discardDraft();
        await synchronizeChat(matchId);
        device.playHaptic(changedGame.state === 'done' ? 'success' : 'impact');
      }
    },
    onError: () => void synchronizeChat(matchId),
    meta: { errorMessages: GAME_ERROR_MESSAGES },
  });
}
