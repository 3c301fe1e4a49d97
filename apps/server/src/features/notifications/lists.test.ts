import { randomUUID } from 'node:crypto';
import { DAY_MS, SECOND_MS } from '@overlap/domain';
import { createMatchedPair, createMember, queryAsMember } from '../../../test/factories.ts';
import { endMatches } from '../../../test/features/matches.ts';
import {
  listNotifications,
  notifyMember,
  registerDevice,
} from '../../../test/features/notifications.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';
import { retentionJobHandler } from './jobs.ts';

const server = await setUpTestServer();

test("lists a notification with the moderator's reason", async () => {
  const member = await createMember(server);

  await notifyMember(server, member, { type: 'photo_rejected', reason: 'No face is visible.' });

  expect(await listNotifications(member)).toMatchObject([
    { type: 'photo_rejected', reason: 'No face is visible.', isRead: false },
  ]);
});

test('the job payload omits the reason', async () => {
  const member = await createMember(server);
  await registerDevice(member);

  await notifyMember(server, member, { reason: 'No face is visible.' });

  const { rows } = await server.dependencies.pool.query(
    "select payload -> 'subject' as subject from graphile_worker._private_jobs",
  );
  expect(rows).toEqual([
    { subject: { userId: member.id, type: 'photo_rejected', sourceId: expect.any(String) } },
  ]);
});

test("a match's notification names the partner", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);

  await notifyMember(server, member, { type: 'new_match', matchId });

  expect(await listNotifications(member)).toMatchObject([{ matchId, partnerName: partner.name }]);
});

test('a chat message is not listed', async () => {
  const { member, matchId } = await createMatchedPair(server);

  await notifyMember(server, member, { type: 'new_message', matchId });

  expect(await listNotifications(member)).toEqual([]);
});

test('a repeated type and source is listed once', async () => {
  const member = await createMember(server);
  const sourceId = randomUUID();

  await notifyMember(server, member, { sourceId });
  await notifyMember(server, member, { sourceId });

  expect(await listNotifications(member)).toHaveLength(1);
});

test("a notification signals the member's socket", async () => {
  const member = await createMember(server);
  const socket = await connectSocket(server.url, member.token);

  await notifyMember(server, member);

  expect(await socket.waitForMessage('notifications_changed')).toEqual({
    type: 'notifications_changed',
  });
});

test('the notifications of an ended match are neither listed nor counted', async () => {
  const { member, matchId } = await createMatchedPair(server);
  await notifyMember(server, member, { type: 'new_match', matchId });

  await endMatches(server, member);

  expect(await listNotifications(member)).toEqual([]);
  expect((await member.get('/v1/notifications/unread-count')).json()).toEqual({ unreadCount: 0 });
});

test('the read marker leaves a newer notification unread', async () => {
  const member = await createMember(server);
  await notifyMember(server, member);
  await notifyMember(server, member);
  const [newestNotification] = await listNotifications(member);
  server.clock.advanceTime(SECOND_MS);
  await notifyMember(server, member);

  await member.put('/v1/notifications/read-marker', { newestId: newestNotification?.id });

  expect((await member.get('/v1/notifications/unread-count')).json()).toEqual({ unreadCount: 1 });
});

test("a direct query cannot read the partner's notifications", async () => {
  const { member, partner, matchId } = await createMatchedPair(server);
  await notifyMember(server, partner, { type: 'new_match', matchId });

  expect(await queryAsMember(server, member, 'select id from notifications')).toEqual([]);
});

test('the member role cannot notify an unmatched member', async () => {
  const member = await createMember(server);
  const unmatchedMember = await createMember(server);
  const statement = `
    insert into notifications (user_id, type, source_id, created_at)
    values ('${unmatchedMember.id}', 'account_updated', gen_random_uuid(), now())
  `;

  await expect(queryAsMember(server, member, statement)).rejects.toThrow('row-level security');
});

test('the recurring job deletes only notifications older than 90 days', async () => {
  const member = await createMember(server);
  await notifyMember(server, member, { type: 'photo_rejected' });
  server.clock.advanceTime(2 * DAY_MS);
  await notifyMember(server, member, { type: 'report_reviewed' });
  server.clock.advanceTime(89 * DAY_MS);

  await retentionJobHandler.run(server.dependencies, {});

  const notifications = await server.database.selectFrom('notifications').select('type').execute();
  expect(notifications).toEqual([{ type: 'report_reviewed' }]);
});
