import { getPromptQuestion, MINUTE_MS, PERSONAL_VALUES, SWIPE_KINDS } from '@overlap/domain';
import { createMatch, createMember, createMembers, getCityId } from '../../../test/factories.ts';
import {
  createViewerPair,
  getReceivedLikes,
  listCardIds,
  listCards,
  sendSwipe,
  startBoost,
} from '../../../test/features/discovery.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

test('a card holds the public profile and no other field', async () => {
  const prompts = [{ promptId: 'perfect_sunday', answer: 'Pancakes.' }];
  const viewer = await createMember(server);
  const other = await createMember(server, {
    birthdate: `${server.clock.getCurrentTime().getUTCFullYear() - 30}-01-01`,
    bio: 'Hello.',
    prompts,
    cityId: getCityId('Oakland, California'),
    photoStates: ['approved', 'pending', 'approved'],
    isPremium: true,
  });
  const approvedPhoto = { id: expect.any(String), url: expect.stringContaining('signature=') };

  expect(await listCards(viewer)).toEqual([
    {
      id: other.id,
      name: 'Alex',
      age: 30,
      gender: 'woman',
      genderDescription: '',
      orientation: null,
      bio: 'Hello.',
      prompts: [{ ...prompts[0], question: getPromptQuestion('perfect_sunday') }],
      interests: ['hiking', 'cooking'],
      lifestyle: { drinking: 1, smoking: 0, activity: 3, socialEnergy: 2, childrenPreference: 2 },
      valueRanking: PERSONAL_VALUES,
      topValues: ['honesty', 'family', 'growth'],
      goals: ['partnership'],
      photos: [approvedPhoto, approvedPhoto],
      cityName: 'Oakland',
      distanceKm: 15,
      compatibility: {
        totalScore: 87,
        axisScores: { lifestyle: 100, values: 100, goals: 100, proximity: 73, interests: 40 },
      },
      trustScore: 50,
      isVerified: false,
      hasSuperLikedViewer: false,
    },
  ]);
});

test('Profile Detail holds the same profile as the card', async () => {
  const { viewer, other } = await createViewerPair(server);

  const [card] = await listCards(viewer);

  expect((await viewer.get(`/v1/members/${other.id}`)).json()).toHaveProperty('profile', card);
});

test('the liked-you list holds the same profile as the card', async () => {
  const { viewer, other } = await createViewerPair(server, { isPremium: true });
  await sendSwipe(other, viewer, 'like');

  const [card] = await listCards(viewer);

  expect((await getReceivedLikes(viewer)).items[0].profile).toEqual(card);
});

test('a card holds the orientation that its owner displays', async () => {
  const { viewer } = await createViewerPair(server, {}, { isOrientationVisible: true });

  expect(await listCards(viewer)).toMatchObject([{ orientation: 'Bisexual' }]);
});

test('orders by boost, then Super Like, then score', async () => {
  const viewer = await createMember(server);
  const boosted = await createMember(server, { isPremium: true, goals: ['casual'], interests: [] });
  const superLiker = await createMember(server, { goals: ['casual'] });
  const highScorer = await createMember(server);
  const lowScorer = await createMember(server, { interests: [] });
  await startBoost(boosted);
  await sendSwipe(superLiker, viewer, 'super_like');

  const expectedIds = [boosted.id, superLiker.id, highScorer.id, lowScorer.id];
  expect(await listCardIds(viewer)).toEqual(expectedIds);
});

test('a boost ends without any write', async () => {
  const { viewer, other } = await createViewerPair(server);
  const boosted = await createMember(server, { isPremium: true, interests: [] });
  await startBoost(boosted);
  await listCards(viewer);

  server.clock.advanceTime(30 * MINUTE_MS);

  expect(await listCardIds(viewer)).toEqual([other.id, boosted.id]);
});

test('a Super Like sets the badge', async () => {
  const { viewer, other } = await createViewerPair(server);

  await sendSwipe(other, viewer, 'super_like');

  expect(await listCards(viewer)).toMatchObject([{ hasSuperLikedViewer: true }]);
});

test('returns at most 20 cards', async () => {
  await createMembers(server, 21);

  expect(await listCards(await createMember(server))).toHaveLength(20);
});

test('the newest account is first among more than 20 equal scores', async () => {
  await createMembers(server, 21);
  const { viewer, other } = await createViewerPair(server);

  const [firstCardId] = await listCardIds(viewer);

  expect(firstCardId).toBe(other.id);
});

test.each(SWIPE_KINDS)('a %s removes the card', async (kind) => {
  const { viewer, other } = await createViewerPair(server);

  await sendSwipe(viewer, other, kind);

  expect(await listCards(viewer)).toEqual([]);
});

test("Profile Detail holds the viewer's own answers", async () => {
  const { viewer, other } = await createViewerPair(server, { goals: ['marriage'], interests: [] });

  const response = await viewer.get(`/v1/members/${other.id}`);

  expect(response.json().viewer).toMatchObject({ goals: ['marriage'], interests: [] });
});

test.each([
  ['pass', { canSwipe: true, hasLiked: false, matchId: null }],
  ['like', { canSwipe: false, hasLiked: true, matchId: null }],
] as const)('Profile Detail reports the relationship after a %s', async (kind, expected) => {
  const { viewer, other } = await createViewerPair(server);
  await sendSwipe(viewer, other, kind);

  const response = await viewer.get(`/v1/members/${other.id}`);

  expect(response.json().relationship).toEqual(expected);
});

test('Profile Detail opens a match who is no longer eligible', async () => {
  const { viewer, other } = await createViewerPair(server, {}, { isDiscoverable: false });
  const matchId = await createMatch(server, viewer, other);

  const response = await viewer.get(`/v1/members/${other.id}`);

  expect(response.json().relationship).toMatchObject({ canSwipe: false, matchId });
});
