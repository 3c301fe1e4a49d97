import type { Transaction } from '../../../database/database.ts';

/** Returns whether a report by or about the member is open. Call it under the system role. */
export async function hasOpenReport(transaction: Transaction, userId: string): Promise<boolean> {
  const report = await transaction
    .selectFrom('reports')
    .select('id')
    .where((expression) => expression.or({ reporterId: userId, targetId: userId }))
    .where('state', '=', 'open')
    .limit(1)
    .executeTakeFirst();
  return report !== undefined;
}
