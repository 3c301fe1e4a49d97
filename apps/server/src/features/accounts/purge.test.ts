import { DAY_MS } from '@overlap/domain';
import { createMatchedPair, createMember } from '../../../test/factories.ts';
import {
  addIdentifier,
  advanceDays,
  deleteAndPurgeAccount,
  findUserStatus,
  listMemberFileKeys,
  sendSignIn,
} from '../../../test/features/accounts.ts';
import {
  actionReport,
  createModerator,
  decideFirstCase,
  sendReport,
} from '../../../test/features/moderation.ts';
import { runDueJobs } from '../../../test/run-due-jobs.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { createLogger } from '../../logger.ts';

const server = await setUpTestServer();

async function createReportedDeletingMember() {
  const { member, partner } = await createMatchedPair(server);
  await member.delete('/v1/me');
  await sendReport(partner, member);
  return member;
}

function runJobsDuringStorageOutage() {
  const { providers } = server.dependencies;
  const deleteFile = () => Promise.reject(new Error('storage is unavailable'));
  return runDueJobs({
    ...server.dependencies,
    logger: createLogger('silent'),
    providers: { ...providers, fileStorage: { ...providers.fileStorage, deleteFile } },
  });
}

test.each([
  { dayCount: 13, expectedStatus: 'deleting' },
  { dayCount: 14, expectedStatus: undefined },
])('after $dayCount days the status is $expectedStatus', async ({ dayCount, expectedStatus }) => {
  const member = await createMember(server);
  await member.delete('/v1/me');

  await advanceDays(server, dayCount);

  expect(await findUserStatus(server, member)).toBe(expectedStatus);
});

test('an open report about the member keeps their rows and files', async () => {
  const member = await createReportedDeletingMember();

  await advanceDays(server, 29);

  expect(await findUserStatus(server, member)).toBe('deleting');
  expect(await listMemberFileKeys(server, member)).toHaveLength(2);
});

test('an open report by the member delays the purge', async () => {
  const { member, partner } = await createMatchedPair(server);
  await sendReport(member, partner);

  await deleteAndPurgeAccount(server, member);

  expect(await findUserStatus(server, member)).toBe('deleting');
});

test('a delayed purge runs once the report is decided', async () => {
  const member = await createReportedDeletingMember();
  await advanceDays(server, 14);

  await decideFirstCase(await createModerator(server), 'report', 'dismiss');
  await advanceDays(server, 1);

  expect(await findUserStatus(server, member)).toBeUndefined();
});

test('an open report delays the purge to 30 days at most', async () => {
  const member = await createReportedDeletingMember();

  await advanceDays(server, 29);
  await advanceDays(server, 1);

  expect(await findUserStatus(server, member)).toBeUndefined();
});

test('a purge that fails between the rows and the files deletes the files later', async () => {
  const member = await createMember(server);
  await member.delete('/v1/me');
  server.clock.advanceTime(14 * DAY_MS);
  await expect(runJobsDuringStorageOutage()).rejects.toThrow('storage is unavailable');
  expect(await findUserStatus(server, member)).toBeUndefined();

  await advanceDays(server, 1);

  expect(await listMemberFileKeys(server, member)).toEqual([]);
});

test('a purged member can sign up again', async () => {
  const member = await createMember(server);

  await deleteAndPurgeAccount(server, member);

  expect((await sendSignIn(server, member.identifier)).statusCode).toBe(200);
});

test('a ban before the deletion request blocks both identifiers after the purge', async () => {
  const member = await createMember(server);
  await addIdentifier(server, member, '+14155550100');
  await actionReport(server, member, 'ban');

  await deleteAndPurgeAccount(server, member);

  expect((await sendSignIn(server, member.identifier)).json().code).toBe('account_banned');
  expect((await sendSignIn(server, '+14155550100')).json().code).toBe('account_banned');
});

test('a ban after the deletion request blocks the identifier after the purge', async () => {
  const member = await createReportedDeletingMember();
  await decideFirstCase(await createModerator(server), 'report', 'ban');

  await advanceDays(server, 14);

  expect((await sendSignIn(server, member.identifier)).json().code).toBe('account_banned');
});
