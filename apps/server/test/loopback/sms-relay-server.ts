import { randomUUID } from 'node:crypto';
import type { SmsRelayCodeSenderOptions } from '../../src/providers/code-sender/sms-relay-code-sender.ts';
import { type LoopbackResponse, startHttpServer } from './http-server.ts';

/** Records each authorized message, and answers it from `queuedResponses` or else with 202. */
export async function startSmsRelayServer() {
  const token = randomUUID();
  const messages: { to: string; text: string }[] = [];
  const queuedResponses: LoopbackResponse[] = [];

  const { url, close } = await startHttpServer(({ method, path, headers, body }) => {
    if (method !== 'POST' || path !== '/messages') {
      return { status: 404 };
    }
    if (headers.authorization !== `Bearer ${token}`) {
      return { status: 401 };
    }
    if (headers['content-type'] !== 'application/json') {
      return { status: 415 };
    }
    messages.push(JSON.parse(body));
    return queuedResponses.shift() ?? { status: 202 };
  });

  const senderOptions: SmsRelayCodeSenderOptions = { url: `${url}/messages`, token };
  return { senderOptions, messages, queuedResponses, close };
}
