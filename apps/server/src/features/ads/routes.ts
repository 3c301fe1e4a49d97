import { AD_REPORT_REASONS } from '@overlap/domain';
import { z } from 'zod';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { runRequestTransaction } from '../../http/request-context.ts';
import { idSchema, NO_CONTENT_RESPONSE, type App } from '../../http/route-types.ts';
import { adSchema } from './schemas.ts';
import { findNextAd, recordImpression, reportAd } from './service.ts';

const IMPRESSION_RATE_LIMIT: RateLimit = {
  name: 'ad_impression',
  maxRequestCount: 600,
  windowSeconds: 3600,
};

export function registerAdRoutes(app: App): void {
  app.get(
    '/v1/ads/next',
    { schema: { response: { 200: z.object({ ad: adSchema.nullable() }) } } },
    async (request) => ({ ad: await runRequestTransaction(request, findNextAd) }),
  );

  app.put(
    '/v1/ads/:adId/impressions/:idempotencyKey',
    {
      config: { rateLimit: IMPRESSION_RATE_LIMIT },
      schema: {
        params: z.object({ adId: idSchema, idempotencyKey: idSchema }),
        body: z.object({ isTapped: z.boolean() }),
        response: NO_CONTENT_RESPONSE,
      },
    },
    (request) =>
      runRequestTransaction(request, (context) =>
        recordImpression(context, { ...request.params, ...request.body }),
      ),
  );

  app.put(
    '/v1/ads/:adId/report',
    {
      schema: {
        params: z.object({ adId: idSchema }),
        body: z.object({ reason: z.enum(AD_REPORT_REASONS) }),
        response: NO_CONTENT_RESPONSE,
      },
    },
    (request) =>
      runRequestTransaction(request, (context) =>
        reportAd(context, request.params.adId, request.body.reason),
      ),
  );
}
