import type { Insertable, Selectable } from 'kysely';
import type { Transaction } from '../../../database/database.ts';
import { executePageQuery, type Page, type PageQuery } from '../../../database/pagination.ts';
import type { ModerationDecisions } from '../../../database/schema.generated.ts';
import type { CaseKey } from './case-repository.ts';

const MAX_HISTORY_LENGTH = 20;

export type DecisionRow = Selectable<ModerationDecisions>;

export function findDecision(
  transaction: Transaction,
  { caseKind, caseId }: CaseKey,
): Promise<DecisionRow | undefined> {
  return transaction
    .selectFrom('moderationDecisions')
    .selectAll()
    .where((expression) => expression.and({ caseKind, caseId }))
    .executeTakeFirst();
}

export function insertDecision(
  transaction: Transaction,
  decision: Insertable<ModerationDecisions>,
): Promise<DecisionRow> {
  return transaction
    .insertInto('moderationDecisions')
    .values(decision)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listDecisions(
  transaction: Transaction,
  pageQuery: PageQuery,
): Promise<Page<DecisionRow>> {
  return executePageQuery(
    transaction.selectFrom('moderationDecisions').selectAll(),
    { timeColumn: 'createdAt', idColumn: 'id', direction: 'desc' },
    pageQuery,
  );
}

/** Approvals are omitted: those of photos alone would displace the rest. */
export function listTargetHistory(
  transaction: Transaction,
  targetId: string,
): Promise<DecisionRow[]> {
  return transaction
    .selectFrom('moderationDecisions')
    .selectAll()
    .where('targetId', '=', targetId)
    .where('action', '<>', 'approve')
    .orderBy('createdAt', 'desc')
    .limit(MAX_HISTORY_LENGTH)
    .execute();
}
