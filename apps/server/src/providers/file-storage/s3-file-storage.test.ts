import { startHttpServer } from '../../../test/loopback/http-server.ts';
import { createS3FileStorage } from './s3-file-storage.ts';

function createStorage(endpoint: string) {
  return createS3FileStorage({
    endpoint,
    bucket: 'bucket',
    region: 'us-east-1',
    accessKeyId: 'access-key',
    secretAccessKey: 'secret-key',
    timeoutMs: 300,
  });
}

test.each(['writeFile', 'readFile', 'deleteFile', 'listFileKeys'] as const)(
  '%s times out when the server does not respond',
  async (operation) => {
    await using server = await startHttpServer(() => 'no_response');

    const result = createStorage(server.url)[operation]('key', Buffer.from('content'));

    await expect(result).rejects.toMatchObject({ name: 'AbortError' });
  },
);

test('readFile fails when the response body stalls', async () => {
  await using server = await startHttpServer(() => ({
    status: 200,
    headers: { 'content-length': '100' },
    body: 'partial content',
  }));

  await expect(createStorage(server.url).readFile('key')).rejects.toThrow('aborted');
});
