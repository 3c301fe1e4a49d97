import { preventAutoHideAsync } from 'expo-splash-screen';
import type { PaymentProvider } from '../payment-provider.ts';
import type { Services } from '../services.ts';
import { appLock } from './app-lock.ts';
import { calendar } from './calendar.ts';
import { camera, gallery } from './camera.tsx';
import { DateTimePicker } from './date-time-picker.tsx';
import { device, random, subscribeToUncaughtErrors } from './device.ts';
import { dialogs } from './dialogs.ts';
import { location } from './location.ts';
import { createDeepLinks, createNetwork } from './network.ts';
import { PinMap } from './pin-map.tsx';
import { createPush } from './push.ts';
import { storage } from './storage.ts';

/** Call it once, before the first render. The splash screen stays until the app hides it. */
export function createNativeServices(apiUrl: string, paymentProvider: PaymentProvider): Services {
  void preventAutoHideAsync();
  return {
    appLock,
    calendar,
    camera,
    deepLinks: createDeepLinks(),
    device,
    dialogs,
    gallery,
    location,
    network: createNetwork(apiUrl),
    paymentProvider,
    push: createPush(),
    random,
    storage,
    subscribeToUncaughtErrors,
    DateTimePicker,
    PinMap,
  };
}
