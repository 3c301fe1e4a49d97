import {
  createMatch,
  createMatchedPair,
  createMember,
  queryAsMember,
} from '../../../test/factories.ts';
import {
  createGame,
  GAME_MOVES,
  GAME_SETUPS,
  sendGameMove,
  sendGameSetup,
} from '../../../test/features/games.ts';
import type { HttpClient } from '../../../test/http-client.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

async function listRouteStatusCodes(client: HttpClient, game: { id: string; matchId: string }) {
  const responses = [
    await sendGameSetup(client, game.matchId, GAME_SETUPS.roulette),
    await sendGameMove(client, game, GAME_MOVES.roulette),
    await client.get(`/v1/matches/${game.matchId}/games/prompt-usage`),
  ];
  return responses.map(({ statusCode }) => statusCode);
}

test('every game route answers 404 to a member outside the match', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, GAME_SETUPS.roulette);

  expect(await listRouteStatusCodes(await createMember(server), game)).toEqual([404, 404, 404]);
});

test('every game route answers 404 after the match ends', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, GAME_SETUPS.roulette);

  await member.delete(`/v1/matches/${matchId}`);

  expect(await listRouteStatusCodes(partner, game)).toEqual([404, 404, 404]);
});

test('a game is not found under the id of another match', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const { id } = await createGame(member, matchId, GAME_SETUPS.roulette);
  const otherMatchId = await createMatch(server, partner, await createMember(server));

  const response = await sendGameMove(partner, { id, matchId: otherMatchId }, GAME_MOVES.roulette);

  expect(response.statusCode).toBe(404);
});

test('a direct query as a member outside the match returns no session', async () => {
  const { member, matchId } = await createMatchedPair(server);
  await createGame(member, matchId, GAME_SETUPS.roulette);
  const unrelatedMember = await createMember(server);

  expect(await queryAsMember(server, unrelatedMember, 'select * from game_sessions')).toEqual([]);
});
