import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { UserRole, UserStatus } from '../database/schema.generated.ts';
import type { Dependencies } from '../dependencies.ts';
import type { RateLimit } from './rate-limiter.ts';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** `account` admits any session, a banned member's included. `member` excludes that one. */
export type RouteAccess = 'public' | 'signed_url' | 'account' | 'member' | 'moderator';

export interface Session {
  id: string;
  userId: string;
  authId: string;
  role: UserRole;
  status: UserStatus;
}

/** The response schema of a handler that returns nothing. */
export const NO_CONTENT_RESPONSE = { 204: z.void() };

/** An id in a request. PostgreSQL ignores its case, so comparisons in TypeScript must too. */
export const idSchema = z.uuid().toLowerCase();

export const matchParamsSchema = z.object({ matchId: idSchema });
export const memberParamsSchema = z.object({ userId: idSchema });

declare module 'fastify' {
  interface FastifyInstance {
    dependencies: Dependencies;
  }
  interface FastifyRequest {
    session: Session | null;
  }
  interface FastifyContextConfig {
    /** Defaults to `member`. */
    access?: RouteAccess;
    /** Counted by member, or by IP address without a session. Replaces the default limit. */
    rateLimit?: RateLimit;
  }
}
