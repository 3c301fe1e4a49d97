import { DEFAULT_ADVANCED_FILTERS, type DiscoveryFilters } from '@overlap/domain';
import type { Transaction } from '../../database/database.ts';
import type { CardFilters } from './ranking/card-filters.ts';

export async function getCardFilters(
  transaction: Transaction,
  userId: string,
): Promise<CardFilters> {
  const row = await transaction
    .selectFrom('discoveryFilters')
    .select('filters')
    .where('userId', '=', userId)
    .$castTo<{ filters: CardFilters }>()
    .executeTakeFirst();
  return row?.filters ?? { goals: [], advanced: DEFAULT_ADVANCED_FILTERS };
}

export async function upsertFilters(
  transaction: Transaction,
  userId: string,
  { minAge, maxAge, maxDistanceKm, goals, advanced }: DiscoveryFilters,
): Promise<void> {
  await transaction
    .updateTable('profilePreferences')
    .set({ minAge, maxAge, maxDistanceKm })
    .where('userId', '=', userId)
    .execute();
  const filters = { goals, advanced };
  await transaction
    .insertInto('discoveryFilters')
    .values({ userId, filters })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ filters }))
    .execute();
}
