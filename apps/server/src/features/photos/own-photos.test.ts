import { createMember } from '../../../test/factories.ts';
import { listPhotoIds, uploadPhoto } from '../../../test/features/photos.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();

test('reorders the photos', async () => {
  const member = await createMember(server, { photoStates: ['approved', 'pending', 'approved'] });
  const photoIds = (await listPhotoIds(member)).toReversed();

  await member.put('/v1/photos/order', { photoIds });

  expect(await listPhotoIds(member)).toEqual(photoIds);
});

test('a photo that the new order omits goes last', async () => {
  const member = await createMember(server, { photoStates: ['approved', 'pending', 'approved'] });
  const [firstId, secondId, thirdId] = await listPhotoIds(member);

  await member.put('/v1/photos/order', { photoIds: [thirdId, secondId] });

  expect(await listPhotoIds(member)).toEqual([thirdId, secondId, firstId]);
});

test("a member cannot reorder another member's photos", async () => {
  const owner = await createMember(server);
  const otherMember = await createMember(server);
  const photoIds = await listPhotoIds(owner);

  await otherMember.put('/v1/photos/order', { photoIds: photoIds.toReversed() });

  expect(await listPhotoIds(owner)).toEqual(photoIds);
});

test('an upload after a deletion goes last', async () => {
  const member = await createMember(server);
  const [firstId, secondId] = await listPhotoIds(member);
  await member.delete(`/v1/photos/${firstId}`);

  const photo = (await uploadPhoto(member)).json();

  expect(await listPhotoIds(member)).toEqual([secondId, photo.id]);
});

test('deleting a photo deletes its file', async () => {
  const member = await createMember(server);
  const photo = (await uploadPhoto(member)).json();

  await member.delete(`/v1/photos/${photo.id}`);
  await server.runDueJobs();

  expect((await server.anonymous.get(photo.url)).statusCode).toBe(404);
});

test('a retried deletion succeeds', async () => {
  const member = await createMember(server);
  const [photoId] = await listPhotoIds(member);
  await member.delete(`/v1/photos/${photoId}`);

  expect((await member.delete(`/v1/photos/${photoId}`)).statusCode).toBe(204);
});

test("a member cannot delete another member's photo", async () => {
  const owner = await createMember(server);
  const otherMember = await createMember(server);
  const photoIds = await listPhotoIds(owner);

  await otherMember.delete(`/v1/photos/${photoIds[0]}`);

  expect(await listPhotoIds(owner)).toEqual(photoIds);
});
