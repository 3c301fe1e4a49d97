import {
  createMember,
  createMembers,
  queryAsMember,
  type MemberOverrides,
} from '../../../test/factories.ts';
import {
  buildPromptComment,
  createViewerPair,
  getReceivedLikes,
  readDiscoveryResponses,
  saveFilters,
  sendSwipe,
} from '../../../test/features/discovery.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

const EXCLUDING_FILTERS = { minAge: 79 };

async function createLikedViewer(viewerOverrides?: MemberOverrides) {
  const { viewer, other: liker } = await createViewerPair(server, viewerOverrides);
  await sendSwipe(liker, viewer, 'like');
  return { viewer, liker };
}

test('a free member receives a count and nothing else', async () => {
  const { viewer } = await createLikedViewer();

  const expected = { likeCount: 1, isLocked: true, items: [], nextCursor: null };
  expect(await getReceivedLikes(viewer)).toEqual(expected);
});

test.each([
  ['eligible', {}],
  ['filtered out', EXCLUDING_FILTERS],
])('an ordinary like from a member who is %s changes only the count', async (_name, filters) => {
  const { viewer, other } = await createViewerPair(server);
  await createMembers(server, 2);
  await saveFilters(viewer, filters);
  const initialResponses = await readDiscoveryResponses(viewer, other);
  const comment = buildPromptComment('Where to?');

  await saveFilters(viewer, {});
  await sendSwipe(other, viewer, 'like', { comment });
  await saveFilters(viewer, filters);

  expect(await readDiscoveryResponses(viewer, other)).toEqual({
    ...initialResponses,
    likes: { ...initialResponses.likes, likeCount: 1 },
  });
});

test("a free member's pass returns the same for a liker as for anyone else", async () => {
  const { viewer, liker } = await createLikedViewer();

  const likerResponse = await sendSwipe(viewer, liker, 'pass');
  const otherResponse = await sendSwipe(viewer, await createMember(server), 'pass');

  expect(likerResponse.json()).toEqual(otherResponse.json());
});

test('a direct query of swipes returns none that the member received', async () => {
  const { viewer } = await createLikedViewer();

  expect(await queryAsMember(server, viewer, 'select * from swipes')).toEqual([]);
});

test("the count ignores the viewer's passes and filters", async () => {
  const { viewer, liker } = await createLikedViewer();

  await sendSwipe(viewer, liker, 'pass');
  await saveFilters(viewer, EXCLUDING_FILTERS);

  expect((await getReceivedLikes(viewer)).likeCount).toBe(1);
});

test('a matched liker leaves the count and the list', async () => {
  const { viewer, liker } = await createLikedViewer({ isPremium: true });

  await sendSwipe(viewer, liker, 'like');

  expect(await getReceivedLikes(viewer)).toMatchObject({ likeCount: 0, items: [] });
});

test('a liker who blocks the viewer leaves the count and the list', async () => {
  const { viewer, liker } = await createLikedViewer({ isPremium: true });

  await liker.post('/v1/blocks', { userId: viewer.id });

  expect(await getReceivedLikes(viewer)).toMatchObject({ likeCount: 0, items: [] });
});

test('a premium member pages through the likers, newest first', async () => {
  const viewer = await createMember(server, { isPremium: true });
  const likers = await createMembers(server, 3);
  for (const liker of likers.toReversed()) {
    await sendSwipe(liker, viewer, 'like');
  }

  const firstPage = (await viewer.get('/v1/likes/received?limit=2')).json();
  const lastPage = (await viewer.get(`/v1/likes/received?cursor=${firstPage.nextCursor}`)).json();

  const likerIds = [...firstPage.items, ...lastPage.items].map((like) => like.profile.id);
  expect(likerIds).toEqual(likers.map((liker) => liker.id));
});

test('a premium member can like back a liker outside their filters', async () => {
  const { viewer, liker } = await createLikedViewer({ isPremium: true });
  await saveFilters(viewer, EXCLUDING_FILTERS);

  const response = await sendSwipe(viewer, liker, 'like');

  expect(response.json().matchId).toEqual(expect.any(String));
});

test('a free member cannot like a liker outside their age range', async () => {
  const { viewer, liker } = await createLikedViewer();
  await saveFilters(viewer, EXCLUDING_FILTERS);

  expect((await sendSwipe(viewer, liker, 'like')).statusCode).toBe(404);
});
