import {
  computeAge,
  formatUtcDate,
  MIN_PHOTO_COUNT,
  TRUST_RULES,
  type Gender,
} from '@overlap/domain';
import { generateDemoProfile } from '../demo-profiles/index.ts';
import { SeededRandom } from '../demo-profiles/seeded-random.ts';
import type { MemberFixture } from '../insert-member.ts';
import { buildPortraitKey } from './portrait-storage.ts';

const INITIAL_TRUST_SCORE = 50;
const MAX_PORTRAIT_COUNT = 4;
const VERIFIED_PROBABILITY = 0.5;
const MET_DATE_COUNTS = [0, 0, 0, 1, 1, 2, 3, 4];

export interface DemoFixture extends Omit<MemberFixture, 'identifier' | 'cityId'> {
  seed: number;
  age: number;
}

/** Builds a demo profile with its portraits, verification and trust score. */
export function buildDemoFixture(
  seed: number,
  currentTime: Date,
  options: { gender?: Gender; age?: number } = {},
): DemoFixture {
  // With `seed` itself, the first draw would decide both the gender and the verification.
  const random = new SeededRandom(seed + 1);
  const currentDate = formatUtcDate(currentTime);
  const profile = generateDemoProfile(seed, { ...options, currentDate });
  const age = computeAge(profile.birthdate, currentDate);
  const isVerified = random.generateBoolean(VERIFIED_PROBABILITY);
  const photoCount = random.generateInteger(MIN_PHOTO_COUNT, MAX_PORTRAIT_COUNT);
  return {
    ...profile,
    seed,
    age,
    isVerified,
    trustScore:
      INITIAL_TRUST_SCORE +
      (isVerified ? TRUST_RULES.verified.points : 0) +
      random.pickItem(MET_DATE_COUNTS) * TRUST_RULES.date_met.points,
    photos: Array.from({ length: photoCount }, (_, photoIndex) => ({
      state: 'approved',
      idempotencyKey: buildPortraitKey(seed, profile.gender, age, photoIndex),
    })),
  };
}
