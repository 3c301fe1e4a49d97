import { addAbortListener, EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import {
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type WorkerEvents,
} from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { accountJobHandlers } from '../features/accounts/index.ts';
import { authJobHandlers } from '../features/auth/index.ts';
import { billingJobHandlers } from '../features/billing/index.ts';
import { datePlanJobHandlers } from '../features/date-plans/index.ts';
import { notificationJobHandlers } from '../features/notifications/index.ts';
import { photoJobHandlers } from '../features/photos/index.ts';
import { telemetryJobHandlers } from '../features/telemetry/index.ts';
import { startHeartbeat } from './heartbeat.ts';
import type { JobHandler } from './job.ts';
import { createWorkerLogger } from './worker-logger.ts';

const CONCURRENT_JOB_COUNT = 5;
const RESTART_DELAY_MS = 1000;

const JOB_HANDLERS: JobHandler[] = [
  ...accountJobHandlers,
  ...authJobHandlers,
  ...billingJobHandlers,
  ...datePlanJobHandlers,
  ...notificationJobHandlers,
  ...photoJobHandlers,
  ...telemetryJobHandlers,
];
const CRON_ITEMS = JOB_HANDLERS.flatMap(({ name, schedule }) =>
  schedule ? [{ task: name, match: schedule }] : [],
);

export interface Worker {
  events: WorkerEvents;
  /** Resolves once the jobs in progress have finished. */
  stop: () => Promise<void>;
}

export function buildRunnerOptions(dependencies: Dependencies): RunnerOptions {
  return {
    pgPool: dependencies.pool,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
    taskList: Object.fromEntries(
      JOB_HANDLERS.map((handler) => [
        handler.name,
        (payload: unknown) => handler.run(dependencies, payload),
      ]),
    ),
  };
}

/** Starts a runner that ends at `stopSignal`, or when it fails to fetch or to complete a job. */
async function startRunner(
  dependencies: Dependencies,
  events: WorkerEvents,
  stopSignal: AbortSignal,
): Promise<Runner> {
  // A failed fetch may have locked a job, which is recovered only once this runner has ended.
  const failureController = new AbortController();
  // A runner that stops during the event would print the error past the logger.
  events.once('worker:getJob:error', () => setImmediate(() => failureController.abort()));

  const runner = await run({
    ...buildRunnerOptions(dependencies),
    events,
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(CRON_ITEMS),
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  const abortListener = addAbortListener(
    AbortSignal.any([stopSignal, failureController.signal]),
    () => void runner.stop(),
  );
  // `stop` rejects once the runner has stopped by itself.
  events.once('stop', () => abortListener[Symbol.dispose]());
  return runner;
}

/** Runs jobs until `stop`, and replaces the runner whenever a database failure ends it. */
export async function startWorker(dependencies: Dependencies): Promise<Worker> {
  const { logger } = dependencies;
  const events: WorkerEvents = new EventEmitter();
  const stopController = new AbortController();

  async function restartUntilStopped(firstRunner: Runner): Promise<void> {
    await firstRunner.promise;
    while (!stopController.signal.aborted) {
      logger.warn('job runner is restarting');
      await setTimeout(RESTART_DELAY_MS);
      try {
        const runner = await startRunner(dependencies, events, stopController.signal);
        await runner.promise;
      } catch (error) {
        logger.warn({ error }, 'job runner failed to start');
      }
    }
  }

  events.on('pool:create', ({ workerPool }) => {
    events.once('pool:release', startHeartbeat(dependencies, workerPool.id));
  });
  const completion = restartUntilStopped(
    await startRunner(dependencies, events, stopController.signal),
  );
  return {
    events,
    async stop() {
      stopController.abort();
      await completion;
    },
  };
}
