import { EventEmitter, once } from 'node:events';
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

function startRunner(dependencies: Dependencies, events: WorkerEvents): Promise<Runner> {
  return run({
    ...buildRunnerOptions(dependencies),
    events,
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(CRON_ITEMS),
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
}

/**
 * Runs jobs until `stop`. A runner that fails to fetch a job or to record its result is replaced:
 * it may hold that job's lock, which expires only with the runner's heartbeat.
 */
export async function startWorker(dependencies: Dependencies): Promise<Worker> {
  const { logger } = dependencies;
  const events: WorkerEvents = new EventEmitter();
  const logFailure = (error: unknown): void => logger.warn({ error }, 'job runner failed');
  let interruption = Promise.withResolvers<unknown>();
  let isStopped = false;

  events.on('worker:getJob:error', ({ error }) => interruption.resolve(error));
  events.on('pool:fatalError', ({ error }) => interruption.resolve(error));
  events.on('pool:create', ({ workerPool }) => {
    events.once('pool:gracefulShutdown', startHeartbeat(dependencies, workerPool.id));
  });

  async function runUntilInterrupted(): Promise<void> {
    interruption = Promise.withResolvers();
    const runner = await startRunner(dependencies, events);
    const error = await Promise.race([interruption.promise, runner.promise]);
    const shutdown = runner.stop().catch(logFailure);
    if (!isStopped) {
      // Awaiting `shutdown` could hang: after a failed batch, graphile-worker may never finish it.
      throw error;
    }
    await shutdown;
  }

  async function runUntilStopped(): Promise<void> {
    while (!isStopped) {
      try {
        await runUntilInterrupted();
      } catch (error) {
        logFailure(error);
        await setTimeout(RESTART_DELAY_MS);
      }
    }
  }

  const completion = runUntilStopped();
  await once(events, 'pool:create');
  return {
    events,
    stop() {
      isStopped = true;
      interruption.resolve(undefined);
      return completion;
    },
  };
}
