import type { Transaction } from '../../database/database.ts';

interface StoredCode {
  identifierHash: Buffer;
  codeHash: Buffer;
  attemptCount: number;
  expiresAt: Date;
}

export async function upsertCode(transaction: Transaction, code: StoredCode): Promise<void> {
  await transaction
    .insertInto('signInCodes')
    .values(code)
    .onConflict((conflict) => conflict.column('identifierHash').doUpdateSet(code))
    .execute();
}

export function findCodeForUpdate(
  transaction: Transaction,
  identifierHash: Buffer,
): Promise<StoredCode | undefined> {
  return transaction
    .selectFrom('signInCodes')
    .selectAll()
    .where('identifierHash', '=', identifierHash)
    .forUpdate()
    .executeTakeFirst();
}

export async function deleteCode(transaction: Transaction, identifierHash: Buffer): Promise<void> {
  await transaction
    .deleteFrom('signInCodes')
    .where('identifierHash', '=', identifierHash)
    .execute();
}

export async function deleteExpiredCodes(
  transaction: Transaction,
  currentTime: Date,
): Promise<void> {
  await transaction.deleteFrom('signInCodes').where('expiresAt', '<=', currentTime).execute();
}
