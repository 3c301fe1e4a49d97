import { z } from 'zod';
import { getTurnAuthorId, listStoryTurns } from './emoji-story.ts';
import { CHOICE_GAME_KINDS } from './game-kinds.ts';
import {
  assertParticipant,
  choicePromptSchema,
  gameStateSchema,
  roulettePromptSchema,
  type GameSession,
} from './game-session.ts';

const playerRoleSchema = z.enum(['viewer', 'partner']);
type PlayerRole = z.infer<typeof playerRoleSchema>;

const baseViewSchema = z.object({
  id: z.uuid(),
  matchId: z.uuid(),
  state: gameStateSchema,
  isStarter: z.boolean(),
  /** Whose turn it is, or null when the game is done. */
  nextPlayer: playerRoleSchema.nullable(),
});

/** An index or answer is null while it is missing or withheld. */
export const gameViewSchema = z
  .discriminatedUnion('kind', [
    baseViewSchema.extend({
      kind: z.literal('two_truths'),
      statements: z.array(z.string()),
      lieIndex: z.int().nullable(),
      guessIndex: z.int().nullable(),
    }),
    baseViewSchema.extend({
      kind: z.enum(CHOICE_GAME_KINDS),
      prompt: choicePromptSchema,
      viewerOptionIndex: z.int().nullable(),
      partnerOptionIndex: z.int().nullable(),
    }),
    baseViewSchema.extend({
      kind: z.literal('roulette'),
      prompt: roulettePromptSchema,
      viewerAnswer: z.string().nullable(),
      partnerAnswer: z.string().nullable(),
    }),
    baseViewSchema.extend({
      kind: z.literal('emoji_story'),
      /** The next move's `turnIndex` is `turns.length`. */
      turns: z.array(z.object({ author: playerRoleSchema, emoji: z.string() })),
    }),
  ])
  .meta({ id: 'GameView' });
export type GameView = z.infer<typeof gameViewSchema>;

/** Builds what `viewerId` may know of `session`. */
export function buildGameView(session: GameSession, viewerId: string): GameView {
  assertParticipant(session, viewerId);
  const isStarter = viewerId === session.starterId;
  const partnerId = isStarter ? session.responderId : session.starterId;
  const isDone = session.state === 'done';
  const baseView = {
    id: session.id,
    matchId: session.matchId,
    state: session.state,
    isStarter,
    nextPlayer: isDone ? null : getPlayerRole(getNextPlayerId(session), viewerId),
  };
  switch (session.kind) {
    case 'two_truths':
      return {
        ...baseView,
        kind: session.kind,
        statements: session.prompt.statements,
        lieIndex: isStarter || isDone ? session.prompt.lieIndex : null,
        guessIndex: session.answers[session.responderId] ?? null,
      };
    case 'this_or_that':
    case 'would_you_rather':
      return {
        ...baseView,
        kind: session.kind,
        prompt: session.prompt,
        viewerOptionIndex: session.answers[viewerId] ?? null,
        partnerOptionIndex: isDone ? (session.answers[partnerId] ?? null) : null,
      };
    case 'roulette':
      return {
        ...baseView,
        kind: session.kind,
        prompt: session.prompt,
        viewerAnswer: session.answers[viewerId] ?? null,
        partnerAnswer: isDone ? (session.answers[partnerId] ?? null) : null,
      };
    case 'emoji_story':
      return {
        ...baseView,
        kind: session.kind,
        turns: listStoryTurns(session).map((emoji, turnIndex) => ({
          author: getPlayerRole(getTurnAuthorId(session, turnIndex), viewerId),
          emoji,
        })),
      };
  }
}

function getNextPlayerId(session: GameSession): string {
  return session.kind === 'emoji_story'
    ? getTurnAuthorId(session, listStoryTurns(session).length)
    : session.responderId;
}

function getPlayerRole(playerId: string, viewerId: string): PlayerRole {
  return playerId === viewerId ? 'viewer' : 'partner';
}
