import { CASE_KINDS, DAY_MS, type CaseKind } from '@overlap/domain';
import {
  createMatch,
  createMatchedPair,
  createMember,
  type TestMember,
} from '../../../../test/factories.ts';
import { FLAGGED_MESSAGE, sendText, THREAT_MESSAGE } from '../../../../test/features/chat.ts';
import {
  actionReport,
  createModerator,
  decideFirstCase,
  DECISION_REASON,
  getFirstCase,
  getFirstCasePath,
  listCaseIds,
  sendDecision,
  sendReport,
  submitVerification,
} from '../../../../test/features/moderation.ts';
import { uploadPhoto } from '../../../../test/features/photos.ts';
import { setUpTestServer } from '../../../../test/test-server.ts';

const server = await setUpTestServer();

async function sendFlaggedMessage(sender: TestMember, recipient: TestMember) {
  const matchId = await createMatch(server, sender, recipient);
  return sendText(sender, matchId, FLAGGED_MESSAGE, { isWarningConfirmed: true });
}

test.each(CASE_KINDS)('a member cannot read queue %s', async (caseKind) => {
  const member = await createMember(server);

  expect((await member.get(`/v1/moderation/cases/${caseKind}`)).statusCode).toBe(403);
});

test('counts the open and the urgent cases of each queue', async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await sendReport(member, partner);
  await sendReport(member, partner, { reason: 'underage' });
  await sendText(partner, matchId, THREAT_MESSAGE, { isWarningConfirmed: true });
  await uploadPhoto(member);
  await submitVerification(member);
  const moderator = await createModerator(server);

  expect((await moderator.get('/v1/moderation/queues')).json().queues).toEqual([
    { kind: 'report', caseCount: 2, urgentCount: 1 },
    { kind: 'flagged_text', caseCount: 1, urgentCount: 1 },
    { kind: 'photo', caseCount: 1, urgentCount: 0 },
    { kind: 'verification', caseCount: 1, urgentCount: 0 },
    { kind: 'appeal', caseCount: 0, urgentCount: 0 },
    { kind: 'ban', caseCount: 0, urgentCount: 0 },
  ]);
});

test('pages list urgent cases first and then the oldest', async () => {
  const { member, partner } = await createMatchedPair(server);
  for (const reason of ['scam', 'underage', 'harassment', 'outing_or_blackmail']) {
    await sendReport(member, partner, { reason });
    server.clock.advanceTime(10 * DAY_MS);
  }
  const moderator = await createModerator(server);

  const firstPage = (await moderator.get('/v1/moderation/cases/report?limit=1')).json();
  const secondPage = (
    await moderator.get(`/v1/moderation/cases/report?cursor=${firstPage.nextCursor}`)
  ).json();

  expect([...firstPage.items, ...secondPage.items].flatMap((item) => item.categories)).toEqual([
    'underage',
    'outing_or_blackmail',
    'scam',
    'harassment',
  ]);
});

test("a case shows the member's status and history", async () => {
  const member = await createMember(server, { name: 'Ana', photoStates: ['pending'] });
  const { moderator } = await actionReport(server, member, 'warn');

  expect(await getFirstCase(moderator, 'photo')).toMatchObject({
    target: { name: 'Ana', status: 'warned', trustScore: 35, strikeCount: 1 },
    history: [{ caseKind: 'report', action: 'warn', reason: DECISION_REASON }],
  });
});

test('a case about a member without a profile opens', async () => {
  await sendReport(await createMember(server), await createMember(server, { onboardingStep: 0 }));

  const { target } = await getFirstCase(await createModerator(server), 'report');

  expect(target).toMatchObject({ name: null, age: null, photos: [] });
});

type CaseFactory = (moderator: TestMember, member: TestMember) => Promise<unknown>;

const OWN_CASES: [string, CaseKind, CaseFactory][] = [
  ['their photo', 'photo', (moderator) => uploadPhoto(moderator)],
  ['their selfie', 'verification', (moderator) => submitVerification(moderator)],
  ['a report by them', 'report', (moderator, member) => sendReport(moderator, member)],
  ['a report about them', 'report', (moderator, member) => sendReport(member, moderator)],
  [
    'a message by them',
    'flagged_text',
    (moderator, member) => sendFlaggedMessage(moderator, member),
  ],
  [
    'a message to them',
    'flagged_text',
    (moderator, member) => sendFlaggedMessage(member, moderator),
  ],
];

test.each(OWN_CASES)(
  'a moderator has no access to the case of %s',
  async (_description, caseKind, createCase) => {
    const moderator = await createModerator(server);
    await createCase(moderator, await createMember(server));
    const casePath = await getFirstCasePath(await createModerator(server), caseKind);

    expect(await listCaseIds(moderator, caseKind)).toEqual([]);
    expect((await moderator.get(casePath)).statusCode).toBe(404);
    expect((await sendDecision(moderator, casePath, 'warn')).statusCode).toBe(404);
  },
);

test.each(OWN_CASES)(
  "a moderator's audit log omits the decision on %s",
  async (_description, caseKind, createCase) => {
    const moderator = await createModerator(server);
    await createCase(moderator, await createMember(server));

    await decideFirstCase(await createModerator(server), caseKind, 'warn');

    expect((await moderator.get('/v1/moderation/audit-log')).json().items).toEqual([]);
  },
);

test('a moderator does not review a ban that their report led to', async () => {
  const moderator = await createModerator(server);
  await sendReport(moderator, await createMember(server));

  await decideFirstCase(await createModerator(server), 'report', 'ban');

  expect(await listCaseIds(moderator, 'ban')).toEqual([]);
});

test('the summary of a photo case has the pending photo', async () => {
  await uploadPhoto(await createMember(server));
  const moderator = await createModerator(server);

  const [summary] = (await moderator.get('/v1/moderation/cases/photo')).json().items;

  expect(summary.target.photo.id).toBe(summary.id);
});
