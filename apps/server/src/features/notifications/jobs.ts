import { addDuration, DAY_MS } from '@overlap/domain';
import { runSystemTransaction } from '../../database/transaction.ts';
import { createJobHandler, type JobHandler } from '../../jobs/job.ts';
import { deleteNotificationsBefore } from './notification-repository.ts';
import { attemptPush, sendPushJob } from './push-service.ts';

const RETENTION_MS = 90 * DAY_MS;

export const retentionJobHandler: JobHandler = {
  name: 'delete_expired_notifications',
  schedule: '41 3 * * *',
  run: (dependencies) =>
    runSystemTransaction(dependencies, ({ transaction, currentTime }) =>
      deleteNotificationsBefore(transaction, addDuration(currentTime, -RETENTION_MS)),
    ),
};

export const notificationJobHandlers: JobHandler[] = [
  createJobHandler(sendPushJob, attemptPush),
  retentionJobHandler,
];
