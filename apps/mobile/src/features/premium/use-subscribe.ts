import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { isTransientError } from '../../api/api-error.ts';
import type { PurchaseResult } from '../../platform/payment-provider.ts';
import { useServices } from '../../platform/services.ts';
import { useSession } from '../../session/session-context.ts';
import { usePurchaseVerifier, type VerificationResult } from './use-purchase-verifier.ts';

/** `unconfirmed`: the store has a purchase that the server could not verify yet. */
export type SubscribeOutcome =
  VerificationResult | Exclude<PurchaseResult['outcome'], 'purchased'> | 'unconfirmed';

/** A mutation of a product id. */
export function useSubscribe(): UseMutationResult<SubscribeOutcome, Error, string> {
  const { paymentProvider } = useServices();
  const { userId } = useSession();
  const { verifyPurchase, verifyOwnedPurchases } = usePurchaseVerifier();

  async function purchaseProduct(productId: string): Promise<SubscribeOutcome> {
    // Google Play would sell the other plan as a second subscription.
    const ownedResult = await verifyOwnedPurchases();
    if (ownedResult !== 'inactive') {
      return ownedResult;
    }
    const result = await paymentProvider.startSubscription({ productId, userId });
    return result.outcome === 'purchased' ? verifyPurchase(result.purchase) : result.outcome;
  }

  return useMutation({
    async mutationFn(productId: string) {
      try {
        return await purchaseProduct(productId);
      } catch (error) {
        if (isTransientError(error)) {
          return 'unconfirmed';
        }
        throw error;
      }
    },
    meta: { handledErrors: 'all' },
  });
}
