import { randomUUID } from 'node:crypto';
import { createMatchedPair, createMember, queryAsMember } from '../../../test/factories.ts';
import { deleteUserRow } from '../../../test/features/accounts.ts';
import { sendText } from '../../../test/features/chat.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';

const server = await setUpTestServer();

test.each(['member', 'partner'] as const)('a block hides the history from the %s', async (role) => {
  const pair = await createMatchedPair(server);
  await sendText(pair.partner, pair.matchId, 'Hello');

  await pair.member.post('/v1/blocks', { userId: pair.partner.id });

  expect((await pair[role].get(`/v1/matches/${pair.matchId}/messages`)).statusCode).toBe(404);
  expect(await queryAsMember(server, pair[role], 'select * from messages')).toEqual([]);
});

test("a block signals the match's end to the blocked member", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const socket = await connectSocket(server.url, partner.token);

  await member.post('/v1/blocks', { userId: partner.id });

  expect(await socket.waitForMessage('match_ended')).toEqual({ type: 'match_ended', matchId });
});

test('an id without an account is blocked and listed like any other', async () => {
  const member = await createMember(server);
  const userId = randomUUID();

  const response = await member.post('/v1/blocks', { userId });

  expect(response.statusCode).toBe(204);
  expect((await member.get('/v1/blocks')).json().items).toMatchObject([{ userId, name: '' }]);
});

test("the blocked list holds nothing from the blocked member's profile", async () => {
  const member = await createMember(server);
  const { id: userId } = await createMember(server, { name: 'Secret', isIncognito: true });

  await member.post('/v1/blocks', { userId, name: 'Supplied' });

  expect((await member.get('/v1/blocks')).json().items).toEqual([
    { userId, name: 'Supplied', createdAt: expect.any(String) },
  ]);
});

test('the blocked member does not see the block', async () => {
  const { member, partner } = await createMatchedPair(server);

  await member.post('/v1/blocks', { userId: partner.id });

  expect((await partner.get('/v1/blocks')).json().items).toEqual([]);
});

test('a retried block succeeds', async () => {
  const { member, partner } = await createMatchedPair(server);
  await member.post('/v1/blocks', { userId: partner.id });

  expect((await member.post('/v1/blocks', { userId: partner.id })).statusCode).toBe(204);
});

test("rejects the member's own id, in any case", async () => {
  const member = await createMember(server);

  const response = await member.post('/v1/blocks', { userId: member.id.toUpperCase() });

  expect(response.statusCode).toBe(400);
});

test('unblocking removes the block', async () => {
  const { member, partner } = await createMatchedPair(server);
  await member.post('/v1/blocks', { userId: partner.id });

  await member.delete(`/v1/blocks/${partner.id}`);

  expect((await member.get('/v1/blocks')).json().items).toEqual([]);
});

test('unblocking leaves the match ended', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await member.post('/v1/blocks', { userId: partner.id });

  await member.delete(`/v1/blocks/${partner.id}`);

  expect((await sendText(partner, matchId, 'Hello')).statusCode).toBe(404);
});

test("deleting the blocked member's account deletes the block", async () => {
  const { member, partner } = await createMatchedPair(server);
  await member.post('/v1/blocks', { userId: partner.id, name: partner.name });

  await deleteUserRow(server, partner);

  expect((await member.get('/v1/blocks')).json().items).toEqual([]);
});
