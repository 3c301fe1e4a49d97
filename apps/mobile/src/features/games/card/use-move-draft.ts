import type { GameView } from '@overlap/domain';
import { z } from 'zod';
import { useDraft, type Draft } from '../../../storage/use-draft.ts';

const moveDraftSchema = z.string();

export function useMoveDraft({ matchId, id }: GameView): Draft<string> {
  return useDraft(`game-move/${matchId}/${id}`, moveDraftSchema);
}
