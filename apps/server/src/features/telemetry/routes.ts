import { analyticsEventSchema, crashReportSchema } from '@overlap/domain';
import { z } from 'zod';
import { runSystemTransaction } from '../../database/transaction.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { runRequestTransaction } from '../../http/request-context.ts';
import { idSchema, NO_CONTENT_RESPONSE, type App } from '../../http/route-types.ts';
import { insertAnalyticsEvent, insertCrashReport } from './repository.ts';

const MAX_BODY_BYTES = 8 * 1024;

const EVENT_RATE_LIMIT: RateLimit = {
  name: 'analytics_event',
  maxRequestCount: 300,
  windowSeconds: 3600,
};
const CRASH_RATE_LIMIT: RateLimit = {
  name: 'crash_report',
  maxRequestCount: 60,
  windowSeconds: 3600,
};
// The route is public, so a limit for each IP address alone would not bound the table.
const TOTAL_CRASH_RATE_LIMIT: RateLimit = {
  name: 'crash_report_total',
  maxRequestCount: 1000,
  windowSeconds: 3600,
};

export function registerTelemetryRoutes(app: App): void {
  app.post(
    '/v1/telemetry/events',
    {
      bodyLimit: MAX_BODY_BYTES,
      config: { rateLimit: EVENT_RATE_LIMIT },
      schema: { body: analyticsEventSchema, response: NO_CONTENT_RESPONSE },
    },
    (request) =>
      runRequestTransaction(request, (context) => insertAnalyticsEvent(context, request.body)),
  );

  app.put(
    '/v1/telemetry/crash-reports/:reportId',
    {
      bodyLimit: MAX_BODY_BYTES,
      config: { access: 'public', rateLimit: CRASH_RATE_LIMIT },
      schema: {
        params: z.object({ reportId: idSchema }),
        body: crashReportSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ params, body }) => {
      await app.dependencies.rateLimiter.countRequest(TOTAL_CRASH_RATE_LIMIT, 'all');
      await runSystemTransaction(app.dependencies, (context) =>
        insertCrashReport(context, params.reportId, body),
      );
    },
  );
}
