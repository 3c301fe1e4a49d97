import { RuleViolationError } from '../rule-violation-error.ts';
import { ROULETTE_PROMPTS } from './banks/roulette.ts';
import { THIS_OR_THAT_PROMPTS } from './banks/this-or-that.ts';
import { WOULD_YOU_RATHER_PROMPTS } from './banks/would-you-rather.ts';
import type { GameErrorCode } from './game-error.ts';
import type { ChoicePrompt, RoulettePrompt } from './game-session.ts';

interface PromptByKind {
  this_or_that: ChoicePrompt;
  would_you_rather: ChoicePrompt;
  roulette: RoulettePrompt;
}
export type BankGameKind = keyof PromptByKind;

/** Stored sessions and installed apps refer to prompts by id: never rename or reuse one. */
export const GAME_PROMPT_BANKS: { [Kind in BankGameKind]: readonly PromptByKind[Kind][] } = {
  this_or_that: THIS_OR_THAT_PROMPTS,
  would_you_rather: WOULD_YOU_RATHER_PROMPTS,
  roulette: ROULETTE_PROMPTS,
};

export function getGamePrompt<Kind extends BankGameKind>(
  kind: Kind,
  promptId: string,
): PromptByKind[Kind] {
  const prompt = GAME_PROMPT_BANKS[kind].find(({ id }) => id === promptId);
  if (prompt === undefined) {
    throw new RuleViolationError<GameErrorCode>(
      'game_prompt_not_found',
      `promptId is not in the bank of kind ${kind}`,
    );
  }
  return prompt;
}

/**
 * Draws one of the least-used prompts, so that each cycle uses the whole bank without a repeat.
 *
 * @param usedPromptIds One id for each session in the match, in any order, including duplicates.
 * @param getRandomInteger Returns an integer from 0 to `exclusiveMax - 1`.
 */
export function drawGamePrompt<Kind extends BankGameKind>(
  kind: Kind,
  usedPromptIds: readonly string[],
  getRandomInteger: (exclusiveMax: number) => number,
): PromptByKind[Kind] {
  const useCountById = new Map<string, number>();
  const getUseCount = (promptId: string): number => useCountById.get(promptId) ?? 0;
  for (const promptId of usedPromptIds) {
    useCountById.set(promptId, getUseCount(promptId) + 1);
  }

  const bank = GAME_PROMPT_BANKS[kind];
  const minUseCount = Math.min(...bank.map(({ id }) => getUseCount(id)));
  const candidates = bank.filter(({ id }) => getUseCount(id) === minUseCount);
  const candidateIndex = getRandomInteger(candidates.length);
  const prompt = candidates[candidateIndex];
  if (prompt === undefined) {
    throw new RangeError(
      `getRandomInteger returned ${candidateIndex} for exclusiveMax ${candidates.length}`,
    );
  }
  return prompt;
}
