import { caseDecisionSchema } from '@overlap/domain';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../../database/pagination.ts';
import { runRequestTransaction } from '../../../http/request-context.ts';
import { idSchema, type App } from '../../../http/route-types.ts';
import { listAuditEntries } from './audit-service.ts';
import { getCaseDetail, listCaseSummaries, listQueueCounts } from './case-service.ts';
import { decideCase } from './decision-service.ts';
import {
  auditEntrySchema,
  caseDetailSchema,
  caseKindSchema,
  caseSummarySchema,
  decisionResultSchema,
  queueCountsSchema,
} from './schemas.ts';

const queueParamsSchema = z.object({ caseKind: caseKindSchema });
const caseParamsSchema = queueParamsSchema.extend({ caseId: idSchema });

export function registerConsoleRoutes(app: App): void {
  app.get(
    '/v1/moderation/queues',
    { config: { access: 'moderator' }, schema: { response: { 200: queueCountsSchema } } },
    async (request) => ({ queues: await runRequestTransaction(request, listQueueCounts) }),
  );

  app.get(
    '/v1/moderation/cases/:caseKind',
    {
      config: { access: 'moderator' },
      schema: {
        params: queueParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(caseSummarySchema) },
      },
    },
    (request) =>
      runRequestTransaction(request, (context) =>
        listCaseSummaries(context, request.params.caseKind, request.query),
      ),
  );

  app.get(
    '/v1/moderation/cases/:caseKind/:caseId',
    {
      config: { access: 'moderator' },
      schema: { params: caseParamsSchema, response: { 200: caseDetailSchema } },
    },
    (request) =>
      runRequestTransaction(request, (context) => getCaseDetail(context, request.params)),
  );

  app.put(
    '/v1/moderation/cases/:caseKind/:caseId/decision',
    {
      config: { access: 'moderator' },
      schema: {
        params: caseParamsSchema,
        body: caseDecisionSchema,
        response: { 200: decisionResultSchema },
      },
    },
    (request) =>
      runRequestTransaction(request, (context) =>
        decideCase(context, request.params, request.body),
      ),
  );

  app.get(
    '/v1/moderation/audit-log',
    {
      config: { access: 'moderator' },
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(auditEntrySchema) },
      },
    },
    (request) =>
      runRequestTransaction(request, (context) => listAuditEntries(context, request.query)),
  );
}
