import './message-event-polyfill.ts';
import {
  SOCKET_CLOSE_CODES,
  SOCKET_HEARTBEAT_INTERVAL_MS,
  type ClientSocketMessage,
  type ServerSocketMessage,
  type Signal,
} from '@overlap/domain';
import ReconnectingWebSocket from 'partysocket/ws';
import type { Network } from '../platform/network.ts';

const POLL_INTERVAL_MS = 15_000;

/** `resynchronize`: signals may have been missed, so anything may have changed. */
export type RealtimeEvent = Signal | { type: 'resynchronize' };

/** Keeps a socket open, and polls while it is down. Returns the function that closes it. */
export function openSignalConnection(
  network: Pick<Network, 'apiUrl' | 'WebSocket'>,
  token: string,
  onEvent: (event: RealtimeEvent) => void,
): () => void {
  const socket = new ReconnectingWebSocket(
    `${network.apiUrl.replace(/^http/, 'ws')}/v1/socket`,
    null,
    {
      WebSocket: network.WebSocket,
      // The random delay spreads the reconnections that follow a server restart.
      minReconnectionDelay: 500 + Math.random() * 1500,
      maxReconnectionDelay: 30_000,
      reconnectionDelayGrowFactor: 2,
      connectionTimeout: 10_000,
      maxEnqueuedMessages: 0,
    },
  );
  const sendMessage = (message: ClientSocketMessage): void =>
    void socket.send(JSON.stringify(message));
  let isReady = false;
  let isAwaitingPong = false;

  socket.onopen = () => sendMessage({ type: 'authenticate', token });
  socket.onmessage = ({ data }: MessageEvent<string>) => {
    const message: ServerSocketMessage = JSON.parse(data);
    isAwaitingPong = false;
    if (message.type === 'ready') {
      isReady = true;
      onEvent({ type: 'resynchronize' });
    } else if (message.type !== 'pong') {
      onEvent(message);
    }
  };
  socket.onclose = ({ code }) => {
    isReady = false;
    if (code === SOCKET_CLOSE_CODES.unauthorized) {
      onEvent({ type: 'account_changed' });
    }
  };

  const heartbeatInterval = setInterval(() => {
    if (isReady && isAwaitingPong) {
      socket.reconnect();
    } else if (isReady) {
      isAwaitingPong = true;
      sendMessage({ type: 'ping' });
    }
  }, SOCKET_HEARTBEAT_INTERVAL_MS);
  const pollInterval = setInterval(() => {
    if (!isReady) {
      onEvent({ type: 'resynchronize' });
    }
  }, POLL_INTERVAL_MS);

  return () => {
    clearInterval(heartbeatInterval);
    clearInterval(pollInterval);
    socket.close();
  };
}
