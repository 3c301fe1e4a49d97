import { createMember, SMALL_JPEG } from '../../../test/factories.ts';
import { listPhotoIds, uploadPhoto } from '../../../test/features/photos.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();
const MAX_IMAGE_BYTES = 15 * 1024 * 1024;
const SVG = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

test('an upload before the first chapter is pending', async () => {
  const member = await createMember(server, { onboardingStep: 0 });

  const photo = (await uploadPhoto(member)).json();

  expect(photo).toEqual({ id: expect.any(String), url: expect.any(String), state: 'pending' });
});

test('an upload is readable at its URL', async () => {
  const photo = (await uploadPhoto(await createMember(server))).json();

  expect((await server.anonymous.get(photo.url)).headers['content-type']).toBe('image/jpeg');
});

test.each(['image/png', 'image/heic', 'application/octet-stream', 'application/json'])(
  'accepts JPEG bytes declared as %s',
  async (contentType) => {
    const member = await createMember(server);

    const response = await uploadPhoto(member, SMALL_JPEG, { 'content-type': contentType });

    expect(response.statusCode).toBe(200);
  },
);

test('accepts a file of 15 MB', async () => {
  const member = await createMember(server);

  const response = await uploadPhoto(member, Buffer.concat([SMALL_JPEG], MAX_IMAGE_BYTES));

  expect(response.statusCode).toBe(200);
});

test.each([
  ['an oversized file', 413, 'image_too_large', Buffer.concat([SMALL_JPEG], MAX_IMAGE_BYTES + 1)],
  ['a corrupt JPEG', 422, 'corrupt_image', SMALL_JPEG.subarray(0, 100)],
  ['an SVG declared as JPEG', 415, 'unsupported_image', SVG],
  ['an empty body', 415, 'unsupported_image', Buffer.alloc(0)],
])('rejects %s with %i %s', async (_description, statusCode, code, content) => {
  const member = await createMember(server, { onboardingStep: 0 });

  const response = await uploadPhoto(member, content);

  expect([response.statusCode, response.json().code]).toEqual([statusCode, code]);
  expect(await listPhotoIds(member)).toEqual([]);
});

test('concurrent retries with one idempotency key create one photo', async () => {
  const member = await createMember(server, { onboardingStep: 0 });

  const responses = await Promise.all(
    Array.from({ length: 5 }, () => uploadPhoto(member, SMALL_JPEG, { 'idempotency-key': 'a' })),
  );

  const returnedIds = new Set(responses.map((response) => response.json().id));
  expect(returnedIds.size).toBe(1);
  expect(await listPhotoIds(member)).toEqual([...returnedIds]);
});

test('concurrent uploads stop at six photos', async () => {
  const member = await createMember(server, { onboardingStep: 0 });

  const responses = await Promise.all(Array.from({ length: 10 }, () => uploadPhoto(member)));

  const errorCodes = responses.flatMap((response) => response.json().code ?? []);
  expect(errorCodes).toEqual(Array(4).fill('photo_limit_reached'));
  expect(await listPhotoIds(member)).toHaveLength(6);
});

test('a retry of the sixth upload succeeds', async () => {
  const member = await createMember(server, { photoStates: Array(5).fill('approved') });
  await uploadPhoto(member, SMALL_JPEG, { 'idempotency-key': 'a' });

  const response = await uploadPhoto(member, SMALL_JPEG, { 'idempotency-key': 'a' });

  expect(response.statusCode).toBe(200);
});
