import { findCitiesWithinDistance } from '@overlap/cities';
import { createFilterPredicate, type CardFilters } from './card-filters.ts';
import { createEligibilityPredicate, type Viewer } from './eligibility.ts';
import { createMemberScorer } from './member-scorer.ts';
import type { MemberLocation, MemberStore } from './member-store.ts';
import { COLUMNS, type Partition } from './partition.ts';
import { TopCandidates } from './top-candidates.ts';

export const CARD_COUNT = 20;
const BOOST_PRIORITY = 2;
const SUPER_LIKE_PRIORITY = 1;

/** Returns the keys of the best eligible members who match `filters`, except `swipedKeys`. */
export function rankMembers(
  store: MemberStore,
  viewer: Viewer,
  filters: CardFilters,
  swipedKeys: Set<number>,
): number[] {
  const { attributes, superLikerKeys } = viewer;
  const isEligible = createEligibilityPredicate(viewer);
  const matchesFilters = createFilterPredicate(attributes, filters);
  const scoreMember = createMemberScorer(attributes);
  const cities = findCitiesWithinDistance(attributes.cityId, attributes.maxDistanceKm);
  const distancesKm = new Map(cities.map(({ cityId, distanceKm }) => [cityId, distanceKm]));
  const topCandidates = new TopCandidates(CARD_COUNT);
  const boostedKeys = new Set(store.listBoostedKeys(viewer.currentTime));
  const priorityKeys = boostedKeys.union(superLikerKeys);

  function rankPriorityMember(userKey: number, { partition, rowIndex }: MemberLocation): void {
    const distanceKm = distancesKm.get(partition.cityId) ?? Infinity;
    if (
      isEligible(partition, rowIndex, distanceKm) &&
      matchesFilters(partition, rowIndex) &&
      !swipedKeys.has(userKey)
    ) {
      const priority =
        (boostedKeys.has(userKey) ? BOOST_PRIORITY : 0) +
        (superLikerKeys.has(userKey) ? SUPER_LIKE_PRIORITY : 0);
      const totalScore = scoreMember(partition, rowIndex, distanceKm, 0);
      topCandidates.addCandidate({ userKey, priority, totalScore });
    }
  }

  function scanPartition(partition: Partition, distanceKm: number): void {
    for (let rowIndex = 0; rowIndex < partition.rowCount; rowIndex++) {
      if (!isEligible(partition, rowIndex, distanceKm)) {
        continue;
      }
      const userKey = partition.readValue(COLUMNS.userKey, rowIndex);
      const totalScore = scoreMember(partition, rowIndex, distanceKm, topCandidates.minScore);
      if (
        totalScore >= topCandidates.minScore &&
        matchesFilters(partition, rowIndex) &&
        !swipedKeys.has(userKey) &&
        !priorityKeys.has(userKey)
      ) {
        topCandidates.addCandidate({ userKey, priority: 0, totalScore });
      }
    }
  }

  // Priority members are ranked first, so that the scan can prune by score alone.
  for (const userKey of priorityKeys) {
    const location = store.findMember(userKey);
    if (location) {
      rankPriorityMember(userKey, location);
    }
  }
  for (const [cityId, distanceKm] of distancesKm) {
    for (const gender of attributes.seeking) {
      const partition = store.findPartition(cityId, gender);
      if (partition) {
        scanPartition(partition, distanceKm);
      }
    }
  }
  return topCandidates.listUserKeys();
}
