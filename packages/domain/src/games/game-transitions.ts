import { RuleViolationError } from '../rule-violation-error.ts';
import { addStoryTurn } from './emoji-story.ts';
import type { GameErrorCode } from './game-error.ts';
import type { GameMove, GameSetup } from './game-input.ts';
import { getGamePrompt } from './game-prompts.ts';
import { assertParticipant, type GameSession } from './game-session.ts';

/** Creates a session in which the starter has played and the responder has the turn. */
export function startGame(
  ids: Pick<GameSession, 'id' | 'matchId' | 'starterId' | 'responderId'>,
  setup: GameSetup,
): GameSession {
  const baseSession = { ...ids, state: 'open' } as const;
  switch (setup.kind) {
    case 'two_truths':
      return {
        ...baseSession,
        kind: setup.kind,
        prompt: { statements: setup.statements, lieIndex: setup.lieIndex },
        answers: {},
      };
    case 'this_or_that':
    case 'would_you_rather':
      return {
        ...baseSession,
        kind: setup.kind,
        prompt: getGamePrompt(setup.kind, setup.promptId),
        answers: { [ids.starterId]: setup.optionIndex },
      };
    case 'roulette':
      return {
        ...baseSession,
        kind: setup.kind,
        prompt: getGamePrompt(setup.kind, setup.promptId),
        answers: { [ids.starterId]: setup.answer },
      };
    case 'emoji_story':
      return {
        ...baseSession,
        kind: setup.kind,
        prompt: {},
        answers: { [ids.starterId]: [setup.emoji] },
      };
  }
}

/** Returns `session` itself for a retry, so a caller can skip writes and notifications with `===`. */
export function applyGameMove(session: GameSession, userId: string, move: GameMove): GameSession {
  assertParticipant(session, userId);
  if (session.kind === 'two_truths' && move.kind === session.kind) {
    assertResponder(session, userId);
    return recordFinalAnswer(session, userId, move.guessIndex);
  }
  if (
    (session.kind === 'this_or_that' || session.kind === 'would_you_rather') &&
    move.kind === session.kind
  ) {
    return recordFinalAnswer(session, userId, move.optionIndex);
  }
  if (session.kind === 'roulette' && move.kind === session.kind) {
    return recordFinalAnswer(session, userId, move.answer);
  }
  if (session.kind === 'emoji_story' && move.kind === session.kind) {
    return addStoryTurn(session, userId, move.turnIndex, move.emoji);
  }
  throw new RuleViolationError<GameErrorCode>(
    'game_kind_mismatch',
    `move.kind ${move.kind} does not match session.kind ${session.kind}`,
  );
}

function assertResponder(session: GameSession, userId: string): void {
  if (userId !== session.responderId) {
    throw new RuleViolationError<GameErrorCode>('game_out_of_turn', 'userId is not responderId');
  }
}

/** The starter played in the setup, so any new answer is the responder's and ends the game. */
function recordFinalAnswer<Session extends GameSession>(
  session: Session,
  userId: string,
  answer: Session['answers'][string],
): Session {
  const previousAnswer = session.answers[userId];
  if (previousAnswer === answer) {
    return session;
  }
  if (previousAnswer !== undefined) {
    throw new RuleViolationError<GameErrorCode>(
      'game_already_answered',
      `userId already has a different answer in this ${session.kind} session`,
    );
  }
  return { ...session, answers: { ...session.answers, [userId]: answer }, state: 'done' };
}
