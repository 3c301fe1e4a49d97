import { randomUUID } from 'node:crypto';
import type { TrustReason } from '@overlap/domain';
import { createMember, type TestMember } from '../../../test/factories.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { runSystemTransaction } from '../../database/transaction.ts';
import { adjustTrust } from './service.ts';

const server = await setUpTestServer();

function applyAdjustment(member: TestMember, reason: TrustReason, sourceId = randomUUID()) {
  return runSystemTransaction(server.dependencies, (context) =>
    adjustTrust(context, { userId: member.id, reason, sourceId }),
  );
}

async function applyConcurrentAdjustments(member: TestMember, reason: TrustReason, count: number) {
  await Promise.all(Array.from({ length: count }, () => applyAdjustment(member, reason)));
}

async function getTrustSummary(member: TestMember) {
  return (await member.get('/v1/trust')).json();
}

test('a new member has 50 points', async () => {
  expect(await getTrustSummary(await createMember(server))).toEqual({
    trustScore: 50,
    isVerified: false,
    rewardedDateCount: 0,
  });
});

test.each<[TrustReason, number]>([
  ['verified', 70],
  ['verification_lapsed', 30],
  ['date_met', 55],
  ['report_actioned', 35],
  ['report_reversed', 65],
  ['message_flagged', 45],
  ['message_cleared', 55],
])('reason %s moves the score from 50 to %i', async (reason, expectedScore) => {
  const member = await createMember(server);

  await applyAdjustment(member, reason);

  expect((await getTrustSummary(member)).trustScore).toBe(expectedScore);
});

test('an adjustment applies once for its source', async () => {
  const member = await createMember(server);
  const sourceId = randomUUID();

  await Promise.all([1, 2, 3].map(() => applyAdjustment(member, 'report_actioned', sourceId)));

  expect((await getTrustSummary(member)).trustScore).toBe(35);
});

test('concurrent met dates add at most 20 points', async () => {
  const member = await createMember(server);

  await applyConcurrentAdjustments(member, 'date_met', 8);

  expect(await getTrustSummary(member)).toMatchObject({ trustScore: 70, rewardedDateCount: 4 });
});

test.each<[TrustReason, number]>([
  ['report_actioned', 0],
  ['verified', 100],
])('repeated reason %s clamps the score to %i', async (reason, expectedScore) => {
  const member = await createMember(server);

  await applyConcurrentAdjustments(member, reason, 4);

  expect((await getTrustSummary(member)).trustScore).toBe(expectedScore);
});

test('the score clamps the sum, not each step', async () => {
  const member = await createMember(server);
  await applyConcurrentAdjustments(member, 'report_actioned', 4);

  await applyAdjustment(member, 'verified');

  expect((await getTrustSummary(member)).trustScore).toBe(10);
});

test('the history is paginated, newest first', async () => {
  const member = await createMember(server);
  await applyAdjustment(member, 'verified');
  await applyAdjustment(member, 'message_flagged');

  const firstPage = (await member.get('/v1/trust/adjustments?limit=1')).json();
  const secondPage = (
    await member.get(`/v1/trust/adjustments?cursor=${firstPage.nextCursor}`)
  ).json();

  expect(firstPage.items).toMatchObject([{ reason: 'message_flagged', points: -5 }]);
  expect(secondPage).toMatchObject({
    items: [{ reason: 'verified', points: 20 }],
    nextCursor: null,
  });
});

test("the history omits other members' adjustments", async () => {
  await applyAdjustment(await createMember(server), 'verified');
  const member = await createMember(server);

  expect((await member.get('/v1/trust/adjustments')).json().items).toEqual([]);
});
