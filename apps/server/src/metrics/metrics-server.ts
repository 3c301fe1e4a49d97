import { fastify, type FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { collectDefaultMetrics, Gauge, Registry } from 'prom-client';
import type { Dependencies } from '../dependencies.ts';
import type { App } from '../http/route-types.ts';
import type { Worker } from '../jobs/worker.ts';
import { registerApiMetrics } from './api-metrics.ts';
import { registerQueueMetrics, registerWorkerMetrics } from './job-metrics.ts';

function registerPoolMetrics(registry: Registry, pool: Pool): void {
  new Gauge({
    name: 'overlap_database_connections',
    help: 'Connections of the pool, and callers waiting for one.',
    labelNames: ['state'],
    registers: [registry],
    collect() {
      this.set({ state: 'busy' }, pool.totalCount - pool.idleCount);
      this.set({ state: 'idle' }, pool.idleCount);
      this.set({ state: 'waiting' }, pool.waitingCount);
    },
  });
}

/** Serves `/metrics`. It is a separate server so that the public port never exposes them. */
export function createMetricsServer(
  dependencies: Dependencies,
  app?: App,
  worker?: Worker,
): FastifyInstance {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerPoolMetrics(registry, dependencies.pool);
  // An API process also reports the queue, because the backlog matters most when no worker runs.
  registerQueueMetrics(registry, dependencies);
  if (app) {
    registerApiMetrics(registry, app);
  }
  if (worker) {
    registerWorkerMetrics(registry, worker);
  }
  return fastify().get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
}
