import { createRemoteJWKSet, customFetch, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { StoreUnavailableError, StoreVerificationError } from '../subscription-store.ts';
import type { GooglePlayOptions } from './options.ts';

const JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** Returns a function that verifies the `Authorization` header of a Pub/Sub push request. */
export function createPushAuthenticator(
  options: GooglePlayOptions,
): (authorization: string | undefined) => Promise<void> {
  const getRemoteKey = createRemoteJWKSet(new URL(JWKS_URL), {
    timeoutDuration: options.timeoutMs,
    [customFetch]: options.fetch,
  });

  const getSigningKey: JWTVerifyGetKey = async (header, token) => {
    try {
      return await getRemoteKey(header, token);
    } catch (error) {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw error;
      }
      throw new StoreUnavailableError('Google JWKS request failed', { cause: error });
    }
  };

  return async (authorization) => {
    const token = authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (!token) {
      throw new StoreVerificationError('Pub/Sub push request lacks a bearer token');
    }
    const { payload } = await jwtVerify(token, getSigningKey, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience: options.pushAudience,
      requiredClaims: ['exp'],
    }).catch((error: unknown) => {
      if (error instanceof errors.JOSEError) {
        throw new StoreVerificationError(`Pub/Sub JWT failed verification: ${error.message}`);
      }
      throw error;
    });
    // Google signs a token with any audience for any service account: only `email` names the sender.
    if (payload.email !== options.pushServiceAccountEmail || payload.email_verified !== true) {
      throw new StoreVerificationError(
        'Pub/Sub JWT email is unverified or differs from pushServiceAccountEmail',
      );
    }
  };
}
