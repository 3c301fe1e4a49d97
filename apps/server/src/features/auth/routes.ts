import { createTextSchema, identifierInputSchema, signInCodeSchema } from '@overlap/domain';
import { z } from 'zod';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { runRequestTransaction } from '../../http/request-context.ts';
import { NO_CONTENT_RESPONSE, type App } from '../../http/route-types.ts';
import { issueCode, redeemCode } from './code-service.ts';
import { requireIdentifier } from './identifiers.ts';
import { createSession, findOrCreateUser, revokeSession } from './session-service.ts';

// A mobile carrier puts many members behind one IP address.
export const CODE_REQUEST_RATE_LIMIT: RateLimit = {
  name: 'code_request',
  maxRequestCount: 100,
  windowSeconds: 900,
};
export const CODE_ATTEMPT_RATE_LIMIT: RateLimit = {
  name: 'code_attempt',
  maxRequestCount: 300,
  windowSeconds: 900,
};

export function registerAuthRoutes(app: App): void {
  app.post(
    '/v1/auth/codes',
    {
      config: { access: 'public', rateLimit: CODE_REQUEST_RATE_LIMIT },
      schema: { body: identifierInputSchema, response: NO_CONTENT_RESPONSE },
    },
    ({ body }) => issueCode(app.dependencies, requireIdentifier(body)),
  );

  app.post(
    '/v1/auth/sessions',
    {
      config: { access: 'public', rateLimit: CODE_ATTEMPT_RATE_LIMIT },
      schema: {
        body: identifierInputSchema.extend({
          code: signInCodeSchema,
          deviceName: createTextSchema({ maxLength: 200 }).optional(),
        }),
        response: { 200: z.object({ token: z.string(), userId: z.uuid() }) },
      },
    },
    ({ body }) => {
      const identifier = requireIdentifier(body);
      return redeemCode(app.dependencies, identifier, body.code, async (context) => {
        const userId = await findOrCreateUser(context, identifier);
        return { userId, token: await createSession(context, userId, body.deviceName ?? '') };
      });
    },
  );

  app.delete(
    '/v1/auth/sessions/current',
    { config: { access: 'account' }, schema: { response: NO_CONTENT_RESPONSE } },
    (request) =>
      runRequestTransaction(request, (context) => revokeSession(context, context.sessionId)),
  );
}
