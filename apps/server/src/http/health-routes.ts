import type { Pool } from 'pg';
import { z } from 'zod';
import type { App } from './route-types.ts';

const readinessSchema = z.object({ isReady: z.boolean() });

function isDatabaseAvailable(pool: Pool): Promise<boolean> {
  return pool.query('select').then(
    () => true,
    () => false,
  );
}

/** `/healthz` reports that the process is alive, `/readyz` that it should receive requests. */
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
    async (_request, reply) => {
      const isReady =
        !app.isShuttingDown &&
        readinessChecks.every((check) => check()) &&
        (await isDatabaseAvailable(app.dependencies.pool));
      return reply.code(isReady ? 200 : 503).send({ isReady });
    },
  );
}
