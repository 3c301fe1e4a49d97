import type { TestServer } from './test-server.ts';

/** Lists the tables of `schemaName`, without those of the migration tool. */
export async function listTableNames(server: TestServer, schemaName = 'public') {
  const { rows } = await server.dependencies.pool.query<{ name: string }>(
    `select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables
     where schemaname = $1 and tablename !~ '^kysely_' order by tablename`,
    [schemaName],
  );
  return rows.map(({ name }) => name);
}

/** Lists the tables, the job queue's included, where any column of a row holds one of `texts`. */
export async function listTablesContaining(server: TestServer, texts: string[]) {
  const tableNames = [
    ...(await listTableNames(server)),
    ...(await listTableNames(server, 'graphile_worker')),
  ];
  const matchingNames: string[] = [];
  for (const tableName of tableNames) {
    const { rowCount } = await server.dependencies.pool.query(
      `select from ${tableName} as table_row, unnest($1::text[]) as search_text
       where strpos(table_row::text, search_text) > 0`,
      [texts],
    );
    if (rowCount) {
      matchingNames.push(tableName);
    }
  }
  return matchingNames;
}
