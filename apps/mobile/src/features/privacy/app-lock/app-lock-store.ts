import { createContext } from 'react';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { AppLock } from '../../../platform/app-lock.ts';
import type { AppState } from '../../../platform/device.ts';
import type { AccountStorage, StorageKey } from '../../../storage/account-storage.ts';

const IS_ENABLED_KEY: StorageKey<boolean> = {
  area: 'setting',
  name: 'app-lock',
  schema: z.boolean(),
};

interface AppLockState {
  isEnabled: boolean;
  /** `locked_at_launch` lasts until the first unlock. */
  status: 'locked_at_launch' | 'locked' | 'unlocked';
  /** Changes the setting only if the owner passes the system prompt. */
  setEnabled: (isEnabled: boolean) => Promise<void>;
  /** Displays the system prompt if the app is locked. */
  requestUnlock: () => Promise<void>;
  handleAppState: (appState: AppState) => void;
}

export type AppLockStore = StoreApi<AppLockState>;

export const AppLockContext = createContext<AppLockStore | undefined>(undefined);

export function createAppLockStore(appLock: AppLock, storage: AccountStorage): AppLockStore {
  const isInitiallyEnabled = storage.readValue(IS_ENABLED_KEY) ?? false;
  let isPromptOpen = false;
  let shouldPromptOnReturn = false;

  async function verifyOwner(): Promise<boolean> {
    isPromptOpen = true;
    try {
      // Without a passcode no prompt can succeed, and only the owner can have removed it.
      return !(await appLock.isAvailable()) || (await appLock.authenticateOwner());
    } catch {
      return false;
    } finally {
      isPromptOpen = false;
    }
  }

  return createStore((setState, getState) => ({
    isEnabled: isInitiallyEnabled,
    status: isInitiallyEnabled ? 'locked_at_launch' : 'unlocked',

    async setEnabled(isEnabled) {
      if (await verifyOwner()) {
        storage.writeValue(IS_ENABLED_KEY, isEnabled);
        setState({ isEnabled, status: 'unlocked' });
      }
    },

    async requestUnlock() {
      if (getState().status !== 'unlocked' && (await verifyOwner())) {
        setState({ status: 'unlocked' });
      }
    },

    handleAppState(appState) {
      const { isEnabled, status, requestUnlock } = getState();
      if (appState === 'background' && isEnabled) {
        // Android's passcode prompt backgrounds the app, so cancelling it would otherwise reopen it.
        shouldPromptOnReturn = !isPromptOpen;
        if (status === 'unlocked') {
          setState({ status: 'locked' });
        }
      } else if (appState === 'active' && shouldPromptOnReturn) {
        shouldPromptOnReturn = false;
        void requestUnlock();
      }
    },
  }));
}

export async function waitUntilUnlocked(store: AppLockStore): Promise<void> {
  while (store.getState().status !== 'unlocked') {
    await new Promise<void>((resolve) => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}
