import { generateSigningKey } from '../../../test/loopback/credentials.ts';
import { startFcmServer } from '../../../test/loopback/fcm-server.ts';
import { startHttpServer, type LoopbackResponse } from '../../../test/loopback/http-server.ts';
import { buildPushMessage } from '../../../test/loopback/push-message.ts';
import { createFcmPushSender, type FcmPushSenderOptions } from './fcm-push-sender.ts';

const DEVICE_TOKEN = 'instance-id:registration-token';
const MESSAGE = buildPushMessage();

let fcm: Awaited<ReturnType<typeof startFcmServer>>;

beforeEach(async () => {
  fcm = await startFcmServer();
});

afterEach(() => fcm.close());

function sendPush(overrides: Partial<FcmPushSenderOptions> = {}) {
  const sender = createFcmPushSender({ ...fcm.senderOptions, ...overrides });
  return sender.sendPush(DEVICE_TOKEN, MESSAGE);
}

function sendPushWithResponse(response: LoopbackResponse) {
  fcm.queuedResponses.push(response);
  return sendPush();
}

function buildErrorResponse(status: number, errorCode: string, invalidFields: string[] = []) {
  const details = [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
    ...invalidFields.map((field) => ({
      '@type': 'type.googleapis.com/google.rpc.BadRequest',
      fieldViolations: [{ field }],
    })),
  ];
  return { status, body: { error: { code: status, details } } };
}

test('sends the payload that expo-notifications reads', async () => {
  expect(await sendPush()).toEqual({ status: 'sent' });
  expect(fcm.messages).toEqual([
    {
      token: DEVICE_TOKEN,
      notification: { title: MESSAGE.title, body: MESSAGE.body },
      data: {
        title: MESSAGE.title,
        message: MESSAGE.body,
        body: JSON.stringify(MESSAGE.data),
        channelId: 'default',
        tag: MESSAGE.collapseKey,
      },
      android: {
        priority: 'HIGH',
        notification: { channel_id: 'default', tag: MESSAGE.collapseKey },
      },
    },
  ]);
});

test('reuses the access token', async () => {
  const sender = createFcmPushSender(fcm.senderOptions);

  await sender.sendPush(DEVICE_TOKEN, MESSAGE);
  await sender.sendPush(DEVICE_TOKEN, MESSAGE);

  expect(fcm.accessTokens).toHaveLength(1);
});

test('truncates both copies of the body to fit the payload limit', async () => {
  const message = buildPushMessage({ body: '😀'.repeat(600) });

  await createFcmPushSender(fcm.senderOptions).sendPush(DEVICE_TOKEN, message);

  const payloadJson = JSON.stringify({ ...fcm.messages[0], token: undefined });
  expect(payloadJson.match(/😀…/gu)).toHaveLength(2);
  expect(Buffer.byteLength(payloadJson)).toBeLessThanOrEqual(4_096);
});

test('rejects data that exceeds the payload limit without a request', async () => {
  const message = buildPushMessage({ data: { text: 'a'.repeat(4_096) } });

  const result = await createFcmPushSender(fcm.senderOptions).sendPush(DEVICE_TOKEN, message);

  expect(result.status).toBe('rejected');
  expect(fcm.messages).toEqual([]);
});

test.each([
  [404, 'UNREGISTERED', []],
  [400, 'INVALID_ARGUMENT', []],
  [400, 'INVALID_ARGUMENT', ['message.token']],
])('%i %s with invalid fields %j invalidates the token', async (status, errorCode, fields) => {
  const result = await sendPushWithResponse(buildErrorResponse(status, errorCode, fields));

  expect(result).toEqual({ status: 'invalid_token' });
});

test.each([
  [400, 'INVALID_ARGUMENT', ['message.data']],
  [401, 'THIRD_PARTY_AUTH_ERROR', []],
  [403, 'SENDER_ID_MISMATCH', []],
])('%i %s with invalid fields %j is rejected', async (status, reason, fields) => {
  const result = await sendPushWithResponse(buildErrorResponse(status, reason, fields));

  expect(result).toEqual({ status: 'rejected', reason });
});

test('404 for a wrong projectId does not invalidate the token', async () => {
  expect(await sendPush({ projectId: 'other' })).toEqual({
    status: 'rejected',
    reason: 'NOT_FOUND',
  });
});

test.each([
  [429, 'QUOTA_EXCEEDED'],
  [503, 'UNAVAILABLE'],
])('%i %s is retryable after the seconds in Retry-After', async (status, reason) => {
  const headers = { 'retry-after': '120' };

  const result = await sendPushWithResponse({ ...buildErrorResponse(status, reason), headers });

  expect(result).toEqual({ status: 'retryable', reason, retryAfterSeconds: 120 });
});

test('converts an HTTP date in Retry-After to seconds', async () => {
  const headers = { 'retry-after': new Date(Date.now() + 3_600_000).toUTCString() };

  const result = await sendPushWithResponse({ status: 429, headers });

  expect(result).toMatchObject({ retryAfterSeconds: expect.closeTo(3_600, -3) });
});

test('429 without Retry-After is retryable after 60 seconds', async () => {
  const result = await sendPushWithResponse(buildErrorResponse(429, 'QUOTA_EXCEEDED'));

  expect(result).toMatchObject({ status: 'retryable', retryAfterSeconds: 60 });
});

test('500 is retryable with backoff', async () => {
  const result = await sendPushWithResponse(buildErrorResponse(500, 'INTERNAL'));

  expect(result).toEqual({ status: 'retryable', reason: 'INTERNAL' });
});

test('classifies a response without JSON by its status', async () => {
  const result = await sendPushWithResponse({ status: 502, body: '<h1>Bad Gateway</h1>' });

  expect(result).toEqual({ status: 'retryable', reason: 'status 502' });
});

test('a JWT signed with another key is rejected', async () => {
  const result = await sendPush({ privateKey: generateSigningKey('RS256').privateKey });

  expect(result).toEqual({ status: 'rejected', reason: 'access token request got status 400' });
});

test.each(['url', 'tokenUrl'])('makes one attempt when %s responds with 503', async (option) => {
  let requestCount = 0;
  await using server = await startHttpServer(() => {
    requestCount += 1;
    return { status: 503 };
  });

  expect((await sendPush({ [option]: server.url })).status).toBe('retryable');
  expect(requestCount).toBe(1);
});

test.each(['url', 'tokenUrl'])('a timeout at %s is retryable', async (option) => {
  await using server = await startHttpServer(() => 'no_response');

  expect((await sendPush({ [option]: server.url, timeoutMs: 300 })).status).toBe('retryable');
});

test('a refused connection is retryable', async () => {
  const server = await startHttpServer(() => 'no_response');
  await server.close();

  expect(await sendPush({ url: server.url })).toEqual({
    status: 'retryable',
    reason: 'ECONNREFUSED',
  });
});

test('cannot be created with a malformed privateKey', () => {
  const options = { ...fcm.senderOptions, privateKey: 'malformed' };

  expect(() => createFcmPushSender(options)).toThrow('privateKey is not a PEM private key');
});
