import { escapeIdentifier, type QueryResultRow } from 'pg';
import { connectClient } from '../src/database/connect-client.ts';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Runs `statement` in the `postgres` database of the server that `databaseUrl` names. */
export async function queryDatabaseServer<Row extends QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const databases = await queryDatabaseServer(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (databases.length === 0) {
    await queryDatabaseServer(
      databaseUrl,
      `create database ${escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
}
