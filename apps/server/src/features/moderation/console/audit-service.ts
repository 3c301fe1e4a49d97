import type { Page, PageQuery } from '../../../database/pagination.ts';
import type { RequestContext } from '../../../http/request-context.ts';
import { loadMemberSummaries } from '../../profiles/index.ts';
import { listDecisions, type DecisionRow } from './decision-repository.ts';
import type { AuditEntry } from './schemas.ts';

export async function buildAuditEntries(
  context: RequestContext,
  decisions: DecisionRow[],
): Promise<AuditEntry[]> {
  const userIds = decisions.flatMap(({ moderatorId, targetId }) => [moderatorId, targetId]);
  const members = await loadMemberSummaries(
    context,
    userIds.filter((userId) => userId !== null),
  );
  const getName = (userId: string | null): string | null =>
    userId && (members.get(userId)?.name ?? null);
  return decisions.map((decision) => ({
    ...decision,
    moderatorName: getName(decision.moderatorId),
    targetName: getName(decision.targetId),
  }));
}

export async function listAuditEntries(
  context: RequestContext,
  pageQuery: PageQuery,
): Promise<Page<AuditEntry>> {
  const { items, nextCursor } = await listDecisions(context.transaction, pageQuery);
  return { items: await buildAuditEntries(context, items), nextCursor };
}
