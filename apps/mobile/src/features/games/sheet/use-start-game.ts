import type { GameKind, GameSetup, GameView } from '@overlap/domain';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { readBody } from '../../../api/api-client.ts';
import { useApi } from '../../../api/api-context.ts';
import { useServices } from '../../../platform/services.ts';
import { useSynchronizeChat } from '../../chat/use-synchronize-chat.ts';
import { useScreenedRequest } from '../../screening/use-screened-request.ts';
import { GAME_ERROR_MESSAGES } from '../error-messages.ts';
import { useSetupDraft } from './setup-draft.ts';

/** Resolves to undefined if the member chooses to edit flagged text. */
export function useStartGame(
  matchId: string,
  kind: GameKind,
): UseMutationResult<GameView | undefined, Error, GameSetup> {
  const api = useApi();
  const { random } = useServices();
  const sendScreenedRequest = useScreenedRequest();
  const synchronizeChat = useSynchronizeChat();
  const { discardDraft } = useSetupDraft(matchId, kind);
  const lastAttempt = useRef<{ setupJson: string; clientId: string }>(undefined);

  // After a lost response, a new id would duplicate the game and a reused one would ignore edits.
  function getClientId(setup: GameSetup): string {
    const setupJson = JSON.stringify(setup);
    if (lastAttempt.current?.setupJson !== setupJson) {
      lastAttempt.current = { setupJson, clientId: random.createUuid() };
    }
    return lastAttempt.current.clientId;
  }

  return useMutation({
    mutationFn: (setup) =>
      sendScreenedRequest((isWarningConfirmed) =>
        readBody(
          api.POST('/v1/matches/{matchId}/games', {
            params: { path: { matchId } },
            body: { clientId: getClientId(setup), setup, isWarningConfirmed },
          }),
        ),
      ),
    onSuccess(game) {
      if (game) {
        discardDraft();
        void synchronizeChat(matchId);
      }
    },
    meta: { errorMessages: GAME_ERROR_MESSAGES },
  });
}
