import { getDatabaseUrl } from './config/database-url.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { createLogger } from './logger.ts';
import { runEntryPoint } from './run-entry-point.ts';

await runEntryPoint(async () => {
  const migrationNames = await migrateDatabase(getDatabaseUrl(process.env), createLogger('warn'));
  migrationNames.forEach((name) => console.log(`Applied ${name}.`));
  console.log('The database is up to date.');
});
