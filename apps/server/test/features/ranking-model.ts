import { computeDistanceKm, getCityById } from '@overlap/cities';
import {
  computeAge,
  computeCompatibility,
  DAY_MS,
  formatUtcDate,
  LIFESTYLE_DIMENSIONS,
  type AdvancedFilters,
} from '@overlap/domain';
import type { MemberState, Relation } from './ranking-arbitraries.ts';

/** A brute-force statement of the Discover rules that shares no code with the index. */
export interface RankingModel {
  /** Oldest account first. */
  members: MemberState[];
  relations: Relation[];
  currentTime: Date;
}

function listScoredGoals(member: MemberState, counterpart: MemberState) {
  const isShared = [member, counterpart].every(
    ({ preferences }) =>
      preferences.isSocialProtectionDiscoverable && preferences.goals.includes('social_protection'),
  );
  return member.preferences.goals.filter((goal) => goal !== 'social_protection' || isShared);
}

function computePairDistanceKm(member: MemberState, counterpart: MemberState) {
  return computeDistanceKm(
    getCityById(member.preferences.cityId),
    getCityById(counterpart.preferences.cityId),
  );
}

function acceptsCounterpart(member: MemberState, counterpart: MemberState, currentTime: Date) {
  const { seeking, minAge, maxAge, maxDistanceKm } = member.preferences;
  const age = computeAge(counterpart.profile.birthdate, formatUtcDate(currentTime));
  return (
    seeking.includes(counterpart.profile.gender) &&
    age >= minAge &&
    (age <= maxAge || maxAge === 80) &&
    computePairDistanceKm(member, counterpart) <= maxDistanceKm &&
    listScoredGoals(member, counterpart).length > 0
  );
}

function isListed({ user, profile, photoState }: MemberState, currentTime: Date) {
  return (
    user.status === 'active' &&
    user.trustPoints >= 20 &&
    currentTime.getTime() - user.lastActiveAt.getTime() < 90 * DAY_MS &&
    photoState === 'approved' &&
    profile.isDiscoverable
  );
}

function matchesAdvancedFilters(
  filters: AdvancedFilters,
  { user, values, lifestyle }: MemberState,
) {
  return (
    (filters.values.length === 0 ||
      filters.values.some((value) => values.topValues.includes(value))) &&
    (user.isVerified || !filters.isVerifiedOnly) &&
    user.trustPoints >= filters.minTrustScore &&
    LIFESTYLE_DIMENSIONS.every((dimension) => {
      const { min, max } = filters.lifestyleRanges[dimension];
      return min <= lifestyle[dimension] && lifestyle[dimension] <= max;
    })
  );
}

function matchesFilters(viewer: MemberState, other: MemberState, currentTime: Date) {
  const goals = viewer.filters.goals.filter(
    (goal) => goal !== 'social_protection' || listScoredGoals(viewer, viewer).includes(goal),
  );
  const isPremium = viewer.entitlement.premiumExpiresAt > currentTime;
  return (
    (goals.length === 0 || goals.some((goal) => listScoredGoals(other, viewer).includes(goal))) &&
    (!isPremium || matchesAdvancedFilters(viewer.filters.advanced, other))
  );
}

function buildScoredProfile(member: MemberState, counterpart: MemberState) {
  const { lifestyle, values, interests, preferences } = member;
  const goals = listScoredGoals(member, counterpart);
  return { ...preferences, ...values, lifestyle, interests, goals };
}

/** Returns the indexes of the members expected as the cards of `viewer`. */
export function computeExpectedRanking(model: RankingModel, viewer: MemberState) {
  const { members, relations, currentTime } = model;
  const viewerIndex = members.indexOf(viewer);
  const findKind = (sourceIndex: number, targetIndex: number) =>
    relations.find(
      (relation) => relation.sourceIndex === sourceIndex && relation.targetIndex === targetIndex,
    )?.kind;

  const candidates = members.flatMap((other, index) => {
    const sentKind = findKind(viewerIndex, index);
    const receivedKind = findKind(index, viewerIndex);
    const isCandidate =
      other !== viewer &&
      isListed(other, currentTime) &&
      acceptsCounterpart(viewer, other, currentTime) &&
      acceptsCounterpart(other, viewer, currentTime) &&
      matchesFilters(viewer, other, currentTime) &&
      (sentKind === undefined || sentKind === 'hide') &&
      receivedKind !== 'block' &&
      receivedKind !== 'hide' &&
      (!other.profile.isIncognito || receivedKind === 'like' || receivedKind === 'super_like');
    const { totalScore } = computeCompatibility(
      buildScoredProfile(viewer, other),
      buildScoredProfile(other, viewer),
      computePairDistanceKm(viewer, other),
    );
    const isBoosted = (other.entitlement.boostExpiresAt ?? currentTime) > currentTime;
    const rank = (isBoosted ? 10_000 : 0) + (receivedKind === 'super_like' ? 1000 : 0) + totalScore;
    return isCandidate ? { index, rank } : [];
  });
  return candidates
    .toSorted((left, right) => right.rank - left.rank || right.index - left.index)
    .slice(0, 20)
    .map(({ index }) => index);
}
