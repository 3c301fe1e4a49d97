import { sql, type Insertable, type Selectable } from 'kysely';
import type { Transaction } from '../../../database/database.ts';
import type { Appeals, Sanctions } from '../../../database/schema.generated.ts';

export type Sanction = Selectable<Sanctions>;

/** Lists the unacknowledged warnings and the unreversed ban, oldest first. */
export function listActiveSanctions(transaction: Transaction, userId: string): Promise<Sanction[]> {
  return transaction
    .selectFrom('sanctions')
    .selectAll()
    .where('userId', '=', userId)
    .where('endedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

export function getSanction(transaction: Transaction, sanctionId: string): Promise<Sanction> {
  return transaction
    .selectFrom('sanctions')
    .selectAll()
    .where('id', '=', sanctionId)
    .executeTakeFirstOrThrow();
}

/** Returns the new sanction's id. */
export async function insertSanction(
  transaction: Transaction,
  sanction: Insertable<Sanctions>,
): Promise<string> {
  const { id } = await transaction
    .insertInto('sanctions')
    .values(sanction)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function endBan(
  transaction: Transaction,
  banId: string,
  endedAt: Date,
): Promise<void> {
  await transaction.updateTable('sanctions').set({ endedAt }).where('id', '=', banId).execute();
}

/** Ends the member's own warning. After the last one, their status returns to active. */
export async function endOwnWarning(
  transaction: Transaction,
  warningId: string,
  endedAt: Date,
): Promise<void> {
  await sql`select acknowledge_warning(${warningId}, ${endedAt})`.execute(transaction);
}

export function findAppeal(
  transaction: Transaction,
  banId: string,
): Promise<Selectable<Appeals> | undefined> {
  return transaction
    .selectFrom('appeals')
    .selectAll()
    .where('banId', '=', banId)
    .executeTakeFirst();
}

/** Keeps the existing appeal if the ban has one. */
export async function insertAppeal(
  transaction: Transaction,
  appeal: Insertable<Appeals>,
): Promise<void> {
  await transaction
    .insertInto('appeals')
    .values(appeal)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function markAppealRejected(
  transaction: Transaction,
  banId: string,
  rejectionReason: string,
): Promise<void> {
  await transaction
    .updateTable('appeals')
    .set({ rejectionReason })
    .where('banId', '=', banId)
    .execute();
}
