import {
  buildDatePlanView,
  datePlanAcceptSchema,
  datePlanCounterSchema,
  datePlanDeclineSchema,
  datePlanViewSchema,
  type DatePlan,
  type DatePlanView,
} from '@overlap/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { createPageSchema } from '../../database/pagination.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { runRequestTransaction, type RequestContext } from '../../http/request-context.ts';
import { matchParamsSchema, type App } from '../../http/route-types.ts';
import { registerCalendarRoutes } from './calendar-routes.ts';
import { countUnansweredDatePlans } from './list-repository.ts';
import {
  datePlanListItemSchema,
  datePlanListQuerySchema,
  datePlanParamsSchema,
  proposalRequestSchema,
} from './schemas.ts';
import {
  getDatePlan,
  submitAcceptance,
  submitCancellation,
  submitCounter,
  submitDecline,
  submitMeetingAnswer,
  submitProposal,
} from './service.ts';
import { listDatePlans } from './views.ts';

const PROPOSAL_RATE_LIMIT: RateLimit = {
  name: 'date_proposal',
  maxRequestCount: 60,
  windowSeconds: 3600,
};
const DATE_PLAN_ROUTE_SCHEMA = {
  params: datePlanParamsSchema,
  response: { 200: datePlanViewSchema },
};

/** Runs `operation` in the request's transaction, and returns the member's view of its result. */
function runDatePlanOperation(
  request: FastifyRequest,
  operation: (context: RequestContext) => Promise<DatePlan>,
): Promise<DatePlanView> {
  return runRequestTransaction(request, async (context) =>
    buildDatePlanView(await operation(context), context.userId, context.currentTime),
  );
}

function registerReadRoutes(app: App): void {
  app.get(
    '/v1/date-plans',
    {
      schema: {
        querystring: datePlanListQuerySchema,
        response: { 200: createPageSchema(datePlanListItemSchema) },
      },
    },
    (request) => runRequestTransaction(request, (context) => listDatePlans(context, request.query)),
  );

  app.get(
    '/v1/date-plans/unanswered-count',
    { schema: { response: { 200: z.object({ unansweredCount: z.int() }) } } },
    (request) => runRequestTransaction(request, countUnansweredDatePlans),
  );

  app.get('/v1/date-plans/:datePlanId', { schema: DATE_PLAN_ROUTE_SCHEMA }, (request) =>
    runDatePlanOperation(request, (context) => getDatePlan(context, request.params.datePlanId)),
  );
}

function registerTransitionRoutes(app: App): void {
  app.post(
    '/v1/matches/:matchId/date-plans',
    {
      config: { rateLimit: PROPOSAL_RATE_LIMIT },
      schema: {
        params: matchParamsSchema,
        body: proposalRequestSchema,
        response: { 200: datePlanViewSchema },
      },
    },
    (request) =>
      runDatePlanOperation(request, (context) =>
        submitProposal(context, request.params.matchId, request.body),
      ),
  );

  app.post(
    '/v1/date-plans/:datePlanId/accept',
    { schema: { ...DATE_PLAN_ROUTE_SCHEMA, body: datePlanAcceptSchema } },
    (request) =>
      runDatePlanOperation(request, (context) =>
        submitAcceptance(context, request.params.datePlanId, request.body),
      ),
  );

  app.post(
    '/v1/date-plans/:datePlanId/counter',
    { schema: { ...DATE_PLAN_ROUTE_SCHEMA, body: datePlanCounterSchema } },
    (request) =>
      runDatePlanOperation(request, (context) =>
        submitCounter(context, request.params.datePlanId, request.body),
      ),
  );

  app.post(
    '/v1/date-plans/:datePlanId/decline',
    { schema: { ...DATE_PLAN_ROUTE_SCHEMA, body: datePlanDeclineSchema } },
    (request) =>
      runDatePlanOperation(request, (context) =>
        submitDecline(context, request.params.datePlanId, request.body.revision),
      ),
  );

  app.post('/v1/date-plans/:datePlanId/cancel', { schema: DATE_PLAN_ROUTE_SCHEMA }, (request) =>
    runDatePlanOperation(request, (context) =>
      submitCancellation(context, request.params.datePlanId),
    ),
  );

  app.put(
    '/v1/date-plans/:datePlanId/meeting-answer',
    { schema: { ...DATE_PLAN_ROUTE_SCHEMA, body: z.object({ hasMet: z.boolean() }) } },
    (request) =>
      runDatePlanOperation(request, (context) =>
        submitMeetingAnswer(context, request.params.datePlanId, request.body.hasMet),
      ),
  );
}

export function registerDatePlanRoutes(app: App): void {
  registerReadRoutes(app);
  registerTransitionRoutes(app);
  registerCalendarRoutes(app);
}
