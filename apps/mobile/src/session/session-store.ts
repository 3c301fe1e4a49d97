import { createStore, type StoreApi } from 'zustand';
import type { Device } from '../platform/device.ts';
import type { DeviceStorage } from '../platform/storage.ts';
import { createAccountStorage, type StorageArea } from '../storage/account-storage.ts';
import type { Credentials, Session, SessionEndReason } from './session-context.ts';

const TOKEN_SECRET_NAME = 'session-token';
// The iOS keychain outlives an uninstall and this key does not, so a new install is signed out.
const USER_ID_KEY = 'session-user-id';
const CLEARED_AREAS: Record<SessionEndReason, StorageArea[]> = {
  expired: ['cache'],
  signed_out: ['cache', 'setting', 'unsent'],
};

export type SessionStore = StoreApi<{
  session: Session | undefined;
  startSession: (credentials: Credentials) => Promise<void>;
}>;

interface SessionServices {
  storage: DeviceStorage;
  device: Pick<Device, 'clearImageCache'>;
}

/** Restores the stored session without a request, so that the app opens offline. */
export async function loadSessionStore({
  storage,
  device,
}: SessionServices): Promise<SessionStore> {
  const [store, storedToken] = await Promise.all([
    storage.openEncryptedStore(),
    storage.readSecret(TOKEN_SECRET_NAME),
  ]);

  function buildSession(credentials: Credentials): Session {
    const session: Session = {
      ...credentials,
      storage: createAccountStorage(store, credentials.userId),
      endSession(reason) {
        session.storage.close(CLEARED_AREAS[reason]);
        // A late response to an ended session must not end its successor.
        if (sessionStore.getState().session === session) {
          store.remove(USER_ID_KEY);
          sessionStore.setState({ session: undefined });
          void storage.deleteSecret(TOKEN_SECRET_NAME);
          void device.clearImageCache();
        }
      },
    };
    return session;
  }

  const storedUserId = store.getString(USER_ID_KEY);
  const sessionStore: SessionStore = createStore(() => ({
    session:
      storedUserId && storedToken
        ? buildSession({ userId: storedUserId, token: storedToken })
        : undefined,
    async startSession(credentials: Credentials) {
      await storage.writeSecret(TOKEN_SECRET_NAME, credentials.token);
      store.set(USER_ID_KEY, credentials.userId);
      sessionStore.setState({ session: buildSession(credentials) });
    },
  }));
  return sessionStore;
}
