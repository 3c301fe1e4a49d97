import type {
  PaymentProvider,
  PurchaseResult,
  StorePurchase,
} from '../src/platform/payment-provider.ts';

const PRODUCTS = [
  { productId: 'premium_monthly', displayPrice: '$14.99' },
  { productId: 'premium_quarterly', displayPrice: '$29.99' },
];

interface FakePaymentProvider extends PaymentProvider {
  /** Sets the outcome of each later `startSubscription`. The initial one is `purchased`. */
  setOutcome: (outcome: PurchaseResult['outcome']) => void;
  approvePendingPurchases: () => void;
  /** Every purchase that the store has charged for. */
  purchases: (StorePurchase & { isFinished: boolean })[];
}

/** Issues the tokens that the server's fake stores accept. */
export function createFakePaymentProvider(): FakePaymentProvider {
  const purchases: FakePaymentProvider['purchases'] = [];
  const pendingTokens: string[] = [];
  const listeners = new Set<(purchase: StorePurchase) => void>();
  let outcome: PurchaseResult['outcome'] = 'purchased';

  function completePurchase(purchaseToken: string): StorePurchase {
    const purchase = {
      purchaseToken,
      isFinished: false,
      async finishTransaction() {
        purchase.isFinished = true;
      },
    };
    purchases.push(purchase);
    listeners.forEach((listener) => listener(purchase));
    return purchase;
  }

  return {
    purchases,
    setOutcome(newOutcome) {
      outcome = newOutcome;
    },
    approvePendingPurchases: () => pendingTokens.splice(0).forEach(completePurchase),
    listProducts: async (productIds) =>
      PRODUCTS.filter((product) => productIds.includes(product.productId)),
    async startSubscription({ productId, userId }) {
      const purchaseToken = `fake:${userId}:${productId}:${Date.now()}`;
      if (outcome === 'purchased') {
        return { outcome, purchase: completePurchase(purchaseToken) };
      }
      if (outcome === 'pending') {
        pendingTokens.push(purchaseToken);
      }
      return { outcome };
    },
    getStatus: async () => ({ purchases: [...purchases] }),
    restorePurchases: async () => true,
    async cancelSubscription() {},
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
