import type { X509Certificate } from 'node:crypto';
import {
  SignedDataVerifier,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import { waitWithTimeout } from '../../wait-with-timeout.ts';
import type { AppStoreOptions, SignedEnvironment } from './options.ts';

/** Verifies signatures and certificate chains, including revocation through OCSP. */
export class AppStoreVerifier extends SignedDataVerifier {
  readonly #timeoutMs: number;

  constructor(options: AppStoreOptions, environment: SignedEnvironment) {
    const { rootCertificates, bundleId, appAppleId, timeoutMs } = options;
    const enableOnlineChecks = true;
    super(rootCertificates, enableOnlineChecks, environment, bundleId, appAppleId);
    this.#timeoutMs = timeoutMs;
  }

  // The inherited implementation has a fixed 30-second timeout, and reports an unparsable OCSP
  // response as an invalid signature, which would reject a paid purchase permanently.
  protected override async checkOCSPStatus(
    certificate: X509Certificate,
    issuer: X509Certificate,
  ): Promise<void> {
    try {
      await waitWithTimeout(super.checkOCSPStatus(certificate, issuer), this.#timeoutMs);
    } catch (error) {
      if (error instanceof VerificationException) {
        throw error;
      }
      throw new VerificationException(
        VerificationStatus.RETRYABLE_VERIFICATION_FAILURE,
        new Error('OCSP response is missing or unparsable', { cause: error }),
      );
    }
  }
}
