import { useQueryClient } from '@tanstack/react-query';
import { useRootNavigation } from '../../navigation/root-stack.ts';
import type { PaywallRequest } from './routes.ts';
import { BILLING_STATUS_QUERY_KEY, type BillingStatus } from './use-billing-status.ts';

/** The returned function resolves when the paywall closes: to true after a purchase. */
export function useShowPaywall(): (request: PaywallRequest) => Promise<boolean> {
  const navigation = useRootNavigation();
  const queryClient = useQueryClient();

  return (request) =>
    new Promise((resolve) => {
      // A tab receives only the tab navigator's `state` events.
      const rootStack = navigation.getParent<typeof navigation | undefined>() ?? navigation;
      const unsubscribe = rootStack.addListener('state', ({ data: { state } }) => {
        if (!state.routes.some((route) => route.name === 'Paywall')) {
          unsubscribe();
          const status = queryClient.getQueryData<BillingStatus>(BILLING_STATUS_QUERY_KEY);
          resolve(status?.isPremium === true);
        }
      });
      // A status cached before premium expired would be mistaken for a purchase.
      void queryClient.resetQueries({ queryKey: BILLING_STATUS_QUERY_KEY });
      navigation.navigate('Paywall', request);
    });
}
