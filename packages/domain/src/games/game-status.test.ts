import {
  buildAnsweredSession,
  buildCompletedStory,
  buildSession,
  GAME_SETUPS,
  RESPONDER_ID,
  STARTER_ID,
} from '../../test/game-factories.ts';
import { describeGameStatus } from './game-status.ts';
import { applyGameMove } from './game-transitions.ts';
import { buildGameView } from './game-view.ts';

const correctGuessSession = applyGameMove(buildSession(GAME_SETUPS.two_truths), RESPONDER_ID, {
  kind: 'two_truths',
  guessIndex: GAME_SETUPS.two_truths.lieIndex,
});

test.each([
  ['Your turn in Emoji Story', buildAnsweredSession('emoji_story'), STARTER_ID],
  ["Maya's turn in Question Roulette", buildSession(GAME_SETUPS.roulette), STARTER_ID],
  ['You spotted the lie', correctGuessSession, RESPONDER_ID],
  ['Maya missed the lie', buildAnsweredSession('two_truths'), STARTER_ID],
  ['Same pick in This or That', buildAnsweredSession('this_or_that'), STARTER_ID],
  ['Different picks in Would You Rather', buildAnsweredSession('would_you_rather'), STARTER_ID],
  ['You both answered in Question Roulette', buildAnsweredSession('roulette'), STARTER_ID],
  ['Your Emoji Story is complete', buildCompletedStory(), STARTER_ID],
])('describes a session as "%s"', (expectedStatus, session, viewerId) => {
  expect(describeGameStatus(buildGameView(session, viewerId), 'Maya')).toBe(expectedStatus);
});
