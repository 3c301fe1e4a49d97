import { sendText } from '../../../test/chat.ts';
import { createMatchedPair } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import type { UserStatus } from '../../database/schema.generated.ts';
import { runTransaction } from '../../database/transaction.ts';
import { endAllMatches, restoreMatches } from './lifecycle-service.ts';

const server = await setUpTestServer();
const MODERATOR_SUBJECT = { role: 'overlap_moderator', authId: '' } as const;

async function setStatus(userId: string, status: UserStatus) {
  await server.database.updateTable('users').set({ status }).where('id', '=', userId).execute();
}

async function banMember(userId: string) {
  await setStatus(userId, 'banned');
  await runTransaction(server.dependencies, MODERATOR_SUBJECT, (context) =>
    endAllMatches(context, userId, 'ban'),
  );
}

async function reverseBan(userId: string) {
  await setStatus(userId, 'active');
  await runTransaction(server.dependencies, MODERATOR_SUBJECT, (context) =>
    restoreMatches(context, userId),
  );
}

test('a reversed ban restores the match', async () => {
  const { member, matchId } = await createMatchedPair(server);
  await banMember(member.id);

  await reverseBan(member.id);

  expect((await sendText(member, matchId, 'Hello')).statusCode).toBe(200);
});

test('a match that the partner blocked during the ban stays ended', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await banMember(member.id);
  await partner.post('/v1/blocks', { userId: member.id });

  await reverseBan(member.id);

  expect((await sendText(member, matchId, 'Hello')).statusCode).toBe(404);
});

test('a match that ended before the ban stays ended', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await partner.delete(`/v1/matches/${matchId}`);
  await banMember(member.id);

  await reverseBan(member.id);

  expect((await sendText(member, matchId, 'Hello')).statusCode).toBe(404);
});

test.each(['banned', 'deleting'] as const)(
  'a match with a partner who is now %s stays ended',
  async (status) => {
    const { member, partner, matchId } = await createMatchedPair(server);
    await banMember(member.id);
    await setStatus(partner.id, status);

    await reverseBan(member.id);

    expect((await sendText(member, matchId, 'Hello')).statusCode).toBe(404);
  },
);
