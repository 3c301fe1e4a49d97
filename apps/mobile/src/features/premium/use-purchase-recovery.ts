import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../platform/services.ts';
import { useCurrentUser } from '../../session/use-current-user.ts';
import { useHasStore } from './use-has-store.ts';
import { usePurchaseVerifier } from './use-purchase-verifier.ts';

/** Completes the purchases that were interrupted, approved later or made outside the app. */
export function usePurchaseRecovery(): void {
  const { paymentProvider } = useServices();
  const { isPremium } = useCurrentUser();
  const hasStore = useHasStore() === true;
  const { verifyPurchase, verifyOwnedPurchases } = usePurchaseVerifier();
  const { mutate: recoverPurchase } = useMutation({
    mutationFn: verifyPurchase,
    meta: { handledErrors: 'all' },
  });

  useEffect(
    () => (hasStore ? paymentProvider.subscribeToPurchases(recoverPurchase) : undefined),
    [hasStore, paymentProvider, recoverPurchase],
  );

  // As a query, it runs at start, on foregrounding and on reconnecting.
  useQuery({
    queryKey: ['purchase-recovery'],
    queryFn: verifyOwnedPurchases,
    enabled: hasStore && !isPremium,
    staleTime: 0,
  });
}
