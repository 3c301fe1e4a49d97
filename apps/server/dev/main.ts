import cors from '@fastify/cors';
import { build as createPrettyStream } from 'pino-pretty';
import { SYSTEM_CLOCK } from '../src/clock.ts';
import { getDatabaseUrl } from '../src/config/database-url.ts';
import { createEnvironmentReader } from '../src/config/environment.ts';
import { loadFileStorage } from '../src/config/load-file-storage.ts';
import { migrateDatabase } from '../src/database/migrate-database.ts';
import { createDependencies } from '../src/dependencies.ts';
import { startWorker } from '../src/jobs/worker.ts';
import { createLogger } from '../src/logger.ts';
import { runEntryPoint } from '../src/run-entry-point.ts';
import { registerShutdown } from '../src/shutdown.ts';
import { createDatabaseIfMissing } from './database-server.ts';
import { createDemoApp } from './demo/demo-app.ts';
import { createFakeStores } from './fake-stores.ts';
import { loggingCodeSender, loggingPushSender } from './logging-senders.ts';
import { DEVELOPMENT_PORT, DEVELOPMENT_SETTINGS } from './settings.ts';

const DEMO_REPLY_DELAY_MS = 1500;

await runEntryPoint(async () => {
  const connectionString = getDatabaseUrl(process.env);
  const logger = createLogger('warn', createPrettyStream({ sync: true }));
  await createDatabaseIfMissing(connectionString);
  await migrateDatabase(connectionString, logger);

  const dependencies = createDependencies({
    poolConfig: { connectionString },
    logger,
    settings: DEVELOPMENT_SETTINGS,
    providers: {
      codeSenders: { email: loggingCodeSender, phone: loggingCodeSender },
      fileStorage: loadFileStorage(
        createEnvironmentReader({ FILE_DIRECTORY: process.env.FILE_DIRECTORY }),
      ),
      pushSenders: { ios: loggingPushSender, android: loggingPushSender },
      stores: createFakeStores(SYSTEM_CLOCK),
    },
  });
  const app = await createDemoApp(dependencies, DEMO_REPLY_DELAY_MS);
  // The browser preview has another origin.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });
  registerShutdown(dependencies, app, await startWorker(dependencies));
  // All interfaces, so that a phone on the same network can connect.
  await app.listen({ host: '0.0.0.0', port: DEVELOPMENT_PORT });
  console.log(`The API is at http://localhost:${DEVELOPMENT_PORT}`);
});
