import { createMatchedPair, createMember, type TestMember } from '../../../../test/factories.ts';
import { deleteUserRow, getCurrentUser } from '../../../../test/features/accounts.ts';
import { sendText } from '../../../../test/features/chat.ts';
import {
  actionReport,
  decideFirstCase,
  DECISION_REASON,
  getActiveSanctions,
  getFirstCase,
  listCaseIds,
} from '../../../../test/features/moderation.ts';
import { setUpTestServer } from '../../../../test/test-server.ts';

const server = await setUpTestServer();

const APPEAL_TEXT = 'Someone else had my phone.';

async function createBannedMember({ earlierStrikeCount = 0 } = {}) {
  const { member, partner, matchId } = await createMatchedPair(server);
  for (let index = 0; index < earlierStrikeCount; index++) {
    await actionReport(server, member, 'warn');
  }
  const { moderator } = await actionReport(server, member, 'ban');
  const { ban } = await getActiveSanctions(member);
  return { member, partner, matchId, moderator, banId: ban.id };
}

function sendAppeal(member: TestMember, banId: string, text = APPEAL_TEXT) {
  return member.put(`/v1/bans/${banId}/appeal`, { text });
}

test('a banned member reads the reason', async () => {
  const { member } = await createBannedMember();

  expect((await getActiveSanctions(member)).ban).toMatchObject({
    reason: DECISION_REASON,
    appeal: null,
  });
});

test('an appeal case shows the reason of the ban and the appeal', async () => {
  const { member, moderator, banId } = await createBannedMember();

  await sendAppeal(member, banId);

  expect((await getFirstCase(moderator, 'appeal')).evidence).toMatchObject({
    reason: DECISION_REASON,
    appealText: APPEAL_TEXT,
  });
});

test('a retried appeal succeeds', async () => {
  const { member, banId } = await createBannedMember();
  await sendAppeal(member, banId);

  expect((await sendAppeal(member, banId)).statusCode).toBe(204);
});

test('rejects a second appeal', async () => {
  const { member, moderator, banId } = await createBannedMember();
  await sendAppeal(member, banId);
  await decideFirstCase(moderator, 'appeal', 'reject');

  expect((await sendAppeal(member, banId, 'Please look again.')).json().code).toBe('appeal_exists');
});

test("rejects an appeal against another member's ban", async () => {
  const { partner, banId } = await createBannedMember();

  expect((await sendAppeal(partner, banId)).statusCode).toBe(404);
});

test('the member reads why the appeal was rejected', async () => {
  const { member, moderator, banId } = await createBannedMember();
  await sendAppeal(member, banId);

  await decideFirstCase(moderator, 'appeal', 'reject');

  expect((await getActiveSanctions(member)).ban.appeal.rejectionReason).toBe(DECISION_REASON);
});

test('a successful appeal restores the account and its matches', async () => {
  const { member, moderator, banId, matchId } = await createBannedMember();
  await sendAppeal(member, banId);

  await decideFirstCase(moderator, 'appeal', 'reverse_ban');

  expect((await sendText(member, matchId, 'Hello')).statusCode).toBe(200);
});

test('reversing a ban directly closes its appeal', async () => {
  const { member, moderator, banId } = await createBannedMember();
  await sendAppeal(member, banId);

  await decideFirstCase(moderator, 'ban', 'reverse_ban');

  expect(await listCaseIds(moderator, 'appeal')).toEqual([]);
});

test('a reversal refunds the actioned reports', async () => {
  const { member, moderator } = await createBannedMember({ earlierStrikeCount: 2 });

  await decideFirstCase(moderator, 'ban', 'reverse_ban');

  expect((await getCurrentUser(member)).trustScore).toBe(50);
});

test('a second reversal does not refund the same report again', async () => {
  const { member, moderator } = await createBannedMember();
  await decideFirstCase(moderator, 'ban', 'reverse_ban');
  await actionReport(server, member, 'ban');

  await decideFirstCase(moderator, 'ban', 'reverse_ban');

  expect((await getCurrentUser(member)).trustScore).toBe(50);
});

test('reports from before a reversal do not count toward another ban', async () => {
  const { member, moderator } = await createBannedMember({ earlierStrikeCount: 2 });
  await decideFirstCase(moderator, 'ban', 'reverse_ban');

  await actionReport(server, member, 'warn');

  expect((await getCurrentUser(member)).status).toBe('warned');
});

test('a reversal releases the identifier', async () => {
  const { member, moderator } = await createBannedMember();
  await decideFirstCase(moderator, 'ban', 'reverse_ban');
  await deleteUserRow(server, member);

  const newMember = await createMember(server, { identifier: member.identifier });

  expect((await getCurrentUser(newMember)).status).toBe('active');
});
