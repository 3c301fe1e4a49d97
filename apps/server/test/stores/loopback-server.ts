import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import type { Fault, LoopbackStoreOptions } from './loopback-store.ts';

/**
 * Starts an HTTP server with fault injection. Its `httpOptions.fetch` sends `https://host/path` to
 * `/host/path` on this server, so routes include the host and no request leaves the machine.
 */
export async function startLoopbackServer(
  registerRoutes: (app: FastifyInstance) => void,
  { timeoutMs = 10_000 }: LoopbackStoreOptions,
) {
  let activeFault: { fault: Fault; urlPattern: RegExp } | null = null;

  const app = Fastify({ forceCloseConnections: true, routerOptions: { maxParamLength: 4096 } });
  app.addHook('onRequest', (request, reply, done) => {
    if (activeFault?.urlPattern.test(request.url)) {
      injectFault(activeFault.fault, reply);
    } else {
      done();
    }
  });
  registerRoutes(app);
  const origin = await app.listen({ host: '127.0.0.1', port: 0 });

  const fetchFromLoopback: typeof fetch = (input, init) => {
    const { host, pathname, search } = new URL(input instanceof Request ? input.url : input);
    return fetch(`${origin}/${host}${pathname}${search}`, init);
  };

  return {
    origin,
    httpOptions: { fetch: fetchFromLoopback, timeoutMs },
    setFault: (fault: Fault | null, urlPattern = /./) => {
      activeFault = fault && { fault, urlPattern };
    },
    close: () => app.close(),
  };
}

export function getBearerToken(request: FastifyRequest) {
  return request.headers.authorization?.match(/^Bearer (.+)$/)?.[1] ?? '';
}

function injectFault(fault: Fault, reply: FastifyReply) {
  reply.hijack();
  switch (fault) {
    case 'timeout':
      break;
    case 'server_error':
      reply.raw.writeHead(503).end();
      break;
    case 'connection_reset':
      reply.raw.destroy();
      break;
    case 'malformed_response':
      reply.raw.writeHead(200, { 'content-type': 'text/html' }).end('<html></html>');
      break;
  }
}
