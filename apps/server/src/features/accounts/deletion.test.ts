import { SOCKET_CLOSE_CODES } from '@overlap/domain';
import { createMatchedPair, createMember } from '../../../test/factories.ts';
import { findUserStatus, sendSignIn, signInDevice } from '../../../test/features/accounts.ts';
import { createConfirmedDate } from '../../../test/features/date-plans.ts';
import {
  createViewerPair,
  getReceivedLikes,
  listCardIds,
  sendSwipe,
} from '../../../test/features/discovery.ts';
import { actionReport } from '../../../test/features/moderation.ts';
import { listNotifications } from '../../../test/features/notifications.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { connectSocket } from '../../../test/test-socket.ts';

const server = await setUpTestServer();

test("deletion removes the member from others' cards at once", async () => {
  const { viewer, other } = await createViewerPair(server);
  expect(await listCardIds(viewer)).toEqual([other.id]);

  await other.delete('/v1/me');

  expect(await listCardIds(viewer)).toEqual([]);
});

test("deletion withdraws the member's likes", async () => {
  const { viewer, other } = await createViewerPair(server);
  await sendSwipe(other, viewer, 'like');

  await other.delete('/v1/me');

  expect((await getReceivedLikes(viewer)).likeCount).toBe(0);
});

test('deletion revokes every session', async () => {
  const member = await createMember(server);
  await signInDevice(server, member.identifier);

  await member.delete('/v1/me');

  expect(await server.database.selectFrom('sessions').select('id').execute()).toEqual([]);
});

test("deletion closes the member's sockets", async () => {
  const member = await createMember(server);
  const socket = await connectSocket(server.url, member.token);

  await member.delete('/v1/me');

  expect(await socket.waitForClose()).toBe(SOCKET_CLOSE_CODES.unauthorized);
});

test('a deleted member becomes a former match, who can still be reported', async () => {
  const { member, partner } = await createMatchedPair(server);

  await member.delete('/v1/me');

  const { items } = (await partner.get('/v1/former-matches')).json();
  expect(items).toMatchObject([{ partnerId: member.id }]);
});

test('deletion cancels an upcoming date', async () => {
  const { member, partner } = await createConfirmedDate(server);

  await member.delete('/v1/me');
  await server.runDueJobs();

  expect(await listNotifications(partner)).toMatchObject([{ type: 'date_cancelled' }]);
});

test('a like concurrent with the deletion leaves no active match', async () => {
  const { viewer, other } = await createViewerPair(server);
  await sendSwipe(other, viewer, 'like');

  await Promise.all([sendSwipe(viewer, other, 'like'), other.delete('/v1/me')]);

  expect((await viewer.get('/v1/matches')).json().items).toEqual([]);
});

test('a banned member can delete their account', async () => {
  const member = await createMember(server);
  await actionReport(server, member, 'ban');

  await member.delete('/v1/me');

  expect(await findUserStatus(server, member)).toBe('deleting');
});

test('sign-in is refused until the purge', async () => {
  const member = await createMember(server);
  await member.delete('/v1/me');

  const response = await sendSignIn(server, member.identifier);

  expect(response.json().code).toBe('account_deleting');
});
