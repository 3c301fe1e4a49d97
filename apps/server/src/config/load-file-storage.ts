import { createDiskFileStorage } from '../providers/file-storage/disk-file-storage.ts';
import type { FileStorage } from '../providers/file-storage/file-storage.ts';
import { createS3FileStorage } from '../providers/file-storage/s3-file-storage.ts';
import type { EnvironmentReader } from './environment.ts';
import { diskStorageSchema, s3Schema } from './provider-settings.ts';

const DEFAULT_FILE_DIRECTORY = '.data/files';

export function loadFileStorage(reader: EnvironmentReader): FileStorage {
  const s3 = reader.readOptionalGroup(s3Schema);
  if (!s3) {
    return createDiskFileStorage(
      reader.readOptionalGroup(diskStorageSchema)?.FILE_DIRECTORY ?? DEFAULT_FILE_DIRECTORY,
    );
  }
  return createS3FileStorage({
    bucket: s3.S3_BUCKET,
    region: s3.S3_REGION,
    accessKeyId: s3.S3_ACCESS_KEY_ID,
    secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
    endpoint: s3.S3_ENDPOINT,
  });
}
