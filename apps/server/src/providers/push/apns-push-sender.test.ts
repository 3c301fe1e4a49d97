import { startApnsServer } from '../../../test/loopback/apns-server.ts';
import { generateSigningKey } from '../../../test/loopback/credentials.ts';
import { buildPushMessage } from '../../../test/loopback/push-message.ts';
import { createApnsPushSender, type ApnsPushSenderOptions } from './apns-push-sender.ts';
import type { PushSender } from './push-sender.ts';

const DEVICE_TOKEN = 'ab12'.repeat(16);
const MESSAGE = buildPushMessage();

const openSenders: PushSender[] = [];
let apns: Awaited<ReturnType<typeof startApnsServer>>;

beforeEach(async () => {
  apns = await startApnsServer();
});

afterEach(async () => {
  await Promise.all(openSenders.splice(0).map((sender) => sender.close()));
  await apns.close();
});

function createSender(overrides: Partial<ApnsPushSenderOptions> = {}) {
  const sender = createApnsPushSender({ ...apns.senderOptions, ...overrides });
  openSenders.push(sender);
  return sender;
}

function sendFailingPush(status: number, reason: string) {
  apns.queuedResponses.push({ status, body: { reason } });
  return createSender().sendPush(DEVICE_TOKEN, MESSAGE);
}

test('posts an alert to the device with the topic and the collapse id', async () => {
  const result = await createSender().sendPush(DEVICE_TOKEN, MESSAGE);

  expect(result).toEqual({ status: 'sent' });
  expect(apns.requests).toMatchObject([
    {
      method: 'POST',
      path: `/3/device/${DEVICE_TOKEN}`,
      headers: {
        'apns-topic': apns.senderOptions.bundleId,
        'apns-push-type': 'alert',
        'apns-collapse-id': MESSAGE.collapseKey,
      },
    },
  ]);
});

test('puts data in the top-level body, where expo-notifications reads it', async () => {
  await createSender().sendPush(DEVICE_TOKEN, MESSAGE);

  expect(JSON.parse(apns.requests[0]?.body ?? '')).toEqual({
    aps: { alert: { title: MESSAGE.title, body: MESSAGE.body }, sound: 'default' },
    body: MESSAGE.data,
  });
});

test('delivers a body that exceeds the payload limit by truncating it', async () => {
  const message = buildPushMessage({ body: '😀'.repeat(2_000) });

  expect(await createSender().sendPush(DEVICE_TOKEN, message)).toEqual({ status: 'sent' });
  expect(apns.requests[0]?.body).toContain('😀…');
});

test('rejects data that exceeds the payload limit without a request', async () => {
  const message = buildPushMessage({ data: { text: 'a'.repeat(4_096) } });

  expect((await createSender().sendPush(DEVICE_TOKEN, message)).status).toBe('rejected');
  expect(apns.requests).toEqual([]);
});

test('reports a non-hexadecimal device token as invalid without a request', async () => {
  expect(await createSender().sendPush('ab/cd', MESSAGE)).toEqual({ status: 'invalid_token' });
  expect(apns.requests).toEqual([]);
});

test.each(['Unregistered', 'ExpiredToken'])('410 %s invalidates the token', async (reason) => {
  expect(await sendFailingPush(410, reason)).toEqual({ status: 'invalid_token' });
});

test.each([
  [400, 'BadDeviceToken'],
  [400, 'DeviceTokenNotForTopic'],
  [403, 'Forbidden'],
  [413, 'PayloadTooLarge'],
])('%i %s is rejected', async (status, reason) => {
  expect(await sendFailingPush(status, reason)).toEqual({ status: 'rejected', reason });
});

test.each([
  [400, 'IdleTimeout'],
  [403, 'ExpiredProviderToken'],
  [429, 'TooManyRequests'],
])('%i %s is retryable with backoff', async (status, reason) => {
  expect(await sendFailingPush(status, reason)).toEqual({ status: 'retryable', reason });
});

test.each([
  [500, 'InternalServerError'],
  [503, 'ServiceUnavailable'],
])('%i %s is retryable after 15 minutes', async (status, reason) => {
  const result = await sendFailingPush(status, reason);

  expect(result).toMatchObject({ status: 'retryable', retryAfterSeconds: 900 });
});

test('makes one attempt after a retryable failure', async () => {
  await sendFailingPush(503, 'ServiceUnavailable');

  expect(apns.requests).toHaveLength(1);
});

test('a JWT signed with another key is rejected', async () => {
  const sender = createSender({ privateKey: generateSigningKey('ES256').privateKey });

  const result = await sender.sendPush(DEVICE_TOKEN, MESSAGE);

  expect(result).toEqual({ status: 'rejected', reason: 'InvalidProviderToken' });
});

test('a timeout is retryable', async () => {
  apns.queuedResponses.push('no_response');

  const result = await createSender({ timeoutMs: 300 }).sendPush(DEVICE_TOKEN, MESSAGE);

  expect(result).toEqual({ status: 'retryable', reason: expect.stringContaining('timeout') });
});

test('a refused connection is retryable', async () => {
  await apns.close();

  const result = await createSender().sendPush(DEVICE_TOKEN, MESSAGE);

  expect(result).toEqual({ status: 'retryable', reason: expect.stringContaining('ECONNREFUSED') });
});

test('refuses a gateway with an untrusted certificate', async () => {
  const result = await createSender({ caCertificates: undefined }).sendPush(DEVICE_TOKEN, MESSAGE);

  expect(result).toEqual({ status: 'retryable', reason: expect.stringContaining('self-signed') });
});

test('cannot be created with a malformed privateKey', () => {
  expect(() => createSender({ privateKey: 'malformed' })).toThrow('Failed to generate token');
});
