import { randomUUID } from 'node:crypto';
import { isAdverseDecision, type CaseDecision } from '@overlap/domain';
import type { RequestContext } from '../../../http/request-context.ts';
import { endAllMatches, restoreMatches } from '../../matches/index.ts';
import { sendNotification } from '../../notifications/index.ts';
import type { CaseEvidence } from '../evidence-schemas.ts';
import { updateUserStatus } from '../member-repository.ts';
import { reverseActionedReports } from '../reports/review-service.ts';
import {
  endBan,
  findAppeal,
  getSanction,
  insertSanction,
  listActiveSanctions,
  markAppealRejected,
  type Sanction,
} from './repository.ts';

export type NewSanction = Pick<Sanction, 'userId' | 'kind' | 'reason'>;

async function enforceBan(context: RequestContext, userId: string): Promise<void> {
  // A chat request locks its match before the user's row, so the opposite order could deadlock.
  await endAllMatches(context, userId, 'ban');
  await updateUserStatus(context.transaction, userId, ['active', 'warned'], 'banned');
  // The previous holder of that row's lock may have created or restored a match.
  await endAllMatches(context, userId, 'ban');
  context.queueSignal(userId, { type: 'close_sockets' });
}

/** A member who requested deletion keeps status deleting. */
export async function applySanction(context: RequestContext, sanction: NewSanction): Promise<void> {
  const { transaction, currentTime } = context;
  const { userId, reason } = sanction;
  const sourceId = await insertSanction(transaction, { ...sanction, createdAt: currentTime });
  await sendNotification(context, { userId, type: 'account_updated', sourceId, reason });
  context.queueSignal(userId, { type: 'account_changed' });
  if (sanction.kind === 'ban') {
    await enforceBan(context, userId);
  } else {
    // Including `warned` locks the row against a concurrent acknowledgement.
    await updateUserStatus(transaction, userId, ['active', 'warned'], 'warned');
  }
}

export async function getBanEvidence(
  { transaction }: RequestContext,
  banId: string,
): Promise<CaseEvidence> {
  const { reason, createdAt } = await getSanction(transaction, banId);
  const appeal = await findAppeal(transaction, banId);
  return { kind: 'ban', reason, createdAt, appealText: appeal?.text ?? null };
}

async function reverseBan(context: RequestContext, { id, userId }: Sanction): Promise<void> {
  const { transaction } = context;
  await endBan(transaction, id, context.currentTime);
  const warnings = await listActiveSanctions(transaction, userId);
  const status = warnings.length > 0 ? 'warned' : 'active';
  if (await updateUserStatus(transaction, userId, ['banned'], status)) {
    await restoreMatches(context, userId);
  }
  await reverseActionedReports(context, userId);
}

/** Decides an appeal, or reverses a ban that has none. */
export async function decideBan(
  context: RequestContext,
  banId: string,
  decision: CaseDecision,
): Promise<void> {
  const ban = await getSanction(context.transaction, banId);
  if (isAdverseDecision(decision)) {
    await markAppealRejected(context.transaction, banId, decision.reason);
  } else {
    await reverseBan(context, ban);
  }
  await sendNotification(context, {
    userId: ban.userId,
    type: 'account_updated',
    // With `banId`, this would be dropped as a repeat of the ban's own notification.
    sourceId: randomUUID(),
    reason: isAdverseDecision(decision) ? decision.reason : 'Your ban was lifted. Welcome back.',
  });
}
