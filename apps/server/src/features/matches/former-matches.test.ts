import { createMatchedPair, createMember } from '../../../test/factories.ts';
import { sendText } from '../../../test/features/chat.ts';
import { endMatches } from '../../../test/features/matches.ts';
import { notifyMember } from '../../../test/features/notifications.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';
import { runSystemTransaction } from '../../database/transaction.ts';
import { endAllMatches } from './lifecycle-service.ts';

const server = await setUpTestServer();

test('the partner cannot send a message after an unmatch', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);

  await member.delete(`/v1/matches/${matchId}`);

  expect((await sendText(partner, matchId, 'Hello')).statusCode).toBe(404);
});

test('a retried unmatch succeeds', async () => {
  const { member, matchId } = await createMatchedPair(server);
  await member.delete(`/v1/matches/${matchId}`);

  expect((await member.delete(`/v1/matches/${matchId}`)).statusCode).toBe(204);
});

test('a member outside the match cannot end it', async () => {
  const { matchId } = await createMatchedPair(server);
  const unrelatedMember = await createMember(server);

  expect((await unrelatedMember.delete(`/v1/matches/${matchId}`)).statusCode).toBe(404);
});

test('an active match is not a former match', async () => {
  const { member } = await createMatchedPair(server);

  expect((await member.get('/v1/former-matches')).json().items).toEqual([]);
});

test.each(['unmatch', 'block', 'ban', 'deletion'] as const)(
  'a former match does not disclose the end reason %s',
  async (endReason) => {
    const { member, partner, matchId } = await createMatchedPair(server);

    await runSystemTransaction(server.dependencies, (context) =>
      endAllMatches(context, partner.id, endReason),
    );

    expect((await member.get('/v1/former-matches')).json().items).toEqual([
      { id: matchId, partnerId: partner.id, partnerName: 'Ben', createdAt: expect.any(String) },
    ]);
  },
);

test('a former match keeps the name from its end, even after a later block', async () => {
  const { member, partner } = await createMatchedPair(server);
  await endMatches(server, partner);
  await server.database.updateTable('profiles').set({ name: 'Renamed' }).execute();

  await member.post('/v1/blocks', { userId: partner.id });

  expect((await member.get('/v1/former-matches')).json().items[0].partnerName).toBe('Ben');
});

test("an unmatch after the partner's ban sends no second signal", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const socket = await connectSocket(server.url, member.token);
  await endMatches(server, partner);

  await member.delete(`/v1/matches/${matchId}`);

  // Signals arrive in order, so this one follows any signal of the unmatch.
  await notifyMember(server, member);
  await socket.waitForMessage('notifications_changed');
  expect(socket.messages.filter(({ type }) => type === 'match_ended')).toHaveLength(1);
});
