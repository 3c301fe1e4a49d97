import type { GameKind } from '@overlap/domain';
import { z } from 'zod';
import { useRequestDraft, type RequestDraft } from '../../../ui/use-request-draft.ts';
import { getGameDraftPrefix } from '../game-drafts.ts';

/** The inputs of every game. `gameSetupSchema` selects those of one kind. */
const setupValuesSchema = z.object({
  statements: z.array(z.string()),
  lieIndex: z.int().nullable(),
  promptId: z.string(),
  optionIndex: z.int().nullable(),
  answer: z.string(),
  emoji: z.string(),
});
export type SetupValues = z.infer<typeof setupValuesSchema>;

export const EMPTY_SETUP_VALUES: SetupValues = {
  statements: ['', '', ''],
  lieIndex: null,
  promptId: '',
  optionIndex: null,
  answer: '',
  emoji: '',
};

export function hasTypedText({ statements, answer, emoji }: SetupValues): boolean {
  return [...statements, answer, emoji].some((text) => text !== '');
}

export function useSetupDraft(matchId: string, kind: GameKind): RequestDraft<SetupValues> {
  return useRequestDraft(`${getGameDraftPrefix(matchId)}setup/${kind}`, setupValuesSchema);
}
