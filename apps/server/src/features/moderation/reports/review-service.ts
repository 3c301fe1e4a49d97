import { BAN_STRIKE_COUNT, type CaseDecision } from '@overlap/domain';
import type { Transaction } from '../../../database/database.ts';
import type { RequestContext } from '../../../http/request-context.ts';
import { sendNotification } from '../../notifications/index.ts';
import { adjustTrust } from '../../trust/index.ts';
import type { CaseEvidence } from '../evidence-schemas.ts';
import { getReport, listReportMessages, updateReportState } from './repository.ts';
import {
  deleteStrikes,
  insertStrike,
  listActionedReportIds,
  listStrikes,
} from './strike-repository.ts';

/** Returns whether actioning the report brings its target to `BAN_STRIKE_COUNT`. */
export async function isFinalStrike(transaction: Transaction, reportId: string): Promise<boolean> {
  const { targetId, reporterId } = await getReport(transaction, reportId);
  const strikes = await listStrikes(transaction, targetId);
  const otherStrikes = strikes.filter((strike) => strike.reporterId !== reporterId);
  return otherStrikes.length + 1 >= BAN_STRIKE_COUNT;
}

export async function getReportEvidence(
  { transaction }: RequestContext,
  reportId: string,
): Promise<CaseEvidence> {
  const { reason, note } = await getReport(transaction, reportId);
  return {
    kind: 'report',
    reason,
    note,
    isFinalStrike: await isFinalStrike(transaction, reportId),
    messages: await listReportMessages(transaction, reportId),
  };
}

export async function decideReport(
  context: RequestContext,
  reportId: string,
  { action }: CaseDecision,
): Promise<void> {
  const report = await getReport(context.transaction, reportId);
  const isActioned = action !== 'dismiss';
  await updateReportState(context.transaction, reportId, isActioned ? 'actioned' : 'dismissed');
  if (isActioned) {
    await insertStrike(context.transaction, report);
    await adjustTrust(context, {
      userId: report.targetId,
      reason: 'report_actioned',
      sourceId: reportId,
    });
  }
  await sendNotification(context, {
    userId: report.reporterId,
    type: 'report_reviewed',
    sourceId: reportId,
  });
}

/** Without the refund, a member whose ban is reversed would remain hidden by their trust score. */
export async function reverseActionedReports(
  context: RequestContext,
  userId: string,
): Promise<void> {
  await deleteStrikes(context.transaction, userId);
  for (const sourceId of await listActionedReportIds(context.transaction, userId)) {
    await adjustTrust(context, { userId, reason: 'report_reversed', sourceId });
  }
}
