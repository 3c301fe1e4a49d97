import { MINUTE_MS } from '@overlap/domain';
import {
  createMatch,
  createMatchedPair,
  createMember,
  type TestMember,
} from '../../../test/factories.ts';
import { getMatch, insertHistory, sendText } from '../../../test/features/chat.ts';
import { createProposedDate } from '../../../test/features/date-plans.ts';
import { createGame, GAME_MOVES, GAME_SETUPS, sendGameMove } from '../../../test/features/games.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

async function listAllItems(member: TestMember, path: string) {
  let page = (await member.get(`${path}?limit=100`)).json();
  const items = [...page.items];
  while (page.nextCursor) {
    page = (await member.get(`${path}?limit=100&cursor=${page.nextCursor}`)).json();
    items.push(...page.items);
  }
  return items;
}

test('a listed match has its partner, score, last message and unread count', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await sendText(partner, matchId, 'Hello');

  expect((await member.get('/v1/matches')).json().items).toMatchObject([
    {
      id: matchId,
      partner: { id: partner.id, name: 'Ben' },
      totalScore: 84,
      lastMessage: { body: 'Hello' },
      unreadCount: 1,
    },
  ]);
});

test('the match with the latest activity is listed first', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const newerMatchId = await createMatch(server, member, await createMember(server));
  server.clock.advanceTime(MINUTE_MS);

  await sendText(partner, matchId, 'Hello');

  const { items } = (await member.get('/v1/matches')).json();
  expect(items).toMatchObject([{ id: matchId }, { id: newerMatchId }]);
});

test('an ended match is neither listed nor readable', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);

  await partner.delete(`/v1/matches/${matchId}`);

  expect((await member.get('/v1/matches')).json().items).toEqual([]);
  expect((await member.get(`/v1/matches/${matchId}`)).statusCode).toBe(404);
});

test('a move makes an older game the last message', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, GAME_SETUPS.two_truths);
  await sendText(member, matchId, 'Your guess?');

  await sendGameMove(partner, game, GAME_MOVES.two_truths);

  expect((await getMatch(member, matchId)).lastMessage.game.state).toBe('done');
});

test('the total unread count covers only active matches', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const formerPartner = await createMember(server);
  const formerMatchId = await createMatch(server, member, formerPartner);
  await sendText(partner, matchId, 'First');
  await sendText(partner, matchId, 'Second');
  await sendText(formerPartner, formerMatchId, 'Third');

  await formerPartner.delete(`/v1/matches/${formerMatchId}`);

  expect((await member.get('/v1/matches/unread-count')).json()).toEqual({ unreadCount: 2 });
});

test('the history withholds the lie of an open game from the partner', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await createGame(member, matchId, GAME_SETUPS.two_truths);

  const { items } = (await partner.get(`/v1/matches/${matchId}/messages`)).json();

  expect(items).toMatchObject([{ kind: 'game', game: { kind: 'two_truths', lieIndex: null } }]);
});

test("the history embeds a date plan in the reader's view", async () => {
  const { partner, matchId, datePlan } = await createProposedDate(server);

  const { items } = (await partner.get(`/v1/matches/${matchId}/messages`)).json();

  expect(items).toMatchObject([{ kind: 'date', datePlan: { ...datePlan, isProposer: false } }]);
});

test('a member outside the match cannot read its history', async () => {
  const { matchId } = await createMatchedPair(server);
  const unrelatedMember = await createMember(server);

  expect((await unrelatedMember.get(`/v1/matches/${matchId}/messages`)).statusCode).toBe(404);
});

test('each of 500 matches is reachable once', async () => {
  const member = await createMember(server);
  const matchIds = await Promise.all(
    Array.from({ length: 500 }, async () =>
      createMatch(server, member, await createMember(server, { onboardingStep: 1 })),
    ),
  );

  const matches = await listAllItems(member, '/v1/matches');

  expect(matches.map(({ id }): string => id).toSorted()).toEqual(matchIds.toSorted());
});

test('each of 20,000 messages is reachable once, in order', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await insertHistory(server, matchId, partner, 20_000);

  const messages = await listAllItems(member, `/v1/matches/${matchId}/messages`);

  const expectedSequences = Array.from({ length: 20_000 }, (_, index) => 20_000 - index);
  expect(messages.map(({ sequence }) => sequence)).toEqual(expectedSequences);
});
