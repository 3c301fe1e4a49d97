import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../database/pagination.ts';
import { runRequestTransaction } from '../../http/request-context.ts';
import { matchParamsSchema, type App } from '../../http/route-types.ts';
import { listChanges } from './changes.ts';
import { countUnreadChanges } from './match-repository.ts';
import {
  changesRequestSchema,
  changesSchema,
  historyQuerySchema,
  matchSummarySchema,
  messageViewSchema,
} from './schemas.ts';
import { getMatchSummary, listMatches, listMessages } from './service.ts';

export function registerConversationRoutes(app: App): void {
  app.get(
    '/v1/matches',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(matchSummarySchema) },
      },
    },
    (request) => runRequestTransaction(request, (context) => listMatches(context, request.query)),
  );

  app.get(
    '/v1/matches/unread-count',
    { schema: { response: { 200: z.object({ unreadCount: z.int() }) } } },
    async (request) => ({ unreadCount: await runRequestTransaction(request, countUnreadChanges) }),
  );

  // A read, but its cursors need a body.
  app.post(
    '/v1/matches/changes',
    { schema: { body: changesRequestSchema, response: { 200: changesSchema } } },
    (request) =>
      runRequestTransaction(request, (context) => listChanges(context, request.body.cursors)),
  );

  app.get(
    '/v1/matches/:matchId',
    { schema: { params: matchParamsSchema, response: { 200: matchSummarySchema } } },
    (request) =>
      runRequestTransaction(request, (context) => getMatchSummary(context, request.params.matchId)),
  );

  app.get(
    '/v1/matches/:matchId/messages',
    {
      schema: {
        params: matchParamsSchema,
        querystring: historyQuerySchema,
        response: { 200: createPageSchema(messageViewSchema) },
      },
    },
    (request) =>
      runRequestTransaction(request, (context) =>
        listMessages(context, request.params.matchId, request.query),
      ),
  );
}
