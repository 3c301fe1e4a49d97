import type { QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { Unsubscribe } from '../platform/device.ts';
import type { AccountStorage, StorageKey } from '../storage/account-storage.ts';

// The library's persister rewrites the whole cache after a delay, so a removed query (a blocked
// member's profile) would stay on disk if the app were killed. This one writes each query at once.

const NAME_PREFIX = 'query/';
const storedQuerySchema = z.object({
  appVersion: z.string(),
  queryKey: z.array(z.unknown()).readonly(),
  data: z.unknown(),
});

function getStorageKey(name: string): StorageKey<z.infer<typeof storedQuerySchema>> {
  return { area: 'cache', name, schema: storedQuerySchema };
}

/** Restores the stored queries as stale. Those of another `appVersion` may differ in shape. */
export function restoreQueries(
  queryClient: QueryClient,
  storage: AccountStorage,
  appVersion: string,
): void {
  for (const key of storage.listNames('cache', NAME_PREFIX).map(getStorageKey)) {
    const storedQuery = storage.readValue(key);
    if (storedQuery?.appVersion === appVersion) {
      const { queryKey, data } = storedQuery;
      const options = queryClient.defaultQueryOptions({ queryKey, meta: { isPersisted: true } });
      queryClient.getQueryCache().build(queryClient, options);
      queryClient.setQueryData(queryKey, data, { updatedAt: 0 });
    } else {
      storage.removeValue(key);
    }
  }
}

export function persistQueries(
  queryClient: QueryClient,
  storage: AccountStorage,
  appVersion: string,
): Unsubscribe {
  // A refetch that changes nothing keeps the identity of its data, and needs no write.
  const writtenData = new Map<string, unknown>();
  return queryClient.getQueryCache().subscribe((event) => {
    const { queryHash, queryKey, meta, state } = event.query;
    if (!meta?.isPersisted) {
      return;
    }
    const key = getStorageKey(NAME_PREFIX + queryHash);
    const isSuccess = event.type === 'updated' && event.action.type === 'success';
    if (event.type === 'removed' || (event.type === 'updated' && state.data === undefined)) {
      storage.removeValue(key);
      writtenData.delete(queryHash);
    } else if (isSuccess && state.data !== writtenData.get(queryHash)) {
      storage.writeValue(key, { appVersion, queryKey, data: state.data });
      writtenData.set(queryHash, state.data);
    }
  });
}
