import { buildCodeMessage } from './code-message.ts';
import type { CodeSender } from './code-sender.ts';
import { createDeliveryError } from './delivery-error.ts';
import { DEFAULT_DELIVERY_TIMEOUT_MS } from './delivery-timeout.ts';
import { isLoopbackUrl } from './loopback-url.ts';

export interface SmsRelayCodeSenderOptions {
  /** Receives `POST { to, text }` as JSON, and answers 2xx once it has accepted the message. */
  url: string;
  /** Sent as a bearer token. */
  token: string;
  timeoutMs?: number;
}

export function createSmsRelayCodeSender({
  url,
  token,
  timeoutMs = DEFAULT_DELIVERY_TIMEOUT_MS,
}: SmsRelayCodeSenderOptions): CodeSender {
  const { protocol, hostname } = new URL(url);
  if (protocol !== 'https:' && !isLoopbackUrl(url)) {
    throw new RangeError(`SMS relay url must use https: for non-loopback host ${hostname}`);
  }

  return {
    async sendCode(phoneNumber, code) {
      const response = await fetch(url, {
        method: 'POST',
        headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
        body: JSON.stringify({ to: phoneNumber, text: buildCodeMessage(code).text }),
        redirect: 'manual',
        signal: AbortSignal.timeout(timeoutMs),
      }).catch((error: unknown) => {
        throw createDeliveryError('SMS relay', error);
      });
      // An unread body would hold the connection until garbage collection.
      await response.body?.cancel();
      if (!response.ok) {
        throw new Error(`SMS relay responded with status ${response.status}`);
      }
    },
  };
}
