import { RuleViolationError } from '../rule-violation-error.ts';
import type { GameErrorCode } from './game-error.ts';
import { EMOJI_STORY_TURN_COUNT } from './game-input.ts';
import type { GameSession } from './game-session.ts';

type EmojiStorySession = Extract<GameSession, { kind: 'emoji_story' }>;

export function getTurnAuthorId(session: EmojiStorySession, turnIndex: number): string {
  return turnIndex % 2 === 0 ? session.starterId : session.responderId;
}

/** Interleaves the two members' turns into story order. */
export function listStoryTurns(session: EmojiStorySession): string[] {
  const starterTurns = session.answers[session.starterId] ?? [];
  const responderTurns = session.answers[session.responderId] ?? [];
  return starterTurns
    .flatMap((starterTurn, roundIndex) => [starterTurn, responderTurns[roundIndex]])
    .filter((turn) => turn !== undefined);
}

export function addStoryTurn(
  session: EmojiStorySession,
  userId: string,
  turnIndex: number,
  emoji: string,
): EmojiStorySession {
  const turns = listStoryTurns(session);
  if (turnIndex > turns.length || getTurnAuthorId(session, turnIndex) !== userId) {
    throw new RuleViolationError<GameErrorCode>(
      'game_out_of_turn',
      `userId cannot play turnIndex ${turnIndex} at turnCount ${turns.length}`,
    );
  }
  if (turns[turnIndex] === emoji) {
    return session;
  }
  if (turnIndex < turns.length) {
    throw new RuleViolationError<GameErrorCode>(
      'game_already_answered',
      `turnIndex ${turnIndex} already has different emoji`,
    );
  }
  const previousTurns = session.answers[userId] ?? [];
  return {
    ...session,
    answers: { ...session.answers, [userId]: [...previousTurns, emoji] },
    state: turnIndex === EMOJI_STORY_TURN_COUNT - 1 ? 'done' : 'open',
  };
}
