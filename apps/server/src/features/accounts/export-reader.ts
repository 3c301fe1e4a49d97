import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Transaction } from '../../database/database.ts';
import { runSystemTransaction } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';

export const EXPORT_BATCH_SIZE = 500;

export interface ExportOwner {
  userId: string;
  userKey: number;
}

export type RowReader<Scope = ExportOwner, Row = object> = (
  dependencies: Dependencies,
  scope: Scope,
) => AsyncIterable<Row>;

/**
 * Creates a reader of the query's rows, in the order of `keyColumns`, which must be unique among
 * them. Each batch has its own transaction: a database cursor would let a slow download hold a
 * connection.
 */
export function createRowReader<Tables, Alias extends keyof Tables, Row, Scope = ExportOwner>(
  keyColumns: string[],
  buildQuery: (transaction: Transaction, scope: Scope) => SelectQueryBuilder<Tables, Alias, Row>,
): RowReader<Scope, Row> {
  const keyList = sql.join(keyColumns.map((column) => sql.ref(column)));
  const keyTextList = sql.join(keyColumns.map((column) => sql`${sql.ref(column)}::text`));

  async function readBatch(
    transaction: Transaction,
    scope: Scope,
    previousKey: string[] | undefined,
  ): Promise<{ rowKey: string[] }[]> {
    let query = buildQuery(transaction, scope);
    if (previousKey) {
      query = query.where(sql<SqlBool>`(${keyList}) > (${sql.join(previousKey)})`);
    }
    return query
      .select(sql`array[${keyTextList}]`.as('rowKey'))
      .orderBy(keyList)
      .limit(EXPORT_BATCH_SIZE)
      .$castTo<{ rowKey: string[] }>()
      .execute();
  }

  return async function* readRows(dependencies, scope) {
    let previousKey: string[] | undefined;
    let hasMoreRows = true;
    while (hasMoreRows) {
      const batch = await runSystemTransaction(dependencies, ({ transaction }) =>
        readBatch(transaction, scope, previousKey),
      );
      for (const { rowKey, ...row } of batch) {
        previousKey = rowKey;
        yield row as Row;
      }
      hasMoreRows = batch.length === EXPORT_BATCH_SIZE;
    }
  };
}
