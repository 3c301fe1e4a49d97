import { setImmediate } from 'node:timers/promises';
import { createMemoryStore } from '../../../../test/harness/fake-storage.ts';
import type { AppState } from '../../../platform/device.ts';
import { createAccountStorage } from '../../../storage/account-storage.ts';
import { createAppLockStore } from './app-lock-store.ts';

async function createEnabledLock() {
  const appLock = {
    isAvailable: jest.fn(async () => true),
    authenticateOwner: jest.fn(async () => true),
    setAppSwitcherProtection: async () => {},
  };
  const { getState } = createAppLockStore(
    appLock,
    createAccountStorage(createMemoryStore(), 'user'),
  );
  await getState().setEnabled(true);
  appLock.authenticateOwner.mockClear();

  async function emitAppStates(...appStates: AppState[]) {
    for (const appState of appStates) {
      getState().handleAppState(appState);
      await setImmediate();
    }
  }

  /** Answers the next prompt as Android's passcode screen does: from another activity. */
  function answerPasscodePrompt(isOwner: boolean) {
    appLock.authenticateOwner.mockImplementationOnce(async () => {
      getState().handleAppState('background');
      return isOwner;
    });
  }

  return { appLock, getState, emitAppStates, answerPasscodePrompt };
}

test('a system overlay that makes the app inactive does not lock it', async () => {
  const { appLock, emitAppStates } = await createEnabledLock();

  await emitAppStates('inactive', 'active');

  expect(appLock.authenticateOwner).not.toHaveBeenCalled();
});

test('a cancelled biometric prompt does not reopen', async () => {
  const { appLock, emitAppStates } = await createEnabledLock();
  appLock.authenticateOwner.mockResolvedValue(false);

  await emitAppStates('background', 'active', 'inactive', 'active');

  expect(appLock.authenticateOwner).toHaveBeenCalledTimes(1);
});

test.each([
  { isOwner: true, expectedStatus: 'unlocked' },
  { isOwner: false, expectedStatus: 'locked' },
])(
  'a prompt that backgrounds the app opens once and leaves it $expectedStatus',
  async ({ isOwner, expectedStatus }) => {
    const { appLock, getState, emitAppStates, answerPasscodePrompt } = await createEnabledLock();
    answerPasscodePrompt(isOwner);

    await emitAppStates('background', 'active', 'active');

    expect(appLock.authenticateOwner).toHaveBeenCalledTimes(1);
    expect(getState().status).toBe(expectedStatus);
  },
);

test('a prompt that throws leaves the app locked', async () => {
  const { appLock, getState, emitAppStates } = await createEnabledLock();
  appLock.authenticateOwner.mockRejectedValue(new Error('no current activity'));

  await emitAppStates('background', 'active');

  expect(getState().status).toBe('locked');
});

test('the app unlocks once the phone has no passcode', async () => {
  const { appLock, getState, emitAppStates } = await createEnabledLock();
  appLock.isAvailable.mockResolvedValue(false);
  appLock.authenticateOwner.mockResolvedValue(false);

  await emitAppStates('background', 'active');

  expect(getState().status).toBe('unlocked');
});

test('only the owner can disable the lock', async () => {
  const { appLock, getState } = await createEnabledLock();
  appLock.authenticateOwner.mockResolvedValue(false);

  await getState().setEnabled(false);

  expect(getState().isEnabled).toBe(true);
});
