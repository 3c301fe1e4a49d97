import { z } from 'zod';
import { runSystemTransaction } from '../../database/transaction.ts';
import { createJobHandler, type JobDefinition, type JobHandler } from '../../jobs/job.ts';
import { findSubscriptionRow } from './subscription-repository.ts';

/** The payload names the row, because a Google Play `subscriptionId` is the purchase token. */
export const acknowledgePurchaseJob: JobDefinition<{ rowId: string }> = {
  name: 'acknowledge_purchase',
  payloadSchema: z.object({ rowId: z.uuid() }),
};

export const billingJobHandlers: JobHandler[] = [
  createJobHandler(acknowledgePurchaseJob, async (dependencies, { rowId }) => {
    const row = await runSystemTransaction(dependencies, ({ transaction }) =>
      findSubscriptionRow(transaction, { id: rowId }),
    );
    if (row) {
      await dependencies.providers.stores[row.storePlatform]?.acknowledgePurchase(
        row.subscriptionId,
      );
    }
  }),
];
