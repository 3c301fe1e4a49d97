import { inspect } from 'node:util';
import { startSmsRelayServer } from '../../../test/loopback/sms-relay-server.ts';
import { buildCodeMessage } from './code-message.ts';
import {
  createSmsRelayCodeSender,
  type SmsRelayCodeSenderOptions,
} from './sms-relay-code-sender.ts';

const PHONE_NUMBER = '+12025550123';
const CODE = '042917';

let relay: Awaited<ReturnType<typeof startSmsRelayServer>>;

beforeEach(async () => {
  relay = await startSmsRelayServer();
});

afterEach(() => relay.close());

function sendCode(overrides: Partial<SmsRelayCodeSenderOptions> = {}) {
  const sender = createSmsRelayCodeSender({ ...relay.senderOptions, ...overrides });
  return sender.sendCode(PHONE_NUMBER, CODE);
}

test('posts the phone number and the text', async () => {
  await sendCode();

  expect(relay.messages).toEqual([{ to: PHONE_NUMBER, text: buildCodeMessage(CODE).text }]);
});

test('reports the status when the relay refuses the token', async () => {
  await expect(sendCode({ token: 'wrong' })).rejects.toThrow('status 401');
});

test('omits the phone number and the code from the error when the relay quotes them', async () => {
  relay.queuedResponses.push({ status: 500, body: `${PHONE_NUMBER} ${CODE}` });

  const loggedError = await sendCode().catch(inspect);

  expect(loggedError).toContain('status 500');
  expect(loggedError).not.toContain(PHONE_NUMBER);
  expect(loggedError).not.toContain(CODE);
});

test('omits a malformed token from the error', async () => {
  const loggedError = await sendCode({ token: 'secret\nvalue' }).catch(inspect);

  expect(loggedError).toContain('SMS relay delivery failed');
  expect(loggedError).not.toContain('secret');
});

test('does not follow a redirect', async () => {
  relay.queuedResponses.push({ status: 307, headers: { location: relay.senderOptions.url } });

  await expect(sendCode()).rejects.toThrow('status 307');
});

test('times out when the relay does not respond', async () => {
  relay.queuedResponses.push('no_response');

  await expect(sendCode({ timeoutMs: 200 })).rejects.toThrow('TimeoutError');
});

test('fails when the relay refuses the connection', async () => {
  await relay.close();

  await expect(sendCode()).rejects.toThrow('ECONNREFUSED');
});

test('cannot be created with a plaintext URL of a remote host', () => {
  const options = { url: 'http://relay.example.com', token: 'token' };

  expect(() => createSmsRelayCodeSender(options)).toThrow('must use https:');
});
