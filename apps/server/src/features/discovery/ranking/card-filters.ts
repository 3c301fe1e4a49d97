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
import { COLUMNS, type Partition } from './partition.ts';

/** These narrow only the viewer's own cards. Age and distance are mutual, so they are eligibility. */
export type CardFilters = Pick<DiscoveryFilters, 'goals' | 'advanced'>;

export function createFilterPredicate(
  viewer: MemberAttributes,
  filters: CardFilters,
): (partition: Partition, row: number) => boolean {
  const { lifestyleRanges, isVerifiedOnly, minTrustScore } = filters.advanced;
  const goals = encodeGoals(filterGoals(filters.goals, hasDiscoverableSocialProtection(viewer)));
  const values = encodeTopValues(filters.advanced.values);
  return (partition, row) =>
    (goals === 0 || (goals & partition.readValue(COLUMNS.goals, row)) !== 0) &&
    (values === 0 || (values & partition.readValue(COLUMNS.topValues, row)) !== 0) &&
    (!isVerifiedOnly || partition.readValue(COLUMNS.isVerified, row) === 1) &&
    partition.readValue(COLUMNS.trustScore, row) >= minTrustScore &&
    isLifestyleInRanges(partition.readValue(COLUMNS.lifestyle, row), lifestyleRanges);
}
