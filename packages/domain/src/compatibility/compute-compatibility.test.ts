import * as fc from 'fast-check';
import { buildProfile, profileArbitrary } from '../../test/compatibility-factories.ts';
import { LIFESTYLE_DIMENSIONS, PERSONAL_VALUES, type Goal } from '../profile/vocabulary.ts';
import { axisScoresSchema } from './axes.ts';
import {
  computeCompatibility,
  computeTotalScore,
  type CompatibilityProfile,
} from './compute-compatibility.ts';

const inputArbitrary = fc.tuple(
  profileArbitrary,
  profileArbitrary,
  fc.double({ min: 0, max: 250, noNaN: true }),
);

function sumNumbers(numbers: number[]) {
  return numbers.reduce((sum, number) => sum + number, 0);
}

function countSharedItems(itemsA: readonly string[], itemsB: readonly string[]) {
  return itemsA.filter((item) => itemsB.includes(item)).length;
}

/** Evaluates the formula over fractions of integers, with no encoding and no floating point. */
function computeExactTotal(
  profileA: CompatibilityProfile,
  profileB: CompatibilityProfile,
  distanceKm: number,
) {
  const levelSum = sumNumbers(
    LIFESTYLE_DIMENSIONS.map((key) => Math.abs(profileA.lifestyle[key] - profileB.lifestyle[key])),
  );
  const squaredRankSum = sumNumbers(
    profileA.valueRanking.map((value, rank) => (rank - profileB.valueRanking.indexOf(value)) ** 2),
  );
  const scoredGoals = [...new Set([...profileA.goals, ...profileB.goals])].filter(
    (goal) =>
      goal !== 'social_protection' ||
      (profileA.goals.includes(goal) && profileB.goals.includes(goal)),
  );
  const limitKm = Math.min(profileA.maxDistanceKm, profileB.maxDistanceKm);
  const weightedFractions = [
    [20 - levelSum, 1],
    [25 * countSharedItems(profileA.topValues, profileB.topValues), 4],
    [25 * (168 - squaredRankSum), 4 * 168],
    [25 * countSharedItems(profileA.goals, profileB.goals), Math.max(1, scoredGoals.length)],
    [15 * Math.max(0, limitKm - distanceKm), limitKm],
    [Math.min(15, 3 * countSharedItems(profileA.interests, profileB.interests)), 1],
  ] as const;

  let [numerator, denominator] = [1n, 2n];
  for (const [termNumerator, termDenominator] of weightedFractions) {
    numerator = numerator * BigInt(termDenominator) + BigInt(termNumerator) * denominator;
    denominator *= BigInt(termDenominator);
  }
  return Number(numerator / denominator);
}

function getGoalsScore(goalsA: Goal[], goalsB: Goal[]) {
  return computeCompatibility(buildProfile({ goals: goalsA }), buildProfile({ goals: goalsB }), 0)
    .axisScores.goals;
}

test('equals an example worked from the formula', () => {
  const profileA = buildProfile({
    goals: ['partnership', 'marriage'],
    interests: ['hiking', 'cooking', 'jazz', 'chess'],
  });
  const profileB = buildProfile({
    lifestyle: { drinking: 0, activity: 3, childrenPreference: 1 },
    valueRanking: ['family', 'honesty', 'kindness', 'growth', ...PERSONAL_VALUES.slice(4)],
    topValues: ['family', 'honesty', 'kindness'],
    goals: ['marriage'],
    interests: ['jazz', 'cooking', 'hiking'],
    maxDistanceKm: 100,
  });

  expect(computeCompatibility(profileA, profileB, 15)).toEqual({
    totalScore: 67,
    axisScores: {
      lifestyle: 80,
      values: expect.closeTo(74.40476, 4),
      goals: 50,
      proximity: 70,
      interests: 60,
    },
  });
});

test('scores identical profiles in one city 100', () => {
  const profile = buildProfile({ interests: ['art', 'tea', 'jazz', 'golf', 'yoga', 'cats'] });

  expect(computeCompatibility(profile, profile, 0).totalScore).toBe(100);
});

test('scores reversed rankings with disjoint top values 0', () => {
  const valueRanking = [...PERSONAL_VALUES].reverse();
  const reversedProfile = buildProfile({ valueRanking, topValues: valueRanking.slice(0, 3) });

  expect(computeCompatibility(buildProfile(), reversedProfile, 0).axisScores.values).toBe(0);
});

test('scores two empty goal sets 0', () => {
  expect(getGoalsScore([], [])).toBe(0);
});

test('ignores social protection when only one profile carries it', () => {
  expect(getGoalsScore(['marriage', 'social_protection'], ['marriage'])).toBe(100);
});

test('scores social protection when both profiles carry it', () => {
  expect(getGoalsScore(['marriage', 'social_protection'], ['social_protection'])).toBe(50);
});

test('counts a repeated interest once', () => {
  const profile = buildProfile({ interests: ['tea', 'tea'] });

  expect(computeCompatibility(profile, profile, 0).axisScores.interests).toBe(20);
});

test('rejects an incomplete valueRanking', () => {
  const profile = buildProfile({ valueRanking: ['honesty'] });

  expect(() => computeCompatibility(profile, buildProfile(), 0)).toThrow(RangeError);
});

test('rounds up an exact half that floating point evaluates below the half', () => {
  // The weighted sum is exactly 7.5 and evaluates to 7.499999999999999.
  expect(computeTotalScore(0, 25, 0, 100 - 5500 / 60, 0)).toBe(8);
});

test('is exactly symmetric', async () => {
  await fc.assert(
    fc.property(inputArbitrary, ([profileA, profileB, distanceKm]) => {
      expect(computeCompatibility(profileA, profileB, distanceKm)).toEqual(
        computeCompatibility(profileB, profileA, distanceKm),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('keeps every score between 0 and 100', async () => {
  await fc.assert(
    fc.property(inputArbitrary, (input) => {
      const { totalScore, axisScores } = computeCompatibility(...input);

      expect(axisScoresSchema.parse(axisScores)).toEqual(axisScores);
      expect(totalScore).toBeGreaterThanOrEqual(0);
      expect(totalScore).toBeLessThanOrEqual(100);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('gives the same total as exact arithmetic', async () => {
  await fc.assert(
    fc.property(fc.tuple(profileArbitrary, profileArbitrary, fc.nat(100)), (input) => {
      expect(computeCompatibility(...input).totalScore).toBe(computeExactTotal(...input));
    }),
    { seed: 1, numRuns: 3000 },
  );
});
