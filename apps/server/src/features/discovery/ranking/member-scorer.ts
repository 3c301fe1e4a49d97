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
import { COLUMNS, type Partition } from './partition.ts';

/** Returns the total score or, as soon as one is below `minScore`, an upper bound of it. */
type MemberScorer = (
  partition: Partition,
  rowIndex: number,
  distanceKm: number,
  minScore: number,
) => number;

export function createMemberScorer(viewer: MemberAttributes): MemberScorer {
  const viewerGoals = encodeGoals(listScoredGoals(viewer));
  const viewerRanking = encodeValueRanking(viewer.valueRanking);
  const viewerTopValues = encodeTopValues(viewer.topValues);
  const viewerLifestyle = encodeLifestyle(viewer.lifestyle);
  const interestFlags = createInterestFlags(viewer.interests);

  return (partition, rowIndex, distanceKm, minScore) => {
    const goals = computeGoalsScore(viewerGoals, partition.readValue(COLUMNS.goals, rowIndex));
    const proximity = computeProximityScore(
      distanceKm,
      viewer.maxDistanceKm,
      partition.readValue(COLUMNS.maxDistanceKm, rowIndex),
    );
    let upperBound = computeTotalScore(
      MAX_AXIS_SCORE,
      MAX_AXIS_SCORE,
      goals,
      proximity,
      MAX_AXIS_SCORE,
    );
    if (upperBound < minScore) {
      return upperBound;
    }

    const values = computeValuesScore(
      viewerRanking,
      partition.readValue(COLUMNS.valueRanking, rowIndex),
      viewerTopValues,
      partition.readValue(COLUMNS.topValues, rowIndex),
    );
    const lifestyle = computeLifestyleScore(
      viewerLifestyle,
      partition.readValue(COLUMNS.lifestyle, rowIndex),
    );
    upperBound = computeTotalScore(lifestyle, values, goals, proximity, MAX_AXIS_SCORE);
    if (upperBound < minScore) {
      return upperBound;
    }

    const interests = computeInterestsScore(
      countSharedInterests(interestFlags, partition.interests, rowIndex * MAX_INTEREST_COUNT),
    );
    return computeTotalScore(lifestyle, values, goals, proximity, interests);
  };
}
