import { parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { accountJobHandlers } from '../features/accounts/index.ts';
import { authJobHandlers } from '../features/auth/index.ts';
import { billingJobHandlers } from '../features/billing/index.ts';
import { datePlanJobHandlers } from '../features/date-plans/index.ts';
import { notificationJobHandlers } from '../features/notifications/index.ts';
import { photoJobHandlers } from '../features/photos/index.ts';
import { telemetryJobHandlers } from '../features/telemetry/index.ts';
import type { JobHandler } from './job.ts';
import { createWorkerLogger } from './worker-logger.ts';

const CONCURRENT_JOB_COUNT = 5;

const JOB_HANDLERS: JobHandler[] = [
  ...accountJobHandlers,
  ...authJobHandlers,
  ...billingJobHandlers,
  ...datePlanJobHandlers,
  ...notificationJobHandlers,
  ...photoJobHandlers,
  ...telemetryJobHandlers,
];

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

export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const cronItems = JOB_HANDLERS.flatMap(({ name, schedule }) =>
    schedule ? [{ task: name, match: schedule }] : [],
  );
  return run({
    ...buildRunnerOptions(dependencies),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems(cronItems),
  });
}
