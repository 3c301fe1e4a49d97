import { DAY_MS, MINUTE_MS } from '@overlap/domain';
import { createMember } from '../../../test/factories.ts';
import { buildWrongCode, requestCode } from '../../../test/features/accounts.ts';
import { listCardIds } from '../../../test/features/discovery.ts';
import { createHttpClient } from '../../../test/http-client.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const EMAIL = 'ana@example.com';
const server = await setUpTestServer({ isRateLimited: true });

function submitCode(code: string, identifier = EMAIL) {
  return server.anonymous.post('/v1/auth/sessions', { identifier, code });
}

test('the first sign-in creates an account with no completed chapter', async () => {
  const { token, userId } = (await submitCode(await requestCode(server, EMAIL))).json();

  const response = await createHttpClient(server.app, token).get('/v1/me');

  expect(response.json()).toMatchObject({ id: userId, onboardingStep: 0, trustScore: 50 });
});

test('an email address in another case reaches the same account', async () => {
  const member = await createMember(server, { identifier: EMAIL });

  const response = await submitCode(await requestCode(server, EMAIL), ' Ana@Example.COM ');

  expect(response.json().userId).toBe(member.id);
});

test('a national phone number receives its code in E.164 format', async () => {
  await server.anonymous.post('/v1/auth/codes', { identifier: '(415) 555-0100', regionCode: 'US' });

  expect(server.codeSender.getCode('+14155550100')).toMatch(/^\d{6}$/);
});

test('accepts a pasted code that contains spaces', async () => {
  const code = await requestCode(server, EMAIL);

  const response = await submitCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(response.statusCode).toBe(200);
});

test('rejects an identifier that is neither an email address nor a phone number', async () => {
  const response = await server.anonymous.post('/v1/auth/codes', { identifier: 'ana' });

  expect(response.json().code).toBe('invalid_identifier');
});

test('a code request does not disclose whether the account exists', async () => {
  const member = await createMember(server);

  const known = await server.anonymous.post('/v1/auth/codes', { identifier: member.identifier });
  const unknown = await server.anonymous.post('/v1/auth/codes', { identifier: EMAIL });

  expect([known.statusCode, known.body]).toEqual([204, '']);
  expect([unknown.statusCode, unknown.body]).toEqual([204, '']);
});

test('a wrong code does not disclose whether a code is pending', async () => {
  const wrongCode = buildWrongCode(await requestCode(server, EMAIL));

  const withPendingCode = await submitCode(wrongCode);
  const withoutPendingCode = await submitCode(wrongCode, 'ben@example.com');

  expect(withPendingCode.json()).toEqual(withoutPendingCode.json());
});

test('a sign-in after 90 inactive days makes the member discoverable again', async () => {
  const member = await createMember(server, { identifier: EMAIL });
  server.clock.advanceTime(91 * DAY_MS);

  await submitCode(await requestCode(server, EMAIL));

  expect(await listCardIds(await createMember(server))).toEqual([member.id]);
});

test('concurrent submissions of one code create one session', async () => {
  const code = await requestCode(server, EMAIL);

  const responses = await Promise.all(Array.from({ length: 5 }, () => submitCode(code)));

  expect(responses.filter((response) => response.statusCode === 200)).toHaveLength(1);
});

test('a new code invalidates the previous one', async () => {
  const previousCode = await requestCode(server, EMAIL);
  await requestCode(server, EMAIL);

  expect((await submitCode(previousCode)).json().code).toBe('invalid_code');
});

test('a code expires after 10 minutes', async () => {
  const code = await requestCode(server, EMAIL);
  server.clock.advanceTime(10 * MINUTE_MS);

  expect((await submitCode(code)).json().code).toBe('invalid_code');
});

test('50 concurrent wrong codes get 5 attempts', async () => {
  const code = await requestCode(server, EMAIL);

  await Promise.all(Array.from({ length: 50 }, () => submitCode(buildWrongCode(code))));

  const storedCodes = await server.database
    .selectFrom('signInCodes')
    .select('attemptCount')
    .execute();
  expect(storedCodes).toEqual([{ attemptCount: 5 }]);
  expect((await submitCode(code)).json().code).toBe('invalid_code');
});

test('refuses sign-in while the account is being deleted', async () => {
  await createMember(server, { identifier: EMAIL, status: 'deleting' });

  expect((await submitCode(await requestCode(server, EMAIL))).json().code).toBe('account_deleting');
});

test('limits code requests by normalized identifier', async () => {
  await Promise.all(Array.from({ length: 10 }, () => requestCode(server, EMAIL)));

  const response = await server.anonymous.post('/v1/auth/codes', {
    identifier: EMAIL.toUpperCase(),
  });

  expect(response.statusCode).toBe(429);
});

test('a rate-limited request has a Retry-After header', async () => {
  await Promise.all(Array.from({ length: 10 }, () => requestCode(server, EMAIL)));

  const response = await server.anonymous.post('/v1/auth/codes', { identifier: EMAIL });

  expect(Number(response.headers['retry-after'])).toBeGreaterThan(600);
});

test('limits code requests by IP address', async () => {
  await Promise.all(
    Array.from({ length: 100 }, (_, index) => requestCode(server, `${index}@example.com`)),
  );

  const response = await server.anonymous.post(
    '/v1/auth/codes',
    { identifier: EMAIL },
    { 'x-forwarded-for': '203.0.113.7' },
  );

  expect(response.json().code).toBe('rate_limited');
});
