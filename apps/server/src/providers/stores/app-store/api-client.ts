import {
  APIException,
  AppStoreServerAPIClient,
  Environment,
  type LastTransactionsItem,
} from '@apple/app-store-server-library';
import { Response as NodeFetchResponse } from 'node-fetch';
import { StoreUnavailableError, type StoreHttpOptions } from '../subscription-store.ts';
import type { AppStoreOptions, SignedEnvironment } from './options.ts';

const API_URLS: Record<SignedEnvironment, string> = {
  [Environment.PRODUCTION]: 'https://api.storekit.apple.com',
  [Environment.SANDBOX]: 'https://api.storekit-sandbox.apple.com',
};

export class AppStoreApiClient extends AppStoreServerAPIClient {
  readonly #apiUrl: string;
  readonly #httpOptions: StoreHttpOptions;

  constructor(options: AppStoreOptions, environment: SignedEnvironment) {
    super(options.privateKey, options.keyId, options.issuerId, options.bundleId, environment);
    this.#apiUrl = API_URLS[environment];
    this.#httpOptions = options;
  }

  /** Every failure is retryable, 404 too: `originalTransactionId` comes from data Apple signed. */
  async findLastTransaction(
    originalTransactionId: string,
  ): Promise<LastTransactionsItem | undefined> {
    try {
      const response = await this.getAllSubscriptionStatuses(originalTransactionId);
      return response.data
        ?.flatMap((group) => group.lastTransactions ?? [])
        .find((item) => item.originalTransactionId === originalTransactionId);
    } catch (error) {
      const reason = error instanceof APIException ? `HTTP ${error.httpStatusCode}` : String(error);
      throw new StoreUnavailableError(`App Store status request failed: ${reason}`, {
        cause: error,
      });
    }
  }

  // The inherited implementation has no timeout.
  protected override async makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ): Promise<NodeFetchResponse> {
    const { fetch, timeoutMs } = this.#httpOptions;
    const response = await fetch(`${this.#apiUrl}${path}?${query.toString()}`, {
      method,
      body,
      headers,
      signal: AbortSignal.timeout(timeoutMs),
    });
    return new NodeFetchResponse(await response.text(), { status: response.status });
  }
}
