import { createApp } from './app.ts';
import { loadConfig } from './config/load-config.ts';
import { listDisabledFeatures } from './config/load-providers.ts';
import { assertDatabaseReachable } from './database/connect-client.ts';
import { assertDatabaseMigrated } from './database/migrate-database.ts';
import { createDependencies } from './dependencies.ts';
import { startWorker } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import { runEntryPoint } from './run-entry-point.ts';
import { registerShutdown } from './shutdown.ts';

await runEntryPoint(async () => {
  const { processSettings, settings, providers } = loadConfig(process.env);
  const { DATABASE_URL, DATABASE_POOL_SIZE, PROCESS_ROLE, HOST, PORT, LOG_LEVEL } = processSettings;
  const logger = createLogger(LOG_LEVEL);
  for (const feature of listDisabledFeatures(providers)) {
    logger.warn(`${feature} is not configured, so the app hides it`);
  }

  await assertDatabaseReachable(DATABASE_URL);
  const poolConfig = { connectionString: DATABASE_URL, max: DATABASE_POOL_SIZE };
  const dependencies = createDependencies({ poolConfig, logger, settings, providers });
  await assertDatabaseMigrated(dependencies.database);

  const app = PROCESS_ROLE === 'worker' ? undefined : await createApp(dependencies);
  const worker = PROCESS_ROLE === 'api' ? undefined : await startWorker(dependencies);
  registerShutdown(dependencies, app, worker);
  await app?.listen({ host: HOST, port: PORT });
});
