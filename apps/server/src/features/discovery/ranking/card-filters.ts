import {
  encodeGoals,
  encodeTopValues,
  isLifestyleInRanges,
  type DiscoveryFilters,
} from '@overlap/domain';
import {
  filterGoals,
  hasDiscoverableSocialProtection,
  type MemberAttributes,
} from './member-attributes.ts';
import type { MemberColumns } from './member-columns.ts';

/** These narrow only the viewer's own cards. Age and distance are mutual, so they are eligibility. */
export type CardFilters = Pick<DiscoveryFilters, 'goals' | 'advanced'>;

export function createFilterPredicate(
  columns: MemberColumns,
  viewer: MemberAttributes,
  filters: CardFilters,
): (userKey: number) => boolean {
  const { lifestyleRanges, isVerifiedOnly, minTrustScore } = filters.advanced;
  const goals = encodeGoals(filterGoals(filters.goals, hasDiscoverableSocialProtection(viewer)));
  const values = encodeTopValues(filters.advanced.values);
  return (userKey) =>
    (goals === 0 || (goals & (columns.goals[userKey] ?? 0)) !== 0) &&
    (values === 0 || (values & (columns.topValues[userKey] ?? 0)) !== 0) &&
    (!isVerifiedOnly || columns.isVerified[userKey] === 1) &&
    (columns.trustScore[userKey] ?? 0) >= minTrustScore &&
    isLifestyleInRanges(columns.lifestyle[userKey] ?? 0, lifestyleRanges);
}
