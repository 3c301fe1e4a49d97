import * as fc from 'fast-check';
import { buildComparison, profileArbitrary } from '../../test/compatibility-factories.ts';
import {
  COMPATIBILITY_AXES,
  explainAxis,
  findDifferenceToDiscuss,
  listAxisAnswers,
  summarizeCompatibility,
  type CompatibilityProfile,
} from './index.ts';

const profileWithoutGoalArbitrary = profileArbitrary.filter(
  ({ goals }) => !goals.includes('social_protection'),
);

function addSocialProtection(profile: CompatibilityProfile): CompatibilityProfile {
  return { ...profile, goals: ['social_protection', ...profile.goals] };
}

function collectOutputs(viewer: CompatibilityProfile, other: CompatibilityProfile) {
  const comparison = buildComparison(viewer, other);
  return [
    comparison.axisScores,
    summarizeCompatibility(comparison),
    findDifferenceToDiscuss(comparison),
    COMPATIBILITY_AXES.map((axis) => [
      explainAxis(axis, comparison),
      listAxisAnswers(axis, comparison),
    ]),
  ];
}

test('changes no score or text when only one profile carries social protection', async () => {
  await fc.assert(
    fc.property(profileWithoutGoalArbitrary, profileWithoutGoalArbitrary, (viewer, other) => {
      const expectedOutputs = collectOutputs(viewer, other);

      expect(collectOutputs(viewer, addSocialProtection(other))).toEqual(expectedOutputs);
      expect(collectOutputs(addSocialProtection(viewer), other)).toEqual(expectedOutputs);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('names social protection on the goals axis when both profiles carry it', () => {
  const goals = ['social_protection'] as const;

  expect(explainAxis('goals', buildComparison({ goals }, { goals }))).toBe(
    "You're both looking for social protection.",
  );
});
