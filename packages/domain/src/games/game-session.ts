import { z } from 'zod';
import { RuleViolationError } from '../rule-violation-error.ts';
import type { GameErrorCode } from './game-error.ts';
import { CHOICE_GAME_KINDS } from './game-kinds.ts';

export const gameStateSchema = z.enum(['open', 'done']);

export const choicePromptSchema = z.object({ id: z.string(), options: z.array(z.string()) });
export type ChoicePrompt = z.infer<typeof choicePromptSchema>;

export const roulettePromptSchema = z.object({ id: z.string(), question: z.string() });
export type RoulettePrompt = z.infer<typeof roulettePromptSchema>;

const baseSessionSchema = z.object({
  id: z.uuid(),
  matchId: z.uuid(),
  starterId: z.uuid(),
  responderId: z.uuid(),
  state: gameStateSchema,
});

/**
 * The stored session. It holds hidden values, so responses use `GameView`.
 * `prompt` copies a bank prompt's text, so that it survives bank edits. `answers` is keyed by user id.
 */
export const gameSessionSchema = z.discriminatedUnion('kind', [
  baseSessionSchema.extend({
    kind: z.literal('two_truths'),
    prompt: z.object({ statements: z.array(z.string()), lieIndex: z.int() }),
    answers: z.record(z.string(), z.int()),
  }),
  baseSessionSchema.extend({
    kind: z.enum(CHOICE_GAME_KINDS),
    prompt: choicePromptSchema,
    answers: z.record(z.string(), z.int()),
  }),
  baseSessionSchema.extend({
    kind: z.literal('roulette'),
    prompt: roulettePromptSchema,
    answers: z.record(z.string(), z.string()),
  }),
  baseSessionSchema.extend({
    kind: z.literal('emoji_story'),
    prompt: z.object({}),
    answers: z.record(z.string(), z.array(z.string())),
  }),
]);
export type GameSession = z.infer<typeof gameSessionSchema>;

export function assertParticipant(session: GameSession, userId: string): void {
  if (userId !== session.starterId && userId !== session.responderId) {
    throw new RuleViolationError<GameErrorCode>(
      'game_not_participant',
      'userId is neither starterId nor responderId',
    );
  }
}
