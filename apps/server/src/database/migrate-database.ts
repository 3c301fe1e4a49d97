import { readdir, readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import { runMigrations } from 'graphile-worker';
import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Logger } from 'pino';
import { createWorkerLogger } from '../jobs/worker-logger.ts';
import { assertDatabaseReachable } from './connect-client.ts';
import { createDatabase, createPool, type Database } from './database.ts';

const MIGRATION_DIRECTORY = new URL('migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATION_DIRECTORY)) {
    const statements = await readFile(new URL(fileName, MIGRATION_DIRECTORY), 'utf8');
    migrations[basename(fileName, '.sql')] = {
      up: async (database) => {
        await sql.raw(statements).execute(database);
      },
    };
  }
  return migrations;
}

/** Applies the pending migrations in one transaction, and returns their names. */
export async function migrateDatabase(databaseUrl: string, logger: Logger): Promise<string[]> {
  await assertDatabaseReachable(databaseUrl);
  const pool = createPool({ connectionString: databaseUrl, statement_timeout: 0 }, logger);
  try {
    await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
    const migrator = new Migrator({ db: createDatabase(pool), provider: { getMigrations } });
    const { error, results = [] } = await migrator.migrateToLatest();
    if (error) {
      throw error;
    }
    return results.map((result) => result.migrationName);
  } finally {
    await pool.end();
  }
}

export async function assertDatabaseMigrated(database: Database): Promise<void> {
  const migrations = await new Migrator({
    db: database,
    provider: { getMigrations },
  }).getMigrations();
  const pendingCount = migrations.filter((migration) => !migration.executedAt).length;
  if (pendingCount > 0) {
    throw new Error(`The database has ${pendingCount} pending migrations. Run: npm run migrate`);
  }
}
