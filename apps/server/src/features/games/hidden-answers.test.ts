import type { GameSetup } from '@overlap/domain';
import { createMatchedPair } from '../../../test/factories.ts';
import { getChanges, getMatch } from '../../../test/features/chat.ts';
import { createGame, GAME_MOVES, GAME_SETUPS, sendGameMove } from '../../../test/features/games.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';

const server = await setUpTestServer();

const URL_TIME_OR_UUID_PATTERN = /http[^"]+|\d{4}-\d\d-\d\dT[\d:.]+Z|[\da-f-]{36}/g;

/** Returns every response that mentions an open game to its responder, with random values removed. */
async function recordResponderResponses(setup: GameSetup) {
  const { member, partner, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, setup);
  const bodies = [
    (await partner.get('/v1/matches')).json(),
    (await partner.get(`/v1/matches/${matchId}/messages`)).json(),
    (await partner.get(`/v1/matches/${matchId}/games/prompt-usage`)).json(),
    (await sendGameMove(partner, game, GAME_MOVES.emoji_story)).json(),
    await getMatch(partner, matchId),
    await getChanges(partner, matchId, null),
    await getChanges(partner, matchId, 0),
  ];
  return JSON.stringify(bodies).replace(URL_TIME_OR_UUID_PATTERN, '');
}

test.each([
  ['two_truths', { lieIndex: 2 }],
  ['this_or_that', { optionIndex: 1 }],
  ['would_you_rather', { optionIndex: 1 }],
  ['roulette', { answer: 'A different answer' }],
] as const)(
  'responses to an open %s game do not depend on its hidden value',
  async (kind, hiddenValue) => {
    const firstResponses = await recordResponderResponses(GAME_SETUPS[kind]);
    const secondResponses = await recordResponderResponses({
      ...GAME_SETUPS[kind],
      ...hiddenValue,
    });

    expect(firstResponses).toContain(`"kind":"${kind}"`);
    expect(secondResponses).toBe(firstResponses);
  },
);

test('the signal of a new game holds only the match id', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const partnerSocket = await connectSocket(server.url, partner.token);

  await createGame(member, matchId, GAME_SETUPS.roulette);

  await partnerSocket.waitForMessage('match_changed');
  expect(partnerSocket.messages).toEqual([{ type: 'ready' }, { type: 'match_changed', matchId }]);
});

test.each([
  ['two_truths', { lieIndex: 1 }],
  ['this_or_that', { partnerOptionIndex: 0 }],
  ['would_you_rather', { partnerOptionIndex: 0 }],
  ['roulette', { partnerAnswer: GAME_SETUPS.roulette.answer }],
] as const)(
  'answering %s reveals the hidden value to the responder',
  async (kind, expectedFields) => {
    const { member, partner, matchId } = await createMatchedPair(server);
    const game = await createGame(member, matchId, GAME_SETUPS[kind]);

    const response = await sendGameMove(partner, game, GAME_MOVES[kind]);

    expect(response.json()).toMatchObject({ state: 'done', ...expectedFields });
  },
);

test("the starter's changes hold the responder's answer", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, GAME_SETUPS.roulette);

  await sendGameMove(partner, game, GAME_MOVES.roulette);

  const { changes } = await getChanges(member, matchId, 1);
  expect(changes[0].messages).toMatchObject([
    { game: { partnerAnswer: GAME_MOVES.roulette.answer } },
  ]);
});
