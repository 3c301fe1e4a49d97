import websocket from '@fastify/websocket';
import {
  clientSocketMessageSchema,
  SOCKET_CLOSE_CODES,
  SOCKET_HEARTBEAT_INTERVAL_MS,
} from '@overlap/domain';
import type { WebSocket } from 'ws';
import type { Dependencies } from '../dependencies.ts';
import { findSessionByToken } from '../features/auth/index.ts';
import { ApiError } from '../http/api-error.ts';
import type { RateLimit } from '../http/rate-limiter.ts';
import type { App, Session } from '../http/route-types.ts';
import { createSocketRegistry, sendSocketMessage, type SocketRegistry } from './socket-registry.ts';

// With the default `closeTimeout` of 30 s, one offline phone would make shutdown time out.
const SOCKET_OPTIONS = { maxPayload: 1024, closeTimeout: 5000 };
const AUTHENTICATION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = SOCKET_HEARTBEAT_INTERVAL_MS * 3;
const CONNECTION_RATE_LIMIT: RateLimit = { name: 'socket', maxRequestCount: 60, windowSeconds: 60 };

async function findAuthorizedSession(
  dependencies: Dependencies,
  token: string,
): Promise<Session | undefined> {
  const session = await findSessionByToken(dependencies, token);
  return session?.status === 'banned' ? undefined : session;
}

async function authenticateSocket(
  dependencies: Dependencies,
  registry: SocketRegistry,
  socket: WebSocket,
  token: string,
): Promise<void> {
  const session = await findAuthorizedSession(dependencies, token);
  if (!session) {
    socket.close(SOCKET_CLOSE_CODES.unauthorized);
    return;
  }
  await dependencies.rateLimiter.countRequest(CONNECTION_RATE_LIMIT, session.userId);
  if (!dependencies.signalBus.isListening() || socket.readyState !== socket.OPEN) {
    socket.close(SOCKET_CLOSE_CODES.retryLater);
    return;
  }
  registry.addSocket(socket, session);
  // A revocation or ban since the first lookup signalled a registry that lacked this socket.
  if (await findAuthorizedSession(dependencies, token)) {
    sendSocketMessage(socket, { type: 'ready' });
  } else {
    socket.close(SOCKET_CLOSE_CODES.unauthorized);
  }
}

/** The token arrives in the first message, since proxies log URLs. */
function serveSocket(
  dependencies: Dependencies,
  registry: SocketRegistry,
  socket: WebSocket,
): void {
  let timeout = setTimeout(() => socket.terminate(), AUTHENTICATION_TIMEOUT_MS);
  let hasReceivedToken = false;

  async function handleMessage(data: Buffer): Promise<void> {
    const message = clientSocketMessageSchema.parse(JSON.parse(data.toString()));
    clearTimeout(timeout);
    timeout = setTimeout(() => socket.terminate(), IDLE_TIMEOUT_MS);
    if (message.type === 'authenticate' && !hasReceivedToken) {
      hasReceivedToken = true;
      await authenticateSocket(dependencies, registry, socket, message.token);
    } else if (message.type === 'ping' && hasReceivedToken) {
      sendSocketMessage(socket, { type: 'pong' });
    } else {
      socket.close(SOCKET_CLOSE_CODES.unauthorized);
    }
  }

  socket.on('message', (data: Buffer) => {
    handleMessage(data).catch(() => socket.close(SOCKET_CLOSE_CODES.retryLater));
  });
  socket.once('close', () => clearTimeout(timeout));
}

export async function registerSocketRoutes(app: App): Promise<void> {
  const registry = createSocketRegistry();
  await app.dependencies.signalBus.listen(registry);
  await app.register(websocket, { options: SOCKET_OPTIONS });
  app.route({
    method: 'GET',
    url: '/v1/socket',
    config: { access: 'public' },
    schema: { hide: true },
    wsHandler: (socket) => serveSocket(app.dependencies, registry, socket),
    handler: () => {
      throw new ApiError(400, 'invalid_request', 'the route requires a WebSocket upgrade');
    },
  });
}
