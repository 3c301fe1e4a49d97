import { z } from 'zod';
import { StoreVerificationError } from '../subscription-store.ts';

interface PubSubMessage {
  messageId: string;
  packageName: string;
  /** Undefined unless the notification concerns a subscription. */
  purchaseToken?: string;
}

const PRODUCT_TYPE_SUBSCRIPTION = 1;

const pushBodySchema = z.object({
  message: z.object({ messageId: z.string().min(1), data: z.string() }),
});

const developerNotificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: z.object({ purchaseToken: z.string() }).optional(),
  voidedPurchaseNotification: z
    .object({ purchaseToken: z.string(), productType: z.number() })
    .optional(),
});

/** Decodes the real-time developer notification in the `body` of a Pub/Sub push request. */
export function parsePubSubMessage(body: unknown): PubSubMessage {
  try {
    const { messageId, data } = pushBodySchema.parse(body).message;
    const { packageName, subscriptionNotification, voidedPurchaseNotification } =
      developerNotificationSchema.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
    const purchaseToken =
      voidedPurchaseNotification?.productType === PRODUCT_TYPE_SUBSCRIPTION
        ? voidedPurchaseNotification.purchaseToken
        : subscriptionNotification?.purchaseToken;
    return { messageId, packageName, purchaseToken };
  } catch {
    // The error is not attached as the cause: `JSON.parse` quotes its input, which has a token.
    throw new StoreVerificationError('Pub/Sub push body is not a developer notification');
  }
}
