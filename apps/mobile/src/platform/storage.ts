export interface KeyValueStore {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
  getAllKeys: () => string[];
}

export interface DeviceStorage {
  /** Opens the app's store, which is encrypted with a key from the secure store. */
  openEncryptedStore: () => Promise<KeyValueStore>;
  readSecret: (name: string) => Promise<string | null>;
  writeSecret: (name: string, value: string) => Promise<void>;
  deleteSecret: (name: string) => Promise<void>;
}
