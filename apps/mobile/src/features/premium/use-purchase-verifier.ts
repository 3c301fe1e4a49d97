import { useQueryClient } from '@tanstack/react-query';
import { readBody } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import { hasErrorCode } from '../../api/api-error.ts';
import type { StorePurchase } from '../../platform/payment-provider.ts';
import { useServices } from '../../platform/services.ts';
import { useCacheBillingStatus, type BillingStatus } from './use-billing-status.ts';

export type VerificationResult = 'active' | 'pending' | 'inactive';

interface PurchaseVerifier {
  /** Sends the purchase to the server, and finishes its transaction once that has verified it. */
  verifyPurchase: (purchase: StorePurchase) => Promise<VerificationResult>;
  /** Verifies every purchase of the phone's store account. */
  verifyOwnedPurchases: () => Promise<VerificationResult>;
}

/** A failure is harmless: the App Store replays the transaction, and the server acknowledges. */
function finishTransaction(purchase: StorePurchase): void {
  purchase.finishTransaction().catch(() => {});
}

export function usePurchaseVerifier(): PurchaseVerifier {
  const api = useApi();
  const queryClient = useQueryClient();
  const cacheBillingStatus = useCacheBillingStatus();
  const { device, paymentProvider } = useServices();

  async function submitPurchase(purchase: StorePurchase): Promise<BillingStatus> {
    const body = { storePlatform: device.platform, purchaseToken: purchase.purchaseToken };
    try {
      const status = await readBody(api.POST('/v1/billing/purchases', { body }));
      finishTransaction(purchase);
      return status;
    } catch (error) {
      // The server has verified this purchase too, and credited it to its owner.
      if (hasErrorCode(error, 'purchase_in_use')) {
        finishTransaction(purchase);
      }
      throw error;
    }
  }

  async function verifyPurchase(purchase: StorePurchase): Promise<VerificationResult> {
    const status = await submitPurchase(purchase);
    await cacheBillingStatus(status);
    // The signal can be lost: Google Play's payment sheet backgrounds the app, closing the socket.
    await queryClient.invalidateQueries({
      predicate: (query) => query.meta?.invalidatedBy?.includes('account_changed') === true,
    });
    if (status.isPremium) {
      return 'active';
    }
    return status.subscription?.state === 'pending' ? 'pending' : 'inactive';
  }

  async function verifyOwnedPurchases(): Promise<VerificationResult> {
    const { purchases } = await paymentProvider.getStatus();
    // Each result describes the whole account, so the last one includes the earlier purchases.
    let result: VerificationResult = 'inactive';
    for (const purchase of purchases) {
      result = await verifyPurchase(purchase);
    }
    return result;
  }

  return { verifyPurchase, verifyOwnedPurchases };
}
