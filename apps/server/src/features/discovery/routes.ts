import { discoveryFiltersSchema } from '@overlap/domain';
import type { FastifyRequest } from 'fastify';
import { pageQuerySchema } from '../../database/pagination.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { runRequestTransaction } from '../../http/request-context.ts';
import { memberParamsSchema, NO_CONTENT_RESPONSE, type App } from '../../http/route-types.ts';
import { getCards, getMemberDetail } from './card-service.ts';
import { getFilters, saveFilters } from './filter-service.ts';
import type { DiscoveryContext } from './member-access.ts';
import type { RankingIndex } from './ranking/ranking-index.ts';
import { getReceivedLikes } from './received-like-service.ts';
import {
  discoveryCardsSchema,
  memberDetailSchema,
  receivedLikesSchema,
  swipeInputSchema,
  swipeResultSchema,
} from './schemas.ts';
import { deletePass } from './swipe-repository.ts';
import { recordSwipe } from './swipe-service.ts';

const SWIPE_RATE_LIMIT: RateLimit = { name: 'swipe', maxRequestCount: 300, windowSeconds: 60 };
const FILTER_RATE_LIMIT: RateLimit = { name: 'filters', maxRequestCount: 60, windowSeconds: 60 };

export function registerDiscoveryRoutes(app: App, rankingIndex: RankingIndex): void {
  async function runDiscoveryTransaction<Result>(
    request: FastifyRequest,
    operation: (context: DiscoveryContext) => Promise<Result>,
  ): Promise<Result> {
    const store = await rankingIndex.synchronizeStore();
    return runRequestTransaction(request, (context) => operation({ ...context, store }));
  }

  app.get(
    '/v1/discovery/cards',
    { schema: { response: { 200: discoveryCardsSchema } } },
    (request) => runDiscoveryTransaction(request, getCards),
  );

  app.get(
    '/v1/discovery/filters',
    { schema: { response: { 200: discoveryFiltersSchema } } },
    (request) => runRequestTransaction(request, getFilters),
  );

  app.put(
    '/v1/discovery/filters',
    {
      config: { rateLimit: FILTER_RATE_LIMIT },
      schema: { body: discoveryFiltersSchema, response: { 200: discoveryFiltersSchema } },
    },
    (request) => runRequestTransaction(request, (context) => saveFilters(context, request.body)),
  );

  app.get(
    '/v1/members/:userId',
    { schema: { params: memberParamsSchema, response: { 200: memberDetailSchema } } },
    (request) =>
      runDiscoveryTransaction(request, (context) =>
        getMemberDetail(context, request.params.userId),
      ),
  );

  app.put(
    '/v1/swipes/:userId',
    {
      config: { rateLimit: SWIPE_RATE_LIMIT },
      schema: {
        params: memberParamsSchema,
        body: swipeInputSchema,
        response: { 200: swipeResultSchema },
      },
    },
    (request) =>
      runDiscoveryTransaction(request, (context) =>
        recordSwipe(context, request.params.userId, request.body),
      ),
  );

  // The phone names the pass to undo: a retry of "undo the latest" would undo a second one.
  app.delete(
    '/v1/passes/:userId',
    {
      config: { rateLimit: SWIPE_RATE_LIMIT },
      schema: { params: memberParamsSchema, response: NO_CONTENT_RESPONSE },
    },
    (request) =>
      runRequestTransaction(request, ({ transaction, userId }) =>
        deletePass(transaction, userId, request.params.userId),
      ),
  );

  app.get(
    '/v1/likes/received',
    { schema: { querystring: pageQuerySchema, response: { 200: receivedLikesSchema } } },
    (request) =>
      runDiscoveryTransaction(request, (context) => getReceivedLikes(context, request.query)),
  );
}
