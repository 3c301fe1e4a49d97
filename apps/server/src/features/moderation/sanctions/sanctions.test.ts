import { SOCKET_CLOSE_CODES } from '@overlap/domain';
import { createMatchedPair, createMember, type TestMember } from '../../../../test/factories.ts';
import {
  deleteUserRow,
  getCurrentUser,
  setUserStatus,
} from '../../../../test/features/accounts.ts';
import { FLAGGED_MESSAGE, sendText } from '../../../../test/features/chat.ts';
import {
  actionReport,
  createModerator,
  decideFirstCase,
  DECISION_REASON,
  getActiveSanctions,
  getFirstCase,
  getFirstCasePath,
  listCaseIds,
  sendDecision,
  sendReport,
} from '../../../../test/features/moderation.ts';
import { setUpTestServer } from '../../../../test/test-server.ts';
import { connectSocket } from '../../../../test/test-socket.ts';

const server = await setUpTestServer();

async function acknowledgeWarning(member: TestMember, sender = member) {
  const { warning } = await getActiveSanctions(member);
  await sender.put(`/v1/warnings/${warning.id}/acknowledgement`);
}

async function createMemberWithStrikes(strikeCount: number) {
  const member = await createMember(server);
  for (let index = 0; index < strikeCount; index++) {
    await actionReport(server, member, 'warn');
  }
  return member;
}

test('an actioned report warns the member and costs 15 points', async () => {
  const member = await createMemberWithStrikes(1);

  expect(await getCurrentUser(member)).toMatchObject({ status: 'warned', trustScore: 35 });
});

test('a warned member reads the reason', async () => {
  const member = await createMemberWithStrikes(1);

  expect(await getActiveSanctions(member)).toMatchObject({
    warning: { reason: DECISION_REASON },
    ban: null,
  });
});

test('acknowledging the warning restores status active', async () => {
  const member = await createMemberWithStrikes(1);

  await acknowledgeWarning(member);

  expect((await getCurrentUser(member)).status).toBe('active');
});

test('each warning needs its own acknowledgement', async () => {
  const member = await createMemberWithStrikes(2);

  await acknowledgeWarning(member);

  expect((await getCurrentUser(member)).status).toBe('warned');
});

test('another member cannot acknowledge the warning', async () => {
  const member = await createMemberWithStrikes(1);

  await acknowledgeWarning(member, await createMember(server));

  expect((await getActiveSanctions(member)).warning).not.toBeNull();
});

test('actioned reports from three reporters ban', async () => {
  const member = await createMemberWithStrikes(3);

  expect((await getCurrentUser(member)).status).toBe('banned');
});

test('a case states that it is the final strike', async () => {
  await sendReport(await createMember(server), await createMemberWithStrikes(2));

  expect(await getFirstCase(await createModerator(server), 'report')).toMatchObject({
    evidence: { isFinalStrike: true },
    target: { strikeCount: 2 },
  });
});

test('several reports from one reporter count once', async () => {
  const member = await createMemberWithStrikes(1);
  const { reporter, moderator } = await actionReport(server, member, 'warn');
  await sendReport(reporter, member);

  expect((await decideFirstCase(moderator, 'report', 'warn')).sanctionKind).toBe('warning');
});

test('three reports actioned concurrently ban once', async () => {
  const member = await createMember(server);
  const moderator = await createModerator(server);
  for (let index = 0; index < 3; index++) {
    await sendReport(await createMember(server), member);
  }
  const caseIds = await listCaseIds(moderator, 'report');

  const responses = await Promise.all(
    caseIds.map((id) => sendDecision(moderator, `/v1/moderation/cases/report/${id}`, 'warn')),
  );

  expect(responses.filter((response) => response.json().sanctionKind === 'ban')).toHaveLength(1);
});

test('strikes and their points persist after the purge of their reporters and moderators', async () => {
  const member = await createMember(server);
  for (let index = 0; index < 3; index++) {
    const { reporter, moderator } = await actionReport(server, member, 'warn');
    await deleteUserRow(server, reporter);
    await deleteUserRow(server, moderator);
  }

  expect(await getCurrentUser(member)).toMatchObject({ status: 'banned', trustScore: 5 });
});

test('a ban signals the change and then closes the socket', async () => {
  const member = await createMember(server);
  const socket = await connectSocket(server.url, member.token);

  await actionReport(server, member, 'ban');

  expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
  expect(socket.messages).toContainEqual({ type: 'account_changed' });
});

test('a ban ends the matches of the member', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);

  await actionReport(server, member, 'ban');

  expect((await sendText(partner, matchId, 'Hello')).statusCode).toBe(404);
});

test('a ban does not deadlock with flagged messages that the member is sending', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  const moderator = await createModerator(server);
  await sendReport(partner, member);
  const casePath = await getFirstCasePath(moderator, 'report');

  const responses = await Promise.all([
    sendDecision(moderator, casePath, 'ban'),
    ...Array.from({ length: 20 }, () =>
      sendText(member, matchId, FLAGGED_MESSAGE, { isWarningConfirmed: true }),
    ),
  ]);

  expect(responses.map(({ statusCode }) => statusCode)).not.toContain(500);
});

test.each(['warn', 'ban'] as const)(
  'action %s leaves an existing ban unchanged',
  async (action) => {
    const member = await createMember(server);
    await actionReport(server, member, 'ban');
    const expectedSanctions = await getActiveSanctions(member);

    await actionReport(server, member, action);

    expect(await getActiveSanctions(member)).toEqual(expectedSanctions);
    expect((await getCurrentUser(member)).status).toBe('banned');
  },
);

test('a ban does not cancel a deletion request', async () => {
  const member = await createMember(server);
  await setUserStatus(server, member, 'deleting');

  await actionReport(server, member, 'ban');

  expect((await member.get('/v1/me')).statusCode).toBe(401);
});

test('a member banned after requesting deletion cannot sign up again', async () => {
  const member = await createMember(server);
  await setUserStatus(server, member, 'deleting');
  await actionReport(server, member, 'ban');
  await deleteUserRow(server, member);

  await expect(createMember(server, { identifier: member.identifier })).rejects.toMatchObject({
    code: 'account_banned',
  });
});
