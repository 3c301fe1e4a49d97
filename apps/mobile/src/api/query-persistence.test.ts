import { createMemoryStore } from '../../test/harness/fake-storage.ts';
import { createAccountStorage } from '../storage/account-storage.ts';
import { createQueryClient } from './query-client.ts';
import { persistQueries, restoreQueries } from './query-persistence.ts';

const APP_VERSION = '1.0.0';
const PROFILE = { name: 'Ben' };
const queryKey = ['profile'];

async function fetchProfile({ isPersisted = true } = {}) {
  const storage = createAccountStorage(createMemoryStore(), 'user-id');
  function startClient(appVersion = APP_VERSION) {
    const client = createQueryClient(jest.fn());
    restoreQueries(client, storage, appVersion);
    persistQueries(client, storage, appVersion);
    return client;
  }
  const queryClient = startClient();
  const queryFn = jest.fn(async () => ({ ...PROFILE }));
  await queryClient.query({ queryKey, queryFn, meta: { isPersisted } });
  return { storage, queryClient, queryFn, startClient };
}

test('a persisted query is restored as stale', async () => {
  const { startClient } = await fetchProfile();

  expect(startClient().getQueryState(queryKey)).toMatchObject({ data: PROFILE, dataUpdatedAt: 0 });
});

test('a query is not stored without `isPersisted`', async () => {
  const { storage } = await fetchProfile({ isPersisted: false });

  expect(storage.listNames('cache')).toEqual([]);
});

test('a failed refetch keeps the stored data', async () => {
  const { queryClient, queryFn, startClient } = await fetchProfile();
  queryFn.mockRejectedValue(new Error('offline'));

  await queryClient.refetchQueries();

  expect(startClient().getQueryData(queryKey)).toEqual(PROFILE);
});

test('a refetch stores changed data', async () => {
  const { queryClient, queryFn, startClient } = await fetchProfile();
  queryFn.mockResolvedValue({ name: 'Benjamin' });

  await queryClient.refetchQueries();

  expect(startClient().getQueryData(queryKey)).toEqual({ name: 'Benjamin' });
});

test('a refetch of equal data writes nothing', async () => {
  const { queryClient, storage } = await fetchProfile();
  const writeValue = jest.spyOn(storage, 'writeValue');

  await queryClient.refetchQueries();

  expect(writeValue).not.toHaveBeenCalled();
});

test('removing a restored query deletes it from storage at once', async () => {
  const { storage, startClient } = await fetchProfile();

  startClient().removeQueries({ queryKey });

  expect(storage.listNames('cache')).toEqual([]);
});

test("another version's data is discarded", async () => {
  const { storage, startClient } = await fetchProfile();

  expect(startClient('1.1.0').getQueryData(queryKey)).toBeUndefined();
  expect(storage.listNames('cache')).toEqual([]);
});
