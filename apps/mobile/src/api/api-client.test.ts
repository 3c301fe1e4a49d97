import { createApiClient, readBody } from './api-client.ts';
import { createConnectionStore } from './connection-store.ts';

function setUpClient() {
  const fetch = jest.fn();
  const onAccessError = jest.fn();
  const connectionStore = createConnectionStore();
  const network = { apiUrl: 'https://api.example.com', fetch };
  const api = createApiClient({ network, connectionStore, token: 'token', onAccessError });
  return { api, fetch, connectionStore, onAccessError };
}

function rejectOnAbort(_request: Request, { signal }: { signal: AbortSignal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

async function settleRequest(request: Promise<unknown>) {
  const outcome = request.catch((error: unknown) => error);
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => jest.useFakeTimers({ now: 0, doNotFake: ['nextTick', 'queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('times out at 10 s and retries twice with backoff', async () => {
  const { api, fetch } = setUpClient();
  const attemptTimes: number[] = [];
  fetch.mockImplementation((request, options) => {
    attemptTimes.push(Date.now());
    return rejectOnAbort(request, options);
  });

  await settleRequest(api.GET('/v1/me'));

  expect(attemptTimes).toEqual([0, 10_500, 22_000]);
});

test('reports the server as unreachable after the last retry', async () => {
  const { api, fetch, connectionStore } = setUpClient();
  fetch.mockImplementation(rejectOnAbort);

  expect(await settleRequest(api.GET('/v1/me'))).toMatchObject({ code: 'unreachable' });
  expect(connectionStore.getState()).toBe('unreachable');
});

test("retries after a proxy's HTML error page", async () => {
  const { api, fetch } = setUpClient();
  fetch.mockResolvedValueOnce(new Response('<h1>Bad Gateway</h1>', { status: 502 }));
  fetch.mockResolvedValueOnce(Response.json({ id: 'user-id' }));

  expect(await settleRequest(readBody(api.GET('/v1/me')))).toEqual({ id: 'user-id' });
});

test('does not retry a client error', async () => {
  const { api, fetch } = setUpClient();
  fetch.mockResolvedValue(Response.json({ code: 'not_found', message: '' }, { status: 404 }));

  expect(await settleRequest(api.GET('/v1/me'))).toMatchObject({ code: 'not_found' });
  expect(fetch).toHaveBeenCalledTimes(1);
});

test('transmits nothing while offline', async () => {
  const { api, fetch, connectionStore } = setUpClient();
  connectionStore.setState('offline');

  expect(await settleRequest(api.GET('/v1/me'))).toMatchObject({ code: 'offline' });
  expect(fetch).not.toHaveBeenCalled();
});

test('reports an ended session', async () => {
  const { api, fetch, onAccessError } = setUpClient();
  fetch.mockResolvedValue(Response.json({ code: 'unauthenticated', message: '' }, { status: 401 }));

  await settleRequest(api.GET('/v1/me'));

  expect(onAccessError).toHaveBeenCalledTimes(1);
});
