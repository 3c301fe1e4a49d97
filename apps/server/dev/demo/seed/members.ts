import { findCitiesWithinDistance, getCityById, type City } from '@overlap/cities';
import { GENDERS, type Gender } from '@overlap/domain';
import type { TransactionContext } from '../../../src/database/transaction.ts';
import { SeededRandom } from '../../demo-profiles/seeded-random.ts';
import { insertMember, type MemberFixture } from '../../insert-member.ts';
import { buildDemoFixture, type DemoFixture } from '../demo-fixture.ts';
import { DEMO_ACCOUNT_IDENTIFIERS, DEMO_PROFILE_SUFFIX } from '../identifiers.ts';

const SAN_FRANCISCO_ID = 5391959;
const DISTANT_CITY_IDS = { losAngeles: 5368361, newYork: 5128581, london: 2643743 };
const METRO_RADIUS_KM = 30;
const LOCAL_PROFILE_COUNT = 260;
const DISTANT_PROFILE_COUNT = 40;

export type SeedMember = DemoFixture & { id: string };

interface SeedMembers extends Record<keyof typeof DEMO_ACCOUNT_IDENTIFIERS, SeedMember> {
  localProfiles: SeedMember[];
  distantProfiles: SeedMember[];
}

interface AccountOptions extends Pick<MemberFixture, 'name' | 'role' | 'isPremium'> {
  seed: number;
  gender: Gender;
  age: number;
}

const ACCOUNT_OPTIONS: Record<keyof typeof DEMO_ACCOUNT_IDENTIFIERS, AccountOptions> = {
  member: { seed: 1001, name: 'Maya', gender: 'woman', age: 30 },
  premium: { seed: 1002, name: 'Daniel', gender: 'man', age: 32, isPremium: true },
  moderator: { seed: 1003, name: 'Morgan', gender: 'non_binary', age: 35, role: 'moderator' },
};

async function insertAccount(
  context: TransactionContext,
  accountName: keyof typeof DEMO_ACCOUNT_IDENTIFIERS,
): Promise<SeedMember> {
  const options = ACCOUNT_OPTIONS[accountName];
  const fixture = {
    ...buildDemoFixture(options.seed, context.currentTime, options),
    ...options,
    identifier: DEMO_ACCOUNT_IDENTIFIERS[accountName],
    // An account sees its own trust history, which a preset score would contradict.
    isVerified: false,
    trustScore: undefined,
    isDiscoverable: options.role !== 'moderator',
    orientation: 'Bisexual',
    seeking: [...GENDERS],
    minAge: 24,
    maxAge: 42,
    maxDistanceKm: 60,
    cityId: SAN_FRANCISCO_ID,
  };
  return { ...fixture, id: await insertMember(context, fixture) };
}

async function insertProfiles(
  context: TransactionContext,
  cities: City[],
  firstSeed: number,
  profileCount: number,
): Promise<SeedMember[]> {
  const random = new SeededRandom(firstSeed);
  const profiles: SeedMember[] = [];
  for (let seed = firstSeed; seed < firstSeed + profileCount; seed++) {
    const fixture = {
      ...buildDemoFixture(seed, context.currentTime),
      identifier: `seed.${seed}${DEMO_PROFILE_SUFFIX}`,
      cityId: random.pickItem(cities, ({ population }) => population).id,
    };
    profiles.push({ ...fixture, id: await insertMember(context, fixture) });
  }
  return profiles;
}

export async function insertSeedMembers(context: TransactionContext): Promise<SeedMembers> {
  const localCities = findCitiesWithinDistance(SAN_FRANCISCO_ID, METRO_RADIUS_KM).map(
    ({ cityId }) => getCityById(cityId),
  );
  const distantCities = Object.values(DISTANT_CITY_IDS).map(getCityById);
  return {
    member: await insertAccount(context, 'member'),
    premium: await insertAccount(context, 'premium'),
    moderator: await insertAccount(context, 'moderator'),
    localProfiles: await insertProfiles(context, localCities, 0, LOCAL_PROFILE_COUNT),
    distantProfiles: await insertProfiles(
      context,
      distantCities,
      LOCAL_PROFILE_COUNT,
      DISTANT_PROFILE_COUNT,
    ),
  };
}
