import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import { useAppConfig } from '../../api/use-app-config.ts';
import type { PermissionStatus } from '../../platform/permission.ts';
import { useServices } from '../../platform/services.ts';

const PUSH_PERMISSION_QUERY_KEY = ['notifications', 'push-permission'];

/**
 * Undefined if the server cannot push to this platform. Like every query it is read again on
 * foregrounding, so it follows a change in the system settings.
 */
export function usePushPermission(): PermissionStatus | undefined {
  const { push, device } = useServices();
  const isPushAvailable = useAppConfig().data?.pushPlatforms.includes(device.platform);
  const { data: permission } = useQuery({
    queryKey: PUSH_PERMISSION_QUERY_KEY,
    queryFn: () => push.getPermission(),
  });
  return isPushAvailable ? permission : undefined;
}

export function useRequestPushPermission(): UseMutationResult<boolean, Error, void> {
  const { push } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PUSH_PERMISSION_QUERY_KEY }),
  });
}
