import type { FastifyRequest } from 'fastify';
import { ApiError } from '../../http/api-error.ts';
import { getAddressKey, type RateLimit } from '../../http/rate-limiter.ts';
import type { App, RouteAccess, Session } from '../../http/route-types.ts';
import { hasValidSignature } from '../../http/signed-url.ts';
import { findSessionByToken } from './session-service.ts';

const DEFAULT_RATE_LIMIT: RateLimit = { name: 'request', maxRequestCount: 1200, windowSeconds: 60 };

async function authorizeSession(request: FastifyRequest, access: RouteAccess): Promise<Session> {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const session = token && (await findSessionByToken(request.server.dependencies, token));
  if (!session) {
    throw new ApiError(401, 'unauthenticated', 'the bearer token is missing, revoked or expired');
  }
  if (session.status === 'banned' && access !== 'account') {
    throw new ApiError(403, 'account_banned', `userId ${session.userId} has status banned`);
  }
  if (access === 'moderator' && session.role !== 'moderator') {
    throw new ApiError(403, 'forbidden', 'the route requires role moderator');
  }
  return session;
}

async function authorizeRequest(request: FastifyRequest): Promise<void> {
  const { rateLimiter } = request.server.dependencies;
  const { access = 'member', rateLimit } = request.routeOptions.config;
  if (access === 'signed_url' && !hasValidSignature(request)) {
    throw new ApiError(403, 'invalid_signature', 'the URL signature is invalid or expired');
  }
  if (access !== 'public' && access !== 'signed_url') {
    request.session = await authorizeSession(request, access);
    await rateLimiter.countRequest(rateLimit ?? DEFAULT_RATE_LIMIT, request.session.userId);
  } else if (rateLimit) {
    await rateLimiter.countRequest(rateLimit, getAddressKey(request.ip));
  }
}

/** Enforces each route's `config.access` and `config.rateLimit` before its body is read. */
export function registerAccessControl(app: App): void {
  app.decorateRequest('session', null);
  app.addHook('preParsing', async (request) => {
    if (!request.is404 && request.method !== 'OPTIONS') {
      await authorizeRequest(request);
    }
  });
}
