import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApi } from '../../api/api-context.ts';
import { useServices } from '../../platform/services.ts';
import { usePushPermission } from './use-push-permission.ts';

/** Keeps the server's copy of the device token current while push is permitted. */
export function usePushRegistration(): void {
  const api = useApi();
  const { push, device } = useServices();
  const permission = usePushPermission();
  const [changedToken, setChangedToken] = useState<string>();
  useEffect(() => push.subscribeToTokenChanges(setChangedToken), [push]);

  // Unlike a mutation, a query runs again on foregrounding and on reconnection.
  useQuery({
    queryKey: ['notifications', 'push-registration', changedToken],
    async queryFn() {
      const token = changedToken ?? (await push.getDeviceToken());
      await api.PUT('/v1/notifications/push-token', { body: { platform: device.platform, token } });
      return token;
    },
    enabled: permission === 'granted',
  });
}
