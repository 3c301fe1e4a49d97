import type {
  PaymentProvider,
  PlanRequest,
  PurchaseResult,
  StorePurchase,
} from '../src/platform/payment-provider.ts';

const PRODUCTS = [
  { productId: 'premium_monthly', price: 14.99, displayPrice: '$14.99' },
  { productId: 'premium_quarterly', price: 29.99, displayPrice: '$29.99' },
];

interface FakePaymentProvider extends PaymentProvider {
  /** Sets the outcome of each later `startSubscription`. The initial one is `purchased`. */
  setOutcome: (outcome: PurchaseResult['outcome']) => void;
  approvePendingPurchases: () => void;
  /** Adds a purchase from another phone, which only `restorePurchases` finds. */
  addRestorablePurchase: (plan: PlanRequest) => void;
  /** Every purchase that the store has charged for. */
  purchases: (StorePurchase & { isFinished: boolean })[];
}

/** The format that the server's fake stores accept. */
function createPurchaseToken({ productId, userId }: PlanRequest): string {
  return `fake:${userId}:${productId}:${Date.now()}`;
}

export function createFakePaymentProvider(): FakePaymentProvider {
  const purchases: FakePaymentProvider['purchases'] = [];
  const pendingTokens: string[] = [];
  const restorableTokens: string[] = [];
  const listeners = new Set<(purchase: StorePurchase) => void>();
  let outcome: PurchaseResult['outcome'] = 'purchased';

  function addPurchase(purchaseToken: string): StorePurchase {
    const purchase = {
      purchaseToken,
      isFinished: false,
      async finishTransaction() {
        purchase.isFinished = true;
      },
    };
    purchases.push(purchase);
    return purchase;
  }

  function completePurchase(purchaseToken: string): StorePurchase {
    const purchase = addPurchase(purchaseToken);
    listeners.forEach((listener) => listener(purchase));
    return purchase;
  }

  return {
    purchases,
    setOutcome(newOutcome) {
      outcome = newOutcome;
    },
    approvePendingPurchases: () => pendingTokens.splice(0).forEach(completePurchase),
    addRestorablePurchase: (plan) => void restorableTokens.push(createPurchaseToken(plan)),
    listProducts: async (productIds) =>
      PRODUCTS.filter((product) => productIds.includes(product.productId)),
    async startSubscription(plan) {
      const purchaseToken = createPurchaseToken(plan);
      if (outcome === 'purchased') {
        return { outcome, purchase: completePurchase(purchaseToken) };
      }
      if (outcome === 'pending') {
        pendingTokens.push(purchaseToken);
      }
      return { outcome };
    },
    getStatus: async () => ({ purchases: [...purchases] }),
    async restorePurchases() {
      restorableTokens.splice(0).forEach(addPurchase);
      return true;
    },
    async cancelSubscription() {},
    subscribeToPurchases(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
