import type { Runner } from 'graphile-worker';
import { closeDependencies, type Dependencies } from './dependencies.ts';
import type { App } from './http/route-types.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** On SIGINT or SIGTERM, finishes the requests and jobs in progress, and then exits. */
export function registerShutdown(dependencies: Dependencies, app?: App, worker?: Runner): void {
  const { logger } = dependencies;
  let isShuttingDown = false;

  async function shutDown(): Promise<void> {
    isShuttingDown = true;
    logger.info('shutting down');
    setTimeout(() => {
      logger.error(`shutdown exceeded ${SHUTDOWN_TIMEOUT_MS} ms`);
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS);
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
}
