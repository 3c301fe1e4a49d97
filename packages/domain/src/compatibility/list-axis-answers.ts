import {
  getLifestyleLevelLabel,
  GOAL_LABELS,
  LIFESTYLE_DIMENSION_LABELS,
  PERSONAL_VALUE_LABELS,
} from '../profile/labels.ts';
import { LIFESTYLE_DIMENSIONS } from '../profile/vocabulary.ts';
import type { CompatibilityAxis } from './axes.ts';
import {
  listRankedTopValues,
  partitionGoals,
  partitionInterests,
  type Partition,
  type ProfilePair,
} from './comparison.ts';
import type { ComparableProfile } from './compute-compatibility.ts';

/** An answer is the empty string where that member's list is the shorter one. */
export interface AxisAnswerRow {
  /** The question. Only the lifestyle axis has one for each row. */
  label?: string;
  viewerAnswer: string;
  otherAnswer: string;
}

function zipAnswers(
  viewerAnswers: readonly string[],
  otherAnswers: readonly string[],
): AxisAnswerRow[] {
  const rowCount = Math.max(viewerAnswers.length, otherAnswers.length);
  return Array.from({ length: rowCount }, (_, index) => ({
    viewerAnswer: viewerAnswers[index] ?? '',
    otherAnswer: otherAnswers[index] ?? '',
  }));
}

function listPartitionRows<Item>(
  { shared, viewerOnly, otherOnly }: Partition<Item>,
  getLabel: (item: Item) => string,
): AxisAnswerRow[] {
  return zipAnswers(
    [...shared, ...viewerOnly].map(getLabel),
    [...shared, ...otherOnly].map(getLabel),
  );
}

function listTopValueAnswers(profile: ComparableProfile): string[] {
  return listRankedTopValues(profile).map(
    (value) => `${profile.valueRanking.indexOf(value) + 1} ${PERSONAL_VALUE_LABELS[value]}`,
  );
}

/** Returns the rows of the side-by-side table. Proximity has none: distance limits are private. */
export function listAxisAnswers(axis: CompatibilityAxis, pair: ProfilePair): AxisAnswerRow[] {
  const { viewer, other } = pair;
  switch (axis) {
    case 'values':
      return zipAnswers(listTopValueAnswers(viewer), listTopValueAnswers(other));
    case 'goals':
      return listPartitionRows(partitionGoals(pair), (goal) => GOAL_LABELS[goal]);
    case 'interests':
      return listPartitionRows(partitionInterests(pair), (interest) => interest.label);
    case 'lifestyle':
      return LIFESTYLE_DIMENSIONS.map((dimension) => ({
        label: LIFESTYLE_DIMENSION_LABELS[dimension],
        viewerAnswer: getLifestyleLevelLabel(dimension, viewer.lifestyle[dimension]),
        otherAnswer: getLifestyleLevelLabel(dimension, other.lifestyle[dimension]),
      }));
    case 'proximity':
      return [];
  }
}
