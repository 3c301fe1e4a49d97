import { gameViewSchema } from '@overlap/domain';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { runRequestTransaction } from '../../http/request-context.ts';
import { idSchema, matchParamsSchema, type App } from '../../http/route-types.ts';
import { gameMoveRequestSchema, newGameRequestSchema, promptUsageSchema } from './schemas.ts';
import { createGame, getPromptUsage, playGameMove } from './service.ts';

const GAME_RATE_LIMIT: RateLimit = { name: 'game', maxRequestCount: 60, windowSeconds: 60 };

export function registerGameRoutes(app: App): void {
  app.post(
    '/v1/matches/:matchId/games',
    {
      config: { rateLimit: GAME_RATE_LIMIT },
      schema: {
        params: matchParamsSchema,
        body: newGameRequestSchema,
        response: { 200: gameViewSchema },
      },
    },
    (request) =>
      runRequestTransaction(request, (context) =>
        createGame(context, request.params.matchId, request.body),
      ),
  );

  app.post(
    '/v1/matches/:matchId/games/:gameId/moves',
    {
      config: { rateLimit: GAME_RATE_LIMIT },
      schema: {
        params: matchParamsSchema.extend({ gameId: idSchema }),
        body: gameMoveRequestSchema,
        response: { 200: gameViewSchema },
      },
    },
    (request) =>
      runRequestTransaction(request, (context) =>
        playGameMove(context, request.params, request.body),
      ),
  );

  app.get(
    '/v1/matches/:matchId/games/prompt-usage',
    { schema: { params: matchParamsSchema, response: { 200: promptUsageSchema } } },
    (request) =>
      runRequestTransaction(request, (context) => getPromptUsage(context, request.params.matchId)),
  );
}
