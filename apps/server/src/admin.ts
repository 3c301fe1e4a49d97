import { CommanderError } from 'commander';
import { createAdminProgram } from './admin/admin-program.ts';
import { SYSTEM_CLOCK } from './clock.ts';
import { getDatabaseUrl } from './config/database-url.ts';
import { ConfigError, createEnvironmentReader } from './config/environment.ts';
import { loadFileStorage } from './config/load-file-storage.ts';
import { assertDatabaseReachable } from './database/connect-client.ts';
import { createDatabase, createPool } from './database/database.ts';
import { createLogger } from './logger.ts';
import { runEntryPoint } from './run-entry-point.ts';

await runEntryPoint(async () => {
  const reader = createEnvironmentReader(process.env);
  const fileStorage = loadFileStorage(reader);
  if (reader.errorMessages.length > 0) {
    throw new ConfigError(reader.errorMessages);
  }
  const connectionString = getDatabaseUrl(process.env);
  const database = createDatabase(
    createPool({ connectionString, statement_timeout: 0 }, createLogger('warn')),
  );

  try {
    await createAdminProgram({ database, fileStorage, clock: SYSTEM_CLOCK, output: console })
      .hook('preAction', () => assertDatabaseReachable(connectionString))
      .parseAsync();
  } catch (error) {
    if (!(error instanceof CommanderError)) {
      throw error;
    }
    // Commander has already printed the help or the usage error.
    process.exitCode = error.exitCode;
  } finally {
    await database.destroy();
  }
});
