import { generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import {
  startLoopbackGooglePlay,
  type LoopbackGooglePlay,
} from '../../../../test/stores/loopback-google-play.ts';
import { FAULTS } from '../../../../test/stores/loopback-store.ts';
import { StoreUnavailableError, StoreVerificationError } from '../subscription-store.ts';
import { createPushAuthenticator } from './push-authenticator.ts';

let loopback: LoopbackGooglePlay;

beforeAll(async () => {
  loopback = await startLoopbackGooglePlay({ timeoutMs: 2000 });
});
afterEach(() => loopback.setFault(null));
afterAll(() => loopback.close());

function authenticateHeader(authorization: string | undefined) {
  return createPushAuthenticator(loopback.options)(authorization);
}

async function authenticateClaims(claims = {}) {
  const { headers } = await loopback.buildPushRequest({}, claims);
  return authenticateHeader(headers.authorization);
}

test.each(['https://accounts.google.com', 'accounts.google.com'])('accepts iss %s', async (iss) => {
  await expect(authenticateClaims({ iss })).resolves.toBeUndefined();
});

test.each([
  { iss: 'https://accounts.example.com' },
  { aud: 'https://other.example.com' },
  { email: 'other@example.iam.gserviceaccount.com' },
  { email_verified: false },
  { email_verified: undefined },
  { exp: 1 },
  { exp: undefined },
])('rejects a JWT with %p', async (claims) => {
  await expect(authenticateClaims(claims)).rejects.toThrow(StoreVerificationError);
});

test.each([
  undefined,
  'Bearer',
  'Basic abc',
  'Bearer a.b.c',
  `Bearer ${new UnsecuredJWT().encode()}`,
])('rejects the Authorization header %p', async (authorization) => {
  await expect(authenticateHeader(authorization)).rejects.toThrow(StoreVerificationError);
});

test('rejects a JWT whose kid is not in the JWKS', async () => {
  const { privateKey } = await generateKeyPair('RS256');
  const token = await new SignJWT()
    .setProtectedHeader({ alg: 'RS256', kid: 'unknown' })
    .sign(privateKey);

  await expect(authenticateHeader(`Bearer ${token}`)).rejects.toThrow(StoreVerificationError);
});

test.each(FAULTS)('reports %s of the JWKS request as retryable', async (fault) => {
  loopback.setFault(fault);

  await expect(authenticateClaims()).rejects.toThrow(StoreUnavailableError);
});
