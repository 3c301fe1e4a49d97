import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { createMember, SMALL_JPEG } from '../../../test/factories.ts';
import { addAd } from '../../../test/features/ads.ts';
import { runAdminCommand } from '../../../test/run-admin-command.ts';
import { setUpTestServer } from '../../../test/test-server.ts';

const server = await setUpTestServer();
const imageDirectory = await mkdtemp(join(tmpdir(), 'overlap-ad-images-'));
afterAll(() => rm(imageDirectory, { recursive: true }));

async function writeImageFile(content: Buffer | string) {
  const imagePath = join(imageDirectory, 'image');
  await writeFile(imagePath, content);
  return imagePath;
}

test('add-ad serves a PNG file as a JPEG through a signed URL', async () => {
  await addAd(server, { image: await writeImageFile(await sharp(SMALL_JPEG).png().toBuffer()) });
  const member = await createMember(server);
  const { ad } = (await member.get('/v1/ads/next')).json();

  const response = await server.anonymous.get(ad.imageUrl);

  expect((await sharp(response.rawPayload).metadata()).format).toBe('jpeg');
});

test('add-ad adds nothing if the file is not a JPEG or PNG', async () => {
  const image = await writeImageFile('<svg xmlns="http://www.w3.org/2000/svg"/>');

  await expect(addAd(server, { image })).rejects.toThrow('not a JPEG or PNG');

  expect((await runAdminCommand(server, 'list-ads')).text).toContain('no ads');
});

test('add-ad normalizes pasted text and links', async () => {
  await addAd(server, { title: ' Cafe\u0301  night\r\n', link: ' HTTPS://Example.COM/a b ' });

  const { rows } = await runAdminCommand(server, 'list-ads');

  expect(rows).toMatchObject([{ title: 'Café night', link: 'https://example.com/a%20b' }]);
});

test.each([
  'http://example.com',
  'example.com',
  'javascript:alert(1)',
  'https://bank.example.com@example.com',
])('add-ad rejects the link %s', async (link) => {
  await expect(addAd(server, { link })).rejects.toThrow('Expected an https:// URL');
});

test.each([' ', 'a'.repeat(61), '\u001b[2J'])(
  'add-ad names the invalid title %j',
  async (title) => {
    await expect(addAd(server, { title })).rejects.toThrow('at title');
  },
);

test('list-ads includes a retired ad', async () => {
  const id = await addAd(server);
  await runAdminCommand(server, 'retire-ad', id);

  expect((await runAdminCommand(server, 'list-ads')).rows).toMatchObject([
    { id, state: 'retired' },
  ]);
});

test.each(['42', '00000000-0000-4000-8000-000000000000'])(
  'retire-ad names the unknown id %s',
  async (adId) => {
    await expect(runAdminCommand(server, 'retire-ad', adId)).rejects.toThrow(
      `adId ${adId} was not found`,
    );
  },
);
