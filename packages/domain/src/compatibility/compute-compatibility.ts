import { listSharedItems } from '../arrays.ts';
import type { Goal, Lifestyle, PersonalValue } from '../profile/vocabulary.ts';
import type { AxisScores } from './axes.ts';
import { computeGoalsScore, encodeGoals } from './goals-score.ts';
import { computeInterestsScore } from './interests-score.ts';
import { computeLifestyleScore, encodeLifestyle } from './lifestyle-score.ts';
import { computeProximityScore } from './proximity-score.ts';
import { computeValuesScore, encodeTopValues, encodeValueRanking } from './values-score.ts';

// An exact total of x.5 can evaluate up to 1e-13 lower, which Math.round alone rounds down.
const ROUNDING_TOLERANCE = 1e-11;

/** The scored answers that another member may see. */
export interface ComparableProfile {
  lifestyle: Lifestyle;
  valueRanking: readonly PersonalValue[];
  topValues: readonly PersonalValue[];
  goals: readonly Goal[];
  interests: readonly string[];
}

export interface CompatibilityProfile extends ComparableProfile {
  maxDistanceKm: number;
}

export interface Compatibility {
  /** An integer from 0 to 100. */
  totalScore: number;
  axisScores: AxisScores;
}

/**
 * Returns the rounded weighted total. It is monotonic in each axis, so passing `MAX_AXIS_SCORE`
 * for an axis that is not yet computed gives an upper bound.
 */
export function computeTotalScore(
  lifestyleScore: number,
  valuesScore: number,
  goalsScore: number,
  proximityScore: number,
  interestsScore: number,
): number {
  const weightedSum =
    0.2 * lifestyleScore +
    0.25 * valuesScore +
    0.25 * goalsScore +
    0.15 * proximityScore +
    0.15 * interestsScore;
  return Math.round(weightedSum + ROUNDING_TOLERANCE);
}

export function computeCompatibility(
  profileA: CompatibilityProfile,
  profileB: CompatibilityProfile,
  distanceKm: number,
): Compatibility {
  const lifestyle = computeLifestyleScore(
    encodeLifestyle(profileA.lifestyle),
    encodeLifestyle(profileB.lifestyle),
  );
  const values = computeValuesScore(
    encodeValueRanking(profileA.valueRanking),
    encodeValueRanking(profileB.valueRanking),
    encodeTopValues(profileA.topValues),
    encodeTopValues(profileB.topValues),
  );
  const goals = computeGoalsScore(encodeGoals(profileA.goals), encodeGoals(profileB.goals));
  const proximity = computeProximityScore(
    distanceKm,
    profileA.maxDistanceKm,
    profileB.maxDistanceKm,
  );
  const interests = computeInterestsScore(
    listSharedItems(profileA.interests, profileB.interests).length,
  );
  return {
    totalScore: computeTotalScore(lifestyle, values, goals, proximity, interests),
    axisScores: { lifestyle, values, goals, proximity, interests },
  };
}
