import { randomInt, randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { FakeDateTimePicker } from '../../dev/fake-date-time-picker.tsx';
import { createFakePaymentProvider } from '../../dev/fake-payment-provider.ts';
import { FakePinMap } from '../../dev/fake-pin-map.tsx';
import { createFakeSelfieView } from '../../dev/fake-selfie-view.tsx';
import type { Calendar } from '../../src/platform/calendar.ts';
import type { AppState } from '../../src/platform/device.ts';
import type { PermissionStatus } from '../../src/platform/permission.ts';
import type { Services } from '../../src/platform/services.ts';
import type { AcceptanceServer } from './acceptance-server.ts';
import { createEmitter } from './emitter.ts';
import { createFakeDialogs } from './fake-dialogs.ts';
import { createFakeNetwork } from './fake-network.ts';
import { createFakeStorage } from './fake-storage.ts';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** The member grants the permission when asked, unless `setPermission` has denied it. */
function createFakePermission() {
  let status: PermissionStatus = 'undetermined';
  return {
    setPermission(newStatus: PermissionStatus) {
      status = newStatus;
    },
    getPermission: async () => status,
    requestPermission: jest.fn(async () => {
      status = status === 'undetermined' ? 'granted' : status;
      return status === 'granted';
    }),
  };
}

function createFakePush() {
  const taps = createEmitter<[unknown]>();
  const tokenChanges = createEmitter<[string]>();
  const undeliveredTaps: unknown[] = [];
  const deviceToken = randomUUID().replaceAll('-', '');
  return {
    ...createFakePermission(),
    deviceToken,
    getDeviceToken: async () => deviceToken,
    changeToken: tokenChanges.emit,
    subscribeToTokenChanges: tokenChanges.subscribe,
    /** Before launch, this simulates a cold start from the push. */
    tapPush: (data: unknown) =>
      taps.hasListeners() ? taps.emit(data) : void undeliveredTaps.push(data),
    subscribeToTaps(listener: (data: unknown) => void) {
      undeliveredTaps.splice(0).forEach((data) => listener(data));
      return taps.subscribe(listener);
    },
  };
}

/** One phone's hardware and system services. Its state outlives a restart of the app. */
export function createFakeServices(server: AcceptanceServer) {
  const appStates = createEmitter<[AppState]>();
  const uncaughtErrors = createEmitter<[unknown, boolean]>();
  const createPhoto = async () => ({ uri: `file:///${randomUUID()}.jpg`, content: server.jpeg });
  const saveEvent: Calendar['openEventEditor'] = async () => 'saved';

  return {
    appLock: {
      isAvailable: jest.fn(async () => true),
      authenticateOwner: jest.fn(async () => true),
      setAppSwitcherProtection: jest.fn(async (_isEnabled: boolean) => {}),
    },
    calendar: { openEventEditor: jest.fn(saveEvent) },
    camera: {
      ...createFakePermission(),
      takePhoto: jest.fn(createPhoto),
      SelfieView: createFakeSelfieView(createPhoto),
    },
    deepLinks: undefined as Services['deepLinks'],
    device: {
      platform: Platform.OS === 'ios' ? ('ios' as const) : ('android' as const),
      modelName: 'Test phone',
      appVersion: '1.0.0',
      getCurrentTime: () => new Date(Date.now() + server.clockOffsetMs),
      getTimeZone: () => 'UTC',
      getRegionCode: () => 'US',
      setAppState: appStates.emit,
      subscribeToAppState: appStates.subscribe,
      openSystemSettings: jest.fn(async () => {}),
      openUrl: jest.fn(async (_url: string) => {}),
      shareText: jest.fn(async (_text: string) => {}),
      playHaptic: jest.fn(),
      hideSplashScreen: jest.fn(),
      clearImageCache: jest.fn(async () => {}),
    },
    dialogs: createFakeDialogs(),
    gallery: { pickPhotos: jest.fn(async (_maxCount: number) => [await createPhoto()]) },
    location: {
      ...createFakePermission(),
      // A street in San Francisco.
      getCoordinates: jest.fn(async () => ({ latitude: 37.80213, longitude: -122.41874 })),
    },
    network: createFakeNetwork(server.url),
    paymentProvider: createFakePaymentProvider(),
    push: createFakePush(),
    random: {
      createUuid: () => randomUUID(),
      getRandomInteger: (exclusiveMax: number) => randomInt(exclusiveMax),
    },
    storage: createFakeStorage(),
    emitUncaughtError: uncaughtErrors.emit,
    subscribeToUncaughtErrors: uncaughtErrors.subscribe,
    DateTimePicker: FakeDateTimePicker,
    PinMap: FakePinMap as Services['PinMap'],
  };
}
