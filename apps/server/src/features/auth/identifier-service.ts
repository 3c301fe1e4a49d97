import type { Identifier } from '@overlap/domain';
import { runSystemTransaction, type TransactionContext } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { redeemCode } from './code-service.ts';
import { hashIdentifier } from './identifiers.ts';
import { findUserByIdentifier, isIdentifierBanned, upsertIdentifier } from './user-repository.ts';

async function assignIdentifier(
  context: TransactionContext,
  userId: string,
  identifier: Identifier,
): Promise<void> {
  const { transaction, settings } = context;
  const identifierHash = hashIdentifier(settings, identifier);
  const owner = await findUserByIdentifier(transaction, identifier);
  if ((owner && owner.id !== userId) || (await isIdentifierBanned(transaction, identifierHash))) {
    throw new ApiError(
      409,
      'identifier_unavailable',
      'identifier is banned or has another account',
    );
  }
  await upsertIdentifier(transaction, userId, { ...identifier, identifierHash });
  context.queueSignal(userId, { type: 'account_changed' });
}

async function hasIdentifier(
  dependencies: Dependencies,
  userId: string,
  identifier: Identifier,
): Promise<boolean> {
  const owner = await runSystemTransaction(dependencies, ({ transaction }) =>
    findUserByIdentifier(transaction, identifier),
  );
  return owner?.id === userId;
}

/**
 * Adds `identifier` to the account, or replaces the one of the same kind. `code` is checked first,
 * so that only the identifier's owner can learn whether it has an account.
 */
export async function saveIdentifier(
  dependencies: Dependencies,
  userId: string,
  identifier: Identifier,
  code: string,
): Promise<void> {
  try {
    await redeemCode(dependencies, identifier, code, (context) =>
      assignIdentifier(context, userId, identifier),
    );
  } catch (error) {
    // A retry finds that the first request has consumed the code.
    const isCodeInvalid = error instanceof ApiError && error.code === 'invalid_code';
    if (!isCodeInvalid || !(await hasIdentifier(dependencies, userId, identifier))) {
      throw error;
    }
  }
}
