import { createMember } from '../../../test/factories.ts';
import { findUserStatus, requestCode } from '../../../test/features/accounts.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { CODE_ATTEMPT_RATE_LIMIT, CODE_REQUEST_RATE_LIMIT } from '../auth/index.ts';

const EMAIL = 'ana@example.com';

const server = await setUpTestServer({ isRateLimited: true });

function submitForm(path: string, fields: Record<string, string>) {
  return server.anonymous.post(path, new URLSearchParams(fields).toString(), {
    'content-type': 'application/x-www-form-urlencoded',
  });
}

/** Submits both forms for `EMAIL`. `overrides` replaces fields of the second one. */
async function submitDeletion(overrides: Record<string, string> = {}) {
  const codePage = await submitForm('/delete-account', { identifier: ' Ana@Example.COM ' });
  const resultPage = await submitForm('/delete-account/confirmation', {
    identifier: EMAIL,
    code: server.codeSender.getCode(EMAIL),
    confirmation: 'on',
    ...overrides,
  });
  return { codeHtml: codePage.body, resultHtml: resultPage.body };
}

test.each([
  ['the purge delay', /after 14 days.*30 days at most/],
  ['that a store subscription continues', /until you cancel it/],
])('the page explains %s', async (_description, expectedPattern) => {
  const { body } = await server.anonymous.get('/delete-account');

  expect(body.replace(/\s+/g, ' ')).toMatch(expectedPattern);
});

test('an identifier, its code and the confirmation delete the account', async () => {
  const member = await createMember(server, { identifier: EMAIL });

  await submitDeletion();

  expect(await findUserStatus(server, member)).toBe('deleting');
});

test('both answers are the same whether or not the account exists', async () => {
  const pagesWithoutAccount = await submitDeletion();
  await createMember(server, { identifier: EMAIL });

  expect(await submitDeletion()).toEqual(pagesWithoutAccount);
});

test('nothing is deleted without the confirmation', async () => {
  const member = await createMember(server, { identifier: EMAIL });

  const { resultHtml } = await submitDeletion({ confirmation: '' });

  expect(resultHtml).toContain('tick the box');
  expect(await findUserStatus(server, member)).toBe('active');
});

test("one identifier's code does not delete another account", async () => {
  const member = await createMember(server);

  const { resultHtml } = await submitDeletion({ identifier: member.identifier });

  expect(resultHtml).toContain('Check it or send a new one');
  expect(await findUserStatus(server, member)).toBe('active');
});

test('an invalid identifier stays in its field as text, beside the error', async () => {
  const { body } = await submitForm('/delete-account', { identifier: `'"><b>ana` });

  expect(body).toMatch(/value=["']&#x27;&quot;&gt;&lt;b&gt;ana["']/);
  expect(body).toContain('Enter an email address, or a phone number');
});

test('the page shares the limit of codes for one identifier with sign-in', async () => {
  for (let index = 0; index < 10; index++) {
    await requestCode(server, EMAIL);
  }

  const { statusCode, body } = await submitForm('/delete-account', { identifier: EMAIL });

  expect([statusCode, body]).toEqual([429, expect.stringContaining('Too many tries')]);
});

test.each([
  { path: '/delete-account', rateLimit: CODE_REQUEST_RATE_LIMIT },
  { path: '/delete-account/confirmation', rateLimit: CODE_ATTEMPT_RATE_LIMIT },
])('$path shares the limit of an IP address with sign-in', async ({ path, rateLimit }) => {
  for (let index = 0; index < rateLimit.maxRequestCount; index++) {
    await server.dependencies.rateLimiter.countRequest(rateLimit, '127.0.0.1');
  }

  expect((await submitForm(path, { identifier: EMAIL })).statusCode).toBe(429);
});

test('the JSON API still refuses a form body', async () => {
  expect((await submitForm('/v1/auth/codes', { identifier: EMAIL })).statusCode).toBe(415);
});
