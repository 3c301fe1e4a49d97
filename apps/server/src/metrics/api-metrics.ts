import { SECOND_MS } from '@overlap/domain';
import { Gauge, Histogram, type Registry } from 'prom-client';
import type { App } from '../http/route-types.ts';

/** Call it before `app` listens, since it adds a hook. */
export function registerApiMetrics(registry: Registry, app: App): void {
  const requestDuration = new Histogram({
    name: 'overlap_http_request_duration_seconds',
    help: 'Duration of HTTP requests.',
    labelNames: ['method', 'route', 'status_code'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    // The request's own path would disclose ids and create a series for each.
    const route = routeOptions.url ?? 'unmatched';
    const labels = { method, route, status_code: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });

  new Gauge({
    name: 'overlap_sockets',
    help: 'Open WebSocket connections.',
    registers: [registry],
    collect() {
      this.set(app.websocketServer.clients.size);
    },
  });
}
