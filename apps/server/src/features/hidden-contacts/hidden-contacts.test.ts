import { MAX_HIDDEN_CONTACT_COUNT, SWIPE_KINDS } from '@overlap/domain';
import { createMember, type TestMember } from '../../../test/factories.ts';
import { deleteUserRow } from '../../../test/features/accounts.ts';
import {
  createViewerPair,
  listCardIds,
  readDiscoveryResponses,
  sendSwipe,
} from '../../../test/features/discovery.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

function addHiddenContact(member: TestMember, identifier: string, fields?: object) {
  return member.post('/v1/hidden-contacts', { identifier, ...fields });
}

async function listContacts(member: TestMember) {
  return (await member.get('/v1/hidden-contacts')).json().items;
}

async function probeEveryRoute(viewer: TestMember, other: TestMember) {
  const comment = { subject: 'prompt', promptId: 'removed_prompt', text: 'Hello' };
  const writeResponses = await Promise.all([
    ...SWIPE_KINDS.map((kind) => sendSwipe(viewer, other, kind)),
    sendSwipe(viewer, other, 'like', { comment }),
    viewer.delete(`/v1/passes/${other.id}`),
  ]);
  return {
    writes: writeResponses.map(({ statusCode, body }) => ({ statusCode, body })),
    reads: await readDiscoveryResponses(viewer, other),
  };
}

async function expectSameAsDeleted(viewer: TestMember, other: TestMember) {
  const responses = await probeEveryRoute(viewer, other);
  await deleteUserRow(server, other);
  expect(responses).toEqual(await probeEveryRoute(viewer, other));
}

test('a hidden member who Super Liked the contact is indistinguishable from no account', async () => {
  const { viewer, other } = await createViewerPair(server, { isPremium: true });
  await addHiddenContact(other, viewer.identifier);

  await sendSwipe(other, viewer, 'super_like');

  await expectSameAsDeleted(viewer, other);
});

test.each(SWIPE_KINDS)(
  "a member who hides after the contact's %s is indistinguishable from no account",
  async (kind) => {
    const { viewer, other } = await createViewerPair(server);
    await sendSwipe(viewer, other, kind);

    await addHiddenContact(other, viewer.identifier);

    await expectSameAsDeleted(viewer, other);
  },
);

test('an incognito member is indistinguishable from no account', async () => {
  const { viewer, other } = await createViewerPair(
    server,
    { isPremium: true },
    { isIncognito: true },
  );

  await expectSameAsDeleted(viewer, other);
});

test('nothing that the hiding member reads changes', async () => {
  const { viewer, other } = await createViewerPair(server, { isPremium: true });
  await sendSwipe(other, viewer, 'super_like');
  const initialResponses = await readDiscoveryResponses(viewer, other);

  await addHiddenContact(viewer, other.identifier);

  expect(await readDiscoveryResponses(viewer, other)).toEqual(initialResponses);
});

test("the hiding member's own like still matches the contact's earlier one", async () => {
  const { viewer, other } = await createViewerPair(server);
  await sendSwipe(other, viewer, 'super_like');
  await addHiddenContact(viewer, other.identifier);

  const response = await sendSwipe(viewer, other, 'like');

  expect(response.json().matchId).toEqual(expect.any(String));
});

test.each([
  [' Sam@Example.COM ', 'sam@example.com'],
  ['(415) 555-0123', '+14155550123'],
])('an entry typed as %j applies to a later sign-up as %s', async (typedText, identifier) => {
  await addHiddenContact(await createMember(server), typedText, { regionCode: 'US' });

  const contact = await createMember(server, { identifier });

  expect(await listCardIds(contact)).toEqual([]);
});

test('other members still see the hiding member', async () => {
  const { viewer, other } = await createViewerPair(server);

  await addHiddenContact(other, 'sam@example.com');

  expect(await listCardIds(viewer)).toEqual([other.id]);
});

test('removing an entry makes the member visible again', async () => {
  const { viewer, other } = await createViewerPair(server);
  const contact = (await addHiddenContact(other, viewer.identifier)).json();

  await other.delete(`/v1/hidden-contacts/${contact.id}`);

  expect(await listCardIds(viewer)).toEqual([other.id]);
});

test.each([
  ['samuel@example.com', 'samuel', 's•••@e•••'],
  ['+14155550123', '4155550', '•••23'],
])('stores %s only as a hash and a hint', async (identifier, privatePart, hint) => {
  await addHiddenContact(await createMember(server), identifier);

  const row = await server.database.selectFrom('hiddenContacts').selectAll().executeTakeFirst();

  expect(row).toMatchObject({ hint });
  expect(Object.values({ ...row }).join()).not.toContain(privatePart);
});

test('adding an identifier again keeps one entry and its label', async () => {
  const member = await createMember(server);
  await addHiddenContact(member, 'sam@example.com', { label: 'Cousin' });

  await addHiddenContact(member, 'SAM@example.com');

  expect(await listContacts(member)).toMatchObject([{ kind: 'email', label: 'Cousin' }]);
});

test("the list omits another member's entry", async () => {
  const { viewer, other } = await createViewerPair(server);
  await addHiddenContact(other, viewer.identifier);

  expect(await listContacts(viewer)).toEqual([]);
});

test("a member cannot remove another member's entry", async () => {
  const { viewer, other } = await createViewerPair(server);
  const contact = (await addHiddenContact(other, viewer.identifier)).json();

  await viewer.delete(`/v1/hidden-contacts/${contact.id}`);

  expect(await listContacts(other)).toEqual([contact]);
});

test('rejects text that is no identifier', async () => {
  const response = await addHiddenContact(await createMember(server), 'my cousin');

  expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_identifier']);
});

test('concurrent additions do not exceed the limit', async () => {
  const member = await createMember(server);
  await server.dependencies.pool.query(
    `insert into hidden_contacts (user_id, identifier_hash, kind, hint, label, created_at)
     select $1, int4send(generate_series(1, $2)), 'email', '', '', now()`,
    [member.id, MAX_HIDDEN_CONTACT_COUNT - 1],
  );

  const responses = await Promise.all(
    ['a', 'b', 'c'].map((name) => addHiddenContact(member, `${name}@example.com`)),
  );

  const errorCodes = responses.flatMap((response) => response.json().code ?? []);
  expect(errorCodes).toEqual(Array(2).fill('hidden_contact_limit_reached'));
});
