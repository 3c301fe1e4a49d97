import type { DevicePlatform, SubscriptionPlan } from '@overlap/domain';
import type { Transaction } from '../../database/database.ts';
import type { TransactionContext } from '../../database/transaction.ts';
import { idSchema } from '../../http/route-types.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { StoreSubscription } from '../../providers/stores/subscription-store.ts';
import { expireEntitlement, upsertEntitlement } from './entitlement-repository.ts';
import { acknowledgePurchaseJob } from './jobs.ts';
import {
  findCurrentSubscriptionRow,
  findSubscriptionRow,
  listUserStatuses,
  lockSubscriptions,
  upsertSubscriptionRow,
} from './subscription-repository.ts';

interface VerifiedSubscription extends StoreSubscription {
  storePlatform: DevicePlatform;
  plan: SubscriptionPlan;
}

/**
 * Returns the first of `candidateIds` that has an account. An account that is being deleted comes
 * last: the store keeps charging its owner, who can then restore the purchase in a new account.
 */
async function findOwnerId(
  transaction: Transaction,
  candidateIds: (string | undefined)[],
): Promise<string | undefined> {
  // The phone chooses `obfuscatedAccountId`, so it need not be a UUID.
  const userIds = candidateIds.flatMap((id) => idSchema.safeParse(id).data ?? []);
  const users = await listUserStatuses(transaction, userIds);
  const candidates = userIds.flatMap((id) => users.filter((user) => user.id === id));
  return (candidates.find((user) => user.status !== 'deleting') ?? candidates[0])?.id;
}

async function refreshEntitlement(context: TransactionContext, userId: string): Promise<void> {
  const { transaction, currentTime } = context;
  const row = await findCurrentSubscriptionRow(transaction, userId, currentTime);
  if (row) {
    await upsertEntitlement(transaction, {
      userId,
      plan: row.plan,
      storePlatform: row.storePlatform,
      state: row.state,
      willRenew: row.willRenew,
      premiumExpiresAt: row.accessExpiresAt,
    });
  } else {
    await expireEntitlement(transaction, userId);
  }
  context.queueSignal(userId, { type: 'account_changed' });
}

/**
 * Stores `subscription` and refreshes every entitlement that it affects. Returns the user id of its
 * owner, which is `claimantId` only if no other member has a claim, or undefined if it has none.
 */
export async function saveSubscription(
  context: TransactionContext,
  subscription: VerifiedSubscription,
  claimantId?: string,
): Promise<string | undefined> {
  const { transaction } = context;
  const { storePlatform, subscriptionId, replacedSubscriptionId, observedAt } = subscription;
  await lockSubscriptions(transaction);
  const storedRow = await findSubscriptionRow(transaction, { storePlatform, subscriptionId });
  if (storedRow && storedRow.observedAt > observedAt) {
    return storedRow.userId;
  }

  const replacedRow = replacedSubscriptionId
    ? await findSubscriptionRow(transaction, {
        storePlatform,
        subscriptionId: replacedSubscriptionId,
      })
    : undefined;
  const formerOwnerIds = [storedRow, replacedRow].flatMap((row) => row?.userId ?? []);
  const candidateIds = [subscription.userId, ...formerOwnerIds, claimantId];
  const ownerId = await findOwnerId(transaction, candidateIds);
  if (!ownerId) {
    return undefined;
  }

  const rowId = await upsertSubscriptionRow(transaction, {
    storePlatform,
    subscriptionId,
    replacedSubscriptionId: replacedSubscriptionId ?? null,
    userId: ownerId,
    plan: subscription.plan,
    state: subscription.state,
    willRenew: subscription.willRenew,
    accessExpiresAt: subscription.accessExpiresAt,
    observedAt,
  });
  for (const userId of new Set([ownerId, ...formerOwnerIds])) {
    await refreshEntitlement(context, userId);
  }
  if (subscription.needsAcknowledgement) {
    const key = `${acknowledgePurchaseJob.name}:${rowId}`;
    await enqueueJob(transaction, acknowledgePurchaseJob, { rowId }, { key });
  }
  return ownerId;
}
