import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { App, RouteAccess } from '../../src/http/route-types.ts';
import { startTestServer, type TestServerOptions } from '../test-server.ts';

export interface Route {
  /** The method and the path pattern, such as `GET /v1/members/:userId`. */
  name: string;
  access: RouteAccess;
}

/**
 * Starts a server for one Jest file, and lists its routes as Fastify registers them. The OpenAPI
 * document would omit the hidden ones.
 */
export async function setUpServerWithRoutes(options?: TestServerOptions) {
  const routes: Route[] = [];
  function recordRoutes(message: unknown) {
    (message as { fastify: App }).fastify.addHook('onRoute', ({ method, url, config }) => {
      // Fastify derives each HEAD route from a GET route, with the same hooks and handler.
      if (method !== 'HEAD') {
        routes.push({ name: `${String(method)} ${url}`, access: config?.access ?? 'member' });
      }
    });
  }

  subscribe('fastify.initialization', recordRoutes);
  const server = await startTestServer(options);
  unsubscribe('fastify.initialization', recordRoutes);
  afterAll(server.close);
  return { server, routes };
}
