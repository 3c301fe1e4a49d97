import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type Transaction as KyselyTransaction,
} from 'kysely';
import { Pool, TypeOverrides, types, type PoolConfig } from 'pg';
import type { Logger } from 'pino';
import { createPreparingPool } from './prepared-statements.ts';
import type { DB } from './schema.generated.ts';

export type Database = Kysely<DB>;
export type Transaction = KyselyTransaction<DB>;

const DEFAULT_POOL_CONFIG: PoolConfig = {
  max: 20,
  connectionTimeoutMillis: 8000,
  statement_timeout: 8000,
  idle_in_transaction_session_timeout: 30_000,
  keepAlive: true,
  // The kernel's default would leave the LISTEN connection to a failed host open for 2 hours.
  keepAliveInitialDelayMillis: 10_000,
  options: [
    // JIT compilation takes longer than any query of this server.
    '-c jit=off',
    // At the default of 4, which models a hard disk, a page is read by sorting the whole list.
    '-c random_page_cost=1.1',
  ].join(' '),
};

export function createPool(config: PoolConfig, logger: Logger): Pool {
  const typeParsers = new TypeOverrides();
  // The default parser returns local midnight, which shifts a birthdate with the time zone.
  typeParsers.setTypeParser(types.builtins.DATE, (text) => text);

  const pool = new Pool({ ...DEFAULT_POOL_CONFIG, ...config, types: typeParsers });
  const logConnectionError = (error: Error): void => {
    logger.warn({ error }, 'database connection lost');
  };
  // Without both listeners, a terminated connection (idle or checked out) crashes the process.
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool: createPreparingPool(pool) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
