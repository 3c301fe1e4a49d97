import type { DevicePlatform } from '@overlap/domain';
import { sql, type Selectable } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { acquireAdvisoryLock } from '../../database/locks.ts';
import type { StoreSubscriptions, UserStatus } from '../../database/schema.generated.ts';

type SubscriptionRow = Selectable<StoreSubscriptions>;

/**
 * Serializes every subscription write. Row locks are insufficient: a new subscription has no row,
 * and one write can change the entitlements of several members.
 */
export async function lockSubscriptions(transaction: Transaction): Promise<void> {
  await acquireAdvisoryLock(transaction, 'store_subscriptions');
}

export function findSubscriptionRow(
  transaction: Transaction,
  key: { id: string } | { storePlatform: DevicePlatform; subscriptionId: string },
): Promise<SubscriptionRow | undefined> {
  return transaction
    .selectFrom('storeSubscriptions')
    .selectAll()
    .where((expression) => expression.and(key))
    .executeTakeFirst();
}

/** Returns the row id. */
export async function upsertSubscriptionRow(
  transaction: Transaction,
  row: Omit<SubscriptionRow, 'id'>,
): Promise<string> {
  const { id } = await transaction
    .insertInto('storeSubscriptions')
    .values(row)
    .onConflict((conflict) =>
      conflict.columns(['storePlatform', 'subscriptionId']).doUpdateSet(row),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Prefers the longest remaining access, then a state that can still recover, then the newest. */
export function findCurrentSubscriptionRow(
  transaction: Transaction,
  userId: string,
  currentTime: Date,
): Promise<SubscriptionRow | undefined> {
  return transaction
    .selectFrom('storeSubscriptions as subscription')
    .leftJoin('storeSubscriptions as replacement', (join) =>
      join
        .onRef('replacement.storePlatform', '=', 'subscription.storePlatform')
        .onRef('replacement.replacedSubscriptionId', '=', 'subscription.subscriptionId'),
    )
    .selectAll('subscription')
    .where('subscription.userId', '=', userId)
    .where('replacement.id', 'is', null)
    .orderBy(sql`greatest(subscription.access_expires_at, ${currentTime})`, 'desc')
    .orderBy(sql`subscription.state = 'expired'`)
    .orderBy('subscription.observedAt', 'desc')
    .executeTakeFirst();
}

export function listUserStatuses(
  transaction: Transaction,
  userIds: string[],
): Promise<{ id: string; status: UserStatus }[]> {
  return transaction
    .selectFrom('users')
    .select(['id', 'status'])
    .where('id', '=', sql<string>`any(${userIds})`)
    .execute();
}
