import { addDuration, SECOND_MS } from '@overlap/domain';
import { z } from 'zod';
import type { Transaction } from '../../database/database.ts';
import { runSystemTransaction } from '../../database/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJob, type JobDefinition } from '../../jobs/job.ts';
import { buildPushMessage, pushSubjectSchema, type PushSubject } from './push-message.ts';
import { deletePushToken, enqueueDeviceJobs, findPushDevice } from './push-repository.ts';

const MAX_RETRY_COUNT = 3;
const INITIAL_RETRY_DELAY_SECONDS = 30;

const pushAttemptSchema = z.object({
  subject: pushSubjectSchema,
  sessionId: z.uuid(),
  retryCount: z.int(),
});
type PushAttempt = z.infer<typeof pushAttemptSchema>;

// The queue's own retries cannot honour `retryAfterSeconds`, so each retry is a new job.
export const sendPushJob: JobDefinition<PushAttempt> = {
  name: 'send_push',
  payloadSchema: pushAttemptSchema,
};

/** Enqueues one job for each device, so that a retry never resends to another device. */
export function enqueuePushes(transaction: Transaction, subject: PushSubject): Promise<void> {
  return enqueueDeviceJobs(transaction, subject.userId, sendPushJob, { subject, retryCount: 0 });
}

function enqueueRetry(
  dependencies: Dependencies,
  attempt: PushAttempt,
  delaySeconds = INITIAL_RETRY_DELAY_SECONDS * 2 ** attempt.retryCount,
): Promise<void> {
  const nextAttempt = { ...attempt, retryCount: attempt.retryCount + 1 };
  return runSystemTransaction(dependencies, ({ transaction, currentTime }) =>
    enqueueJob(transaction, sendPushJob, nextAttempt, {
      runAt: addDuration(currentTime, delaySeconds * SECOND_MS),
    }),
  );
}

/** Each attempt reads the token, the preferences and the match again, since any can change. */
export async function attemptPush(dependencies: Dependencies, attempt: PushAttempt): Promise<void> {
  const { subject, sessionId, retryCount } = attempt;
  const push = await runSystemTransaction(dependencies, async ({ transaction }) => {
    const device = await findPushDevice(transaction, sessionId);
    const message = device && (await buildPushMessage(transaction, subject, device.timeZone));
    return message && { ...device, message };
  });
  const pushSender = push && dependencies.providers.pushSenders[push.platform];
  if (!pushSender) {
    return;
  }

  const result = await pushSender.sendPush(push.token, push.message);
  if (result.status === 'sent') {
    return;
  }
  const logEntry = { ...result, platform: push.platform, type: subject.type, retryCount };
  dependencies.logger.warn(logEntry, 'push failed');
  if (result.status === 'invalid_token') {
    await runSystemTransaction(dependencies, ({ transaction }) =>
      deletePushToken(transaction, push),
    );
  } else if (result.status === 'retryable' && retryCount < MAX_RETRY_COUNT) {
    await enqueueRetry(dependencies, attempt, result.retryAfterSeconds);
  }
}
