import {
  computeAge,
  formatUtcDate,
  getPromptQuestion,
  MAX_AGE_PREFERENCE,
  MIN_AGE,
  MIN_DISTANCE_PREFERENCE_KM,
  type Gender,
  type PromptAnswer,
} from '@overlap/domain';
import { sql, type Selectable } from 'kysely';
import type { ProfilePreferences } from '../../src/database/schema.generated.ts';
import { runSystemTransaction, type TransactionContext } from '../../src/database/transaction.ts';
import { getRequestSession } from '../../src/http/request-context.ts';
import type { App } from '../../src/http/route-types.ts';
import { SeededRandom } from '../demo-profiles/seeded-random.ts';
import { insertMember } from '../insert-member.ts';
import { buildDemoFixture, type DemoFixture } from './demo-fixture.ts';
import { DEMO_PROFILE_SUFFIX, selectDemoMemberIds, selectDemoProfileIds } from './identifiers.ts';

/** Above `adFrequency`, so that an ad appears, and below 20, so that real members do too. */
export const NEARBY_PROFILE_COUNT = 12;
const LIKER_COUNT = 7;
const MAX_AGE_DIFFERENCE = 6;
const MAX_SEED = 2 ** 30;

/** One for each of the viewer's prompt answers. */
const LIKE_COMMENTS = [
  'This made me smile. Tell me more?',
  'I could have written this one myself.',
  'Best answer I have read all week.',
];

interface Viewer extends Selectable<ProfilePreferences> {
  userKey: number;
  gender: Gender;
  birthdate: string;
  prompts: PromptAnswer[];
}

/** The lock keeps concurrent requests from inserting the same profiles. */
function findViewerForUpdate(
  { transaction }: TransactionContext,
  userId: string,
): Promise<Viewer | undefined> {
  return transaction
    .selectFrom('profilePreferences')
    .innerJoin('users', 'users.id', 'profilePreferences.userId')
    .innerJoin('profiles', 'profiles.userId', 'users.id')
    .innerJoin('profileDescriptions', 'profileDescriptions.userId', 'users.id')
    .selectAll('profilePreferences')
    .select(['userKey', 'gender', 'birthdate', 'prompts'])
    .where('users.id', '=', userId)
    .forUpdate('profilePreferences')
    .executeTakeFirst();
}

function generateEligibleFixture(
  random: SeededRandom,
  viewer: Viewer,
  currentTime: Date,
): DemoFixture {
  const similarAge =
    computeAge(viewer.birthdate, formatUtcDate(currentTime)) +
    random.generateInteger(-MAX_AGE_DIFFERENCE, MAX_AGE_DIFFERENCE);
  const isPreferredAge = similarAge >= viewer.minAge && similarAge <= viewer.maxAge;
  const fixture = buildDemoFixture(random.generateInteger(0, MAX_SEED), currentTime, {
    gender: random.pickItem(viewer.seeking),
    age: isPreferredAge ? similarAge : random.generateInteger(viewer.minAge, viewer.maxAge),
  });
  // Overriding `seeking` would contradict the profile's orientation.
  if (!fixture.seeking.includes(viewer.gender)) {
    return generateEligibleFixture(random, viewer, currentTime);
  }
  const { isSocialProtectionDiscoverable } = viewer;
  return {
    ...fixture,
    goals: isSocialProtectionDiscoverable ? [...fixture.goals, 'social_protection'] : fixture.goals,
    isSocialProtectionDiscoverable,
    minAge: MIN_AGE,
    maxAge: MAX_AGE_PREFERENCE,
    // The profile leaves the viewer's cards when the viewer moves.
    maxDistanceKm: MIN_DISTANCE_PREFERENCE_KM,
  };
}

/** The API would refuse this like until a moderator has approved the viewer's photos. */
async function insertLike(
  { transaction, currentTime }: TransactionContext,
  likerId: string,
  viewer: Viewer,
  likeIndex: number,
): Promise<void> {
  const prompt = viewer.prompts[likeIndex];
  const comment = prompt && {
    commentText: LIKE_COMMENTS[likeIndex],
    quotedText: `${getPromptQuestion(prompt.promptId)}\n${prompt.answer}`,
  };
  await transaction
    .insertInto('swipes')
    .values({
      swiperKey: transaction.selectFrom('users').select('userKey').where('id', '=', likerId),
      targetKey: viewer.userKey,
      kind: 'like',
      createdAt: currentTime,
      ...comment,
    })
    .execute();
}

async function insertNearbyProfiles(context: TransactionContext, viewer: Viewer): Promise<void> {
  const { userKey, cityId } = viewer;
  const identifierPrefix = `${userKey}.${cityId}.`;
  const existingProfile = await selectDemoProfileIds(context.transaction)
    .where('value', 'like', `${identifierPrefix}%`)
    .executeTakeFirst();
  if (existingProfile) {
    return;
  }
  const random = new SeededRandom(userKey + cityId);
  for (let index = 0; index < NEARBY_PROFILE_COUNT; index++) {
    const fixture = generateEligibleFixture(random, viewer, context.currentTime);
    const identifier = `${identifierPrefix}${index}${DEMO_PROFILE_SUFFIX}`;
    const id = await insertMember(context, { ...fixture, identifier, cityId });
    if (index < LIKER_COUNT) {
      await insertLike(context, id, viewer, index);
    }
  }
}

/** Hundreds of demo profiles would otherwise outrank the real member whom a real viewer seeks. */
async function hideOtherProfiles(
  { transaction, currentTime }: TransactionContext,
  { userId, userKey }: Viewer,
): Promise<void> {
  const otherProfiles = selectDemoProfileIds(transaction).where(
    'value',
    'not like',
    `${userKey}.%`,
  );
  await sql`
    insert into blocks (blocker_id, blocked_id, created_at)
    select user_id, ${userId}, ${currentTime} from ${otherProfiles} as other_profiles
    where ${userId} not in ${selectDemoMemberIds(transaction)}
    on conflict do nothing
  `.execute(transaction);
}

/** Prepares a member's demo profiles before each request for cards, so that the first has them. */
export function registerNearbyProfiles(app: App): void {
  app.addHook('preHandler', async (request) => {
    if (request.routeOptions.url !== '/v1/discovery/cards') {
      return;
    }
    await runSystemTransaction(app.dependencies, async (context) => {
      const viewer = await findViewerForUpdate(context, getRequestSession(request).userId);
      if (viewer) {
        await insertNearbyProfiles(context, viewer);
        await hideOtherProfiles(context, viewer);
      }
    });
  });
}
