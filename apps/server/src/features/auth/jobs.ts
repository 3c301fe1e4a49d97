import { addDuration } from '@overlap/domain';
import { runSystemTransaction } from '../../database/transaction.ts';
import type { JobHandler } from '../../jobs/job.ts';
import { deleteExpiredCodes } from './code-repository.ts';
import { deleteSessionsUnusedSince } from './session-repository.ts';
import { SESSION_IDLE_TIMEOUT_MS } from './session-service.ts';

export const authJobHandlers: JobHandler[] = [
  {
    name: 'delete_expired_credentials',
    schedule: '17 3 * * *',
    run: (dependencies) =>
      runSystemTransaction(dependencies, async ({ transaction, currentTime }) => {
        await deleteExpiredCodes(transaction, currentTime);
        await deleteSessionsUnusedSince(
          transaction,
          addDuration(currentTime, -SESSION_IDLE_TIMEOUT_MS),
        );
      }),
  },
];
