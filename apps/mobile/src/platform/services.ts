import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '../use-required-context.ts';
import type { AppLock } from './app-lock.ts';
import type { Calendar, DateTimePickerProps } from './calendar.ts';
import type { Camera, Gallery } from './camera.ts';
import type { Device, RandomSource, Unsubscribe } from './device.ts';
import type { Dialogs } from './dialogs.ts';
import type { Location, PinMapProps } from './location.ts';
import type { DeepLinks, Network } from './network.ts';
import type { PaymentProvider } from './payment-provider.ts';
import type { Push } from './push.ts';
import type { DeviceStorage } from './storage.ts';

/** Everything that the app needs from the phone. Each entry point supplies it. */
export interface Services {
  appLock: AppLock;
  calendar: Calendar;
  camera: Camera;
  deepLinks?: DeepLinks;
  device: Device;
  dialogs: Dialogs;
  gallery: Gallery;
  location: Location;
  network: Network;
  paymentProvider: PaymentProvider;
  push: Push;
  random: RandomSource;
  storage: DeviceStorage;
  /** The listener runs before the default handler, which ends the process on a fatal error. */
  subscribeToUncaughtErrors: (listener: (error: unknown, isFatal: boolean) => void) => Unsubscribe;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Undefined in an Android build without a Google Maps API key. */
  PinMap?: ComponentType<PinMapProps>;
}

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
