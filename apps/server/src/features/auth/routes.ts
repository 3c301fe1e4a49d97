import { identifierInputSchema } from '@overlap/domain';
import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../database/pagination.ts';
import type { RateLimit } from '../../http/rate-limiter.ts';
import { getRequestSession, runRequestTransaction } from '../../http/request-context.ts';
import { idSchema, NO_CONTENT_RESPONSE, type App } from '../../http/route-types.ts';
import { issueCode, redeemCode } from './code-service.ts';
import { saveIdentifier } from './identifier-service.ts';
import { requireIdentifier } from './identifiers.ts';
import {
  codeInputSchema,
  deviceSessionSchema,
  identifierSchema,
  signInInputSchema,
} from './schemas.ts';
import {
  createSession,
  findOrCreateUser,
  listDeviceSessions,
  revokeSession,
} from './session-service.ts';
import { listIdentifiers } from './user-repository.ts';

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
const IDENTIFIER_CHANGE_RATE_LIMIT: RateLimit = {
  name: 'identifier_change',
  maxRequestCount: 30,
  windowSeconds: 3600,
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
        body: signInInputSchema,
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

  app.get(
    '/v1/auth/sessions',
    {
      schema: {
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(deviceSessionSchema) },
      },
    },
    (request) =>
      runRequestTransaction(request, (context) => listDeviceSessions(context, request.query)),
  );

  app.delete(
    '/v1/auth/sessions/:sessionId',
    { schema: { params: z.object({ sessionId: idSchema }), response: NO_CONTENT_RESPONSE } },
    (request) =>
      runRequestTransaction(request, (context) => revokeSession(context, request.params.sessionId)),
  );

  app.get(
    '/v1/me/identifiers',
    { schema: { response: { 200: z.object({ identifiers: z.array(identifierSchema) }) } } },
    (request) =>
      runRequestTransaction(request, async ({ transaction, userId }) => ({
        identifiers: await listIdentifiers(transaction, userId),
      })),
  );

  app.post(
    '/v1/me/identifiers',
    {
      config: { rateLimit: IDENTIFIER_CHANGE_RATE_LIMIT },
      schema: {
        body: codeInputSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    (request) =>
      saveIdentifier(
        app.dependencies,
        getRequestSession(request).userId,
        requireIdentifier(request.body),
        request.body.code,
      ),
  );
}
