import { z } from 'zod';
import type { App } from './route-types.ts';

const readinessSchema = z.object({ isReady: z.boolean() });

/** `/healthz` reports that the process is alive, `/readyz` that every readiness check passes. */
export function registerHealthRoutes(app: App, readinessChecks: (() => boolean)[]): void {
  app.get(
    '/healthz',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    () => ({ status: 'ok' as const }),
  );

  app.get(
    '/readyz',
    {
      config: { access: 'public' },
      logLevel: 'warn',
      schema: { response: { 200: readinessSchema, 503: readinessSchema } },
    },
    (_request, reply) => {
      const isReady = readinessChecks.every((check) => check());
      reply.code(isReady ? 200 : 503).send({ isReady });
    },
  );
}
