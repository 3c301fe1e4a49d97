import {
  buildAnsweredSession,
  buildCompletedStory,
  buildSession,
  buildStoryMove,
  GAME_MOVES,
  GAME_SETUPS,
  RESPONDER_ID,
  STARTER_ID,
} from '../../test/game-factories.ts';
import { NON_PARTICIPANT_ID } from '../../test/match-ids.ts';
import { captureViolationCode } from '../../test/rule-violation.ts';
import type { GameMove } from './game-input.ts';
import { GAME_KINDS } from './game-kinds.ts';
import { gameSessionSchema, type GameSession } from './game-session.ts';
import { applyGameMove } from './game-transitions.ts';

function captureMoveViolation(session: GameSession, userId: string, move: GameMove) {
  return captureViolationCode(() => applyGameMove(session, userId, move));
}

test('stores the text of a bank prompt', () => {
  expect(buildSession(GAME_SETUPS.roulette).prompt).toEqual({
    id: 'roulette_1',
    question: 'What small thing made this week better?',
  });
});

test.each(['unknown', 'rather_1'])('rejects promptId %s for this_or_that', (promptId) => {
  const setup = { ...GAME_SETUPS.this_or_that, promptId };

  expect(captureViolationCode(() => buildSession(setup))).toBe('game_prompt_not_found');
});

test.each(GAME_KINDS.filter((kind) => kind !== 'emoji_story'))(
  "the responder's move ends %s",
  (kind) => {
    expect(buildAnsweredSession(kind).state).toBe('done');
  },
);

test.each(GAME_KINDS)('a %s session survives a JSON round trip', (kind) => {
  const session = buildAnsweredSession(kind);

  expect(gameSessionSchema.parse(JSON.parse(JSON.stringify(session)))).toEqual(session);
});

test.each(GAME_KINDS)('a %s move does not mutate its session argument', (kind) => {
  const session = buildSession(GAME_SETUPS[kind]);

  applyGameMove(session, RESPONDER_ID, GAME_MOVES[kind]);

  expect(session).toEqual(buildSession(GAME_SETUPS[kind]));
});

test.each(GAME_KINDS)('a retried %s move returns the same session', (kind) => {
  const session = buildAnsweredSession(kind);

  expect(applyGameMove(session, RESPONDER_ID, GAME_MOVES[kind])).toBe(session);
});

test.each<GameMove>([
  { kind: 'two_truths', guessIndex: 1 },
  { kind: 'this_or_that', optionIndex: 1 },
  { kind: 'would_you_rather', optionIndex: 0 },
  { kind: 'roulette', answer: 'Changed' },
  buildStoryMove(1),
])('rejects a changed $kind answer', (move) => {
  const session = buildAnsweredSession(move.kind);

  expect(captureMoveViolation(session, RESPONDER_ID, move)).toBe('game_already_answered');
});

test('the starter cannot force the reveal by repeating their answer', () => {
  const session = buildSession(GAME_SETUPS.this_or_that);

  expect(applyGameMove(session, STARTER_ID, { kind: 'this_or_that', optionIndex: 0 })).toBe(
    session,
  );
});

test('rejects a guess by the author of the statements', () => {
  const session = buildSession(GAME_SETUPS.two_truths);

  expect(captureMoveViolation(session, STARTER_ID, GAME_MOVES.two_truths)).toBe('game_out_of_turn');
});

test.each(GAME_KINDS)('rejects a %s move by a non-participant', (kind) => {
  const session = buildSession(GAME_SETUPS[kind]);

  expect(captureMoveViolation(session, NON_PARTICIPANT_ID, GAME_MOVES[kind])).toBe(
    'game_not_participant',
  );
});

test('rejects a move of another kind', () => {
  const session = buildSession(GAME_SETUPS.this_or_that);

  expect(captureMoveViolation(session, RESPONDER_ID, GAME_MOVES.would_you_rather)).toBe(
    'game_kind_mismatch',
  );
});

test('a story is open after three turns', () => {
  const session = buildAnsweredSession('emoji_story');

  expect(applyGameMove(session, STARTER_ID, buildStoryMove(2)).state).toBe('open');
});

test('a story is done after four turns', () => {
  expect(buildCompletedStory().state).toBe('done');
});

test.each([
  ["the partner's turn", 1],
  ['a future turn', 2],
])('rejects a story move for %s', (_description, turnIndex) => {
  const session = buildSession(GAME_SETUPS.emoji_story);

  expect(captureMoveViolation(session, STARTER_ID, buildStoryMove(turnIndex))).toBe(
    'game_out_of_turn',
  );
});

test("a delayed retry does not use the member's next story turn", () => {
  const session = applyGameMove(buildAnsweredSession('emoji_story'), STARTER_ID, buildStoryMove(2));

  expect(applyGameMove(session, RESPONDER_ID, GAME_MOVES.emoji_story)).toBe(session);
});
