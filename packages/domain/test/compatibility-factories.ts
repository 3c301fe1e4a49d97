import * as fc from 'fast-check';
import {
  computeCompatibility,
  GOALS,
  INTERESTS,
  MAX_INTEREST_COUNT,
  MAX_LIFESTYLE_LEVEL,
  PERSONAL_VALUES,
  TOP_VALUE_COUNT,
  type Comparison,
  type CompatibilityProfile,
  type Lifestyle,
} from '../src/index.ts';

type ProfileOverrides = Partial<Omit<CompatibilityProfile, 'lifestyle'>> & {
  lifestyle?: Partial<Lifestyle>;
};

export function buildProfile(overrides: ProfileOverrides = {}): CompatibilityProfile {
  return {
    valueRanking: PERSONAL_VALUES,
    topValues: ['honesty', 'family', 'growth'],
    goals: ['partnership'],
    interests: [],
    maxDistanceKm: 50,
    ...overrides,
    lifestyle: {
      drinking: 2,
      smoking: 2,
      activity: 2,
      socialEnergy: 2,
      childrenPreference: 2,
      ...overrides.lifestyle,
    },
  };
}

export function buildComparison(
  viewerOverrides: ProfileOverrides = {},
  otherOverrides: ProfileOverrides = {},
  distanceKm = 15,
): Comparison {
  const viewer = buildProfile(viewerOverrides);
  const other = buildProfile(otherOverrides);
  const { axisScores } = computeCompatibility(viewer, other, distanceKm);
  return { viewer, other, otherName: 'Maya', distanceKm, axisScores };
}

/** Disjoint from the default `topValues` of `buildProfile`. */
export const DISJOINT_TOP_VALUES = ['kindness', 'adventure', 'independence'] as const;

const levelArbitrary = fc.nat(MAX_LIFESTYLE_LEVEL);

// Samples of the whole vocabulary would almost never intersect.
const INTEREST_SAMPLE_IDS = INTERESTS.filter((_, index) => index % 18 === 0).map(({ id }) => id);

export const profileArbitrary: fc.Arbitrary<CompatibilityProfile> = fc.record({
  lifestyle: fc.record({
    drinking: levelArbitrary,
    smoking: levelArbitrary,
    activity: levelArbitrary,
    socialEnergy: levelArbitrary,
    childrenPreference: levelArbitrary,
  }),
  valueRanking: fc.shuffledSubarray([...PERSONAL_VALUES], { minLength: PERSONAL_VALUES.length }),
  topValues: fc.shuffledSubarray([...PERSONAL_VALUES], {
    minLength: TOP_VALUE_COUNT,
    maxLength: TOP_VALUE_COUNT,
  }),
  goals: fc.shuffledSubarray([...GOALS]),
  interests: fc.shuffledSubarray(INTEREST_SAMPLE_IDS, { maxLength: MAX_INTEREST_COUNT }),
  maxDistanceKm: fc.integer({ min: 5, max: 200 }),
});

export const comparisonArbitrary = fc
  .tuple(profileArbitrary, profileArbitrary, fc.nat(40))
  .map(([viewer, other, distanceStep]) => buildComparison(viewer, other, distanceStep * 5));
