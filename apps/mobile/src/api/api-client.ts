import createClient, { type Client } from 'openapi-fetch';
import type { Network } from '../platform/network.ts';
import { ApiError, hasErrorCode, isTransientError } from './api-error.ts';
import type { ConnectionStore } from './connection-store.ts';
import type { components, paths } from './schema.generated.ts';

const REQUEST_TIMEOUT_MS = 10_000;
const RETRY_DELAYS_MS = [500, 1500];

/** Every method rejects with an `ApiError` unless the status is 2xx. */
export type ApiClient = Client<paths>;
export type ApiSchemas = components['schemas'];

export interface ApiClientOptions {
  network: Pick<Network, 'apiUrl' | 'fetch'>;
  connectionStore: ConnectionStore;
  token?: string;
  /** Called when the server reports that the session has ended or the account is banned. */
  onAccessError?: (error: ApiError) => void;
  /** The delay before each retry. */
  retryDelaysMs?: number[];
}

/** The timeout covers the body too: a connection can stall after the headers. */
async function fetchWithTimeout(
  { network }: ApiClientOptions,
  request: Request,
): Promise<{ response: Response; body: string }> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await network.fetch(request.clone(), { signal: controller.signal });
    return { response, body: await response.text() };
  } catch {
    throw new ApiError(0, {
      code: 'unreachable',
      message: `the ${request.method} request failed or timed out`,
    });
  } finally {
    clearTimeout(timeout);
  }
}

async function sendRequest(options: ApiClientOptions, request: Request): Promise<Response> {
  const { response, body } = await fetchWithTimeout(options, request);
  const { ok, status, headers } = response;
  // A proxy's error page and a captive portal both answer in HTML.
  if (status !== 204 && !headers.get('content-type')?.includes('application/json')) {
    throw new ApiError(0, {
      code: 'unreachable',
      message: `the status ${status} response is not JSON`,
    });
  }
  if (!ok) {
    throw new ApiError(status, JSON.parse(body));
  }
  return new Response(status === 204 ? null : body, { status });
}

async function sendWithRetries(
  options: ApiClientOptions,
  request: Request,
  [retryDelayMs, ...laterDelaysMs]: number[],
): Promise<Response> {
  const { connectionStore, onAccessError } = options;
  if (connectionStore.getState() === 'offline') {
    throw new ApiError(0, { code: 'offline', message: 'the device has no network connection' });
  }
  try {
    const response = await sendRequest(options, request);
    connectionStore.setState((status) => (status === 'unreachable' ? 'online' : status));
    return response;
  } catch (error) {
    if (isTransientError(error) && retryDelayMs !== undefined) {
      await new Promise((resolve) => setTimeout(resolve, retryDelayMs));
      return sendWithRetries(options, request, laterDelaysMs);
    }
    if (hasErrorCode(error, 'unreachable')) {
      connectionStore.setState((status) => (status === 'online' ? 'unreachable' : status));
    }
    if (hasErrorCode(error, 'unauthenticated', 'account_banned')) {
      onAccessError?.(error);
    }
    throw error;
  }
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl: options.network.apiUrl,
    headers: options.token ? { authorization: `Bearer ${options.token}` } : {},
    fetch: (request) => sendWithRetries(options, request, options.retryDelaysMs ?? RETRY_DELAYS_MS),
  });
}

/** Resolves to the response body: `await readBody(api.GET('/v1/me'))`. */
export async function readBody<Body>(
  result: Promise<{ data?: Body; response: Response }>,
): Promise<Body> {
  const { data, response } = await result;
  if (data === undefined) {
    throw new Error(`the status ${response.status} response has no body`);
  }
  return data;
}
