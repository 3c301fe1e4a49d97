import type { GameSetup, GameView } from '@overlap/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readBody } from '../../../api/api-client.ts';
import { useApi } from '../../../api/api-context.ts';
import type { RequestDraft } from '../../../ui/use-request-draft.ts';
import { useSynchronizeChat } from '../../chat/use-synchronize-chat.ts';
import { useScreenedRequest } from '../../screening/use-screened-request.ts';
import { GAME_ERROR_MESSAGES } from '../error-messages.ts';
import type { SetupValues } from './setup-draft.ts';

/** Resolves to undefined if the member chooses to edit flagged text. */
export function useStartGame(
  matchId: string,
  draft: RequestDraft<SetupValues>,
): UseMutationResult<GameView | undefined, Error, GameSetup> {
  const api = useApi();
  const sendScreenedRequest = useScreenedRequest();
  const synchronizeChat = useSynchronizeChat();
  return useMutation({
    mutationFn: (setup) =>
      sendScreenedRequest((isWarningConfirmed) =>
        readBody(
          api.POST('/v1/matches/{matchId}/games', {
            params: { path: { matchId } },
            body: { clientId: draft.getClientId(), setup, isWarningConfirmed },
          }),
        ),
      ),
    onSuccess(game) {
      if (game) {
        draft.discardDraft();
        void synchronizeChat(matchId);
      }
    },
    meta: { errorMessages: GAME_ERROR_MESSAGES },
  });
}
