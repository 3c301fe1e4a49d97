import type { KeyObject } from 'node:crypto';
import { jwtVerify } from 'jose';

/** Checks the JWT that a service account exchanges for an access token. */
export async function isValidAssertion(
  assertion: string,
  publicKey: KeyObject,
  expectedClaims: { issuer: string; scope: string },
) {
  try {
    const { payload } = await jwtVerify(assertion, publicKey, {
      algorithms: ['RS256'],
      issuer: expectedClaims.issuer,
      audience: 'https://oauth2.googleapis.com/token',
      requiredClaims: ['iat', 'exp'],
    });
    return payload.scope === expectedClaims.scope;
  } catch {
    return false;
  }
}
