import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@overlap/domain';
import { createMatchedPair, createMember, type TestMember } from '../../../test/factories.ts';
import { setUserStatus, signInDevice } from '../../../test/features/accounts.ts';
import { endMatches } from '../../../test/features/matches.ts';
import { notifyMember, registerDevice } from '../../../test/features/notifications.ts';
import { createRecordingLogger } from '../../../test/recording-logger.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const RETRYABLE_RESULT = { status: 'retryable', reason: 'ServiceUnavailable' } as const;

const { logger, logLines } = createRecordingLogger('warn');
const server = await setUpTestServer({ logger });

async function createMemberWithDevice() {
  const member = await createMember(server);
  await registerDevice(member, 'first-token');
  return member;
}

async function deliverNotification(
  member: TestMember,
  overrides?: Parameters<typeof notifyMember>[2],
) {
  await notifyMember(server, member, overrides);
  await server.runDueJobs();
}

async function runJobsAfterDelay(durationMs: number) {
  server.clock.advanceTime(durationMs);
  await server.runDueJobs();
}

function listAttemptedTokens() {
  return server.pushSender.pushes.map(({ deviceToken }) => deviceToken);
}

test('a member without a device gets no push job', async () => {
  await notifyMember(server, await createMember(server));

  const { rowCount } = await server.dependencies.pool.query('select from graphile_worker.jobs');

  expect(rowCount).toBe(0);
});

test('a repeated type and source is pushed once', async () => {
  const member = await createMemberWithDevice();
  const sourceId = randomUUID();

  await deliverNotification(member, { sourceId });
  await deliverNotification(member, { sourceId });

  expect(listAttemptedTokens()).toEqual(['first-token']);
});

test("a refreshed token replaces the session's previous one", async () => {
  const member = await createMemberWithDevice();
  await registerDevice(member, 'second-token');

  await deliverNotification(member);

  expect(listAttemptedTokens()).toEqual(['second-token']);
});

test('sign-out removes the token', async () => {
  const member = await createMemberWithDevice();
  await member.delete('/v1/auth/sessions/current');

  await deliverNotification(member);

  expect(listAttemptedTokens()).toEqual([]);
});

test('a token moves to the account that registered it last', async () => {
  const previousOwner = await createMemberWithDevice();
  const currentOwner = await createMemberWithDevice();

  await deliverNotification(previousOwner, { type: 'photo_rejected' });
  await deliverNotification(currentOwner, { type: 'report_reviewed' });

  expect(server.pushSender.pushes).toMatchObject([{ data: { type: 'report_reviewed' } }]);
});

test.each(['', '../token', 'a'.repeat(1025)])('refuses malformed token %#', async (token) => {
  const member = await createMember(server);

  const response = await member.put('/v1/notifications/push-token', { platform: 'ios', token });

  expect(response.statusCode).toBe(400);
});

test('an invalid token is not used again', async () => {
  const member = await createMemberWithDevice();
  server.pushSender.queuedResults = [{ status: 'invalid_token' }];

  await deliverNotification(member);
  await deliverNotification(member);

  expect(server.pushSender.pushes).toHaveLength(1);
});

test('a rejected push is not retried', async () => {
  const member = await createMemberWithDevice();
  server.pushSender.queuedResults = [{ status: 'rejected', reason: 'PayloadTooLarge' }];

  await deliverNotification(member);
  await runJobsAfterDelay(HOUR_MS);

  expect(server.pushSender.pushes).toHaveLength(1);
});

test('a failing push is retried 3 times', async () => {
  const member = await createMemberWithDevice();
  server.pushSender.queuedResults = Array.from({ length: 6 }, () => RETRYABLE_RESULT);

  await deliverNotification(member);
  for (let hourCount = 0; hourCount < 5; hourCount++) {
    await runJobsAfterDelay(HOUR_MS);
  }

  expect(server.pushSender.pushes).toHaveLength(4);
});

test('a retry waits for retryAfterSeconds', async () => {
  const member = await createMemberWithDevice();
  server.pushSender.queuedResults = [{ ...RETRYABLE_RESULT, retryAfterSeconds: 900 }];
  await deliverNotification(member);

  await runJobsAfterDelay(14 * MINUTE_MS);
  const earlyAttemptCount = server.pushSender.pushes.length;
  await runJobsAfterDelay(MINUTE_MS);

  expect([earlyAttemptCount, server.pushSender.pushes.length]).toEqual([1, 2]);
});

test('a retry goes only to the device that failed', async () => {
  const member = await createMemberWithDevice();
  await registerDevice(await signInDevice(server, member.identifier), 'second-token');
  server.pushSender.queuedResults = [RETRYABLE_RESULT];

  await deliverNotification(member);
  const [failedToken, deliveredToken] = listAttemptedTokens();
  await runJobsAfterDelay(HOUR_MS);

  expect(listAttemptedTokens()).toEqual([failedToken, deliveredToken, failedToken]);
});

test('a failure is logged without the token', async () => {
  const member = await createMemberWithDevice();
  server.pushSender.queuedResults = [{ status: 'rejected', reason: 'BadTopic' }];

  await deliverNotification(member);

  expect(logLines.at(-1)).toContain('BadTopic');
  expect(logLines.at(-1)).not.toContain('first-token');
});

test('a pending retry is dropped when its match ends', async () => {
  const { member, matchId } = await createMatchedPair(server);
  await registerDevice(member);
  server.pushSender.queuedResults = [RETRYABLE_RESULT];
  await deliverNotification(member, { type: 'new_message', matchId });

  await endMatches(server, member);
  await runJobsAfterDelay(HOUR_MS);

  expect(server.pushSender.pushes).toHaveLength(1);
});

test('a deleting account receives no push', async () => {
  const member = await createMemberWithDevice();
  await setUserStatus(server, member, 'deleting');

  await deliverNotification(member);

  expect(listAttemptedTokens()).toEqual([]);
});
