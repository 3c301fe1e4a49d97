import { useMutation } from '@tanstack/react-query';
import { useServices } from '../platform/services.ts';

/** Returns the function that opens the app's page in the system settings. A failure becomes a toast. */
export function useOpenSystemSettings(): () => void {
  const { device } = useServices();
  return useMutation({ mutationFn: () => device.openSystemSettings() }).mutate;
}
