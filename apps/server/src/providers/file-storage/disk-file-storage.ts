import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { assertValidFileKey } from './file-key.ts';
import type { FileStorage } from './file-storage.ts';

const PRIVATE_DIRECTORY_MODE = 0o700;
const PRIVATE_FILE_MODE = 0o600;

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  function resolvePath(key: string): string {
    assertValidFileKey(key);
    return path.resolve(rootDirectory, key);
  }

  return {
    async writeFile(key, content) {
      await writeFileAtomically(resolvePath(key), content);
    },

    async readFile(key) {
      return fs.readFile(resolvePath(key)).catch(ignoreMissingPath);
    },

    async deleteFile(key) {
      await fs.rm(resolvePath(key), { force: true });
    },

    async listFileKeys(directoryKey) {
      const entries = await fs
        .readdir(resolvePath(directoryKey), { recursive: true, withFileTypes: true })
        .catch(ignoreMissingPath);
      return (entries ?? [])
        .filter((entry) => entry.isFile())
        .map((entry) => path.relative(rootDirectory, path.join(entry.parentPath, entry.name)))
        .map((relativePath) => relativePath.replaceAll(path.sep, '/'));
    },
  };
}

async function writeFileAtomically(filePath: string, content: Uint8Array): Promise<void> {
  // In a shared temporary directory, a file left by a crash would outlive its owner's purge.
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await fs.mkdir(path.dirname(filePath), { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
  try {
    await fs.writeFile(temporaryPath, content, { mode: PRIVATE_FILE_MODE, flush: true });
    await fs.rename(temporaryPath, filePath);
  } catch (error) {
    await fs.rm(temporaryPath, { force: true });
    throw error;
  }
}

function ignoreMissingPath(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}
