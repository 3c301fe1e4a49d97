import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useApi, useConnectionStatus } from '../../api/api-context.ts';
import { useServices } from '../../platform/services.ts';
import { CURRENT_USER_QUERY_KEY, useCurrentUser } from '../../session/use-current-user.ts';

/** Sends the device's time zone, which determines the member's calendar date and daily resets. */
export function useTimeZoneSynchronization(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { device } = useServices();
  const deviceTimeZone = useSyncExternalStore(device.subscribeToAppState, device.getTimeZone);
  const serverTimeZone = useCurrentUser().timeZone;
  const isOnline = useConnectionStatus() === 'online';
  const { mutate: sendTimeZone } = useMutation({
    mutationFn: (timeZone: string) => api.PUT('/v1/me/time-zone', { body: { timeZone } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: CURRENT_USER_QUERY_KEY }),
    // The member did not ask for this, and the next launch or reconnection repeats it.
    meta: { handledErrors: 'all' },
  });

  useEffect(() => {
    if (isOnline && deviceTimeZone !== serverTimeZone) {
      sendTimeZone(deviceTimeZone);
    }
  }, [isOnline, deviceTimeZone, serverTimeZone, sendTimeZone]);
}
