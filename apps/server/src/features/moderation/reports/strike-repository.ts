import type { Transaction } from '../../../database/database.ts';
import type { Report } from './repository.ts';

/** `reporterId` is null after the reporter's purge. */
export function listStrikes(
  transaction: Transaction,
  targetId: string,
): Promise<{ reporterId: string | null }[]> {
  return transaction
    .selectFrom('reportStrikes')
    .select('reporterId')
    .where('targetId', '=', targetId)
    .execute();
}

export async function insertStrike(
  transaction: Transaction,
  { targetId, reporterId }: Report,
): Promise<void> {
  await transaction
    .insertInto('reportStrikes')
    .values({ targetId, reporterId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteStrikes(transaction: Transaction, targetId: string): Promise<void> {
  await transaction.deleteFrom('reportStrikes').where('targetId', '=', targetId).execute();
}

/** Reads the audit log, because a report is deleted with its reporter. */
export async function listActionedReportIds(
  transaction: Transaction,
  targetId: string,
): Promise<string[]> {
  const decisions = await transaction
    .selectFrom('moderationDecisions')
    .select('caseId')
    .where('targetId', '=', targetId)
    .where('caseKind', '=', 'report')
    .where('action', '<>', 'dismiss')
    .execute();
  return decisions.map(({ caseId }) => caseId);
}
