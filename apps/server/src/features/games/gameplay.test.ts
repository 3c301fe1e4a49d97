import { randomUUID } from 'node:crypto';
import { GAME_KINDS } from '@overlap/domain';
import { createMatch, createMatchedPair, createMember } from '../../../test/factories.ts';
import { listStoredMessages, sendText } from '../../../test/features/chat.ts';
import {
  buildStoryMove,
  createGame,
  GAME_MOVES,
  GAME_SETUPS,
  sendGameMove,
  sendGameSetup,
} from '../../../test/features/games.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

test.each(GAME_KINDS)('starting %s appends a game message', async (kind) => {
  const { member, matchId } = await createMatchedPair(server);

  const game = await createGame(member, matchId, GAME_SETUPS[kind]);

  expect(game).toMatchObject({ kind, state: 'open', nextPlayer: 'partner' });
  expect(await listStoredMessages(server)).toMatchObject([{ id: game.id, kind: 'game', body: '' }]);
});

test('a move advances the change sequence of the message', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, GAME_SETUPS.roulette);

  await sendGameMove(partner, game, GAME_MOVES.roulette);

  expect(await listStoredMessages(server)).toMatchObject([{ sequence: 1, changeSequence: 2 }]);
});

test('an Emoji Story is done after four alternating turns', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, GAME_SETUPS.emoji_story);
  await sendGameMove(partner, game, buildStoryMove(1, '🇯🇵'));
  await sendGameMove(member, game, buildStoryMove(2, '👋🏽'));

  const response = await sendGameMove(partner, game, buildStoryMove(3, '🎉'));

  expect(response.json()).toMatchObject({
    state: 'done',
    turns: [{ emoji: '🚀' }, { emoji: '🇯🇵' }, { emoji: '👋🏽' }, { emoji: '🎉' }],
  });
});

test('rejects a move out of turn', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, GAME_SETUPS.two_truths);

  const response = await sendGameMove(member, game, GAME_MOVES.two_truths);

  expect([response.statusCode, response.json().code]).toEqual([409, 'game_out_of_turn']);
});

test('an unknown promptId stores no message', async () => {
  const { member, matchId } = await createMatchedPair(server);

  const response = await sendGameSetup(member, matchId, {
    ...GAME_SETUPS.roulette,
    promptId: '\0',
  });

  expect(response.json().code).toBe('game_prompt_not_found');
  expect(await listStoredMessages(server)).toEqual([]);
});

test('concurrent starts with one clientId create one game', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const options = { clientId: randomUUID() };

  const [firstResponse, secondResponse] = await Promise.all([
    sendGameSetup(member, matchId, GAME_SETUPS.roulette, options),
    sendGameSetup(member, matchId, GAME_SETUPS.roulette, options),
  ]);

  expect(secondResponse.json()).toEqual(firstResponse.json());
  expect(await listStoredMessages(server)).toHaveLength(1);
});

test('rejects the clientId of a text message', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const options = { clientId: randomUUID() };
  await sendText(member, matchId, 'Hello', options);

  const response = await sendGameSetup(member, matchId, GAME_SETUPS.roulette, options);

  expect([response.statusCode, response.json().code]).toEqual([409, 'client_id_conflict']);
});

test('a retried move returns the same view and records no change', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, GAME_SETUPS.roulette);
  const firstResponse = await sendGameMove(partner, game, GAME_MOVES.roulette);

  const secondResponse = await sendGameMove(partner, game, GAME_MOVES.roulette);

  expect(secondResponse.json()).toEqual(firstResponse.json());
  expect(await listStoredMessages(server)).toMatchObject([{ changeSequence: 2 }]);
});

test('exactly one of three simultaneous guesses is stored', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, GAME_SETUPS.two_truths);

  const responses = await Promise.all(
    [0, 1, 2].map((guessIndex) => sendGameMove(partner, game, { kind: 'two_truths', guessIndex })),
  );

  const statusCodes = responses.map(({ statusCode }) => statusCode);
  const sessions = await server.database
    .selectFrom('gameSessions')
    .select(['state', 'answers'])
    .execute();
  expect(statusCodes.toSorted((first, second) => first - second)).toEqual([200, 409, 409]);
  expect(sessions).toEqual([
    { state: 'done', answers: { [partner.id]: statusCodes.indexOf(200) } },
  ]);
});

test('of simultaneous moves for one story turn, only that of its author is accepted', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, GAME_SETUPS.emoji_story);

  const responses = await Promise.all([
    sendGameMove(member, game, buildStoryMove(1, '🐙')),
    sendGameMove(partner, game, buildStoryMove(1, '🌕')),
  ]);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([409, 200]);
});

test("prompt usage counts both members' games", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await createGame(member, matchId, GAME_SETUPS.roulette);
  await createGame(partner, matchId, GAME_SETUPS.roulette);
  await createGame(partner, matchId, GAME_SETUPS.this_or_that);
  await createGame(partner, matchId, GAME_SETUPS.two_truths);

  const response = await member.get(`/v1/matches/${matchId}/games/prompt-usage`);

  expect(response.json()).toEqual({ useCounts: { roulette_1: 2, this_or_that_1: 1 } });
});

test('prompt usage excludes other matches', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const otherMatchId = await createMatch(server, member, await createMember(server));
  await createGame(member, otherMatchId, GAME_SETUPS.roulette);

  const response = await member.get(`/v1/matches/${matchId}/games/prompt-usage`);

  expect(response.json()).toEqual({ useCounts: {} });
});
