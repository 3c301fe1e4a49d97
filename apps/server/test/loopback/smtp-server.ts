import { randomUUID } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import type { SmtpCodeSenderOptions } from '../../src/providers/code-sender/smtp-code-sender.ts';
import { generateLoopbackCertificate } from './credentials.ts';
import { listenOnLoopback } from './listen-on-loopback.ts';

/** Requires a password, and offers STARTTLS with a self-signed certificate. */
export async function startSmtpServer(overrides: SMTPServerOptions = {}) {
  const password = randomUUID();
  const messages: { recipients: string[]; source: string }[] = [];
  const smtpServer = new SMTPServer({
    ...(await generateLoopbackCertificate()),
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth(auth, _session, callback) {
      callback(null, { user: auth.password === password ? auth.username : undefined });
    },
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map((recipient) => recipient.address);
      text(stream).then((source) => {
        messages.push({ recipients, source });
        callback();
      }, callback);
    },
    ...overrides,
  });
  // A client that refuses the certificate causes an error event, which would otherwise be thrown.
  smtpServer.on('error', () => {});
  const { host, close } = await listenOnLoopback(smtpServer.server);

  const senderOptions: SmtpCodeSenderOptions = {
    url: `smtp://mailer:${password}@${host}`,
    fromAddress: 'sign-in@example.com',
  };
  return { senderOptions, messages, close, [Symbol.asyncDispose]: close };
}
