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

/** The count of a match's sessions by prompt id. An unused prompt has no entry. */
export type PromptUseCounts = Record<string, number>;

/** Sessions, drafts and installed apps refer to prompts by id: never remove, rename or reuse one. */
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
 * @param getRandomInteger Returns an integer from 0 to `exclusiveMax - 1`.
 */
export function drawGamePrompt<Kind extends BankGameKind>(
  kind: Kind,
  useCounts: PromptUseCounts,
  getRandomInteger: (exclusiveMax: number) => number,
): PromptByKind[Kind] {
  const getUseCount = (promptId: string): number => useCounts[promptId] ?? 0;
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
