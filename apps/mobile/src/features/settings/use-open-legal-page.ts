import { useMutation } from '@tanstack/react-query';
import { useServices } from '../../platform/services.ts';

type LegalPage = 'terms' | 'privacy' | 'child-safety' | 'support';

/** Returns the function that opens one of the server's pages in the browser. */
export function useOpenLegalPage(): (page: LegalPage) => void {
  const { device, network } = useServices();
  return useMutation({
    mutationFn: (page: LegalPage) => device.openUrl(`${network.apiUrl}/${page}`),
  }).mutate;
}
