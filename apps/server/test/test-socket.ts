import { once } from 'node:events';
import type { ServerSocketMessage } from '@overlap/domain';
import { WebSocket } from 'ws';

export interface TestSocket {
  socket: WebSocket;
  /** Every message received so far. */
  messages: ServerSocketMessage[];
  /** Resolves with the first message of `type`, whether it has arrived or not. */
  waitForMessage: (type: ServerSocketMessage['type']) => Promise<ServerSocketMessage>;
  /** Resolves with the close code. */
  waitForClose: () => Promise<number>;
}

/** Opens a socket and sends `token`, without waiting for the server to accept it. */
export async function openSocket(serverUrl: string, token: string): Promise<TestSocket> {
  const socket = new WebSocket(`${serverUrl}/v1/socket`);
  const messages: ServerSocketMessage[] = [];
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  socket.on('message', (data: Buffer) => messages.push(JSON.parse(data.toString())));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', token }));

  const waitForMessage: TestSocket['waitForMessage'] = async (type) =>
    messages.find((message) => message.type === type) ??
    once(socket, 'message').then(() => waitForMessage(type));
  return { socket, messages, waitForMessage, waitForClose: () => closeCode };
}

export async function connectSocket(serverUrl: string, token: string): Promise<TestSocket> {
  const testSocket = await openSocket(serverUrl, token);
  await testSocket.waitForMessage('ready');
  return testSocket;
}
