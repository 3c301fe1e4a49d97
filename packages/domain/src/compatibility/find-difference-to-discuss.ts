import { LIFESTYLE_DIMENSION_LABELS, PERSONAL_VALUE_LABELS } from '../profile/labels.ts';
import type { PersonalValue } from '../profile/vocabulary.ts';
import { COMPATIBILITY_AXIS_LABELS } from './axes.ts';
import {
  computeLevelDifference,
  getLargestLevelDifference,
  listRankedTopValues,
  MIN_NOTABLE_LEVEL_DIFFERENCE,
  partitionGoals,
  type Comparison,
  type LevelDifference,
} from './comparison.ts';
import type { ComparableProfile } from './compute-compatibility.ts';
import { formatDimensions, formatGoals, formatLifestyleAnswers } from './phrases.ts';

const BOTTOM_VALUE_COUNT = 2;

export interface DifferenceToDiscuss {
  /** A short heading, such as "Kids". */
  topic: string;
  /** A complete sentence that also reads well without `topic`. */
  description: string;
}

function describeLevelDifference(
  comparison: Comparison,
  { dimension, levelCount }: LevelDifference,
): DifferenceToDiscuss | undefined {
  if (levelCount < MIN_NOTABLE_LEVEL_DIFFERENCE) {
    return undefined;
  }
  return {
    topic: LIFESTYLE_DIMENSION_LABELS[dimension],
    description: `On ${formatDimensions([dimension])}, ${formatLifestyleAnswers(comparison, dimension)}.`,
  };
}

function describeDisjointGoals(comparison: Comparison): DifferenceToDiscuss | undefined {
  const { shared, viewerOnly, otherOnly } = partitionGoals(comparison);
  if (shared.length > 0 || viewerOnly.length === 0 || otherOnly.length === 0) {
    return undefined;
  }
  return {
    topic: COMPATIBILITY_AXIS_LABELS.goals,
    description: `You're looking for ${formatGoals(viewerOnly)}, while ${comparison.otherName} is looking for ${formatGoals(otherOnly)}.`,
  };
}

/** Finds a top value of `profileA` that `profileB` ranks near the bottom and did not star. */
function findOpposedValue(
  profileA: ComparableProfile,
  profileB: ComparableProfile,
): PersonalValue | undefined {
  const bottomValues = profileB.valueRanking.slice(-BOTTOM_VALUE_COUNT);
  return listRankedTopValues(profileA).find(
    (value) => bottomValues.includes(value) && !profileB.topValues.includes(value),
  );
}

function describeOpposedValue({
  viewer,
  other,
  otherName,
}: Comparison): DifferenceToDiscuss | undefined {
  const viewerValue = findOpposedValue(viewer, other);
  const value = viewerValue ?? findOpposedValue(other, viewer);
  if (!value) {
    return undefined;
  }
  const topic = PERSONAL_VALUE_LABELS[value];
  const description = viewerValue
    ? `${topic} is a top value for you, and further down the list for ${otherName}.`
    : `${topic} is a top value for ${otherName}, and further down the list for you.`;
  return { topic, description };
}

/** Returns the most consequential difference between the pair, if any is large enough. */
export function findDifferenceToDiscuss(comparison: Comparison): DifferenceToDiscuss | undefined {
  return (
    describeLevelDifference(comparison, computeLevelDifference(comparison, 'childrenPreference')) ??
    describeDisjointGoals(comparison) ??
    describeLevelDifference(comparison, getLargestLevelDifference(comparison)) ??
    describeOpposedValue(comparison)
  );
}
