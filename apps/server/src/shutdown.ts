import { setTimeout } from 'node:timers/promises';
import { closeDependencies, type Dependencies } from './dependencies.ts';
import type { App } from './http/route-types.ts';
import type { Worker } from './jobs/worker.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/**
 * On SIGINT or SIGTERM, fails readiness and serves for `delayMs` more, so that a load balancer can
 * remove the process. It then finishes the requests and jobs in progress, and exits.
 */
export function registerShutdown(
  dependencies: Dependencies,
  app?: App,
  worker?: Worker,
  delayMs = 0,
): void {
  const { logger } = dependencies;
  let isShuttingDown = false;

  async function shutDown(): Promise<void> {
    isShuttingDown = true;
    logger.info('shutting down');
    if (app) {
      app.isShuttingDown = true;
      await setTimeout(delayMs);
    }
    void setTimeout(SHUTDOWN_TIMEOUT_MS).then(() => {
      logger.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    });
    await Promise.all([app?.close(), worker?.stop()]);
    await closeDependencies(dependencies);
    process.exit(0);
  }

  for (const signalName of ['SIGINT', 'SIGTERM']) {
    // npm forwards a terminal's signal, so it can arrive twice.
    process.on(signalName, () => {
      if (!isShuttingDown) {
        void shutDown();
      }
    });
  }
  // Node would print every property of the error, and pg attaches row values to its errors.
  process.on('uncaughtException', (error) => {
    logger.fatal({ error }, 'uncaught exception');
    process.exit(1);
  });
}
