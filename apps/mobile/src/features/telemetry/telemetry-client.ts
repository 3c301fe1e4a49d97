import { createApiClient, type ApiClient } from '../../api/api-client.ts';
import { createConnectionStore } from '../../api/connection-store.ts';
import type { Network } from '../../platform/network.ts';

/** It never retries, and has its own connection store, so a failure displays no banner. */
export function createTelemetryClient(network: Network, token?: string): ApiClient {
  return createApiClient({
    network,
    token,
    connectionStore: createConnectionStore(),
    retryDelaysMs: [],
  });
}
