import { randomUUID } from 'node:crypto';
import { MAX_MESSAGE_LENGTH } from '@overlap/domain';
import { createMatchedPair, createMember } from '../../../test/factories.ts';
import { FLAGGED_MESSAGE, listStoredBodies, sendText } from '../../../test/features/chat.ts';
import { GAME_SETUPS, sendGameSetup } from '../../../test/features/games.ts';
import { registerDevice } from '../../../test/features/notifications.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';
import { MESSAGE_RATE_LIMIT } from './routes.ts';

const server = await setUpTestServer({ isRateLimited: true });

test('returns the stored message with normalized whitespace', async () => {
  const { member, matchId } = await createMatchedPair(server);

  const response = await sendText(member, matchId, '  Tea?\r\nOr coffee? ');

  expect(response.json()).toMatchObject({
    kind: 'text',
    senderId: member.id,
    sequence: 1,
    body: 'Tea?\nOr coffee?',
  });
});

test('concurrent retries return one message', async () => {
  const { member, matchId } = await createMatchedPair(server);
  const clientId = randomUUID();

  const responses = await Promise.all(
    Array.from({ length: 5 }, () => sendText(member, matchId, 'Hello', { clientId })),
  );

  expect(responses.map((response) => response.json().sequence)).toEqual([1, 1, 1, 1, 1]);
  expect(await listStoredBodies(server, matchId)).toEqual(['Hello']);
});

test('concurrent messages take consecutive sequence numbers', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);

  const responses = await Promise.all(
    [member, partner, member, partner].map((sender) => sendText(sender, matchId, 'Hello')),
  );

  const sequences = new Set(responses.map((response) => response.json().sequence));
  expect(sequences).toEqual(new Set([1, 2, 3, 4]));
});

test("rejects a game's clientId", async () => {
  const { member, matchId } = await createMatchedPair(server);
  const clientId = randomUUID();
  await sendGameSetup(member, matchId, GAME_SETUPS.two_truths, { clientId });

  const response = await sendText(member, matchId, 'Hello', { clientId });

  expect([response.statusCode, response.json().code]).toEqual([409, 'client_id_conflict']);
});

test('the length limit counts code points', async () => {
  const { member, matchId } = await createMatchedPair(server);

  const response = await sendText(member, matchId, '🙂'.repeat(MAX_MESSAGE_LENGTH));

  expect(response.statusCode).toBe(200);
});

test.each([
  ['only whitespace', ' \n '],
  ['too many characters', 'a'.repeat(MAX_MESSAGE_LENGTH + 1)],
  ['a NUL character', 'a\0b'],
  ['a lone surrogate', 'a\ud800'],
])('rejects a body with %s', async (_description, body) => {
  const { member, matchId } = await createMatchedPair(server);

  expect((await sendText(member, matchId, body)).statusCode).toBe(400);
});

test('rejects a member outside the match', async () => {
  const { matchId } = await createMatchedPair(server);

  expect((await sendText(await createMember(server), matchId, 'Hello')).statusCode).toBe(404);
});

test('rejects a message past the rate limit', async () => {
  const { member, matchId } = await createMatchedPair(server);
  for (let index = 0; index < MESSAGE_RATE_LIMIT.maxRequestCount; index += 1) {
    await sendText(member, matchId, 'Hello');
  }

  expect((await sendText(member, matchId, 'Hello')).statusCode).toBe(429);
});

test('a flagged message is not stored before its warning is confirmed', async () => {
  const { member, matchId } = await createMatchedPair(server);

  const response = await sendText(member, matchId, FLAGGED_MESSAGE);

  expect(response.json().code).toBe('warning_confirmation_required');
  expect(await listStoredBodies(server, matchId)).toEqual([]);
});

test("a message signals the partner's socket", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const socket = await connectSocket(server.url, partner.token);

  await sendText(member, matchId, 'Hello');

  expect(await socket.waitForMessage('match_changed')).toEqual({ type: 'match_changed', matchId });
});

test('a retried message sends one push, to the partner', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await registerDevice(member);
  const deviceToken = await registerDevice(partner);
  const clientId = randomUUID();

  await sendText(member, matchId, 'Hello', { clientId });
  await sendText(member, matchId, 'Hello', { clientId });
  await server.runDueJobs();

  expect(server.pushSender.pushes).toMatchObject([{ deviceToken }]);
});

test("typing signals the partner's socket", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const socket = await connectSocket(server.url, partner.token);

  await member.post(`/v1/matches/${matchId}/typing`);

  expect(await socket.waitForMessage('typing')).toEqual({ type: 'typing', matchId });
});
