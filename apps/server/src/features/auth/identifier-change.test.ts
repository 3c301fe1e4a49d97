import { createMember } from '../../../test/factories.ts';
import {
  addIdentifier,
  buildWrongCode,
  deleteAndPurgeAccount,
  requestCode,
  signInDevice,
} from '../../../test/features/accounts.ts';
import { actionReport } from '../../../test/features/moderation.ts';
import type { HttpClient } from '../../../test/http-client.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const NEW_EMAIL = 'new@example.com';
const PHONE_NUMBER = '+14155550100';

const server = await setUpTestServer();

async function listIdentifiers(member: HttpClient) {
  return (await member.get('/v1/me/identifiers')).json().identifiers;
}

test('a phone number is added beside the email, however it is typed', async () => {
  const member = await createMember(server);
  const code = await requestCode(server, PHONE_NUMBER);

  await member.post('/v1/me/identifiers', { identifier: '(415) 555-0100', regionCode: 'US', code });

  expect(await listIdentifiers(member)).toEqual([
    { kind: 'email', value: member.identifier },
    { kind: 'phone', value: PHONE_NUMBER },
  ]);
});

test('the new email signs in to the same account', async () => {
  const member = await createMember(server);

  await addIdentifier(server, member, NEW_EMAIL);

  expect((await signInDevice(server, NEW_EMAIL)).id).toBe(member.id);
});

test('the new email replaces the previous one', async () => {
  const member = await createMember(server);

  await addIdentifier(server, member, NEW_EMAIL);

  expect(await listIdentifiers(member)).toEqual([{ kind: 'email', value: NEW_EMAIL }]);
});

test('a retry succeeds, also while the first request is running', async () => {
  const member = await createMember(server);
  const body = { identifier: NEW_EMAIL, code: await requestCode(server, NEW_EMAIL) };

  const responses = await Promise.all([
    member.post('/v1/me/identifiers', body),
    member.post('/v1/me/identifiers', body),
  ]);

  expect(responses.map(({ statusCode }) => statusCode)).toEqual([204, 204]);
});

test.each([NEW_EMAIL, 'taken@example.com'])(
  'a wrong code for %s gives invalid_code',
  async (identifier) => {
    await createMember(server, { identifier: 'taken@example.com' });
    const member = await createMember(server);
    const code = buildWrongCode(await requestCode(server, identifier));

    const response = await member.post('/v1/me/identifiers', { identifier, code });

    expect(response.json().code).toBe('invalid_code');
  },
);

test('an identifier without a requested code is refused', async () => {
  const member = await createMember(server);

  const response = await member.post('/v1/me/identifiers', {
    identifier: NEW_EMAIL,
    code: '000000',
  });

  expect(response.json().code).toBe('invalid_code');
});

test("another account's identifier is refused after the right code", async () => {
  const owner = await createMember(server);

  const response = await addIdentifier(server, await createMember(server), owner.identifier);

  expect(response.json().code).toBe('identifier_unavailable');
});

test('the identifier of a banned and purged member is refused after the right code', async () => {
  const owner = await createMember(server);
  await actionReport(server, owner, 'ban');
  await deleteAndPurgeAccount(server, owner);

  const response = await addIdentifier(server, await createMember(server), owner.identifier);

  expect(response.json().code).toBe('identifier_unavailable');
});
