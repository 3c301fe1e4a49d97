import { addDuration, DAY_MS } from '@overlap/domain';
import {
  createMatch,
  createMember,
  getCityId,
  type MemberOverrides,
  type TestMember,
} from '../../../test/factories.ts';
import {
  createViewerPair,
  getReceivedLikes,
  listCardIds,
  sendSwipe,
} from '../../../test/features/discovery.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

const CURRENT_TIME = new Date('2030-06-15T12:00:00Z');
// 67 km from the default city.
const SAN_JOSE_ID = getCityId('San Jose, California');
const ACCESSIBLE = { hasCard: true, detailStatus: 200, likeStatus: 200 };
const INACCESSIBLE = { hasCard: false, detailStatus: 404, likeStatus: 404 };

type PairCase = [name: string, viewer: MemberOverrides, other: MemberOverrides];

beforeEach(() => server.clock.setTime(CURRENT_TIME));

async function probeAccess(viewer: TestMember, other: TestMember) {
  return {
    hasCard: (await listCardIds(viewer)).includes(other.id),
    detailStatus: (await viewer.get(`/v1/members/${other.id}`)).statusCode,
    likeStatus: (await sendSwipe(viewer, other, 'like')).statusCode,
  };
}

test.each<PairCase>([
  ['has trust 20', {}, { trustScore: 20 }],
  ['was active 89 days ago', {}, { lastActiveAt: addDuration(CURRENT_TIME, -89 * DAY_MS) }],
  ['reaches the minimum age today', { minAge: 30 }, { birthdate: '2000-06-15' }],
  ['passes the maximum age tomorrow', { maxAge: 39 }, { birthdate: '1990-06-16' }],
  ['is older than the open-ended maximum', { maxAge: 80 }, { birthdate: '1935-01-01' }],
  ['has an open-ended maximum below the viewer', { birthdate: '1935-01-01' }, { maxAge: 80 }],
  ['turned 18 in a time zone ahead of UTC', {}, { birthdate: '2012-06-16' }],
  ['is within both distances', { maxDistanceKm: 70 }, { cityId: SAN_JOSE_ID, maxDistanceKm: 70 }],
  ['is viewed by a member without approved photos', { photoStates: ['pending', 'pending'] }, {}],
])('a member who %s is eligible', async (_name, viewerOverrides, otherOverrides) => {
  const { viewer, other } = await createViewerPair(server, viewerOverrides, otherOverrides);

  expect(await probeAccess(viewer, other)).toEqual(ACCESSIBLE);
});

test.each<PairCase>([
  ['is warned', {}, { status: 'warned' }],
  ['is banned', {}, { status: 'banned' }],
  ['is deleting', {}, { status: 'deleting' }],
  ['has trust 19', {}, { trustScore: 19 }],
  ['was active 90 days ago', {}, { lastActiveAt: addDuration(CURRENT_TIME, -90 * DAY_MS) }],
  ['has one approved photo', {}, { photoStates: ['approved', 'pending'] }],
  ['is not onboarded', {}, { onboardingStep: 5 }],
  ['turned discovery off', {}, { isDiscoverable: false }],
  ['is incognito', {}, { isIncognito: true }],
  ['has a gender that the viewer does not seek', { seeking: ['man'] }, { gender: 'non_binary' }],
  ["does not seek the viewer's gender", { gender: 'man' }, { seeking: ['woman'] }],
  ['reaches the minimum age tomorrow', { minAge: 30 }, { birthdate: '2000-06-16' }],
  ['passed the maximum age today', { maxAge: 39 }, { birthdate: '1990-06-15' }],
  ['seeks someone older', { birthdate: '2000-06-16' }, { minAge: 30 }],
  ['seeks someone younger', { birthdate: '1990-06-15' }, { maxAge: 39 }],
  ["is beyond the viewer's distance", {}, { cityId: SAN_JOSE_ID, maxDistanceKm: 70 }],
  ['is beyond their own distance', { maxDistanceKm: 70 }, { cityId: SAN_JOSE_ID }],
])('a member who %s is not eligible', async (_name, viewerOverrides, otherOverrides) => {
  const { viewer, other } = await createViewerPair(server, viewerOverrides, otherOverrides);

  expect(await probeAccess(viewer, other)).toEqual(INACCESSIBLE);
});

test('a block applies in both directions', async () => {
  const { viewer, other } = await createViewerPair(server);

  await viewer.post('/v1/blocks', { userId: other.id });

  expect(await probeAccess(viewer, other)).toEqual(INACCESSIBLE);
  expect(await probeAccess(other, viewer)).toEqual(INACCESSIBLE);
});

test('a former match is not eligible', async () => {
  const { viewer, other } = await createViewerPair(server);

  await other.delete(`/v1/matches/${await createMatch(server, viewer, other)}`);

  expect(await probeAccess(viewer, other)).toEqual(INACCESSIBLE);
});

test('an incognito member is eligible only for those they liked', async () => {
  const { viewer, other } = await createViewerPair(server, {}, { isIncognito: true });
  const passedViewer = await createMember(server);

  await sendSwipe(other, viewer, 'like');
  await sendSwipe(other, passedViewer, 'pass');

  expect(await probeAccess(viewer, other)).toEqual(ACCESSIBLE);
  expect(await probeAccess(passedViewer, other)).toEqual(INACCESSIBLE);
});

test("a like stays unseen until its sender's photos are approved", async () => {
  const { viewer, other } = await createViewerPair(
    server,
    {},
    { photoStates: ['pending', 'pending'] },
  );
  await sendSwipe(other, viewer, 'like');
  const initialLikes = await getReceivedLikes(viewer);

  await server.database.updateTable('photos').set({ state: 'approved' }).execute();

  expect([initialLikes.likeCount, (await getReceivedLikes(viewer)).likeCount]).toEqual([0, 1]);
});

test.each<[string | null, MemberOverrides]>([
  [null, {}],
  ['account_status', { status: 'warned' }],
  ['low_trust', { trustScore: 5 }],
  ['photos', { photoStates: ['approved', 'pending'] }],
  ['discovery_off', { isDiscoverable: false }],
])('reports viewerHiddenReason %s', async (expectedReason, overrides) => {
  const viewer = await createMember(server, overrides);

  const response = await viewer.get('/v1/discovery/cards');

  expect(response.json().viewerHiddenReason).toBe(expectedReason);
});

test('a viewer who is not onboarded gets onboarding_incomplete', async () => {
  const viewer = await createMember(server, { onboardingStep: 5 });

  const response = await viewer.get('/v1/discovery/cards');

  expect([response.statusCode, response.json().code]).toEqual([409, 'onboarding_incomplete']);
});
