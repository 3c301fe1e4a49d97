import { randomUUID } from 'node:crypto';
import {
  addDuration,
  DAY_MS,
  ONBOARDING_CHAPTER_COUNT,
  type Gender,
  type Goal,
  type Lifestyle,
  type PersonalValue,
  type PromptAnswer,
} from '@overlap/domain';
import type { PhotoState, UserRole, UserStatus } from '../src/database/schema.generated.ts';
import type { TransactionContext } from '../src/database/transaction.ts';
import { findOrCreateUser, requireIdentifier } from '../src/features/auth/index.ts';
import { getPhotoFileKey } from '../src/features/photos/index.ts';

interface PhotoFixture {
  state: PhotoState;
  /** If undefined, no file is written. */
  content?: Uint8Array;
  idempotencyKey?: string;
}

/** An account and the answers of all six chapters. */
export interface MemberFixture {
  identifier: string;
  role?: UserRole;
  status?: UserStatus;
  isVerified?: boolean;
  isPremium?: boolean;
  trustScore?: number;
  timeZone?: string;
  lastActiveAt?: Date;
  /** Only this many chapters are stored. */
  onboardingStep?: number;
  isDiscoverable?: boolean;
  isIncognito?: boolean;
  name: string;
  birthdate: string;
  gender: Gender;
  genderDescription: string;
  orientation: string;
  isOrientationVisible: boolean;
  photos: PhotoFixture[];
  bio: string;
  prompts: PromptAnswer[];
  interests: string[];
  lifestyle: Lifestyle;
  valueRanking: PersonalValue[];
  topValues: PersonalValue[];
  goals: Goal[];
  isSocialProtectionDiscoverable?: boolean;
  seeking: Gender[];
  minAge: number;
  maxAge: number;
  maxDistanceKm: number;
  cityId: number;
}

type ChapterInserter = (
  context: TransactionContext,
  userId: string,
  fixture: MemberFixture,
) => Promise<unknown>;

const insertBasics: ChapterInserter = ({ transaction }, userId, fixture) =>
  transaction
    .insertInto('profiles')
    .values({
      userId,
      name: fixture.name,
      birthdate: fixture.birthdate,
      gender: fixture.gender,
      genderDescription: fixture.genderDescription,
      orientation: fixture.orientation,
      isOrientationVisible: fixture.isOrientationVisible,
      onboardingStep: fixture.onboardingStep ?? ONBOARDING_CHAPTER_COUNT,
      isDiscoverable: fixture.isDiscoverable,
      isIncognito: fixture.isIncognito,
    })
    .execute();

const insertPhotos: ChapterInserter = async (context, userId, { photos }) => {
  for (const [position, { content, state, idempotencyKey = randomUUID() }] of photos.entries()) {
    const id = randomUUID();
    if (content) {
      await context.providers.fileStorage.writeFile(getPhotoFileKey(userId, id), content);
    }
    await context.transaction
      .insertInto('photos')
      .values({ id, userId, idempotencyKey, position, state, createdAt: context.currentTime })
      .execute();
  }
};

const insertDescription: ChapterInserter = ({ transaction }, userId, { bio, prompts, interests }) =>
  transaction
    .insertInto('profileDescriptions')
    .values({ userId, bio, prompts: JSON.stringify(prompts), interests })
    .execute();

const insertLifestyle: ChapterInserter = ({ transaction }, userId, { lifestyle }) =>
  transaction
    .insertInto('profileLifestyles')
    .values({ userId, ...lifestyle })
    .execute();

const insertValues: ChapterInserter = ({ transaction }, userId, { valueRanking, topValues }) =>
  transaction.insertInto('profileValues').values({ userId, valueRanking, topValues }).execute();

const insertPreferences: ChapterInserter = ({ transaction }, userId, fixture) =>
  transaction
    .insertInto('profilePreferences')
    .values({
      userId,
      goals: fixture.goals,
      isSocialProtectionDiscoverable: fixture.isSocialProtectionDiscoverable ?? false,
      seeking: fixture.seeking,
      minAge: fixture.minAge,
      maxAge: fixture.maxAge,
      maxDistanceKm: fixture.maxDistanceKm,
      cityId: fixture.cityId,
    })
    .execute();

const CHAPTER_INSERTERS = [
  insertBasics,
  insertPhotos,
  insertDescription,
  insertLifestyle,
  insertValues,
  insertPreferences,
];

/** Inserts a demo or test member directly, and returns the user id. */
export async function insertMember(
  context: TransactionContext,
  fixture: MemberFixture,
): Promise<string> {
  const { transaction, currentTime } = context;
  const { role, status, isVerified, trustScore, timeZone, lastActiveAt = currentTime } = fixture;
  const userId = await findOrCreateUser(context, requireIdentifier(fixture));
  await transaction
    .updateTable('users')
    .set({ role, status, isVerified, trustPoints: trustScore, timeZone, lastActiveAt })
    .where('id', '=', userId)
    .execute();
  for (const insertChapter of CHAPTER_INSERTERS.slice(0, fixture.onboardingStep)) {
    await insertChapter(context, userId, fixture);
  }
  if (fixture.isPremium) {
    await transaction
      .insertInto('entitlements')
      .values({
        userId,
        plan: 'quarterly',
        premiumExpiresAt: addDuration(currentTime, 90 * DAY_MS),
      })
      .execute();
  }
  return userId;
}
