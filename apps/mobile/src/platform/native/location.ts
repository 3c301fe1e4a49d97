import * as ExpoLocation from 'expo-location';
import type { Location } from '../location.ts';
import { createPermissionControl } from './permission-control.ts';

const POSITION_TIMEOUT_MS = 15_000;

export const location: Location = {
  ...createPermissionControl(
    ExpoLocation.getForegroundPermissionsAsync,
    ExpoLocation.requestForegroundPermissionsAsync,
  ),
  // expo-location has no timeout, and indoors it can wait indefinitely.
  getCoordinates: () =>
    new Promise((resolve, reject) => {
      const timeout = setTimeout(
        () => reject(new Error(`no position within ${POSITION_TIMEOUT_MS} ms`)),
        POSITION_TIMEOUT_MS,
      );
      void ExpoLocation.getCurrentPositionAsync({ accuracy: ExpoLocation.Accuracy.Low })
        .then(({ coords: { latitude, longitude } }) => resolve({ latitude, longitude }), reject)
        .finally(() => clearTimeout(timeout));
    }),
};
