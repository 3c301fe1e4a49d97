import { URGENT_REPORT_REASONS, type ReportReason } from '@overlap/domain';
import { sql, type Selectable } from 'kysely';
import type { Transaction } from '../../../database/database.ts';
import type { Reports, ReportState } from '../../../database/schema.generated.ts';
import type { RequestContext } from '../../../http/request-context.ts';
import type { EvidenceMessage } from '../evidence-schemas.ts';

export type Report = Selectable<Reports>;

interface NewReport {
  clientId: string;
  targetId: string;
  messageId?: string;
  reason: ReportReason;
  note: string;
}

/** Stores the report with its evidence. It does nothing for a retry or an unknown `targetId`. */
export async function insertReport(
  { transaction, currentTime }: RequestContext,
  { clientId, targetId, messageId, reason, note }: NewReport,
): Promise<void> {
  const isUrgent = URGENT_REPORT_REASONS.includes(reason);
  await sql`
    select insert_report(
      ${clientId}, ${targetId}, ${messageId ?? null}, ${reason}, ${note}, ${isUrgent}, ${currentTime}
    )
  `.execute(transaction);
}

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

export function getReport(transaction: Transaction, reportId: string): Promise<Report> {
  return transaction
    .selectFrom('reports')
    .selectAll()
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow();
}

export function listReportMessages(
  transaction: Transaction,
  reportId: string,
): Promise<EvidenceMessage[]> {
  return transaction
    .selectFrom('reportMessages')
    .selectAll()
    .where('reportId', '=', reportId)
    .orderBy('sequence')
    .execute();
}

export async function updateReportState(
  transaction: Transaction,
  reportId: string,
  state: ReportState,
): Promise<void> {
  await transaction.updateTable('reports').set({ state }).where('id', '=', reportId).execute();
}
