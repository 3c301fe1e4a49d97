import type { Unsubscribe } from './device.ts';

export interface StoreProduct {
  productId: string;
  /** The price of one period, in the member's currency. */
  price: number;
  /** `price`, formatted by the store. */
  displayPrice: string;
}

export interface PlanRequest {
  productId: string;
  /** Binds the purchase to the member. */
  userId: string;
}

export interface StorePurchase {
  purchaseToken: string;
  /** Call it only after the server has verified the purchase: the store then stops replaying it. */
  finishTransaction: () => Promise<void>;
}

/** `pending`: the payment awaits a bank, a parent's approval or cash, and can complete later. */
export type PurchaseResult =
  | { outcome: 'purchased'; purchase: StorePurchase }
  | { outcome: 'cancelled' | 'declined' | 'pending' | 'timed_out' };

/** The phone's store. Nothing here grants premium: only the server's verification does. */
export interface PaymentProvider {
  /** Omits the products that the store does not sell. */
  listProducts: (productIds: string[]) => Promise<StoreProduct[]>;
  /** Opens the store's payment sheet. */
  startSubscription: (plan: PlanRequest) => Promise<PurchaseResult>;
  /** Reads the store account's active and pending purchases, without a prompt. */
  getStatus: () => Promise<{ purchases: StorePurchase[] }>;
  /** Refreshes `getStatus`. Resolves to false if the store's sign-in fails or is cancelled. */
  restorePurchases: () => Promise<boolean>;
  /** Opens the store's subscription page, since an app cannot cancel by itself. */
  cancelSubscription: (productId?: string) => Promise<void>;
  /** Reports each completed purchase, including renewals and late approvals. */
  subscribeToPurchases: (listener: (purchase: StorePurchase) => void) => Unsubscribe;
}
