import type { DeviceStorage, KeyValueStore } from '../../src/platform/storage.ts';

export function createMemoryStore(values = new Map<string, string>()): KeyValueStore {
  return {
    getString: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    getAllKeys: () => [...values.keys()],
  };
}

export function createFakeStorage() {
  const values = new Map<string, string>();
  const secrets = new Map<string, string>();
  const storage: DeviceStorage = {
    openEncryptedStore: async () => createMemoryStore(values),
    readSecret: async (name) => secrets.get(name) ?? null,
    writeSecret: async (name, value) => void secrets.set(name, value),
    deleteSecret: async (name) => void secrets.delete(name),
  };
  return { ...storage, values, secrets };
}
