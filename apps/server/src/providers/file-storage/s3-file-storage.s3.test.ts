import { randomUUID } from 'node:crypto';
import { defineFileStorageContractTests } from '../../../test/loopback/file-storage-contract.ts';
import { createS3FileStorage, type S3FileStorageOptions } from './s3-file-storage.ts';

/** `http://accessKey:secretKey@127.0.0.1:port/bucket` */
const S3_URL = new URL(process.env.TEST_S3_URL ?? '');

function createStorage(overrides: Partial<S3FileStorageOptions> = {}) {
  return createS3FileStorage({
    endpoint: S3_URL.origin,
    bucket: S3_URL.pathname.slice(1),
    region: 'us-east-1',
    accessKeyId: decodeURIComponent(S3_URL.username),
    secretAccessKey: decodeURIComponent(S3_URL.password),
    ...overrides,
  });
}

defineFileStorageContractTests(createStorage);

test('lists more keys than the page size of 1,000', async () => {
  const storage = createStorage();
  const directoryKey = randomUUID();
  const keys = Array.from({ length: 1_001 }, (_, index) => `${directoryKey}/${index}.jpg`);
  for (const key of keys) {
    await storage.writeFile(key, Buffer.from('content'));
  }

  expect((await storage.listFileKeys(directoryKey)).toSorted()).toEqual(keys.toSorted());
});

test('does not report a wrong secretAccessKey as a missing file', async () => {
  const storage = createStorage({ secretAccessKey: 'wrong-secret' });

  await expect(storage.readFile('a.jpg')).rejects.toMatchObject({ name: 'SignatureDoesNotMatch' });
});

test('does not report a missing bucket as a missing file', async () => {
  const storage = createStorage({ bucket: 'missing-bucket' });

  await expect(storage.readFile('a.jpg')).rejects.toMatchObject({ name: 'NoSuchBucket' });
});
