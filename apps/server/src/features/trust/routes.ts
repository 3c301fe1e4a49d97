import { TRUST_REASONS } from '@overlap/domain';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../database/pagination.ts';
import { runRequestTransaction } from '../../http/request-context.ts';
import type { App } from '../../http/route-types.ts';
import { getTrustSummary, listTrustAdjustments } from './repository.ts';

const trustSummarySchema = z
  .object({ trustScore: z.int(), isVerified: z.boolean(), rewardedDateCount: z.int() })
  .meta({ id: 'TrustSummary' });

const trustAdjustmentSchema = z
  .object({ id: z.uuid(), reason: z.enum(TRUST_REASONS), points: z.int(), createdAt: z.date() })
  .meta({ id: 'TrustAdjustment' });

export function registerTrustRoutes(app: App): void {
  app.get('/v1/trust', { schema: { response: { 200: trustSummarySchema } } }, (request) =>
    runRequestTransaction(request, getTrustSummary),
  );

  app.get(
    '/v1/trust/adjustments',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(trustAdjustmentSchema) },
      },
    },
    (request) =>
      runRequestTransaction(request, (context) => listTrustAdjustments(context, request.query)),
  );
}
