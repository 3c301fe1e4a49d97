import {
  ACTIONS_BY_CASE_KIND,
  BAN_STRIKE_COUNT,
  isAdverseDecision,
  type CaseDecision,
} from '@overlap/domain';
import type { Transaction } from '../../../database/database.ts';
import { ApiError, NotFoundError } from '../../../http/api-error.ts';
import type { RequestContext } from '../../../http/request-context.ts';
import { approvePhoto, rejectPhoto } from '../../photos/index.ts';
import { decideFlaggedText } from '../flagged-texts/review-service.ts';
import { lockMemberModeration } from '../member-repository.ts';
import { decideReport, isFinalStrike } from '../reports/review-service.ts';
import { listActiveSanctions } from '../sanctions/repository.ts';
import { applySanction, decideBan, type NewSanction } from '../sanctions/review-service.ts';
import { decideVerification } from '../verification/review-service.ts';
import { findNextCaseId, findOpenCase, type CaseKey, type OpenCase } from './case-repository.ts';
import { findDecision, insertDecision, type DecisionRow } from './decision-repository.ts';
import type { DecisionResult } from './schemas.ts';

const FINAL_STRIKE_NOTICE = `Reports from ${BAN_STRIKE_COUNT} different members were upheld.`;

async function lockOpenCase(
  transaction: Transaction,
  caseKey: CaseKey,
): Promise<OpenCase | undefined> {
  const openCase = await findOpenCase(transaction, caseKey);
  if (!openCase) {
    return undefined;
  }
  await lockMemberModeration(transaction, openCase.targetId);
  // The previous holder of the lock may have decided the case.
  return findOpenCase(transaction, caseKey);
}

async function determineSanction(
  transaction: Transaction,
  { kind, id, targetId: userId }: OpenCase,
  decision: CaseDecision,
): Promise<NewSanction | undefined> {
  if (decision.action !== 'warn' && decision.action !== 'ban') {
    return undefined;
  }
  const activeSanctions = await listActiveSanctions(transaction, userId);
  if (activeSanctions.some((sanction) => sanction.kind === 'ban')) {
    return undefined;
  }
  if (decision.action === 'ban') {
    return { userId, kind: 'ban', reason: decision.reason };
  }
  if (kind === 'report' && (await isFinalStrike(transaction, id))) {
    return { userId, kind: 'ban', reason: `${FINAL_STRIKE_NOTICE} ${decision.reason}` };
  }
  return { userId, kind: 'warning', reason: decision.reason };
}

function closeCase(
  context: RequestContext,
  { kind, id }: OpenCase,
  decision: CaseDecision,
): Promise<void> {
  switch (kind) {
    case 'photo':
      return isAdverseDecision(decision)
        ? rejectPhoto(context, id, decision.reason)
        : approvePhoto(context, id);
    case 'report':
      return decideReport(context, id, decision);
    case 'flagged_text':
      return decideFlaggedText(context, id, decision);
    case 'verification':
      return decideVerification(context, id, decision);
    case 'appeal':
    case 'ban':
      return decideBan(context, id, decision);
  }
}

async function applyDecision(
  context: RequestContext,
  openCase: OpenCase,
  decision: CaseDecision,
): Promise<DecisionRow> {
  const sanction = await determineSanction(context.transaction, openCase, decision);
  // The sanction comes first: like a chat request, a ban must lock matches before the user's row.
  if (sanction) {
    await applySanction(context, sanction);
  }
  await closeCase(context, openCase, decision);
  return insertDecision(context.transaction, {
    caseKind: openCase.kind,
    caseId: openCase.id,
    moderatorId: context.userId,
    targetId: openCase.targetId,
    action: decision.action,
    reason: isAdverseDecision(decision) ? decision.reason : '',
    sanctionKind: sanction?.kind,
    createdAt: context.currentTime,
  });
}

/** Returns the decision that an earlier attempt of this request made, and throws otherwise. */
async function getRetriedDecision(
  context: RequestContext,
  caseKey: CaseKey,
  { action }: CaseDecision,
): Promise<DecisionRow> {
  const decision = await findDecision(context.transaction, caseKey);
  if (!decision) {
    throw new NotFoundError('caseId', caseKey.caseId);
  }
  if (decision.moderatorId !== context.userId || decision.action !== action) {
    throw new ApiError(409, 'case_already_decided', `caseId ${caseKey.caseId} is already decided`);
  }
  return decision;
}

export async function decideCase(
  context: RequestContext,
  caseKey: CaseKey,
  decision: CaseDecision,
): Promise<DecisionResult> {
  const { caseKind } = caseKey;
  if (!ACTIONS_BY_CASE_KIND[caseKind].includes(decision.action)) {
    throw new ApiError(
      400,
      'invalid_request',
      `action ${decision.action} does not apply to caseKind ${caseKind}`,
    );
  }
  const openCase = await lockOpenCase(context.transaction, caseKey);
  if (!openCase) {
    const { sanctionKind } = await getRetriedDecision(context, caseKey, decision);
    return { sanctionKind, nextCaseId: null };
  }
  const { sanctionKind } = await applyDecision(context, openCase, decision);
  return { sanctionKind, nextCaseId: await findNextCaseId(context.transaction, openCase) };
}
