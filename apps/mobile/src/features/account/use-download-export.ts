import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { useServices } from '../../platform/services.ts';

/** Opens a new signed link of the member's data in the browser, which saves the file. */
export function useDownloadExport(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { device } = useServices();
  return useMutation({
    async mutationFn() {
      const { url } = await readBody(api.POST('/v1/me/export-link'));
      await device.openUrl(url);
    },
    meta: {
      errorMessages: { rate_limited: "You've asked several times. Please try again in an hour." },
    },
  });
}
