import type { Selectable } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import type { Entitlements } from '../../database/schema.generated.ts';

export type Entitlement = Selectable<Entitlements>;

export function findEntitlement(
  transaction: Transaction,
  userId: string,
): Promise<Entitlement | undefined> {
  return transaction
    .selectFrom('entitlements')
    .selectAll()
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export async function upsertEntitlement(
  transaction: Transaction,
  entitlement: Omit<Entitlement, 'boostExpiresAt'>,
): Promise<void> {
  await transaction
    .insertInto('entitlements')
    .values(entitlement)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(entitlement))
    .execute();
}

/** Deleting the row would also reset the weekly boost. */
export async function expireEntitlement(transaction: Transaction, userId: string): Promise<void> {
  await transaction
    .updateTable('entitlements')
    .set({ state: 'expired', willRenew: false, premiumExpiresAt: null })
    .where('userId', '=', userId)
    .execute();
}

/** Has no effect if the previous boost expired after `maxPreviousExpiry`. */
export async function updateBoostExpiry(
  transaction: Transaction,
  userId: string,
  { boostExpiresAt, maxPreviousExpiry }: { boostExpiresAt: Date; maxPreviousExpiry: Date },
): Promise<void> {
  await transaction
    .updateTable('entitlements')
    .set({ boostExpiresAt })
    .where('userId', '=', userId)
    .where((expression) =>
      expression('boostExpiresAt', 'is', null).or('boostExpiresAt', '<=', maxPreviousExpiry),
    )
    .execute();
}
