import { randomBytes } from 'node:crypto';
import {
  getDatabaseName,
  queryDatabaseServer,
  replaceDatabaseName,
} from '../dev/database-server.ts';
import { getDatabaseUrl } from '../src/config/database-url.ts';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import { createLogger } from '../src/logger.ts';

const SERVER_URL = getDatabaseUrl(process.env);

/** Creates a migrated database and returns its URL. Under Jest it clones the run's template. */
export async function createTestDatabase(): Promise<string> {
  const templateName = process.env.TEST_TEMPLATE_DATABASE;
  const databaseName = `${templateName ?? 'overlap_test'}_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(SERVER_URL, databaseName);
  await queryDatabaseServer(
    SERVER_URL,
    `create database ${databaseName} template ${templateName ?? 'template0'} encoding 'UTF8'`,
  );
  if (!templateName) {
    await migrateDatabase(databaseUrl, createLogger('warn')).catch(async (error: unknown) => {
      await dropTestDatabase(databaseUrl);
      throw error;
    });
  }
  return databaseUrl;
}

export async function dropTestDatabase(databaseUrl: string): Promise<void> {
  const databaseName = getDatabaseName(databaseUrl);
  // WITH (FORCE) fails for a login that is not a superuser while autovacuum is connected.
  await queryDatabaseServer(
    SERVER_URL,
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = user',
    [databaseName],
  );
  await queryDatabaseServer(SERVER_URL, `drop database if exists ${databaseName}`);
}

export async function createTemplateDatabase(): Promise<void> {
  process.env.TEST_TEMPLATE_DATABASE = getDatabaseName(await createTestDatabase());
}

/** Also drops the clones that a crashed test file left. */
export async function dropTemplateDatabase(): Promise<void> {
  const databases = await queryDatabaseServer<{ datname: string }>(
    SERVER_URL,
    'select datname from pg_database where starts_with(datname, $1)',
    [process.env.TEST_TEMPLATE_DATABASE],
  );
  for (const { datname } of databases) {
    await dropTestDatabase(replaceDatabaseName(SERVER_URL, datname));
  }
  delete process.env.TEST_TEMPLATE_DATABASE;
}
