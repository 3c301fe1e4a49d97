import { CompiledQuery, sql, type DatabaseConnection, type QueryResult } from 'kysely';
import { listTableNames } from '../table-contents.ts';
import type { TestServer } from '../test-server.ts';
import { discardCommits } from './discard-commits.ts';

/** Each row is its table name and its values. An updated row is in both lists. */
interface RowChanges {
  oldRows: string[];
  newRows: string[];
}

interface RowText {
  text: string;
}

function collectTexts({ rows }: QueryResult<RowText>) {
  return new Set(rows.map(({ text }) => text));
}

/** PostgreSQL assigns a transaction its id at the first write. */
async function hasWrites(connection: DatabaseConnection) {
  const query = CompiledQuery.raw('select where pg_current_xact_id_if_assigned() is not null');
  return (await connection.executeQuery(query)).rows.length > 0;
}

/** Discards every later commit, and records the rows and jobs that it would have changed. */
export async function recordRowChanges(server: TestServer) {
  const tableNames = [...(await listTableNames(server)), 'graphile_worker.jobs'];
  const selects = tableNames.map(
    (name) => `select '${name} ' || table_row::text as text from ${name} as table_row`,
  );
  const rowQuery = sql.raw<RowText>(selects.join(' union all ')).compile(server.database);

  const initialRows = collectTexts(await server.database.executeQuery(rowQuery));
  const changes: RowChanges = { oldRows: [], newRows: [] };
  discardCommits(async (connection) => {
    if (await hasWrites(connection)) {
      const rows = collectTexts(await connection.executeQuery<RowText>(rowQuery));
      changes.oldRows.push(...initialRows.difference(rows));
      changes.newRows.push(...rows.difference(initialRows));
    }
  });

  return {
    initialRows: [...initialRows],
    /** Returns the changes since the previous call. */
    drainRowChanges: (): RowChanges => ({
      oldRows: changes.oldRows.splice(0),
      newRows: changes.newRows.splice(0),
    }),
  };
}
