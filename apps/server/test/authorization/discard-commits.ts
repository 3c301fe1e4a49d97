import { jest } from '@jest/globals';
import { CompiledQuery, PostgresDriver, type DatabaseConnection } from 'kysely';

/**
 * Rolls back every later transaction of this Jest file where it would commit, so that each request
 * runs against the same rows. `inspectTransaction` runs first, as the owner of the tables.
 */
export function discardCommits(
  inspectTransaction?: (connection: DatabaseConnection) => Promise<void>,
) {
  jest
    .spyOn(PostgresDriver.prototype, 'commitTransaction')
    .mockImplementation(async (connection) => {
      await connection.executeQuery(CompiledQuery.raw('set constraints all immediate'));
      await connection.executeQuery(CompiledQuery.raw('reset role'));
      await inspectTransaction?.(connection);
      await connection.executeQuery(CompiledQuery.raw('rollback'));
    });
}
