import { createMember, queryAsMember } from '../../../../test/factories.ts';
import { deleteUserRow, getCurrentUser } from '../../../../test/features/accounts.ts';
import {
  createModerator,
  decideFirstCase,
  DECISION_REASON,
  getFirstCasePath,
  listCaseIds,
  sendDecision,
} from '../../../../test/features/moderation.ts';
import { listStoredNotifications } from '../../../../test/features/notifications.ts';
import { listPhotoIds, uploadPhoto } from '../../../../test/features/photos.ts';
import type { HttpClient } from '../../../../test/http-client.ts';
import { setUpTestServer } from '../../../../test/test-server.ts';

const server = await setUpTestServer();

async function createPhotoCase() {
  const member = await createMember(server, { name: 'Ana', photoStates: ['pending'] });
  const moderator = await createModerator(server);
  return { member, moderator, casePath: await getFirstCasePath(moderator, 'photo') };
}

async function listAuditEntries(moderator: HttpClient) {
  return (await moderator.get('/v1/moderation/audit-log')).json().items;
}

test('approves a photo', async () => {
  const { member, moderator } = await createPhotoCase();

  await decideFirstCase(moderator, 'photo', 'approve');

  expect((await member.get('/v1/photos')).json().photos).toMatchObject([{ state: 'approved' }]);
});

test('a rejection gives the owner the reason', async () => {
  const { member, moderator } = await createPhotoCase();

  await decideFirstCase(moderator, 'photo', 'reject');

  expect(await listStoredNotifications(server, member)).toEqual([
    { type: 'photo_rejected', reason: DECISION_REASON },
  ]);
});

test.each([
  ['reject', 'active'],
  ['warn', 'warned'],
  ['ban', 'banned'],
] as const)('action %s removes the photo and leaves status %s', async (action, expectedStatus) => {
  const { member, moderator } = await createPhotoCase();

  await decideFirstCase(moderator, 'photo', action);

  expect(await queryAsMember(server, member, 'select id from photos')).toEqual([]);
  expect((await getCurrentUser(member)).status).toBe(expectedStatus);
});

test('a rejection requires a reason', async () => {
  const { member, moderator, casePath } = await createPhotoCase();

  const response = await moderator.put(`${casePath}/decision`, { action: 'reject', reason: ' ' });

  expect(response.statusCode).toBe(400);
  expect(await listPhotoIds(member)).toHaveLength(1);
});

test('rejects an action of another case kind', async () => {
  const { moderator, casePath } = await createPhotoCase();

  expect((await sendDecision(moderator, casePath, 'reverse_ban')).statusCode).toBe(400);
});

test('only one of several concurrent moderators decides a case', async () => {
  const { casePath } = await createPhotoCase();
  const moderators = await Promise.all(Array.from({ length: 5 }, () => createModerator(server)));

  const responses = await Promise.all(
    moderators.map((moderator) => sendDecision(moderator, casePath, 'warn')),
  );

  const statusCodes = responses.map(({ statusCode }) => statusCode);
  expect(statusCodes.toSorted((first, second) => first - second)).toEqual([
    200, 409, 409, 409, 409,
  ]);
});

test('a retry by the same moderator succeeds without a second sanction', async () => {
  const { member, moderator, casePath } = await createPhotoCase();
  await sendDecision(moderator, casePath, 'warn');

  expect((await sendDecision(moderator, casePath, 'warn')).statusCode).toBe(200);
  expect(await queryAsMember(server, member, 'select id from sanctions')).toHaveLength(1);
});

test('a moderator cannot change their decision', async () => {
  const { moderator, casePath } = await createPhotoCase();
  await sendDecision(moderator, casePath, 'approve');

  expect((await sendDecision(moderator, casePath, 'reject')).json().code).toBe(
    'case_already_decided',
  );
});

test('a decision returns the case that follows it, although an older one is open', async () => {
  const { member, moderator } = await createPhotoCase();
  await uploadPhoto(member);
  await uploadPhoto(member);
  const [, secondId, thirdId] = await listCaseIds(moderator, 'photo');

  const response = await sendDecision(
    moderator,
    `/v1/moderation/cases/photo/${secondId}`,
    'approve',
  );

  expect(response.json().nextCaseId).toBe(thirdId);
});

test('the audit log records a decision', async () => {
  const { moderator } = await createPhotoCase();

  await decideFirstCase(moderator, 'photo', 'reject');

  expect(await listAuditEntries(moderator)).toMatchObject([
    {
      caseKind: 'photo',
      action: 'reject',
      reason: DECISION_REASON,
      moderatorName: 'Morgan',
      targetName: 'Ana',
    },
  ]);
});

test("an audit entry outlives its moderator's purge", async () => {
  const { moderator } = await createPhotoCase();
  await decideFirstCase(moderator, 'photo', 'approve');

  await deleteUserRow(server, moderator);

  expect(await listAuditEntries(await createModerator(server))).toMatchObject([
    { moderatorName: null },
  ]);
});

test.each(['delete from moderation_decisions', "update moderation_decisions set reason = ''"])(
  'a moderator cannot run: %s',
  async (statement) => {
    const moderator = await createModerator(server);

    await expect(queryAsMember(server, moderator, statement, 'overlap_moderator')).rejects.toThrow(
      'permission denied',
    );
  },
);
