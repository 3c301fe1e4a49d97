import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { assertValidFileKey } from './file-key.ts';
import type { FileStorage } from './file-storage.ts';

const DEFAULT_TIMEOUT_MS = 8_000;

export interface S3FileStorageOptions {
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  /** Base URL of an S3-compatible service. Omit it for Amazon S3. */
  endpoint?: string;
  /** Deadline for one operation, including its retries and the response body. */
  timeoutMs?: number;
}

export function createS3FileStorage({
  bucket,
  region,
  accessKeyId,
  secretAccessKey,
  endpoint,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: S3FileStorageOptions): FileStorage {
  const client = new S3({
    region,
    endpoint,
    forcePathStyle: endpoint !== undefined,
    // If these two are omitted, the SDK can query the instance metadata address to resolve them.
    credentials: { accessKeyId, secretAccessKey },
    defaultsMode: 'standard',
  });

  function createRequestOptions(): { abortSignal: AbortSignal } {
    return { abortSignal: AbortSignal.timeout(timeoutMs) };
  }

  return {
    async writeFile(key, content) {
      assertValidFileKey(key);
      await client.putObject({ Bucket: bucket, Key: key, Body: content }, createRequestOptions());
    },

    async readFile(key) {
      assertValidFileKey(key);
      try {
        const object = await client.getObject({ Bucket: bucket, Key: key }, createRequestOptions());
        return await object.Body?.transformToByteArray();
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return undefined;
        }
        throw error;
      }
    },

    async deleteFile(key) {
      assertValidFileKey(key);
      await client.deleteObject({ Bucket: bucket, Key: key }, createRequestOptions());
    },

    async listFileKeys(directoryKey) {
      assertValidFileKey(directoryKey);
      const query = { Bucket: bucket, Prefix: `${directoryKey}/` };
      const keys: string[] = [];
      for await (const page of paginateListObjectsV2({ client }, query, createRequestOptions())) {
        keys.push(...(page.Contents ?? []).flatMap((object) => object.Key ?? []));
      }
      return keys;
    },
  };
}
