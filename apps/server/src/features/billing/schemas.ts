import { DEVICE_PLATFORMS, SUBSCRIPTION_PLANS } from '@overlap/domain';
import { z } from 'zod';
import { SUBSCRIPTION_STATES } from '../../providers/stores/subscription-store.ts';

// An App Store token is a JWS with three certificates, about 6 KB.
const MAX_PURCHASE_TOKEN_LENGTH = 32_768;

export const purchaseInputSchema = z.object({
  storePlatform: z.enum(DEVICE_PLATFORMS),
  purchaseToken: z.string().min(1).max(MAX_PURCHASE_TOKEN_LENGTH),
});
export type PurchaseInput = z.infer<typeof purchaseInputSchema>;

export const billingStatusSchema = z
  .object({
    isPremium: z.boolean(),
    /** Null for a member who never subscribed. */
    subscription: z
      .object({
        plan: z.enum(SUBSCRIPTION_PLANS),
        storePlatform: z.enum(DEVICE_PLATFORMS).nullable(),
        state: z.enum(SUBSCRIPTION_STATES),
        expiresAt: z.date().nullable(),
        willRenew: z.boolean(),
      })
      .nullable(),
    boost: z.object({
      /** A duration, so that the countdown does not depend on the phone's clock. 0 if inactive. */
      remainingMs: z.int(),
      /** Null unless a boost started within the last week. */
      nextAvailableAt: z.date().nullable(),
    }),
  })
  .meta({ id: 'BillingStatus' });
export type BillingStatus = z.infer<typeof billingStatusSchema>;
