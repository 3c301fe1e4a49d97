import { inspect } from 'node:util';
import { startSmtpServer } from '../../../test/loopback/smtp-server.ts';
import { buildCodeMessage } from './code-message.ts';
import { createSmtpCodeSender, type SmtpCodeSenderOptions } from './smtp-code-sender.ts';

const EMAIL_ADDRESS = 'ana@example.com';
const CODE = '042917';
// Reaches the test server on 127.0.0.1, but the sender treats it as a remote host.
const REMOTE_HOSTNAME = '[::ffff:127.0.0.1]';

function sendCode(options: SmtpCodeSenderOptions, urlOverrides: Partial<URL> = {}) {
  const url = Object.assign(new URL(options.url), urlOverrides).href;
  return createSmtpCodeSender({ ...options, url }).sendCode(EMAIL_ADDRESS, CODE);
}

test('delivers the code to the email address', async () => {
  await using server = await startSmtpServer();

  await sendCode(server.senderOptions);

  const expectedText = buildCodeMessage(CODE).text.replaceAll('\n', '\r\n');
  expect(server.messages).toEqual([
    { recipients: [EMAIL_ADDRESS], source: expect.stringContaining(expectedText) },
  ]);
});

test('sends from fromAddress under the app name', async () => {
  await using server = await startSmtpServer();

  await sendCode({ ...server.senderOptions, fromAddress: 'codes@example.com' });

  expect(server.messages[0]?.source).toContain('From: Overlap <codes@example.com>');
});

test('does not deliver to a list of addresses', async () => {
  await using server = await startSmtpServer();
  const sender = createSmtpCodeSender(server.senderOptions);

  const delivery = sender.sendCode('ana@example.com,ben@example.com', CODE);

  await expect(delivery).rejects.toThrow('EENVELOPE');
});

test('refuses a remote host without STARTTLS', async () => {
  await using server = await startSmtpServer({ disabledCommands: ['STARTTLS'] });

  const delivery = sendCode(server.senderOptions, { hostname: REMOTE_HOSTNAME });

  await expect(delivery).rejects.toThrow('ETLS');
});

test('refuses a remote host with an untrusted certificate', async () => {
  await using server = await startSmtpServer();

  const delivery = sendCode(server.senderOptions, { hostname: REMOTE_HOSTNAME });

  await expect(delivery).rejects.toThrow('ESOCKET');
});

test('reports a wrong password as EAUTH', async () => {
  await using server = await startSmtpServer();

  await expect(sendCode(server.senderOptions, { password: 'wrong' })).rejects.toThrow('EAUTH');
});

test('omits the address and the code from the error when the server quotes them', async () => {
  await using server = await startSmtpServer({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`${address} ${CODE}`)),
  });

  const loggedError = await sendCode(server.senderOptions).catch(inspect);

  expect(loggedError).toContain('"responseCode":550');
  expect(loggedError).not.toContain(EMAIL_ADDRESS);
  expect(loggedError).not.toContain(CODE);
});

test('fails when the server refuses the connection', async () => {
  const server = await startSmtpServer();
  await server.close();

  await expect(sendCode(server.senderOptions)).rejects.toThrow('ESOCKET');
});

test('times out when the replies together exceed timeoutMs', async () => {
  await using server = await startSmtpServer({
    onMailFrom: (_address, _session, callback) => setTimeout(callback, 300),
    onRcptTo: (_address, _session, callback) => setTimeout(callback, 300),
  });

  const delivery = sendCode({ ...server.senderOptions, timeoutMs: 500 });

  await expect(delivery).rejects.toThrow('TimeoutError');
});
