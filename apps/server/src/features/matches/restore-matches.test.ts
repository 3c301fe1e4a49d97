import { createMatchedPair, type TestMember } from '../../../test/factories.ts';
import { setUserStatus } from '../../../test/features/accounts.ts';
import { sendText } from '../../../test/features/chat.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { runTransaction } from '../../database/transaction.ts';
import { endAllMatches, restoreMatches } from './lifecycle-service.ts';

const server = await setUpTestServer();
const MODERATOR_SUBJECT = { role: 'overlap_moderator', authId: '' } as const;

async function banMember(member: TestMember) {
  await setUserStatus(server, member, 'banned');
  await runTransaction(server.dependencies, MODERATOR_SUBJECT, (context) =>
    endAllMatches(context, member.id, 'ban'),
  );
}

async function reverseBan(member: TestMember) {
  await setUserStatus(server, member, 'active');
  await runTransaction(server.dependencies, MODERATOR_SUBJECT, (context) =>
    restoreMatches(context, member.id),
  );
}

test('a reversed ban restores the match', async () => {
  const { member, matchId } = await createMatchedPair(server);
  await banMember(member);

  await reverseBan(member);

  expect((await sendText(member, matchId, 'Hello')).statusCode).toBe(200);
});

test('a match that the partner blocked during the ban stays ended', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await banMember(member);
  await partner.post('/v1/blocks', { userId: member.id });

  await reverseBan(member);

  expect((await sendText(member, matchId, 'Hello')).statusCode).toBe(404);
});

test('a match that ended before the ban stays ended', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await partner.delete(`/v1/matches/${matchId}`);
  await banMember(member);

  await reverseBan(member);

  expect((await sendText(member, matchId, 'Hello')).statusCode).toBe(404);
});

test.each(['banned', 'deleting'] as const)(
  'a match with a partner who is now %s stays ended',
  async (status) => {
    const { member, partner, matchId } = await createMatchedPair(server);
    await banMember(member);
    await setUserStatus(server, partner, status);

    await reverseBan(member);

    expect((await sendText(member, matchId, 'Hello')).statusCode).toBe(404);
  },
);
