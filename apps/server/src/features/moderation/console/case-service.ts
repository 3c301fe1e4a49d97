import { CASE_KINDS, computeAge, formatUtcDate, type CaseKind } from '@overlap/domain';
import type { Page, PageQuery } from '../../../database/pagination.ts';
import { NotFoundError } from '../../../http/api-error.ts';
import type { RequestContext } from '../../../http/request-context.ts';
import { buildPhoto } from '../../photos/index.ts';
import { loadMemberSummaries } from '../../profiles/index.ts';
import type { CaseEvidence } from '../evidence-schemas.ts';
import { getFlaggedTextEvidence } from '../flagged-texts/review-service.ts';
import {
  findProfileBasics,
  findProfileDescription,
  getUser,
  listPhotoIds,
} from '../member-repository.ts';
import { getReportEvidence } from '../reports/review-service.ts';
import { listStrikes } from '../reports/strike-repository.ts';
import { getBanEvidence } from '../sanctions/review-service.ts';
import { getVerificationEvidence } from '../verification/review-service.ts';
import { buildAuditEntries } from './audit-service.ts';
import {
  countOpenCases,
  findOpenCase,
  listOpenCases,
  type CaseKey,
  type OpenCase,
} from './case-repository.ts';
import { listTargetHistory } from './decision-repository.ts';
import type { CaseDetail, CaseSummary, CaseTarget, QueueCount } from './schemas.ts';

export async function listQueueCounts({ transaction }: RequestContext): Promise<QueueCount[]> {
  const counts: QueueCount[] = [];
  for (const kind of CASE_KINDS) {
    counts.push({ kind, ...(await countOpenCases(transaction, kind)) });
  }
  return counts;
}

export async function listCaseSummaries(
  context: RequestContext,
  caseKind: CaseKind,
  pageQuery: PageQuery,
): Promise<Page<CaseSummary>> {
  const { items, nextCursor } = await listOpenCases(context.transaction, caseKind, pageQuery);
  const targets = await loadMemberSummaries(
    context,
    items.map(({ targetId }) => targetId),
  );
  const buildSummary = (openCase: OpenCase): CaseSummary => {
    const { kind, id, targetId } = openCase;
    const target = targets.get(targetId) ?? null;
    // The row of a photo case displays the photo under review.
    return target && kind === 'photo'
      ? { ...openCase, target: { ...target, photo: buildPhoto(context, targetId, id) } }
      : { ...openCase, target };
  };
  return { items: items.map(buildSummary), nextCursor };
}

async function getEvidence(
  context: RequestContext,
  { kind, id, targetId }: OpenCase,
): Promise<CaseEvidence> {
  switch (kind) {
    case 'photo':
      return { kind, photo: buildPhoto(context, targetId, id) };
    case 'report':
      return getReportEvidence(context, id);
    case 'flagged_text':
      return getFlaggedTextEvidence(context, id);
    case 'verification':
      return getVerificationEvidence(context, id);
    case 'appeal':
    case 'ban':
      return getBanEvidence(context, id);
  }
}

async function getCaseTarget(context: RequestContext, userId: string): Promise<CaseTarget> {
  const { transaction, currentTime } = context;
  const { status, isVerified, trustScore, createdAt } = await getUser(transaction, userId);
  const basics = await findProfileBasics(transaction, userId);
  const description = await findProfileDescription(transaction, userId);
  const photoIds = await listPhotoIds(transaction, userId);
  const strikes = await listStrikes(transaction, userId);
  return {
    id: userId,
    name: basics?.name ?? null,
    age: basics ? computeAge(basics.birthdate, formatUtcDate(currentTime)) : null,
    status,
    isVerified,
    trustScore,
    strikeCount: strikes.length,
    createdAt,
    bio: description?.bio ?? '',
    promptAnswers: description?.prompts.map(({ answer }) => answer) ?? [],
    photos: photoIds.map((photoId) => buildPhoto(context, userId, photoId)),
  };
}

export async function getCaseDetail(
  context: RequestContext,
  caseKey: CaseKey,
): Promise<CaseDetail> {
  const openCase = await findOpenCase(context.transaction, caseKey);
  if (!openCase) {
    throw new NotFoundError('caseId', caseKey.caseId);
  }
  const decisions = await listTargetHistory(context.transaction, openCase.targetId);
  return {
    ...openCase,
    evidence: await getEvidence(context, openCase),
    target: await getCaseTarget(context, openCase.targetId),
    history: await buildAuditEntries(context, decisions),
  };
}
