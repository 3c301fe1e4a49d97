import { listSharedItems } from '../arrays.ts';
import { listKnownInterests, type Interest } from '../interests/interests.ts';
import {
  LIFESTYLE_DIMENSIONS,
  type Goal,
  type LifestyleDimension,
  type PersonalValue,
} from '../profile/vocabulary.ts';
import type { AxisScores } from './axes.ts';
import type { ComparableProfile } from './compute-compatibility.ts';

/** Lifestyle levels that are at least this far apart are described as a difference. */
export const MIN_NOTABLE_LEVEL_DIFFERENCE = 2;

export interface ProfilePair {
  viewer: ComparableProfile;
  other: ComparableProfile;
}

/** Holds only what the viewer may see, so no explanation can disclose more. */
export interface Comparison extends ProfilePair {
  otherName: string;
  /** Rounded to 5 km. */
  distanceKm: number;
  axisScores: AxisScores;
}

export interface Partition<Item> {
  shared: Item[];
  viewerOnly: Item[];
  otherOnly: Item[];
}

export interface LevelDifference {
  dimension: LifestyleDimension;
  levelCount: number;
}

function partitionItems<Item>(
  viewerItems: readonly Item[],
  otherItems: readonly Item[],
): Partition<Item> {
  return {
    shared: listSharedItems(viewerItems, otherItems),
    viewerOnly: viewerItems.filter((item) => !otherItems.includes(item)),
    otherOnly: otherItems.filter((item) => !viewerItems.includes(item)),
  };
}

export function listRankedTopValues(profile: ComparableProfile): PersonalValue[] {
  return profile.valueRanking.filter((value) => profile.topValues.includes(value));
}

export function partitionTopValues({ viewer, other }: ProfilePair): Partition<PersonalValue> {
  return partitionItems(listRankedTopValues(viewer), listRankedTopValues(other));
}

export function omitSocialProtection(goals: readonly Goal[]): Goal[] {
  return goals.filter((goal) => goal !== 'social_protection');
}

/** Omits `social_protection` unless both profiles carry it. */
export function partitionGoals({ viewer, other }: ProfilePair): Partition<Goal> {
  const { shared, viewerOnly, otherOnly } = partitionItems(viewer.goals, other.goals);
  return {
    shared,
    viewerOnly: omitSocialProtection(viewerOnly),
    otherOnly: omitSocialProtection(otherOnly),
  };
}

export function partitionInterests({ viewer, other }: ProfilePair): Partition<Interest> {
  return partitionItems(listKnownInterests(viewer.interests), listKnownInterests(other.interests));
}

export function computeLevelDifference(
  { viewer, other }: ProfilePair,
  dimension: LifestyleDimension,
): LevelDifference {
  const levelCount = Math.abs(viewer.lifestyle[dimension] - other.lifestyle[dimension]);
  return { dimension, levelCount };
}

export function listLevelDifferences(pair: ProfilePair): LevelDifference[] {
  return LIFESTYLE_DIMENSIONS.map((dimension) => computeLevelDifference(pair, dimension));
}

export function getLargestLevelDifference(pair: ProfilePair): LevelDifference {
  return listLevelDifferences(pair).reduce((largest, difference) =>
    difference.levelCount > largest.levelCount ? difference : largest,
  );
}
