import { SOCKET_CLOSE_CODES, type ServerSocketMessage } from '@overlap/domain';
import type { WebSocket } from 'ws';
import type { Session } from '../http/route-types.ts';
import type { SignalListener } from './signal-bus.ts';

const MAX_BUFFERED_BYTES = 64 * 1024;

/** The authenticated sockets of this process. */
export interface SocketRegistry extends SignalListener {
  addSocket: (socket: WebSocket, session: Session) => void;
}

/** Terminates a client that stops reading. It resynchronizes when it reconnects. */
export function sendSocketMessage(socket: WebSocket, message: ServerSocketMessage): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
    socket.terminate();
  } else {
    socket.send(JSON.stringify(message));
  }
}

export function createSocketRegistry(): SocketRegistry {
  const sessionIdsByUserId = new Map<string, Map<WebSocket, string>>();

  return {
    addSocket(socket, { id: sessionId, userId }) {
      const sessionIds = sessionIdsByUserId.get(userId) ?? new Map<WebSocket, string>();
      sessionIds.set(socket, sessionId);
      sessionIdsByUserId.set(userId, sessionIds);
      socket.once('close', () => {
        sessionIds.delete(socket);
        if (sessionIds.size === 0) {
          sessionIdsByUserId.delete(userId);
        }
      });
    },
    onSignal({ userId, signal }) {
      for (const [socket, sessionId] of sessionIdsByUserId.get(userId) ?? []) {
        if (signal.type !== 'close_sockets') {
          sendSocketMessage(socket, signal);
        } else if (signal.sessionId === undefined || signal.sessionId === sessionId) {
          socket.close(SOCKET_CLOSE_CODES.unauthorized);
        }
      }
    },
    // A missed signal could be a revocation, so every client must authenticate again.
    onInterrupt() {
      for (const sessionIds of sessionIdsByUserId.values()) {
        sessionIds.forEach((_sessionId, socket) => socket.close(SOCKET_CLOSE_CODES.retryLater));
      }
    },
  };
}
