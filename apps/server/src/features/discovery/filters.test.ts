import { DEFAULT_ADVANCED_FILTERS } from '@overlap/domain';
import { createMember, getCityId, type MemberOverrides } from '../../../test/factories.ts';
import {
  createViewerPair,
  expirePremium,
  listCardIds,
  saveFilters,
  sendSwipe,
  type FilterOverrides,
} from '../../../test/features/discovery.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

const VERIFIED_ONLY = { advanced: { isVerifiedOnly: true } };
const SMOKER_LIFESTYLE = {
  drinking: 0,
  smoking: 3,
  activity: 0,
  socialEnergy: 0,
  childrenPreference: 0,
};

function buildSmokingFilter(min: number, max: number) {
  const lifestyleRanges = { ...DEFAULT_ADVANCED_FILTERS.lifestyleRanges, smoking: { min, max } };
  return { advanced: { lifestyleRanges } };
}

test("the initial filters are the profile's preferences", async () => {
  const preferences = { minAge: 25, maxAge: 40, maxDistanceKm: 30 };
  const member = await createMember(server, preferences);

  const filters = (await member.get('/v1/discovery/filters')).json();

  expect(filters).toEqual({ ...preferences, goals: [], advanced: DEFAULT_ADVANCED_FILTERS });
});

test("saving changes the profile's preferences", async () => {
  const member = await createMember(server);

  await saveFilters(member, { minAge: 28, maxDistanceKm: 15 });

  const { goals } = (await member.get('/v1/me/profile')).json();
  expect(goals).toMatchObject({ minAge: 28, maxDistanceKm: 15 });
});

test.each<[string, FilterOverrides, admitted: MemberOverrides, rejected: MemberOverrides]>([
  ['age', { minAge: 70 }, { birthdate: '1950-01-01' }, {}],
  ['distance', { maxDistanceKm: 5 }, {}, { cityId: getCityId('Oakland, California') }],
  ['goals', { goals: ['marriage', 'casual'] }, { goals: ['casual', 'friendship'] }, {}],
  ['values', { advanced: { values: ['faith'] } }, { topValues: ['faith', 'family', 'growth'] }, {}],
  ['lifestyle', buildSmokingFilter(1, 3), { lifestyle: SMOKER_LIFESTYLE }, {}],
  ['verification', VERIFIED_ONLY, { isVerified: true }, {}],
  ['trust', { advanced: { minTrustScore: 70 } }, { trustScore: 70 }, { trustScore: 69 }],
])('filters by %s', async (_name, filters, admittedOverrides, rejectedOverrides) => {
  const { viewer, other } = await createViewerPair(server, { isPremium: true }, admittedOverrides);
  await createMember(server, rejectedOverrides);

  await saveFilters(viewer, filters);

  expect(await listCardIds(viewer)).toEqual([other.id]);
});

test('a card that a new goal filter removes can still be liked', async () => {
  const { viewer, other } = await createViewerPair(server);

  await saveFilters(viewer, { goals: ['casual'] });

  expect((await sendSwipe(viewer, other, 'like')).statusCode).toBe(200);
});

test('setting an advanced filter requires premium', async () => {
  const response = await saveFilters(await createMember(server), VERIFIED_ONLY);

  expect([response.statusCode, response.json().code]).toEqual([402, 'premium_required']);
});

test('advanced filters stop applying when premium ends', async () => {
  const { viewer, other } = await createViewerPair(server, { isPremium: true });
  await saveFilters(viewer, VERIFIED_ONLY);

  await expirePremium(server, viewer);

  expect(await listCardIds(viewer)).toEqual([other.id]);
});

test('a form that repeats the saved advanced filters is accepted after premium ends', async () => {
  const member = await createMember(server, { isPremium: true });
  await saveFilters(member, VERIFIED_ONLY);
  await expirePremium(server, member);

  const response = await saveFilters(member, { ...VERIFIED_ONLY, minAge: 30 });

  expect(response.statusCode).toBe(200);
});

test.each([
  ['age', { minAge: 40, maxAge: 30 }],
  ['lifestyle', buildSmokingFilter(3, 1)],
])('rejects an inverted %s range', async (_name, filters) => {
  const member = await createMember(server, { isPremium: true });

  expect((await saveFilters(member, filters)).statusCode).toBe(400);
});
