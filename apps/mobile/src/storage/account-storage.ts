import type { z } from 'zod';
import type { KeyValueStore } from '../platform/storage.ts';

const FORMAT_VERSION = 1;

/**
 * `unsent` (drafts and the outbox) and `setting` outlive an expired session, and sign-out asks
 * before it discards `unsent`. `cache` is discarded with the session.
 */
export type StorageArea = 'unsent' | 'setting' | 'cache';

export interface StorageKey<Value> {
  area: StorageArea;
  name: string;
  /** Describes JSON. Outside `cache`, it must accept what any earlier release wrote. */
  schema: z.ZodType<Value>;
}

/** One account's part of the encrypted store. */
export interface AccountStorage {
  readValue: <Value>(key: StorageKey<Value>) => Value | undefined;
  writeValue: <Value>(key: StorageKey<Value>, value: NoInfer<Value>) => void;
  removeValue: (key: Pick<StorageKey<unknown>, 'area' | 'name'>) => void;
  listNames: (area: StorageArea, namePrefix?: string) => string[];
  /** Clears `areas` and ignores later writes, which requests still in flight could make. */
  close: (areas: StorageArea[]) => void;
}

export function createAccountStorage(store: KeyValueStore, userId: string): AccountStorage {
  const getPrefix = (area: StorageArea): string => `v${FORMAT_VERSION}/${userId}/${area}/`;
  let isClosed = false;

  const storage: AccountStorage = {
    readValue({ area, name, schema }) {
      const json = store.getString(getPrefix(area) + name);
      return json === undefined ? undefined : schema.safeParse(JSON.parse(json)).data;
    },
    writeValue({ area, name }, value) {
      if (!isClosed) {
        store.set(getPrefix(area) + name, JSON.stringify(value));
      }
    },
    removeValue: ({ area, name }) => store.remove(getPrefix(area) + name),
    listNames: (area, namePrefix = '') =>
      store
        .getAllKeys()
        .filter((key) => key.startsWith(getPrefix(area) + namePrefix))
        .map((key) => key.slice(getPrefix(area).length)),
    close(areas) {
      isClosed = true;
      for (const area of areas) {
        storage.listNames(area).forEach((name) => storage.removeValue({ area, name }));
      }
    },
  };
  return storage;
}
