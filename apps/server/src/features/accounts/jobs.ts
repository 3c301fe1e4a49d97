import {
  addDuration,
  DAY_MS,
  HOUR_MS,
  MAX_PURGE_DELAY_DAY_COUNT,
  PURGE_DELAY_DAY_COUNT,
} from '@overlap/domain';
import { z } from 'zod';
import type { Transaction } from '../../database/database.ts';
import { runSystemTransaction, type TransactionContext } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import {
  createJobHandler,
  enqueueJob,
  type JobDefinition,
  type JobHandler,
} from '../../jobs/job.ts';
import type { FileStorage } from '../../providers/file-storage/file-storage.ts';
import { deleteCode, listIdentifiers } from '../auth/index.ts';
import { hasOpenReport } from '../moderation/index.ts';
import { getUserDirectoryKey } from '../photos/index.ts';
import { deleteRateLimitCounters, deleteUser, deleteUserJobs } from './deletion-repository.ts';

const REPORT_CHECK_INTERVAL_MS = HOUR_MS;

const payloadSchema = z.object({ userId: z.uuid(), deadline: z.coerce.date() });
type PurgePayload = z.infer<typeof payloadSchema>;

const purgeAccountJob: JobDefinition<PurgePayload> = {
  name: 'purge_account',
  payloadSchema,
  // The default count would abandon the purge after a storage outage of a few days.
  maxAttemptCount: 1000,
};

export async function schedulePurge(
  { transaction, currentTime }: TransactionContext,
  userId: string,
): Promise<void> {
  const runAt = addDuration(currentTime, PURGE_DELAY_DAY_COUNT * DAY_MS);
  const deadline = addDuration(currentTime, MAX_PURGE_DELAY_DAY_COUNT * DAY_MS);
  await enqueueJob(transaction, purgeAccountJob, { userId, deadline }, { runAt });
}

/** `banned_identifiers` needs no write here: a trigger on `sanctions` maintains it. */
async function purgeRows(transaction: Transaction, userId: string): Promise<void> {
  for (const { identifierHash } of await listIdentifiers(transaction, userId)) {
    await deleteCode(transaction, identifierHash);
    await deleteRateLimitCounters(transaction, identifierHash.toString('base64url'));
  }
  await deleteRateLimitCounters(transaction, userId);
  await deleteUserJobs(transaction, userId);
  await deleteUser(transaction, userId);
}

async function purgeFiles(fileStorage: FileStorage, userId: string): Promise<void> {
  for (const fileKey of await fileStorage.listFileKeys(getUserDirectoryKey(userId))) {
    await fileStorage.deleteFile(fileKey);
  }
}

/** After a crash between the rows and the files, the job's next attempt deletes the files. */
async function purgeAccount(dependencies: Dependencies, payload: PurgePayload): Promise<void> {
  const { userId, deadline } = payload;
  const areRowsPurged = await runSystemTransaction(dependencies, async (context) => {
    const { transaction, currentTime } = context;
    const nextCheckTime = addDuration(currentTime, REPORT_CHECK_INTERVAL_MS);
    if (nextCheckTime < deadline && (await hasOpenReport(transaction, userId))) {
      await enqueueJob(transaction, purgeAccountJob, payload, { runAt: nextCheckTime });
      return false;
    }
    await purgeRows(transaction, userId);
    return true;
  });
  if (areRowsPurged) {
    await purgeFiles(dependencies.providers.fileStorage, userId);
  }
}

export const accountJobHandlers: JobHandler[] = [createJobHandler(purgeAccountJob, purgeAccount)];
