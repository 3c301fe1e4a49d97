import { randomUUID } from 'node:crypto';
import { APP_NAME, DEFAULT_NOTIFICATION_PREFERENCES } from '@overlap/domain';
import { createMatchedPair, createMember } from '../../../test/factories.ts';
import { notifyMember, registerDevice } from '../../../test/features/notifications.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const PREFERENCES_PATH = '/v1/notifications/preferences';

const server = await setUpTestServer();

/** Returns the pushes that Ana receives for a message from Ben. */
async function pushChatMessage({ preferences = {}, body = 'See you at 7', isFlagged = false }) {
  const { member, partner, matchId } = await createMatchedPair(server);
  await registerDevice(member);
  await member.patch(PREFERENCES_PATH, preferences);
  const { id: sourceId } = await server.database
    .insertInto('messages')
    .values({
      matchId,
      senderId: partner.id,
      clientId: randomUUID(),
      kind: 'text',
      body,
      isFlagged,
      sequence: 1,
      changeSequence: 1,
      createdAt: new Date(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await notifyMember(server, member, { type: 'new_message', sourceId, matchId });
  await server.runDueJobs();
  return server.pushSender.pushes;
}

test('by default, a push has neither the name nor the message text', async () => {
  expect(await pushChatMessage({})).toMatchObject([
    { title: APP_NAME, body: 'You have a new message.' },
  ]);
});

test('with previews, a push has the name and the message text', async () => {
  const pushes = await pushChatMessage({ preferences: { isPreviewEnabled: true } });

  expect(pushes).toMatchObject([{ body: 'Ben: See you at 7' }]);
});

test('a long preview is truncated between code points', async () => {
  const preferences = { isPreviewEnabled: true };

  const pushes = await pushChatMessage({ preferences, body: '🍰'.repeat(2000) });

  expect(pushes).toMatchObject([{ body: `Ben: ${'🍰'.repeat(160)}…` }]);
});

test('a preview omits the text of a flagged message', async () => {
  const preferences = { isPreviewEnabled: true };

  const pushes = await pushChatMessage({ preferences, isFlagged: true });

  expect(pushes).toMatchObject([{ body: 'Ben sent you a message.' }]);
});

test('a disabled type is not pushed', async () => {
  expect(await pushChatMessage({ preferences: { isMessagePushEnabled: false } })).toEqual([]);
});

test('a push carries its type and match', async () => {
  const { member, matchId } = await createMatchedPair(server);
  await registerDevice(member);

  await notifyMember(server, member, { type: 'new_match', matchId });
  await server.runDueJobs();

  expect(server.pushSender.pushes[0]?.data).toEqual({ type: 'new_match', matchId });
});

test.each([
  ['America/Los_Angeles', '3:30'],
  ['Europe/Berlin', '11:30'],
])('a cancellation states the time in %s as %s', async (timeZone, expectedTime) => {
  const member = await createMember(server, { timeZone });
  await registerDevice(member);

  // Los Angeles has been on daylight saving time for 30 minutes. Berlin is not on it yet.
  await notifyMember(server, member, { type: 'date_cancelled', slot: '2040-03-11T10:30:00.000Z' });
  await server.runDueJobs();

  expect(server.pushSender.pushes[0]?.body).toContain(expectedTime);
});

test('updating one preference keeps the others', async () => {
  const member = await createMember(server);

  await member.patch(PREFERENCES_PATH, { isDatePushEnabled: false });
  await member.patch(PREFERENCES_PATH, { isPreviewEnabled: true });

  expect((await member.get(PREFERENCES_PATH)).json()).toEqual({
    ...DEFAULT_NOTIFICATION_PREFERENCES,
    isDatePushEnabled: false,
    isPreviewEnabled: true,
  });
});
