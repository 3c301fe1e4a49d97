import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { defineFileStorageContractTests } from '../../../test/loopback/file-storage-contract.ts';
import { createDiskFileStorage } from './disk-file-storage.ts';

const CONTENT = Buffer.from('content');

let rootDirectory: string;

beforeEach(async () => {
  rootDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'disk-file-storage-'));
});

afterEach(() => fs.rm(rootDirectory, { recursive: true }));

async function getPermissions(key: string) {
  return (await fs.stat(path.join(rootDirectory, key))).mode & 0o777;
}

defineFileStorageContractTests(() => createDiskFileStorage(rootDirectory));

test('creates files and directories that only their owner can access', async () => {
  await createDiskFileStorage(rootDirectory).writeFile('users/1/photo.jpg', CONTENT);

  expect(await getPermissions('users')).toBe(0o700);
  expect(await getPermissions('users/1')).toBe(0o700);
  expect(await getPermissions('users/1/photo.jpg')).toBe(0o600);
});

test('keeps the old content for a reader that opened the file before its replacement', async () => {
  const storage = createDiskFileStorage(rootDirectory);
  await storage.writeFile('photo.jpg', Buffer.from('old'));
  await using fileHandle = await fs.open(path.join(rootDirectory, 'photo.jpg'));

  await storage.writeFile('photo.jpg', Buffer.from('new'));

  expect(await fileHandle.readFile('utf8')).toBe('old');
});

test('leaves no temporary file after a failed write', async () => {
  const storage = createDiskFileStorage(rootDirectory);
  await storage.writeFile('users/1/photo.jpg', CONTENT);

  await expect(storage.writeFile('users/1', CONTENT)).rejects.toMatchObject({ code: 'EISDIR' });

  expect(await storage.listFileKeys('users')).toEqual(['users/1/photo.jpg']);
});

test('does not report a read error as a missing file', async () => {
  const storage = createDiskFileStorage(rootDirectory);
  await storage.writeFile('users/photo.jpg', CONTENT);

  await expect(storage.readFile('users')).rejects.toMatchObject({ code: 'EISDIR' });
});

test('lists keys when rootDirectory is a relative path', async () => {
  const storage = createDiskFileStorage(path.relative(process.cwd(), rootDirectory));
  await storage.writeFile('users/photo.jpg', CONTENT);

  expect(await storage.listFileKeys('users')).toEqual(['users/photo.jpg']);
});
