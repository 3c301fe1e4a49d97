import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountStorage, StorageKey } from '../../../storage/account-storage.ts';

const NAME_PREFIX = 'outbox/';

const outboxEntrySchema = z.object({
  clientId: z.string(),
  matchId: z.string(),
  body: z.string(),
  /** Orders the entries. A timestamp would reorder them when the phone's clock is adjusted. */
  index: z.number(),
  /** A `flagged` or `failed` entry waits for the member, and does not hold up later entries. */
  state: z.enum(['queued', 'flagged', 'failed']),
  hasImmediatePenalty: z.boolean().optional(),
  isWarningConfirmed: z.boolean().optional(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
export type NewOutboxEntry = Pick<OutboxEntry, 'clientId' | 'matchId' | 'body'>;

/** The messages that the server has not acknowledged, oldest first. It survives a restart. */
export interface Outbox {
  store: StoreApi<{ entries: OutboxEntry[] }>;
  addEntry: (entry: NewOutboxEntry) => void;
  /** Does nothing if the entry has been removed. */
  updateEntry: (clientId: string, fields: Partial<OutboxEntry>) => void;
  removeEntry: (clientId: string) => void;
}

function getStorageKey(name: string): StorageKey<OutboxEntry> {
  return { area: 'unsent', name, schema: outboxEntrySchema };
}

export function createOutbox(storage: AccountStorage): Outbox {
  const store = createStore(() => ({
    entries: storage
      .listNames('unsent', NAME_PREFIX)
      .flatMap((name) => storage.readValue(getStorageKey(name)) ?? [])
      .sort((first, second) => first.index - second.index),
  }));

  function writeEntry(entry: OutboxEntry): OutboxEntry {
    storage.writeValue(getStorageKey(NAME_PREFIX + entry.clientId), entry);
    return entry;
  }

  return {
    store,
    addEntry(entry) {
      const { entries } = store.getState();
      const index = (entries.at(-1)?.index ?? 0) + 1;
      store.setState({ entries: [...entries, writeEntry({ ...entry, index, state: 'queued' })] });
    },
    updateEntry(clientId, fields) {
      store.setState(({ entries }) => ({
        entries: entries.map((entry) =>
          entry.clientId === clientId ? writeEntry({ ...entry, ...fields }) : entry,
        ),
      }));
    },
    removeEntry(clientId) {
      storage.removeValue(getStorageKey(NAME_PREFIX + clientId));
      store.setState(({ entries }) => ({
        entries: entries.filter((entry) => entry.clientId !== clientId),
      }));
    },
  };
}
