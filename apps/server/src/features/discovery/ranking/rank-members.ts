import { findCitiesWithinDistance } from '@overlap/cities';
import { createFilterPredicate, type CardFilters } from './card-filters.ts';
import { createEligibilityPredicate, type Viewer } from './eligibility.ts';
import { createMemberScorer } from './member-scorer.ts';
import type { MemberStore } from './member-store.ts';
import { TopCandidates } from './top-candidates.ts';

const CARD_COUNT = 20;
const BOOST_PRIORITY = 2;
const SUPER_LIKE_PRIORITY = 1;

/** Returns the keys of the best eligible members who pass `filters` and are not in `swipedKeys`. */
export function rankMembers(
  store: MemberStore,
  viewer: Viewer,
  filters: CardFilters,
  swipedKeys: Set<number>,
): number[] {
  const { columns } = store;
  const { attributes, superLikerKeys } = viewer;
  const isEligible = createEligibilityPredicate(columns, viewer);
  const passesFilters = createFilterPredicate(columns, attributes, filters);
  const scoreMember = createMemberScorer(columns, attributes);
  const cities = findCitiesWithinDistance(attributes.cityId, attributes.maxDistanceKm);
  const topCandidates = new TopCandidates(CARD_COUNT);

  // Priority members are ranked first, so that the scan can prune by score alone.
  const boostedKeys = new Set(store.listBoostedKeys(viewer.currentTime));
  const priorityKeys = boostedKeys.union(superLikerKeys);
  const distancesKm = new Map(cities.map(({ cityId, distanceKm }) => [cityId, distanceKm]));
  for (const userKey of priorityKeys) {
    const distanceKm = distancesKm.get(columns.cityId[userKey] ?? 0) ?? Infinity;
    if (isEligible(userKey, distanceKm) && passesFilters(userKey) && !swipedKeys.has(userKey)) {
      const priority =
        (boostedKeys.has(userKey) ? BOOST_PRIORITY : 0) +
        (superLikerKeys.has(userKey) ? SUPER_LIKE_PRIORITY : 0);
      const totalScore = scoreMember(userKey, distanceKm, 0);
      topCandidates.addCandidate({ userKey, priority, totalScore });
    }
  }

  for (const { cityId, distanceKm } of cities) {
    for (const gender of attributes.seeking) {
      for (const userKey of store.listPartitionKeys(cityId, gender)) {
        if (!isEligible(userKey, distanceKm)) {
          continue;
        }
        const totalScore = scoreMember(userKey, distanceKm, topCandidates.minScore);
        if (
          totalScore >= topCandidates.minScore &&
          passesFilters(userKey) &&
          !swipedKeys.has(userKey) &&
          !priorityKeys.has(userKey)
        ) {
          topCandidates.addCandidate({ userKey, priority: 0, totalScore });
        }
      }
    }
  }
  return topCandidates.listUserKeys();
}
