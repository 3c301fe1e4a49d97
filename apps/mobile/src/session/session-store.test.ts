import { z } from 'zod';
import { createFakeStorage } from '../../test/harness/fake-storage.ts';
import { createOutbox } from '../features/chat/delivery/outbox.ts';
import { loadSessionStore } from './session-store.ts';

const DRAFT_KEY = { area: 'unsent', name: 'chat-draft/match-id', schema: z.string() } as const;
const APP_LOCK_KEY = { area: 'setting', name: 'app-lock', schema: z.boolean() } as const;
// What version 1.0.0 stores. Every later version must read it, so never edit it.
const STORED_VALUES = {
  'session-user-id': 'ana',
  'v1/ana/unsent/chat-draft/match-id': '"See you at"',
  'v1/ana/unsent/outbox/client-id':
    '{"clientId":"client-id","matchId":"match-id","body":"Hello","index":1,"state":"queued"}',
  'v1/ana/setting/app-lock': 'true',
  'v1/ana/cache/query/["current-user"]':
    '{"appVersion":"1.0.0","queryKey":["current-user"],"data":{"id":"ana"}}',
};

async function restoreSession() {
  const storage = createFakeStorage();
  Object.entries(STORED_VALUES).forEach(([key, value]) => storage.values.set(key, value));
  storage.secrets.set('session-token', 'token');
  const services = { storage, device: { clearImageCache: jest.fn() } };
  const sessionStore = await loadSessionStore(services);
  function getSession() {
    const { session } = sessionStore.getState();
    if (!session) {
      throw new Error('the store has no session');
    }
    return session;
  }
  async function signIn(userId: string) {
    await sessionStore.getState().startSession({ userId, token: 'new-token' });
    return getSession();
  }
  return { services, session: getSession(), getSession, signIn };
}

test('opens everything that version 1.0.0 stored', async () => {
  const { userId, token, storage } = (await restoreSession()).session;

  expect({ userId, token }).toEqual({ userId: 'ana', token: 'token' });
  expect(storage.readValue(DRAFT_KEY)).toBe('See you at');
  expect(storage.readValue(APP_LOCK_KEY)).toBe(true);
  expect(createOutbox(storage).store.getState().entries).toMatchObject([{ body: 'Hello' }]);
});

test("an expired session keeps unsent data for the account's next sign-in", async () => {
  const { session, signIn } = await restoreSession();

  session.endSession('expired');

  expect((await signIn('ana')).storage.readValue(DRAFT_KEY)).toBe('See you at');
});

test("another account cannot read an expired session's unsent data", async () => {
  const { session, signIn } = await restoreSession();

  session.endSession('expired');

  expect((await signIn('ben')).storage.listNames('unsent')).toEqual([]);
});

test('an expired session discards its cached data and images', async () => {
  const { session, services } = await restoreSession();

  session.endSession('expired');

  expect(session.storage.listNames('cache')).toEqual([]);
  expect(services.device.clearImageCache).toHaveBeenCalled();
});

test('sign-out leaves nothing stored', async () => {
  const { session, services } = await restoreSession();

  session.endSession('signed_out');

  expect([...services.storage.values, ...services.storage.secrets]).toEqual([]);
});

test('a write after sign-out is ignored', async () => {
  const { session } = await restoreSession();
  session.endSession('signed_out');

  session.storage.writeValue(DRAFT_KEY, 'Late');

  expect(session.storage.readValue(DRAFT_KEY)).toBeUndefined();
});

test('a late response to an ended session does not end its successor', async () => {
  const { session, signIn, getSession } = await restoreSession();
  session.endSession('expired');
  await signIn('ana');

  session.endSession('expired');

  expect(getSession().token).toBe('new-token');
});

test('a token that outlives an uninstall does not sign in', async () => {
  const { services } = await restoreSession();
  services.storage.values.clear();

  expect((await loadSessionStore(services)).getState().session).toBeUndefined();
});
