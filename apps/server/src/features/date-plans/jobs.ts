import {
  cancelDatePlanAsSystem,
  getMeetingPromptDeadline,
  getMeetingPromptTime,
  resolveDatePlan,
  type DatePlan,
} from '@overlap/domain';
import { z } from 'zod';
import type { Transaction } from '../../database/database.ts';
import { runSystemTransaction, type TransactionContext } from '../../database/transaction.ts';
import { createJobHandler, enqueueJob, type JobHandler } from '../../jobs/job.ts';
import { markMessageChanged } from '../chat/index.ts';
import { findMatchForUpdate, matchEndedJob } from '../matches/index.ts';
import { sendNotification } from '../notifications/index.ts';
import { sendCancellation } from './cancellation.ts';
import { findDatePlan, listUnresolvedDatePlans } from './repository.ts';
import { saveDatePlanChange } from './save-change.ts';

const payloadSchema = z.object({ matchId: z.uuid(), datePlanId: z.uuid() });
type DatePlanJobPayload = z.infer<typeof payloadSchema>;

const sendMeetingPromptJob = { name: 'send_meeting_prompt', payloadSchema };
const resolveDatePlanJob = { name: 'resolve_date_plan', payloadSchema };

export async function scheduleMeetingPrompt(
  transaction: Transaction,
  { id: datePlanId, matchId }: DatePlan,
  chosenSlot: Date,
): Promise<void> {
  const payload = { matchId, datePlanId };
  await enqueueJob(transaction, sendMeetingPromptJob, payload, {
    runAt: getMeetingPromptTime(chosenSlot),
  });
  await enqueueJob(transaction, resolveDatePlanJob, payload, {
    runAt: getMeetingPromptDeadline(chosenSlot),
  });
}

async function sendMeetingPrompt(
  context: TransactionContext,
  { matchId, datePlanId }: DatePlanJobPayload,
): Promise<void> {
  const match = await findMatchForUpdate(context.transaction, matchId);
  const datePlan = await findDatePlan(context.transaction, datePlanId);
  if (!match || !datePlan || match.endedAt) {
    return;
  }
  // After an outage, this job can run past the deadline but before the plan is resolved.
  if (resolveDatePlan(datePlan, context.currentTime).state !== 'confirmed') {
    return;
  }
  await markMessageChanged(context, match, datePlanId);
  for (const userId of [match.firstUserId, match.secondUserId]) {
    if (datePlan.meetingAnswers[userId] === undefined) {
      await sendNotification(context, {
        userId,
        type: 'did_you_meet',
        sourceId: datePlanId,
        matchId,
      });
    }
  }
}

async function resolveExpiredDatePlan(
  context: TransactionContext,
  { matchId, datePlanId }: DatePlanJobPayload,
): Promise<void> {
  const match = await findMatchForUpdate(context.transaction, matchId);
  const datePlan = await findDatePlan(context.transaction, datePlanId);
  if (!match || !datePlan?.chosenSlot) {
    return;
  }
  // The queue uses PostgreSQL's clock, so `currentTime` can be slightly before the deadline.
  const resolvedPlan = resolveDatePlan(datePlan, getMeetingPromptDeadline(datePlan.chosenSlot));
  if (resolvedPlan !== datePlan) {
    await saveDatePlanChange(context, match, resolvedPlan);
  }
}

async function cancelUpcomingDates(context: TransactionContext, matchId: string): Promise<void> {
  const match = await findMatchForUpdate(context.transaction, matchId);
  if (!match?.endedAt) {
    return;
  }
  for (const datePlan of await listUnresolvedDatePlans(context.transaction, matchId)) {
    const cancelledPlan = cancelDatePlanAsSystem(datePlan, match.endedAt);
    if (cancelledPlan !== datePlan) {
      await saveDatePlanChange(context, match, cancelledPlan);
    }
    // Once the date has started, a push could disclose a block while the two are together.
    if (datePlan.chosenSlot && datePlan.chosenSlot > match.endedAt) {
      await sendCancellation(context, match.firstUserId, datePlan);
      await sendCancellation(context, match.secondUserId, datePlan);
    }
  }
}

export const datePlanJobHandlers: JobHandler[] = [
  createJobHandler(sendMeetingPromptJob, (dependencies, payload) =>
    runSystemTransaction(dependencies, (context) => sendMeetingPrompt(context, payload)),
  ),
  createJobHandler(resolveDatePlanJob, (dependencies, payload) =>
    runSystemTransaction(dependencies, (context) => resolveExpiredDatePlan(context, payload)),
  ),
  createJobHandler(matchEndedJob, (dependencies, { matchId }) =>
    runSystemTransaction(dependencies, (context) => cancelUpcomingDates(context, matchId)),
  ),
];
