import {
  DAY_MS,
  encodeGoals,
  MAX_AGE_PREFERENCE,
  MIN_AGE,
  MIN_PHOTO_COUNT,
  MIN_VISIBLE_TRUST_SCORE,
} from '@overlap/domain';
import {
  computeMemberAge,
  formatUtcDate,
  listScoredGoals,
  type MemberAttributes,
} from './member-attributes.ts';
import { encodeDate, ENCODED_YEAR, encodeGenders, type MemberColumns } from './member-columns.ts';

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
export function createVisibilityPredicate(
  columns: MemberColumns,
  { attributes, currentTime, excludedKeys, likerKeys }: Viewer,
): (userKey: number) => boolean {
  const inactiveTimeMs = currentTime.getTime() - INACTIVITY_TIMEOUT_MS;
  const goals = encodeGoals(listScoredGoals(attributes));
  return (userKey) =>
    columns.isListed[userKey] === 1 &&
    userKey !== attributes.userKey &&
    (columns.lastActiveTimeMs[userKey] ?? 0) > inactiveTimeMs &&
    satisfiesSocialProtection(goals, columns.goals[userKey] ?? 0) &&
    (columns.isIncognito[userKey] === 0 || likerKeys.has(userKey)) &&
    !excludedKeys.has(userKey);
}

/** Tests whether a member is visible, and both fit each other's gender, age and distance. */
export function createEligibilityPredicate(
  columns: MemberColumns,
  viewer: Viewer,
): (userKey: number, distanceKm: number) => boolean {
  const { attributes, currentTime } = viewer;
  const { minAge, maxAge, maxDistanceKm } = attributes;
  const isVisible = createVisibilityPredicate(columns, viewer);
  const gender = encodeGenders([attributes.gender]);
  const seeking = encodeGenders(attributes.seeking);
  const age = Math.min(computeMemberAge(attributes, currentTime), MAX_AGE_PREFERENCE);
  const currentDate = encodeDate(formatUtcDate(currentTime));
  const maxBirthdate = minAge > MIN_AGE ? currentDate - minAge * ENCODED_YEAR : currentDate;
  const minBirthdate =
    maxAge < MAX_AGE_PREFERENCE ? currentDate - (maxAge + 1) * ENCODED_YEAR + 1 : 0;

  return (userKey, distanceKm) =>
    (columns.birthdate[userKey] ?? 0) >= minBirthdate &&
    (columns.birthdate[userKey] ?? 0) <= maxBirthdate &&
    age >= (columns.minAge[userKey] ?? 0) &&
    age <= (columns.maxAge[userKey] ?? 0) &&
    (gender & (columns.seeking[userKey] ?? 0)) !== 0 &&
    (seeking & (columns.gender[userKey] ?? 0)) !== 0 &&
    distanceKm <= Math.min(maxDistanceKm, columns.maxDistanceKm[userKey] ?? 0) &&
    isVisible(userKey);
}
