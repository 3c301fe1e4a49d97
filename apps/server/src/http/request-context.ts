import type { FastifyRequest } from 'fastify';
import { runTransaction, type TransactionContext } from '../database/transaction.ts';
import type { Session } from './route-types.ts';

export interface RequestContext extends TransactionContext {
  userId: string;
  sessionId: string;
  /** The origin of links in the response. */
  baseUrl: string;
}

export function getRequestSession(request: FastifyRequest): Session {
  if (!request.session) {
    throw new Error(`route ${request.routeOptions.url} has no session; check its config.access`);
  }
  return request.session;
}

/** Runs `operation` under the member role, or under the moderator role on a moderator route. */
export function runRequestTransaction<Result>(
  request: FastifyRequest,
  operation: (context: RequestContext) => Promise<Result>,
): Promise<Result> {
  const { dependencies } = request.server;
  const { id: sessionId, userId, authId } = getRequestSession(request);
  const isModeratorRoute = request.routeOptions.config.access === 'moderator';
  const role = isModeratorRoute ? 'overlap_moderator' : 'overlap_member';
  const baseUrl = dependencies.settings.publicUrl ?? `${request.protocol}://${request.host}`;
  return runTransaction(dependencies, { role, authId }, (context) =>
    operation({ ...context, userId, sessionId, baseUrl }),
  );
}
