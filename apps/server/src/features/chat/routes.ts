import { z } from 'zod';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { runRequestTransaction, type RequestContext } from '../../http/request-context.ts';
import { matchParamsSchema, NO_CONTENT_RESPONSE, type App } from '../../http/route-types.ts';
import { getActiveMatch, getPartnerId } from '../matches/index.ts';
import { sendMessage } from './message-service.ts';
import { advanceReadMarker } from './read-marker-service.ts';
import { messageInputSchema, sequenceSchema, textMessageSchema } from './schemas.ts';

export const MESSAGE_RATE_LIMIT: RateLimit = {
  name: 'message',
  maxRequestCount: 120,
  windowSeconds: 60,
};
const TYPING_RATE_LIMIT: RateLimit = { name: 'typing', maxRequestCount: 60, windowSeconds: 60 };

async function queueTypingSignal(context: RequestContext, matchId: string): Promise<void> {
  const match = await getActiveMatch(context, matchId);
  context.queueSignal(getPartnerId(match, context.userId), { type: 'typing', matchId });
}

export function registerChatRoutes(app: App): void {
  app.post(
    '/v1/matches/:matchId/messages',
    {
      config: { rateLimit: MESSAGE_RATE_LIMIT },
      schema: {
        params: matchParamsSchema,
        body: messageInputSchema,
        response: { 200: textMessageSchema },
      },
    },
    (request) =>
      runRequestTransaction(request, (context) =>
        sendMessage(context, request.params.matchId, request.body),
      ),
  );

  app.put(
    '/v1/matches/:matchId/read-marker',
    {
      schema: {
        params: matchParamsSchema,
        body: z.object({ sequence: sequenceSchema }),
        response: NO_CONTENT_RESPONSE,
      },
    },
    (request) =>
      runRequestTransaction(request, (context) =>
        advanceReadMarker(context, request.params.matchId, request.body.sequence),
      ),
  );

  app.post(
    '/v1/matches/:matchId/typing',
    {
      config: { rateLimit: TYPING_RATE_LIMIT },
      schema: { params: matchParamsSchema, response: NO_CONTENT_RESPONSE },
    },
    (request) =>
      runRequestTransaction(request, (context) =>
        queueTypingSignal(context, request.params.matchId),
      ),
  );
}
