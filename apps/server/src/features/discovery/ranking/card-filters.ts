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
): (partition: Partition, rowIndex: number) => boolean {
  const { lifestyleRanges, isVerifiedOnly, minTrustScore } = filters.advanced;
  const goals = encodeGoals(filterGoals(filters.goals, hasDiscoverableSocialProtection(viewer)));
  const values = encodeTopValues(filters.advanced.values);
  return (partition, rowIndex) =>
    (goals === 0 || (goals & partition.readValue(COLUMNS.goals, rowIndex)) !== 0) &&
    (values === 0 || (values & partition.readValue(COLUMNS.topValues, rowIndex)) !== 0) &&
    (!isVerifiedOnly || partition.readValue(COLUMNS.isVerified, rowIndex) === 1) &&
    partition.readValue(COLUMNS.trustScore, rowIndex) >= minTrustScore &&
    isLifestyleInRanges(partition.readValue(COLUMNS.lifestyle, rowIndex), lifestyleRanges);
}
