import type { Unsubscribe } from '../../src/platform/device.ts';
import type { Dialogs } from '../../src/platform/dialogs.ts';
import type { PermissionControl } from '../../src/platform/permission.ts';
import type { Services } from '../../src/platform/services.ts';
import { FakeDateTimePicker } from '../fake-date-time-picker.tsx';
import { createFakePaymentProvider } from '../fake-payment-provider.ts';
import { FakePinMap } from '../fake-pin-map.tsx';
import { createFakeSelfieView } from '../fake-selfie-view.tsx';
import { pickFiles, pickSelfieFile } from './pick-files.ts';

const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? location.port;

/** The status is in localStorage under `permission/<name>`. Set it to "denied" to try that path. */
function createPreviewPermission(name: string): PermissionControl {
  const key = `permission/${name}`;
  return {
    async getPermission() {
      const status = localStorage.getItem(key);
      return status === 'granted' || status === 'denied' ? status : 'undetermined';
    },
    async requestPermission() {
      localStorage.setItem(key, localStorage.getItem(key) ?? 'granted');
      return localStorage.getItem(key) === 'granted';
    },
  };
}

function subscribeToEvents(eventNames: string[], listener: EventListener): Unsubscribe {
  eventNames.forEach((name) => addEventListener(name, listener));
  return () => eventNames.forEach((name) => removeEventListener(name, listener));
}

function ignoreSubscription(): Unsubscribe {
  return () => {};
}

export function createPreviewServices(dialogs: Dialogs): Services {
  return {
    appLock: {
      isAvailable: async () => true,
      authenticateOwner: async () => confirm('Unlock?'),
      setAppSwitcherProtection: async () => {},
    },
    calendar: { openEventEditor: () => Promise.reject(new Error('the preview has no calendar')) },
    camera: {
      ...createPreviewPermission('camera'),
      takePhoto: async () => (await pickFiles(1))[0],
      SelfieView: createFakeSelfieView(pickSelfieFile),
    },
    device: {
      platform: 'ios',
      modelName: 'Browser preview',
      appVersion: 'preview',
      getCurrentTime: () => new Date(),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      getRegionCode: () => navigator.language.split('-')[1],
      subscribeToAppState: (listener) =>
        subscribeToEvents(['visibilitychange'], () =>
          listener(document.hidden ? 'background' : 'active'),
        ),
      openSystemSettings: async () => alert('On a phone, this opens the system settings.'),
      openUrl: async (url) => void open(url),
      shareText: async (text) => alert(text),
      playHaptic: () => {},
      hideSplashScreen: () => {},
      clearImageCache: async () => {},
    },
    dialogs,
    gallery: { pickPhotos: pickFiles },
    location: {
      ...createPreviewPermission('location'),
      getCoordinates: async () => ({ latitude: 37.7749, longitude: -122.4194 }),
    },
    network: {
      apiUrl: `http://${location.hostname}:${API_PORT}`,
      fetch: (request, options) => fetch(request, options),
      WebSocket,
      subscribeToConnectivity(listener) {
        listener(true);
        return subscribeToEvents(['online', 'offline'], ({ type }) => listener(type === 'online'));
      },
    },
    paymentProvider: createFakePaymentProvider(),
    push: {
      ...createPreviewPermission('push'),
      getDeviceToken: async () => '0'.repeat(64),
      subscribeToTokenChanges: ignoreSubscription,
      subscribeToTaps: ignoreSubscription,
    },
    random: {
      createUuid: () => crypto.randomUUID(),
      getRandomInteger: (exclusiveMax) => Math.floor(Math.random() * exclusiveMax),
    },
    storage: {
      openEncryptedStore: async () => ({
        getString: (key) => localStorage.getItem(key) ?? undefined,
        set: (key, value) => localStorage.setItem(key, value),
        remove: (key) => localStorage.removeItem(key),
        getAllKeys: () => Object.keys(localStorage),
      }),
      readSecret: async (name) => localStorage.getItem(name),
      writeSecret: async (name, value) => localStorage.setItem(name, value),
      deleteSecret: async (name) => localStorage.removeItem(name),
    },
    subscribeToUncaughtErrors: ignoreSubscription,
    DateTimePicker: FakeDateTimePicker,
    PinMap: FakePinMap,
  };
}
