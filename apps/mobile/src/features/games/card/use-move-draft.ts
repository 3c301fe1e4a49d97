import type { GameView } from '@overlap/domain';
import { z } from 'zod';
import { useDraft, type Draft } from '../../../storage/use-draft.ts';
import { getGameDraftPrefix } from '../game-drafts.ts';

const moveDraftSchema = z.string();

export function useMoveDraft({ matchId, id }: GameView): Draft<string> {
  return useDraft(`${getGameDraftPrefix(matchId)}move/${id}`, moveDraftSchema);
}
