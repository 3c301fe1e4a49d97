import { APP_NAME } from '@overlap/domain';
import { createTransport } from 'nodemailer';
import { waitWithTimeout } from '../wait-with-timeout.ts';
import { buildCodeMessage } from './code-message.ts';
import type { CodeSender } from './code-sender.ts';
import { createDeliveryError } from './delivery-error.ts';
import { DEFAULT_DELIVERY_TIMEOUT_MS } from './delivery-timeout.ts';
import { isLoopbackUrl } from './loopback-url.ts';

export interface SmtpCodeSenderOptions {
  /** `smtp://user:password@host:587` for STARTTLS, or `smtps://…:465` for implicit TLS. */
  url: string;
  /** An address without a display name, such as `sign-in@example.com`. */
  fromAddress: string;
  timeoutMs?: number;
}

export function createSmtpCodeSender({
  url,
  fromAddress,
  timeoutMs = DEFAULT_DELIVERY_TIMEOUT_MS,
}: SmtpCodeSenderOptions): CodeSender {
  const isLoopback = isLoopbackUrl(url);
  const transport = createTransport({
    url,
    requireTLS: !isLoopback,
    // A local relay often offers STARTTLS with a self-signed certificate, which fails validation.
    ignoreTLS: isLoopback,
    connectionTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async sendCode(emailAddress, code) {
      try {
        const delivery = transport.sendMail({
          from: { name: APP_NAME, address: fromAddress },
          // A string would be parsed as a list of addresses.
          to: { name: '', address: emailAddress },
          headers: { 'Auto-Submitted': 'auto-generated' },
          ...buildCodeMessage(code),
        });
        // socketTimeout restarts at each SMTP reply, so it does not limit the whole exchange.
        await waitWithTimeout(delivery, timeoutMs);
      } catch (error) {
        throw createDeliveryError('SMTP', error);
      }
    },
  };
}
