import { randomBytes, randomUUID } from 'node:crypto';
import type { FileStorage } from '../../src/providers/file-storage/file-storage.ts';

const CONTENT = Buffer.from('content');
const INVALID_KEYS = ['', '..', '../a', 'a/../../b', 'a/./b', '/a', 'a/', 'a//b', 'a\\b', 'a\0'];

/** Defines the tests that every FileStorage passes. Each test uses a new directory key. */
export function defineFileStorageContractTests(createStorage: () => FileStorage) {
  let storage: FileStorage;
  let directoryKey: string;
  let key: string;

  beforeEach(() => {
    storage = createStorage();
    directoryKey = `users/${randomUUID()}`;
    key = `${directoryKey}/photos/photo.jpg`;
  });

  async function readContent(encoding: BufferEncoding) {
    return Buffer.from((await storage.readFile(key)) ?? []).toString(encoding);
  }

  test('reads the bytes that were written', async () => {
    const content = randomBytes(300_000);

    await storage.writeFile(key, content);

    expect(await readContent('base64')).toBe(content.toString('base64'));
  });

  test('replaces an existing file', async () => {
    await storage.writeFile(key, Buffer.from('first, longer content'));
    await storage.writeFile(key, Buffer.from('second'));

    expect(await readContent('utf8')).toBe('second');
  });

  test('reads a missing key as undefined', async () => {
    expect(await storage.readFile(key)).toBeUndefined();
  });

  test('deletes only the given key', async () => {
    await storage.writeFile(key, CONTENT);
    await storage.writeFile(`${key}.copy`, CONTENT);

    await storage.deleteFile(key);

    expect(await storage.listFileKeys(directoryKey)).toEqual([`${key}.copy`]);
  });

  test('deletes a missing key without an error', async () => {
    await expect(storage.deleteFile(key)).resolves.toBeUndefined();
  });

  test('lists keys at any depth', async () => {
    const keys = [`${directoryKey}/a.jpg`, `${directoryKey}/b/c/d.jpg`];
    await Promise.all(keys.map((fileKey) => storage.writeFile(fileKey, CONTENT)));

    expect((await storage.listFileKeys(directoryKey)).toSorted()).toEqual(keys);
  });

  test('does not list a sibling directory whose name has the same prefix', async () => {
    await storage.writeFile(`${directoryKey}0/photo.jpg`, CONTENT);

    expect(await storage.listFileKeys(directoryKey)).toEqual([]);
  });

  test.each(INVALID_KEYS)('rejects the key %j in every operation', async (invalidKey) => {
    await expect(storage.writeFile(invalidKey, CONTENT)).rejects.toThrow(RangeError);
    await expect(storage.readFile(invalidKey)).rejects.toThrow(RangeError);
    await expect(storage.deleteFile(invalidKey)).rejects.toThrow(RangeError);
    await expect(storage.listFileKeys(invalidKey)).rejects.toThrow(RangeError);
  });
}
