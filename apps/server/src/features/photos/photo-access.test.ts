import { SIGNED_URL_LIFETIME_MS } from '@overlap/domain';
import { createMember, queryAsMember } from '../../../test/factories.ts';
import { listPhotoIds, uploadPhoto } from '../../../test/features/photos.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

test('a signed URL expires', async () => {
  const photo = (await uploadPhoto(await createMember(server))).json();
  server.clock.advanceTime(SIGNED_URL_LIFETIME_MS);

  const response = await server.anonymous.get(photo.url);

  expect([response.statusCode, response.json().code]).toEqual([403, 'invalid_signature']);
});

test.each([
  ['a later expiry', /expires=\d/, 'expires=9'],
  ['another signature', /signature=.+/, `signature=${'0'.repeat(64)}`],
  ['no query', /\?.+/, ''],
])('rejects a signed URL with %s', async (_description, pattern, replacement) => {
  const photo = (await uploadPhoto(await createMember(server))).json();

  const response = await server.anonymous.get(photo.url.replace(pattern, replacement));

  expect(response.statusCode).toBe(403);
});

test('the signature of one photo does not open another', async () => {
  const member = await createMember(server);
  const [otherPhotoId] = await listPhotoIds(member);
  const photo = (await uploadPhoto(member)).json();

  const response = await server.anonymous.get(photo.url.replace(photo.id, otherPhotoId));

  expect(response.statusCode).toBe(403);
});

test('only its owner can select a pending photo', async () => {
  const owner = await createMember(server, { photoStates: ['pending'] });
  const otherMember = await createMember(server);
  const statement = "select id from photos where state = 'pending'";

  expect(await queryAsMember(server, owner, statement)).toHaveLength(1);
  expect(await queryAsMember(server, otherMember, statement)).toEqual([]);
});

test('a member summary omits a pending photo', async () => {
  const owner = await createMember(server, { photoStates: ['pending', 'approved'] });
  const [, approvedPhotoId] = await listPhotoIds(owner);

  const summaries = await queryAsMember(
    server,
    await createMember(server),
    `select photo_id from list_member_summaries('{${owner.id}}')`,
  );

  expect(summaries).toEqual([{ photoId: approvedPhotoId }]);
});

test('the member role cannot approve a photo', async () => {
  const member = await createMember(server, { photoStates: ['pending'] });

  await expect(
    queryAsMember(server, member, "update photos set state = 'approved'"),
  ).rejects.toThrow('permission denied');
});
