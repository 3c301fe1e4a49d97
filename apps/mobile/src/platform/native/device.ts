import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import { getCalendars, getLocales } from 'expo-localization';
import { hide } from 'expo-splash-screen';
import { AppState, Linking, Platform, Share } from 'react-native';
import type { Device, RandomSource } from '../device.ts';
import type { Services } from '../services.ts';

const HAPTIC_PLAYERS = {
  selection: Haptics.selectionAsync,
  impact: Haptics.impactAsync,
  success: Haptics.notificationAsync,
};

export const device: Device = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  modelName: modelName ?? '',
  appVersion: Constants.expoConfig?.version ?? '',
  getCurrentTime: () => new Date(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  getRegionCode: () => getLocales()[0].regionCode ?? undefined,
  subscribeToAppState(listener) {
    const subscription = AppState.addEventListener('change', (status) =>
      listener(status === 'active' || status === 'background' ? status : 'inactive'),
    );
    return () => subscription.remove();
  },
  openSystemSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  async shareText(message) {
    await Share.share({ message });
  },
  // A phone without a haptic engine rejects, and the action must still succeed.
  playHaptic: (kind) => void HAPTIC_PLAYERS[kind]().catch(() => {}),
  hideSplashScreen: hide,
  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

export const random: RandomSource = {
  createUuid: randomUUID,
  getRandomInteger(exclusiveMax) {
    const [randomValue = 0] = getRandomValues(new Uint32Array(1));
    return Math.floor((randomValue / 2 ** 32) * exclusiveMax);
  },
};

export const subscribeToUncaughtErrors: Services['subscribeToUncaughtErrors'] = (listener) => {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal = false) => {
    try {
      listener(error, isFatal);
    } finally {
      previousHandler(error, isFatal);
    }
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
};
