import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV } from 'react-native-mmkv';
import type { DeviceStorage } from '../storage.ts';

const STORE_ID = 'app';
const ENCRYPTION_KEY_NAME = 'store-encryption-key';
// MMKV takes a string of at most 32 bytes, which is the base64 length of 24 bytes.
const ENCRYPTION_KEY_BYTE_COUNT = 24;
// iOS can prewarm the app while the phone is locked. The secrets stay out of backups.
const SECRET_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Synchronous, so that concurrent callers at the first launch cannot create two keys. */
function getEncryptionKey(): string {
  const storedKey = SecureStore.getItem(ENCRYPTION_KEY_NAME, SECRET_OPTIONS);
  if (storedKey) {
    return storedKey;
  }
  // A store restored from another phone's backup has no key.
  deleteMMKV(STORE_ID);
  const keyBytes = getRandomValues(new Uint8Array(ENCRYPTION_KEY_BYTE_COUNT));
  const encryptionKey = btoa(String.fromCharCode(...keyBytes));
  SecureStore.setItem(ENCRYPTION_KEY_NAME, encryptionKey, SECRET_OPTIONS);
  return encryptionKey;
}

export const storage: DeviceStorage = {
  openEncryptedStore: async () =>
    createMMKV({
      id: STORE_ID,
      encryptionKey: getEncryptionKey(),
      encryptionType: 'AES-256',
      recoveryStrategy: 'recover-on-error',
    }),
  readSecret: (name) => SecureStore.getItemAsync(name, SECRET_OPTIONS),
  writeSecret: (name, value) => SecureStore.setItemAsync(name, value, SECRET_OPTIONS),
  deleteSecret: (name) => SecureStore.deleteItemAsync(name, SECRET_OPTIONS),
};
