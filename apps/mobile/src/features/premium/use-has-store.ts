import { useAppConfig } from '../../api/use-app-config.ts';
import { useServices } from '../../platform/services.ts';

/** Whether the server can verify this platform's purchases. Undefined until the config loads. */
export function useHasStore(): boolean | undefined {
  const { device } = useServices();
  return useAppConfig().data?.storePlatforms.includes(device.platform);
}
