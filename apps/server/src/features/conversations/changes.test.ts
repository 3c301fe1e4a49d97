import { randomUUID } from 'node:crypto';
import { MAX_CHANGE_CURSOR_COUNT } from '@overlap/domain';
import { createMatch, createMatchedPair, createMember } from '../../../test/factories.ts';
import { getChanges, insertHistory, sendText } from '../../../test/features/chat.ts';
import { createGame, GAME_MOVES, GAME_SETUPS, sendGameMove } from '../../../test/features/games.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { MAX_CHANGED_MESSAGE_COUNT } from './changes.ts';

const server = await setUpTestServer();

test('a current cursor yields no change', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await sendText(partner, matchId, 'Hello');

  expect(await getChanges(member, matchId, 1)).toEqual({
    changes: [],
    endedMatchIds: [],
    unreadCount: 1,
  });
});

test('a delta holds only the messages after the cursor', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await insertHistory(server, matchId, partner, 3);

  expect((await getChanges(member, matchId, 1)).changes).toMatchObject([
    {
      type: 'delta',
      match: { lastSequence: 3 },
      messages: [{ body: 'Message 3' }, { body: 'Message 2' }],
    },
  ]);
});

test('a delta holds an older card that changed after the cursor', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const game = await createGame(member, matchId, GAME_SETUPS.two_truths);
  await sendText(member, matchId, 'Your guess?');
  await sendGameMove(partner, game, GAME_MOVES.two_truths);

  const { changes } = await getChanges(member, matchId, 2);

  expect(changes[0].messages).toMatchObject([{ sequence: 1, game: { state: 'done' } }]);
});

test('a delta of the largest size is complete', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await insertHistory(server, matchId, partner, MAX_CHANGED_MESSAGE_COUNT);

  const [change] = (await getChanges(member, matchId, 0)).changes;

  expect([change.type, change.messages.length]).toEqual(['delta', MAX_CHANGED_MESSAGE_COUNT]);
});

test.each([
  ['is null', null],
  ['is far behind', 1],
  ['is ahead of the match', 5000],
])('a cursor that %s yields a snapshot of the latest messages', async (_description, sequence) => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await insertHistory(server, matchId, partner, 200);

  const [change] = (await getChanges(member, matchId, sequence)).changes;

  expect(change).toMatchObject({ type: 'snapshot', hasOlderMessages: true });
  expect(change.messages).toHaveLength(MAX_CHANGED_MESSAGE_COUNT);
  expect(change.messages[0].body).toBe('Message 200');
});

test('each match in a request follows its own cursor', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const otherMatchId = await createMatch(server, member, await createMember(server));
  await insertHistory(server, matchId, partner, 2);
  await insertHistory(server, otherMatchId, member, 5);
  const cursors = [
    { matchId, sequence: 1 },
    { matchId: otherMatchId, sequence: 4 },
  ];

  const { changes } = (await member.post('/v1/matches/changes', { cursors })).json();

  expect(new Set(changes.map(({ messages }: { messages: unknown }) => messages))).toEqual(
    new Set([
      [expect.objectContaining({ matchId, sequence: 2 })],
      [expect.objectContaining({ matchId: otherMatchId, sequence: 5 })],
    ]),
  );
});

test("an ended match, an unknown id and another pair's match are all reported as ended", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await partner.delete(`/v1/matches/${matchId}`);
  const matchIds = [matchId, randomUUID(), (await createMatchedPair(server)).matchId];

  const response = await member.post('/v1/matches/changes', {
    cursors: matchIds.map((id) => ({ matchId: id, sequence: null })),
  });

  expect(response.json()).toEqual({ changes: [], endedMatchIds: matchIds, unreadCount: 0 });
});

test('rejects too many cursors', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const cursors = Array.from({ length: MAX_CHANGE_CURSOR_COUNT + 1 }, () => ({
    matchId,
    sequence: 0,
  }));

  expect((await member.post('/v1/matches/changes', { cursors })).statusCode).toBe(400);
});
