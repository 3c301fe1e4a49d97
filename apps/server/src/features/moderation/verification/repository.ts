import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Transaction } from '../../../database/database.ts';
import type { Verifications } from '../../../database/schema.generated.ts';
import { NotFoundError } from '../../../http/api-error.ts';

export type Verification = Selectable<Verifications>;

/** Lists the member's latest verifications, newest first. */
export function listRecentVerifications(
  transaction: Transaction,
  userId: string,
  limit: number,
): Promise<Verification[]> {
  return transaction
    .selectFrom('verifications')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(limit)
    .execute();
}

export function getVerification(
  transaction: Transaction,
  verificationId: string,
): Promise<Verification> {
  return transaction
    .selectFrom('verifications')
    .selectAll()
    .where('id', '=', verificationId)
    .executeTakeFirstOrThrow(() => new NotFoundError('verificationId', verificationId));
}

export function insertVerification(
  transaction: Transaction,
  verification: Insertable<Verifications>,
): Promise<Verification> {
  return transaction
    .insertInto('verifications')
    .values(verification)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateVerification(
  transaction: Transaction,
  verificationId: string,
  changes: Updateable<Verifications>,
): Promise<void> {
  await transaction
    .updateTable('verifications')
    .set(changes)
    .where('id', '=', verificationId)
    .execute();
}
