import { SUBSCRIPTION_PLANS, type SubscriptionPlan } from '@overlap/domain';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PaymentProvider, StoreProduct } from '../../platform/payment-provider.ts';
import { useServices } from '../../platform/services.ts';

type ProductIds = Record<SubscriptionPlan, string>;

export interface PlanOffer extends StoreProduct {
  plan: SubscriptionPlan;
}

async function listPlanOffers(
  paymentProvider: PaymentProvider,
  productIds: ProductIds,
): Promise<PlanOffer[]> {
  const products = await paymentProvider.listProducts(Object.values(productIds));
  if (products.length === 0) {
    throw new Error(`the store sells none of productIds ${Object.values(productIds).join(', ')}`);
  }
  return SUBSCRIPTION_PLANS.flatMap((plan) => {
    const product = products.find(({ productId }) => productId === productIds[plan]);
    return product ? { ...product, plan } : [];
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
