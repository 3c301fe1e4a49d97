import {
  computeGoalsScore,
  computeInterestsScore,
  computeLifestyleScore,
  computeProximityScore,
  computeTotalScore,
  computeValuesScore,
  countSharedInterests,
  createInterestFlags,
  encodeGoals,
  encodeLifestyle,
  encodeTopValues,
  encodeValueRanking,
  MAX_AXIS_SCORE,
  MAX_INTEREST_COUNT,
} from '@overlap/domain';
import { listScoredGoals, type MemberAttributes } from './member-attributes.ts';
import type { MemberColumns } from './member-columns.ts';

/** Returns the total score or, as soon as one is below `minScore`, an upper bound of it. */
type MemberScorer = (userKey: number, distanceKm: number, minScore: number) => number;

export function createMemberScorer(columns: MemberColumns, viewer: MemberAttributes): MemberScorer {
  const viewerGoals = encodeGoals(listScoredGoals(viewer));
  const viewerRanking = encodeValueRanking(viewer.valueRanking);
  const viewerTopValues = encodeTopValues(viewer.topValues);
  const viewerLifestyle = encodeLifestyle(viewer.lifestyle);
  const interestFlags = createInterestFlags(viewer.interests);

  return (userKey, distanceKm, minScore) => {
    const goals = computeGoalsScore(viewerGoals, columns.goals[userKey] ?? 0);
    const proximity = computeProximityScore(
      distanceKm,
      viewer.maxDistanceKm,
      columns.maxDistanceKm[userKey] ?? 0,
    );
    let bound = computeTotalScore(MAX_AXIS_SCORE, MAX_AXIS_SCORE, goals, proximity, MAX_AXIS_SCORE);
    if (bound < minScore) {
      return bound;
    }

    const values = computeValuesScore(
      viewerRanking,
      columns.valueRanking[userKey] ?? 0,
      viewerTopValues,
      columns.topValues[userKey] ?? 0,
    );
    const lifestyle = computeLifestyleScore(viewerLifestyle, columns.lifestyle[userKey] ?? 0);
    bound = computeTotalScore(lifestyle, values, goals, proximity, MAX_AXIS_SCORE);
    if (bound < minScore) {
      return bound;
    }

    const interests = computeInterestsScore(
      countSharedInterests(interestFlags, columns.interests, userKey * MAX_INTEREST_COUNT),
    );
    return computeTotalScore(lifestyle, values, goals, proximity, interests);
  };
}
