import type { PermissionResponse } from 'expo';
import type { PermissionControl } from '../permission.ts';

export function createPermissionControl(
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): PermissionControl {
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getResponse();
      if (granted) {
        return 'granted';
      }
      return canAskAgain ? 'undetermined' : 'denied';
    },
    requestPermission: async () => (await requestResponse()).granted,
  };
}
