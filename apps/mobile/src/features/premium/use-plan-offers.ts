import { PLAN_MONTH_COUNTS, SUBSCRIPTION_PLANS, type SubscriptionPlan } from '@overlap/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PaymentProvider, StoreProduct } from '../../platform/payment-provider.ts';
import { useServices } from '../../platform/services.ts';

type ProductIds = Record<SubscriptionPlan, string>;

export interface PlanOffer extends StoreProduct {
  plan: SubscriptionPlan;
  /** Compared with paying monthly, rounded down. */
  savingPercent: number;
}

function computeSavingPercent(plan: SubscriptionPlan, price: number, monthlyPrice = 0): number {
  const fullPrice = monthlyPrice * PLAN_MONTH_COUNTS[plan];
  return price > 0 && price < fullPrice ? Math.floor((1 - price / fullPrice) * 100) : 0;
}

async function listPlanOffers(
  paymentProvider: PaymentProvider,
  productIds: ProductIds,
): Promise<PlanOffer[]> {
  const products = await paymentProvider.listProducts(Object.values(productIds));
  if (products.length === 0) {
    throw new Error(`the store sells none of productIds ${Object.values(productIds).join(', ')}`);
  }
  const findProduct = (plan: SubscriptionPlan): StoreProduct | undefined =>
    products.find(({ productId }) => productId === productIds[plan]);
  return SUBSCRIPTION_PLANS.flatMap((plan) => {
    const product = findProduct(plan);
    if (!product) {
      return [];
    }
    const savingPercent = computeSavingPercent(plan, product.price, findProduct('monthly')?.price);
    return { ...product, plan, savingPercent };
  });
}

/** The plans at the store's localized prices. */
export function usePlanOffers(productIds: ProductIds | undefined): UseQueryResult<PlanOffer[]> {
  const { paymentProvider } = useServices();
  return useQuery({
    queryKey: ['plan-offers', productIds],
    queryFn: productIds ? () => listPlanOffers(paymentProvider, productIds) : skipToken,
  });
}
