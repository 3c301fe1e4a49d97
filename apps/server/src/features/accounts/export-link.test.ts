import { SIGNED_URL_LIFETIME_MS } from '@overlap/domain';
import { createMember } from '../../../test/factories.ts';
import { createExportUrl, downloadExport, getSessionId } from '../../../test/features/accounts.ts';
import { createViewerPair } from '../../../test/features/discovery.ts';
import { setUpTestServer } from '../../../test/test-server.ts';
import { EXPORT_DOWNLOAD_RATE_LIMIT, EXPORT_LINK_RATE_LIMIT } from './routes.ts';

const server = await setUpTestServer({ isRateLimited: true });

test('the link downloads an uncached JSON file without a session', async () => {
  const response = await downloadExport(server, await createMember(server));

  expect(response.headers).toMatchObject({
    'content-type': 'application/json; charset=utf-8',
    'content-disposition': 'attachment; filename="my-data.json"',
    'cache-control': 'no-store',
  });
});

test('a banned member can export their data', async () => {
  const member = await createMember(server, { status: 'banned' });

  expect((await downloadExport(server, member)).json().users).toMatchObject([{ id: member.id }]);
});

test('the link expires', async () => {
  const url = await createExportUrl(await createMember(server));

  server.clock.advanceTime(SIGNED_URL_LIFETIME_MS);

  expect((await server.anonymous.get(url)).statusCode).toBe(403);
});

test('sign-out revokes the link', async () => {
  const member = await createMember(server);
  const url = await createExportUrl(member);

  await member.delete('/v1/auth/sessions/current');

  expect((await server.anonymous.get(url)).statusCode).toBe(404);
});

test("the signature is invalid for another member's session", async () => {
  const { viewer, other } = await createViewerPair(server);
  const url = await createExportUrl(viewer);

  const editedUrl = url.replace(await getSessionId(viewer), await getSessionId(other));

  expect((await server.anonymous.get(editedUrl)).statusCode).toBe(403);
});

test('link requests are rate-limited', async () => {
  const member = await createMember(server);
  for (let index = 0; index < EXPORT_LINK_RATE_LIMIT.maxRequestCount; index++) {
    await createExportUrl(member);
  }

  expect((await member.post('/v1/me/export-link')).statusCode).toBe(429);
});

test('downloads of one link are rate-limited', async () => {
  const url = await createExportUrl(await createMember(server));
  for (let index = 0; index < EXPORT_DOWNLOAD_RATE_LIMIT.maxRequestCount; index++) {
    await server.anonymous.get(url);
  }

  expect((await server.anonymous.get(url)).statusCode).toBe(429);
});
