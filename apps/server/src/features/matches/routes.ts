import { createTextSchema } from '@overlap/domain';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../database/pagination.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { runRequestTransaction } from '../../http/request-context.ts';
import {
  idSchema,
  matchParamsSchema,
  memberParamsSchema,
  NO_CONTENT_RESPONSE,
  type App,
} from '../../http/route-types.ts';
import { blockMember, listBlocks, unblockMember } from './block-service.ts';
import { listFormerMatches, unmatchMember } from './former-match-service.ts';
import { blockSchema, formerMatchSchema } from './schemas.ts';

const MAX_BLOCKED_NAME_LENGTH = 200;
const BLOCK_RATE_LIMIT: RateLimit = { name: 'block', maxRequestCount: 300, windowSeconds: 3600 };

export function registerMatchRoutes(app: App): void {
  app.delete(
    '/v1/matches/:matchId',
    { schema: { params: matchParamsSchema, response: NO_CONTENT_RESPONSE } },
    (request) =>
      runRequestTransaction(request, (context) => unmatchMember(context, request.params.matchId)),
  );

  app.get(
    '/v1/former-matches',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(formerMatchSchema) },
      },
    },
    (request) =>
      runRequestTransaction(request, (context) => listFormerMatches(context, request.query)),
  );

  app.post(
    '/v1/blocks',
    {
      config: { rateLimit: BLOCK_RATE_LIMIT },
      schema: {
        body: z.object({
          userId: idSchema,
          name: createTextSchema({ maxLength: MAX_BLOCKED_NAME_LENGTH }).optional(),
        }),
        response: NO_CONTENT_RESPONSE,
      },
    },
    (request) =>
      runRequestTransaction(request, (context) =>
        blockMember(context, request.body.userId, request.body.name),
      ),
  );

  app.get(
    '/v1/blocks',
    { schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(blockSchema) } } },
    (request) => runRequestTransaction(request, (context) => listBlocks(context, request.query)),
  );

  app.delete(
    '/v1/blocks/:userId',
    { schema: { params: memberParamsSchema, response: NO_CONTENT_RESPONSE } },
    (request) =>
      runRequestTransaction(request, (context) => unblockMember(context, request.params.userId)),
  );
}
