import type { DevicePlatform } from '@overlap/domain';

export type Unsubscribe = () => void;
/** iOS is `inactive` in the app switcher and behind a system prompt. */
export type AppState = 'active' | 'inactive' | 'background';

export interface Device {
  platform: DevicePlatform;
  /** The model, such as "iPhone 17". */
  modelName: string;
  appVersion: string;
  getCurrentTime: () => Date;
  /** An IANA name. */
  getTimeZone: () => string;
  /** ISO 3166-1 alpha-2. */
  getRegionCode: () => string | undefined;
  subscribeToAppState: (listener: (appState: AppState) => void) => Unsubscribe;
  openSystemSettings: () => Promise<void>;
  openUrl: (url: string) => Promise<void>;
  /** Opens the system's share sheet. */
  shareText: (text: string) => Promise<void>;
  playHaptic: (kind: 'selection' | 'impact' | 'success') => void;
  hideSplashScreen: () => void;
  clearImageCache: () => Promise<void>;
}

/** Cryptographically secure. */
export interface RandomSource {
  createUuid: () => string;
  getRandomInteger: (exclusiveMax: number) => number;
}
