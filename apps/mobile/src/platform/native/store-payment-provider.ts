import { MINUTE_MS } from '@overlap/domain';
import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import type {
  PaymentProvider,
  PurchaseResult,
  StoreProduct,
  StorePurchase,
} from '../payment-provider.ts';

// A purchase that completes after the timeout still reaches `subscribeToPurchases`.
const PURCHASE_TIMEOUT_MS = 3 * MINUTE_MS;

const RESULTS_BY_ERROR_CODE: Partial<Record<Iap.ErrorCode, PurchaseResult>> = {
  [Iap.ErrorCode.UserCancelled]: { outcome: 'cancelled' },
  [Iap.ErrorCode.DeferredPayment]: { outcome: 'pending' },
  [Iap.ErrorCode.Pending]: { outcome: 'pending' },
  [Iap.ErrorCode.NetworkError]: { outcome: 'timed_out' },
  [Iap.ErrorCode.ServiceDisconnected]: { outcome: 'timed_out' },
  [Iap.ErrorCode.ServiceError]: { outcome: 'timed_out' },
  [Iap.ErrorCode.ServiceTimeout]: { outcome: 'timed_out' },
};

interface Offer extends StoreProduct {
  /** Google Play requires it for a purchase. */
  offerToken?: string;
}

function convertToOffer(product: Iap.Product | Iap.ProductSubscription): Offer | undefined {
  if (product.platform === 'ios') {
    return { productId: product.id, price: product.price ?? 0, displayPrice: product.displayPrice };
  }
  // The product's own `displayPrice` can be that of a trial. Only a base plan has a single phase.
  const basePlan = product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  if (!basePlan?.offerTokenAndroid) {
    return undefined;
  }
  const { price, displayPrice, offerTokenAndroid: offerToken } = basePlan;
  return { productId: product.id, price, displayPrice, offerToken };
}

async function listOffers(productIds: string[]): Promise<Offer[]> {
  const products = await Iap.fetchProducts({ skus: productIds, type: 'subs' });
  return (products ?? []).flatMap((product) => convertToOffer(product) ?? []);
}

function convertToStorePurchase(purchase: Iap.Purchase): StorePurchase {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return {
    purchaseToken: purchase.purchaseToken ?? '',
    async finishTransaction() {
      // Google Play refuses to acknowledge a pending purchase.
      if (purchase.purchaseState !== 'pending' && !isAcknowledged) {
        await Iap.finishTransaction({ purchase, isConsumable: false });
      }
    },
  };
}

/** The result arrives as an event: expo-iap does not define what `requestPurchase` resolves to. */
function requestSubscription(
  { productId: sku, offerToken }: Offer,
  userId: string,
): Promise<PurchaseResult> {
  return new Promise((resolve) => {
    function settleRequest(result: PurchaseResult): void {
      clearTimeout(timeout);
      subscriptions.forEach((subscription) => subscription.remove());
      resolve(result);
    }
    function handlePurchase(purchase: Iap.Purchase): void {
      settleRequest({ outcome: 'purchased', purchase: convertToStorePurchase(purchase) });
    }
    function handleError({ code = Iap.ErrorCode.Unknown }: Iap.ExpoPurchaseError): void {
      settleRequest(RESULTS_BY_ERROR_CODE[code] ?? { outcome: 'declined' });
    }

    const timeout = setTimeout(() => settleRequest({ outcome: 'timed_out' }), PURCHASE_TIMEOUT_MS);
    const subscriptions = [
      // StoreKit can answer with a transaction that it has delivered before.
      Iap.purchaseUpdatedListener(handlePurchase, { dedupeTransactionIOS: false }),
      Iap.purchaseErrorListener((error) => {
        // iOS also emits the failure of a concurrent `fetchProducts`.
        if (error.code !== Iap.ErrorCode.QueryProduct) {
          handleError(error);
        }
      }),
    ];
    Iap.requestPurchase({
      type: 'subs',
      request: {
        apple: { sku, appAccountToken: userId },
        google: {
          skus: [sku],
          obfuscatedAccountId: userId,
          subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
        },
      },
    }).catch(handleError);
  });
}

export function createStorePaymentProvider(): PaymentProvider {
  let isConnected = false;

  async function connectToStore(): Promise<void> {
    isConnected ||= await Iap.initConnection();
  }

  return {
    async listProducts(productIds) {
      await connectToStore();
      return listOffers(productIds);
    },

    async startSubscription({ productId, userId }) {
      await connectToStore();
      const [offer] = await listOffers([productId]);
      if (!offer) {
        throw new Error(`the store does not sell productId ${productId}`);
      }
      return requestSubscription(offer, userId);
    },

    async getStatus() {
      await connectToStore();
      return { purchases: (await Iap.getAvailablePurchases()).map(convertToStorePurchase) };
    },

    async restorePurchases() {
      await connectToStore();
      // A cancelled App Store sign-in has no error code of its own.
      return Iap.restorePurchases().then(
        () => true,
        () => false,
      );
    },

    cancelSubscription: (productId) =>
      Iap.deepLinkToSubscriptions({
        skuAndroid: productId,
        packageNameAndroid: Constants.expoConfig?.android?.package,
      }),

    subscribeToPurchases(listener) {
      // Subscribe first: connecting replays the unfinished App Store transactions.
      const subscription = Iap.purchaseUpdatedListener((purchase) =>
        listener(convertToStorePurchase(purchase)),
      );
      // After a failure, the next call of any other method connects.
      connectToStore().catch(() => {});
      return subscription.remove;
    },
  };
}
