import { DEVICE_PLATFORMS, type DevicePlatform } from '@overlap/domain';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { getRequestSession, runRequestTransaction } from '../../http/request-context.ts';
import { NO_CONTENT_RESPONSE, type App } from '../../http/route-types.ts';
import { getBillingStatus, startBoost } from './entitlement-service.ts';
import { processStoreNotification, submitPurchase } from './purchase-service.ts';
import { billingStatusSchema, purchaseInputSchema } from './schemas.ts';

const PURCHASE_RATE_LIMIT: RateLimit = {
  name: 'purchase',
  maxRequestCount: 60,
  windowSeconds: 600,
};
const NOTIFICATION_RATE_LIMIT: RateLimit = {
  name: 'store_notification',
  maxRequestCount: 3000,
  windowSeconds: 60,
};

const NOTIFICATION_PATHS: Record<DevicePlatform, string> = {
  ios: '/v1/billing/notifications/app-store',
  android: '/v1/billing/notifications/google-play',
};

export function registerBillingRoutes(app: App): void {
  const response = { 200: billingStatusSchema };

  app.get('/v1/billing/status', { schema: { response } }, (request) =>
    runRequestTransaction(request, getBillingStatus),
  );

  app.post('/v1/billing/boosts', { schema: { response } }, (request) =>
    runRequestTransaction(request, startBoost),
  );

  app.post(
    '/v1/billing/purchases',
    { config: { rateLimit: PURCHASE_RATE_LIMIT }, schema: { body: purchaseInputSchema, response } },
    async (request) => {
      await submitPurchase(app.dependencies, getRequestSession(request).userId, request.body);
      return runRequestTransaction(request, getBillingStatus);
    },
  );

  for (const storePlatform of DEVICE_PLATFORMS) {
    app.post(
      NOTIFICATION_PATHS[storePlatform],
      {
        config: { access: 'public', rateLimit: NOTIFICATION_RATE_LIMIT },
        schema: { response: NO_CONTENT_RESPONSE },
      },
      (request) => processStoreNotification(app.dependencies, storePlatform, request),
    );
  }
}
