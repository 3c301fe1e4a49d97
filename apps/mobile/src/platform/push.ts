import type { Unsubscribe } from './device.ts';
import type { PermissionControl } from './permission.ts';

/** The system displays no push while the app is in the foreground. */
export interface Push extends PermissionControl {
  /** The APNs or FCM token. Rejects if the gateway is unreachable. */
  getDeviceToken: () => Promise<string>;
  subscribeToTokenChanges: (listener: (deviceToken: string) => void) => Unsubscribe;
  /** Reports the `data` of each tapped push once, the one that launched the app included. */
  subscribeToTaps: (listener: (data: unknown) => void) => Unsubscribe;
}
