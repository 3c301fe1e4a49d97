import {
  DAY_MS,
  encodeGoals,
  formatUtcDate,
  MAX_AGE_PREFERENCE,
  MIN_AGE,
  MIN_PHOTO_COUNT,
  MIN_VISIBLE_TRUST_SCORE,
  MINUTE_MS,
} from '@overlap/domain';
import { computeMemberAge, listScoredGoals, type MemberAttributes } from './member-attributes.ts';
import type { MemberStore } from './member-store.ts';
import { COLUMNS, ENCODED_YEAR, encodeDate, encodeGenders, type Partition } from './partition.ts';

const INACTIVITY_TIMEOUT_MS = 90 * DAY_MS;
const SOCIAL_PROTECTION_MASK = encodeGoals(['social_protection']);

export const HIDDEN_REASONS = ['account_status', 'low_trust', 'photos', 'discovery_off'] as const;
type HiddenReason = (typeof HIDDEN_REASONS)[number];

export interface MemberRelations {
  /** Blocked in either direction, matched now or formerly, or hiding from the viewer. */
  excludedKeys: Set<number>;
  /** Sent the viewer a like or a Super Like. */
  likerKeys: Set<number>;
  superLikerKeys: Set<number>;
}

export interface Viewer extends MemberRelations {
  attributes: MemberAttributes;
  currentTime: Date;
}

/** Returns why nobody can discover `member`. The index lists only members without a reason. */
export function findHiddenReason(member: MemberAttributes): HiddenReason | null {
  if (member.status !== 'active') {
    return 'account_status';
  }
  if (member.trustScore < MIN_VISIBLE_TRUST_SCORE) {
    return 'low_trust';
  }
  if (member.approvedPhotoCount < MIN_PHOTO_COUNT) {
    return 'photos';
  }
  return member.isDiscoverable ? null : 'discovery_off';
}

/** A member with no other goal sees, and is seen by, only those who share social protection. */
function satisfiesSocialProtection(goalsA: number, goalsB: number): boolean {
  const isShared = (goalsA & goalsB & SOCIAL_PROTECTION_MASK) !== 0;
  const haveOtherGoals =
    (goalsA & ~SOCIAL_PROTECTION_MASK) !== 0 && (goalsB & ~SOCIAL_PROTECTION_MASK) !== 0;
  return haveOtherGoals || isShared;
}

/** Tests whether the viewer may know that a member exists. No preference affects it. */
function createVisibilityPredicate(
  viewer: Viewer,
): (partition: Partition, rowIndex: number) => boolean {
  const { attributes, currentTime, excludedKeys, likerKeys } = viewer;
  const inactivityCutoffMinute = (currentTime.getTime() - INACTIVITY_TIMEOUT_MS) / MINUTE_MS;
  const goals = encodeGoals(listScoredGoals(attributes));
  return (partition, rowIndex) => {
    const userKey = partition.readValue(COLUMNS.userKey, rowIndex);
    return (
      userKey !== attributes.userKey &&
      partition.readValue(COLUMNS.lastActiveMinute, rowIndex) > inactivityCutoffMinute &&
      satisfiesSocialProtection(goals, partition.readValue(COLUMNS.goals, rowIndex)) &&
      (partition.readValue(COLUMNS.isIncognito, rowIndex) === 0 || likerKeys.has(userKey)) &&
      !excludedKeys.has(userKey)
    );
  };
}

/** Returns the members of the viewer's liked-you list. */
export function listVisibleLikerKeys(store: MemberStore, viewer: Viewer): number[] {
  const isVisible = createVisibilityPredicate(viewer);
  return [...viewer.likerKeys].filter((userKey) => {
    const location = store.findMember(userKey);
    return location && isVisible(location.partition, location.rowIndex);
  });
}

/** Tests whether a member is visible, and both fit each other's gender, age and distance. */
export function createEligibilityPredicate(
  viewer: Viewer,
): (partition: Partition, rowIndex: number, distanceKm: number) => boolean {
  const { attributes, currentTime } = viewer;
  const { minAge, maxAge, maxDistanceKm } = attributes;
  const isVisible = createVisibilityPredicate(viewer);
  const gender = encodeGenders([attributes.gender]);
  const seeking = encodeGenders(attributes.seeking);
  const age = Math.min(computeMemberAge(attributes, currentTime), MAX_AGE_PREFERENCE);
  const currentDate = encodeDate(formatUtcDate(currentTime));
  const maxBirthdate = minAge > MIN_AGE ? currentDate - minAge * ENCODED_YEAR : currentDate;
  const minBirthdate =
    maxAge < MAX_AGE_PREFERENCE ? currentDate - (maxAge + 1) * ENCODED_YEAR + 1 : 0;

  return (partition, rowIndex, distanceKm) =>
    partition.readValue(COLUMNS.birthdate, rowIndex) >= minBirthdate &&
    partition.readValue(COLUMNS.birthdate, rowIndex) <= maxBirthdate &&
    age >= partition.readValue(COLUMNS.minAge, rowIndex) &&
    age <= partition.readValue(COLUMNS.maxAge, rowIndex) &&
    (gender & partition.readValue(COLUMNS.seeking, rowIndex)) !== 0 &&
    (seeking & partition.encodedGender) !== 0 &&
    distanceKm <= Math.min(maxDistanceKm, partition.readValue(COLUMNS.maxDistanceKm, rowIndex)) &&
    isVisible(partition, rowIndex);
}
