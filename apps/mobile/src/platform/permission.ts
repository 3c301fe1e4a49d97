/** `undetermined`: the system can still ask. `denied`: only the system settings can change it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionControl {
  getPermission: () => Promise<PermissionStatus>;
  /** Resolves to whether the permission is granted. */
  requestPermission: () => Promise<boolean>;
}
