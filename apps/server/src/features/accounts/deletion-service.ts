import type { TransactionContext } from '../../database/transaction.ts';
import { revokeAllSessions } from '../auth/index.ts';
import { endAllMatches } from '../matches/index.ts';
import { markUserDeleting } from './deletion-repository.ts';
import { schedulePurge } from './jobs.ts';

/** Hides the account at once and schedules its purge. Call it under the system role. */
export async function requestDeletion(context: TransactionContext, userId: string): Promise<void> {
  // A chat request locks its match before the user's row, so the opposite order could deadlock.
  await endAllMatches(context, userId, 'deletion');
  if (!(await markUserDeleting(context.transaction, userId))) {
    return;
  }
  // The previous holder of that row's lock may have created or restored a match.
  await endAllMatches(context, userId, 'deletion');
  await revokeAllSessions(context, userId);
  await schedulePurge(context, userId);
}
