import { randomUUID } from 'node:crypto';
import { createMember, createMembers } from '../../../test/factories.ts';
import {
  createViewerPair,
  listCardIds,
  sendSwipe,
  waitForBlockedQuery,
} from '../../../test/features/discovery.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

function listStoredMatches() {
  return server.database.selectFrom('matches').selectAll().execute();
}

test('a one-sided like creates no match', async () => {
  const { viewer, other } = await createViewerPair(server);

  const response = await sendSwipe(viewer, other, 'like');

  expect([response.statusCode, response.json().matchId]).toEqual([200, null]);
});

test.each([
  ['like', 'like'],
  ['like', 'super_like'],
  ['super_like', 'like'],
] as const)('a %s answered by a %s creates a match', async (firstKind, secondKind) => {
  const { viewer, other } = await createViewerPair(server);
  await sendSwipe(other, viewer, firstKind);

  const response = await sendSwipe(viewer, other, secondKind);

  expect(await listStoredMatches()).toMatchObject([
    { id: response.json().matchId, totalScore: 91 },
  ]);
});

test.each([
  ['like', 'pass'],
  ['pass', 'like'],
] as const)('a %s answered by a %s creates no match', async (firstKind, secondKind) => {
  const { viewer, other } = await createViewerPair(server);
  await sendSwipe(other, viewer, firstKind);

  const response = await sendSwipe(viewer, other, secondKind);

  expect([response.statusCode, await listStoredMatches()]).toEqual([200, []]);
});

test('100 pairs liking each other simultaneously get exactly 100 matches', async () => {
  const pairs = await Promise.all(Array.from({ length: 100 }, () => createViewerPair(server)));

  const responses = await Promise.all(
    pairs.flatMap(({ viewer, other }) => [
      sendSwipe(viewer, other, 'like'),
      sendSwipe(other, viewer, 'like'),
    ]),
  );

  expect(responses.filter((response) => response.statusCode === 200)).toHaveLength(200);
  expect(await listStoredMatches()).toHaveLength(100);
});

test('a retried like spends nothing', async () => {
  const { viewer, other } = await createViewerPair(server);
  await sendSwipe(viewer, other, 'like');

  const retry = await sendSwipe(viewer, other, 'like');

  expect(retry.json().allowance.remainingLikeCount).toBe(49);
});

test('a retry of the like that created a match returns the same response', async () => {
  const { viewer, other } = await createViewerPair(server);
  await sendSwipe(other, viewer, 'like');
  const response = await sendSwipe(viewer, other, 'super_like');

  const retry = await sendSwipe(viewer, other, 'super_like');

  expect(retry.json()).toEqual(response.json());
});

test('a pass can later become a like', async () => {
  const { viewer, other } = await createViewerPair(server);
  await sendSwipe(viewer, other, 'pass');
  await sendSwipe(viewer, other, 'like');

  await sendSwipe(other, viewer, 'like');

  expect(await listStoredMatches()).toHaveLength(1);
});

test('a delayed pass does not replace a like', async () => {
  const { viewer, other } = await createViewerPair(server);
  await sendSwipe(viewer, other, 'like');
  await sendSwipe(viewer, other, 'pass');

  const response = await sendSwipe(other, viewer, 'like');

  expect(response.json().matchId).toEqual(expect.any(String));
});

test('a member cannot like themselves', async () => {
  const member = await createMember(server);

  expect((await sendSwipe(member, member, 'like')).statusCode).toBe(404);
});

test('a like that overlaps the ban of its target creates no match', async () => {
  const { viewer, other } = await createViewerPair(server);
  await sendSwipe(other, viewer, 'like');
  const ban = await server.database.startTransaction().execute();
  await ban.updateTable('users').set({ status: 'banned' }).where('id', '=', other.id).execute();

  const response = Promise.resolve(sendSwipe(viewer, other, 'like'));
  await waitForBlockedQuery(server);
  await ban.commit().execute();

  expect([(await response).statusCode, await listStoredMatches()]).toEqual([404, []]);
});

test('undoing a pass restores the card', async () => {
  const { viewer, other } = await createViewerPair(server);
  await sendSwipe(viewer, other, 'pass');

  await viewer.delete(`/v1/passes/${other.id}`);

  expect(await listCardIds(viewer)).toEqual([other.id]);
});

test('a retried undo leaves earlier passes in place', async () => {
  const { viewer, other } = await createViewerPair(server);
  for (const target of [...(await createMembers(server, 2)), other]) {
    await sendSwipe(viewer, target, 'pass');
  }

  await viewer.delete(`/v1/passes/${other.id}`);
  await viewer.delete(`/v1/passes/${other.id}`);

  expect(await listCardIds(viewer)).toEqual([other.id]);
});

test('undo does not withdraw a like', async () => {
  const { viewer, other } = await createViewerPair(server);
  await sendSwipe(viewer, other, 'like');

  await viewer.delete(`/v1/passes/${other.id}`);

  expect(await listCardIds(viewer)).toEqual([]);
});

test('undo succeeds for an id that belongs to nobody', async () => {
  const member = await createMember(server);

  expect((await member.delete(`/v1/passes/${randomUUID()}`)).statusCode).toBe(204);
});
