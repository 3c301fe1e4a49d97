import { randomUUID } from 'node:crypto';
import type { PostgresPool } from 'kysely';
import { DatabaseError, type Pool, type PoolClient, type QueryResult } from 'pg';

// Each connection keeps its statements' plans in memory. Further statements run unprepared.
export const MAX_STATEMENT_COUNT = 500;

/** Whether a migration has changed the result columns of a statement since it was prepared. */
export function isStaleStatementError(error: unknown): boolean {
  return error instanceof DatabaseError && error.routine === 'RevalidateCachedQuery';
}

/**
 * Adapts `pool` so that each connection parses and plans a parameterized statement once.
 * pg prepares only a statement that has a name, and Kysely names none.
 */
export function createPreparingPool(pool: Pool): PostgresPool {
  const statementNames = new Map<string, string>();

  async function executeQuery(
    client: PoolClient,
    text: string,
    values: unknown[],
  ): Promise<QueryResult> {
    if (
      values.length > 0 &&
      !statementNames.has(text) &&
      statementNames.size < MAX_STATEMENT_COUNT
    ) {
      statementNames.set(text, randomUUID());
    }
    try {
      return await client.query({ name: statementNames.get(text), text, values });
    } catch (error) {
      // Under its old name, a stale statement would fail for as long as its connection lasts.
      if (isStaleStatementError(error)) {
        statementNames.clear();
      }
      throw error;
    }
  }

  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      return {
        // The cast adds the overload for cursors, which Kysely calls only if it is given pg-cursor.
        query: executeQuery.bind(undefined, client) as PoolClient['query'],
        release: (isDestroyed) => client.release(isDestroyed),
      };
    },
  };
}
