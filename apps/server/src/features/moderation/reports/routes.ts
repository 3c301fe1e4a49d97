import { reportInputSchema } from '@overlap/domain';
import { ApiError } from '../../../http/api-error.ts';
import type { RateLimit } from '../../../http/rate-limiter.ts';
import { runRequestTransaction } from '../../../http/request-context.ts';
import { idSchema, NO_CONTENT_RESPONSE, type App } from '../../../http/route-types.ts';
import { insertReport } from './repository.ts';

const REPORT_RATE_LIMIT: RateLimit = { name: 'report', maxRequestCount: 30, windowSeconds: 3600 };

const newReportSchema = reportInputSchema.extend({
  clientId: idSchema,
  targetId: idSchema,
  messageId: idSchema.optional(),
});

export function registerReportRoutes(app: App): void {
  // The response is the same for every `targetId`, so that it discloses no hidden member.
  app.post(
    '/v1/reports',
    {
      config: { rateLimit: REPORT_RATE_LIMIT },
      schema: { body: newReportSchema, response: NO_CONTENT_RESPONSE },
    },
    (request) =>
      runRequestTransaction(request, (context) => {
        if (request.body.targetId === context.userId) {
          throw new ApiError(400, 'invalid_request', `targetId ${context.userId} is the reporter`);
        }
        return insertReport(context, request.body);
      }),
  );
}
