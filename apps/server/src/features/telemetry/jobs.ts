import { runSystemTransaction } from '../../database/transaction.ts';
import type { JobHandler } from '../../jobs/job.ts';
import { deleteRowsBefore } from './repository.ts';
import { CRASH_RETENTION_DAY_COUNT, EVENT_RETENTION_DAY_COUNT, subtractDays } from './retention.ts';

export const telemetryJobHandlers: JobHandler[] = [
  {
    name: 'delete_expired_telemetry',
    schedule: '41 * * * *',
    run: (dependencies) =>
      runSystemTransaction(dependencies, async ({ transaction, currentTime }) => {
        const eventCutoffTime = subtractDays(currentTime, EVENT_RETENTION_DAY_COUNT);
        await deleteRowsBefore(transaction, 'analyticsEvents', eventCutoffTime);
        const crashCutoffTime = subtractDays(currentTime, CRASH_RETENTION_DAY_COUNT);
        await deleteRowsBefore(transaction, 'crashReports', crashCutoffTime);
      }),
  },
];
