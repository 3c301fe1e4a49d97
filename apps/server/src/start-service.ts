import { SECOND_MS } from '@overlap/domain';
import { createApp } from './app.ts';
import { ConfigError } from './config/environment.ts';
import type { Config } from './config/load-config.ts';
import { listDisabledFeatures } from './config/load-providers.ts';
import { assertDatabaseReachable } from './database/connect-client.ts';
import { assertDatabaseMigrated } from './database/migrate-database.ts';
import { createDependencies } from './dependencies.ts';
import { startWorker } from './jobs/worker.ts';
import { createLogger } from './logger.ts';
import { createMetricsServer } from './metrics/metrics-server.ts';
import { registerShutdown } from './shutdown.ts';

function throwListenError(settingNames: string, error: unknown): never {
  const { code } = error as NodeJS.ErrnoException;
  throw new ConfigError([`${settingNames}: cannot listen on this address (${code})`]);
}

/** Starts the API, the job worker or both, as `PROCESS_ROLE` selects. */
export async function startService({
  processSettings,
  settings,
  providers,
}: Config): Promise<void> {
  const { DATABASE_URL, DATABASE_POOL_SIZE, PROCESS_ROLE, LOG_LEVEL } = processSettings;
  const { HOST, PORT, METRICS_HOST, METRICS_PORT, SHUTDOWN_DELAY_SECONDS } = processSettings;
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
  registerShutdown(dependencies, app, worker, SHUTDOWN_DELAY_SECONDS * SECOND_MS);
  const metricsUrl = await createMetricsServer(dependencies, app, worker)
    .listen({ host: METRICS_HOST, port: METRICS_PORT })
    .catch((error: unknown) => throwListenError('METRICS_HOST, METRICS_PORT', error));
  const apiUrl = await app
    ?.listen({ host: HOST, port: PORT })
    .catch((error: unknown) => throwListenError('HOST, PORT', error));
  logger.info({ role: PROCESS_ROLE, apiUrl, metricsUrl }, 'service started');
}
