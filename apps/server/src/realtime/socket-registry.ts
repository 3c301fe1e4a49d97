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
  const socketsByUserId = new Map<string, Map<WebSocket, string>>();

  return {
    addSocket(socket, { id: sessionId, userId }) {
      const sessionIdsBySocket = socketsByUserId.get(userId) ?? new Map<WebSocket, string>();
      sessionIdsBySocket.set(socket, sessionId);
      socketsByUserId.set(userId, sessionIdsBySocket);
      socket.once('close', () => {
        sessionIdsBySocket.delete(socket);
        if (sessionIdsBySocket.size === 0) {
          socketsByUserId.delete(userId);
        }
      });
    },
    onSignal({ userId, signal }) {
      for (const [socket, sessionId] of socketsByUserId.get(userId) ?? []) {
        if (signal.type !== 'close_sockets') {
          sendSocketMessage(socket, signal);
        } else if (signal.sessionId === undefined || signal.sessionId === sessionId) {
          socket.close(SOCKET_CLOSE_CODES.unauthorized);
        }
      }
    },
    // A missed signal could be a revocation, so every client must authenticate again.
    onInterrupt() {
      for (const sessionIdsBySocket of socketsByUserId.values()) {
        sessionIdsBySocket.forEach((_sessionId, socket) =>
          socket.close(SOCKET_CLOSE_CODES.retryLater),
        );
      }
    },
  };
}
