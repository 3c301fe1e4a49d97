import { z } from 'zod';
import { hasDistinctItems } from '../arrays.ts';
import { createTextSchema } from '../text/user-text.ts';
import { countEmoji, hasOnlyEmojiAndSpaces } from './emoji.ts';
import { CHOICE_GAME_KINDS } from './game-kinds.ts';

export const TWO_TRUTHS_STATEMENT_COUNT = 3;
export const MAX_TWO_TRUTHS_STATEMENT_LENGTH = 140;
export const MAX_ROULETTE_ANSWER_LENGTH = 500;
export const MAX_EMOJI_PER_TURN = 5;
export const EMOJI_STORY_TURN_COUNT = 4;

// One emoji has up to 10 code points.
const MAX_EMOJI_TURN_LENGTH = 100;

function hasDistinctStatements(statements: string[]): boolean {
  // Empty statements have their own message and would otherwise also be reported as duplicates.
  const keys = statements.filter((text) => text !== '').map((text) => text.toLowerCase());
  return hasDistinctItems(keys);
}

const statementsSchema = z
  .array(
    createTextSchema({
      maxLength: MAX_TWO_TRUTHS_STATEMENT_LENGTH,
      requiredMessage: 'Write something about yourself.',
    }),
  )
  .length(TWO_TRUTHS_STATEMENT_COUNT, 'Write two truths and one lie.')
  .refine(hasDistinctStatements, 'Make all three different.');

const statementIndexSchema = z
  .int('Pick which one is the lie.')
  .min(0)
  .max(TWO_TRUTHS_STATEMENT_COUNT - 1);

export const emojiTurnSchema = createTextSchema({
  maxLength: MAX_EMOJI_TURN_LENGTH,
  requiredMessage: 'Add at least one emoji.',
})
  .refine(hasOnlyEmojiAndSpaces, 'Use only emoji, with no letters, numbers or punctuation.')
  .refine(
    (text) => countEmoji(text) <= MAX_EMOJI_PER_TURN,
    `Use up to ${MAX_EMOJI_PER_TURN} emoji.`,
  );

const choiceMoveSchema = z.object({
  kind: z.enum(CHOICE_GAME_KINDS),
  optionIndex: z.int('Pick one of the two.').min(0).max(1),
});

export const rouletteAnswerSchema = createTextSchema({
  maxLength: MAX_ROULETTE_ANSWER_LENGTH,
  requiredMessage: 'Write your answer.',
  isMultiline: true,
});

const rouletteMoveSchema = z.object({ kind: z.literal('roulette'), answer: rouletteAnswerSchema });

const promptIdSchema = z.string().min(1).max(64);

/** The starter's inputs, including their own answer or opening turn. */
export const gameSetupSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('two_truths'),
    statements: statementsSchema,
    lieIndex: statementIndexSchema,
  }),
  choiceMoveSchema.extend({ promptId: promptIdSchema }),
  rouletteMoveSchema.extend({ promptId: promptIdSchema }),
  z.object({ kind: z.literal('emoji_story'), emoji: emojiTurnSchema }),
]);
export type GameSetup = z.infer<typeof gameSetupSchema>;

export const gameMoveSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('two_truths'), guessIndex: statementIndexSchema }),
  choiceMoveSchema,
  rouletteMoveSchema,
  z.object({
    kind: z.literal('emoji_story'),
    /** Distinguishes a delayed retry from the same emoji in the member's next turn. */
    turnIndex: z
      .int()
      .min(0)
      .max(EMOJI_STORY_TURN_COUNT - 1),
    emoji: emojiTurnSchema,
  }),
]);
export type GameMove = z.infer<typeof gameMoveSchema>;

/** Lists the text that a member typed, for screening. */
export function listGameTexts(setupOrMove: GameSetup | GameMove): string[] {
  switch (setupOrMove.kind) {
    case 'two_truths':
      return 'statements' in setupOrMove ? setupOrMove.statements : [];
    case 'this_or_that':
    case 'would_you_rather':
      return [];
    case 'roulette':
      return [setupOrMove.answer];
    case 'emoji_story':
      return [setupOrMove.emoji];
  }
}
