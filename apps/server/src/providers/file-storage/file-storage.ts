/** Private storage. A key is a relative path such as `users/<userId>/photos/<photoId>.jpg`. */
export interface FileStorage {
  /** Creates or replaces the file atomically. */
  writeFile(key: string, content: Uint8Array): Promise<void>;
  /** Resolves to undefined if `key` does not exist. */
  readFile(key: string): Promise<Uint8Array | undefined>;
  /** Succeeds if `key` does not exist. */
  deleteFile(key: string): Promise<void>;
  /** Lists every key under `directoryKey`, such as `users/<userId>`, at any depth. */
  listFileKeys(directoryKey: string): Promise<string[]>;
}
