import type { Environment } from '@apple/app-store-server-library';
import type { StoreHttpOptions } from '../subscription-store.ts';

/** Excludes `XCODE` and `LOCAL_TESTING`, in which the library skips signature verification. */
export type SignedEnvironment = Environment.PRODUCTION | Environment.SANDBOX;

/** The environment is not an option: App Review makes Sandbox purchases on the production server. */
export interface AppStoreOptions extends StoreHttpOptions {
  bundleId: string;
  /** The app's numeric Apple ID in App Store Connect. */
  appAppleId: number;
  issuerId: string;
  keyId: string;
  /** The In-App Purchase key: the PEM text of its `.p8` file. */
  privateKey: string;
  /** Apple's root certificates, DER-encoded. */
  rootCertificates: Buffer[];
}
