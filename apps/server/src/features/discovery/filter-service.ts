import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_ADVANCED_FILTERS, type DiscoveryFilters } from '@overlap/domain';
import type { RequestContext } from '../../http/request-context.ts';
import { assertPremium } from '../billing/index.ts';
import { getCardFilters, upsertFilters } from './filter-repository.ts';
import { getOwnAttributes } from './member-access.ts';

export async function getFilters(context: RequestContext): Promise<DiscoveryFilters> {
  const { minAge, maxAge, maxDistanceKm } = await getOwnAttributes(context);
  const { goals, advanced } = await getCardFilters(context.transaction, context.userId);
  return { minAge, maxAge, maxDistanceKm, goals, advanced };
}

/** Without premium, the advanced filters can be kept or cleared, but not otherwise changed. */
export async function saveFilters(
  context: RequestContext,
  filters: DiscoveryFilters,
): Promise<DiscoveryFilters> {
  const savedFilters = await getFilters(context);
  if (
    !isDeepStrictEqual(filters.advanced, savedFilters.advanced) &&
    !isDeepStrictEqual(filters.advanced, DEFAULT_ADVANCED_FILTERS)
  ) {
    await assertPremium(context);
  }
  await upsertFilters(context.transaction, context.userId, filters);
  return filters;
}
