import type { StoreHttpOptions } from '../subscription-store.ts';

export interface GooglePlayOptions extends StoreHttpOptions {
  packageName: string;
  /** `client_email` of the service account that calls the Play Developer API. */
  clientEmail: string;
  /** `private_key` of that service account, in PEM. */
  privateKey: string;
  /** The audience configured on the Pub/Sub push subscription; by default, its endpoint URL. */
  pushAudience: string;
  /** The service account that the Pub/Sub push subscription authenticates as. */
  pushServiceAccountEmail: string;
}
