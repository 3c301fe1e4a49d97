import { applyGameMove, startGame, type GameKind, type GameSetup } from '../src/index.ts';
import { FIRST_USER_ID, MATCH_ID, SECOND_USER_ID } from './match-ids.ts';

export const SESSION_ID = '00000000-0000-4000-8000-000000000020';
export const STARTER_ID = FIRST_USER_ID;
export const RESPONDER_ID = SECOND_USER_ID;

export const GAME_SETUPS = {
  two_truths: { kind: 'two_truths', statements: ['I sail', 'I juggle', 'I bake'], lieIndex: 1 },
  this_or_that: { kind: 'this_or_that', promptId: 'this_or_that_1', optionIndex: 0 },
  would_you_rather: { kind: 'would_you_rather', promptId: 'rather_1', optionIndex: 0 },
  roulette: { kind: 'roulette', promptId: 'roulette_1', answer: 'A long lunch' },
  emoji_story: { kind: 'emoji_story', emoji: '🚀' },
} satisfies Record<GameKind, GameSetup>;

/** The responder's first move in each game. */
export const GAME_MOVES = {
  two_truths: { kind: 'two_truths', guessIndex: 0 },
  this_or_that: { kind: 'this_or_that', optionIndex: 0 },
  would_you_rather: { kind: 'would_you_rather', optionIndex: 1 },
  roulette: { kind: 'roulette', answer: 'Fresh bread' },
  emoji_story: { kind: 'emoji_story', turnIndex: 1, emoji: '🌕' },
} as const;

export function buildSession(setup: GameSetup) {
  return startGame(
    { id: SESSION_ID, matchId: MATCH_ID, starterId: STARTER_ID, responderId: RESPONDER_ID },
    setup,
  );
}

export function buildAnsweredSession(kind: GameKind) {
  return applyGameMove(buildSession(GAME_SETUPS[kind]), RESPONDER_ID, GAME_MOVES[kind]);
}

export function buildStoryMove(turnIndex: number, emoji = '👽') {
  return { kind: 'emoji_story', turnIndex, emoji } as const;
}

export function buildCompletedStory() {
  const session = applyGameMove(buildAnsweredSession('emoji_story'), STARTER_ID, buildStoryMove(2));
  return applyGameMove(session, RESPONDER_ID, buildStoryMove(3, '🎉'));
}
