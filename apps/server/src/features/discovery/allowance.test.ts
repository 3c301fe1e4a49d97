import { createMember, createMembers, type TestMember } from '../../../test/factories.ts';
import { createViewerPair, sendSwipe } from '../../../test/features/discovery.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

async function sendSuperLike(member: TestMember) {
  return sendSwipe(member, await createMember(server), 'super_like');
}

async function getAllowance(member: TestMember) {
  return (await member.get('/v1/discovery/cards')).json().allowance;
}

/** Creates a member who spent the day's Super Like at `time`. */
async function createMemberAtLimit(time: string, timeZone: string) {
  server.clock.setTime(new Date(time));
  const member = await createMember(server, { timeZone });
  await sendSuperLike(member);
  return member;
}

test('200 concurrent likes spend exactly 50', async () => {
  const member = await createMember(server);
  const targets = await createMembers(server, 200);

  const responses = await Promise.all(targets.map((target) => sendSwipe(member, target, 'like')));

  const errorCodes = responses.flatMap((response) => response.json().code ?? []);
  expect(errorCodes).toEqual(Array(150).fill('like_limit_reached'));
  expect(await server.database.selectFrom('swipes').select('id').execute()).toHaveLength(50);
});

test.each([
  ['pass', 50, 1],
  ['like', 49, 1],
  ['super_like', 50, 0],
] as const)(
  'a %s leaves %i likes and %i Super Likes',
  async (kind, remainingLikeCount, remainingSuperLikeCount) => {
    const { viewer, other } = await createViewerPair(server);

    const { allowance } = (await sendSwipe(viewer, other, kind)).json();

    expect(allowance).toMatchObject({ remainingLikeCount, remainingSuperLikeCount });
  },
);

test('a second Super Like is refused with the reset time', async () => {
  const member = await createMemberAtLimit('2030-01-10T12:00:00Z', 'Asia/Kolkata');

  const response = await sendSuperLike(member);

  expect(response.statusCode).toBe(402);
  expect(response.json()).toMatchObject({
    code: 'super_like_limit_reached',
    details: { resetsAt: '2030-01-10T18:30:00.000Z' },
  });
});

test('a premium member has no limit', async () => {
  const member = await createMember(server, { isPremium: true });
  await sendSuperLike(member);

  const { allowance } = (await sendSuperLike(member)).json();

  expect(allowance).toMatchObject({ remainingLikeCount: null, remainingSuperLikeCount: null });
});

test.each([
  ['2030-01-10T18:29:00Z', 402],
  ['2030-01-10T18:30:00Z', 200],
])('with a reset at 18:30 UTC, a Super Like at %s returns %i', async (time, expectedStatus) => {
  const member = await createMemberAtLimit('2030-01-10T12:00:00Z', 'Asia/Kolkata');

  server.clock.setTime(new Date(time));

  expect((await sendSuperLike(member)).statusCode).toBe(expectedStatus);
});

test.each([
  ['a 23-hour day', 'America/New_York', '2025-03-09T05:00:00Z', '2025-03-10T04:00:00.000Z'],
  ['a 25-hour day', 'America/New_York', '2025-11-02T04:00:00Z', '2025-11-03T05:00:00.000Z'],
  ['a skipped midnight', 'America/Havana', '2025-03-08T17:00:00Z', '2025-03-09T05:00:00.000Z'],
  ['a repeated midnight', 'America/Havana', '2025-11-01T16:00:00Z', '2025-11-02T04:00:00.000Z'],
])('computes the reset time for %s in %s', async (_name, timeZone, time, expectedTime) => {
  const member = await createMemberAtLimit(time, timeZone);

  expect((await getAllowance(member)).resetsAt).toBe(expectedTime);
});

test("Havana's second midnight does not reset again", async () => {
  const member = await createMemberAtLimit('2025-11-02T04:30:00Z', 'America/Havana');

  server.clock.setTime(new Date('2025-11-02T05:30:00Z'));

  expect((await sendSuperLike(member)).statusCode).toBe(402);
});

test('a time zone change does not move the pending reset', async () => {
  const member = await createMemberAtLimit('2030-01-10T20:00:00Z', 'America/New_York');

  await member.put('/v1/me/time-zone', { timeZone: 'Asia/Tokyo' });

  expect(await getAllowance(member)).toMatchObject({
    remainingSuperLikeCount: 0,
    resetsAt: '2030-01-11T05:00:00.000Z',
  });
});

test.each([
  ['Asia/Tokyo', '2030-01-11T15:00:00.000Z'],
  ['America/Chicago', '2030-01-12T06:00:00.000Z'],
])('after the pending reset, the next date ends at midnight in %s', async (timeZone, resetsAt) => {
  const member = await createMemberAtLimit('2030-01-10T20:00:00Z', 'America/New_York');
  await member.put('/v1/me/time-zone', { timeZone });

  server.clock.setTime(new Date('2030-01-11T05:00:00Z'));

  expect(await getAllowance(member)).toMatchObject({ remainingSuperLikeCount: 1, resetsAt });
});
