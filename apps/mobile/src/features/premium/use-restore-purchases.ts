import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../platform/services.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { PENDING_PAYMENT_MESSAGE, PREMIUM_ERROR_MESSAGES } from './error-messages.ts';
import { usePurchaseVerifier, type VerificationResult } from './use-purchase-verifier.ts';

const RESULT_MESSAGES: Record<VerificationResult, string> = {
  active: 'Premium is restored.',
  pending: PENDING_PAYMENT_MESSAGE,
  inactive: "We didn't find an active subscription on this phone's store account.",
};

export function useRestorePurchases(): UseMutationResult<void, Error, void> {
  const { paymentProvider } = useServices();
  const { verifyOwnedPurchases } = usePurchaseVerifier();
  const showToast = useShowToast();
  return useMutation({
    async mutationFn() {
      if (await paymentProvider.restorePurchases()) {
        showToast({ message: RESULT_MESSAGES[await verifyOwnedPurchases()] });
      } else {
        showToast({ message: 'Nothing was restored. Sign in to the store and try again.' });
      }
    },
    meta: { errorMessages: PREMIUM_ERROR_MESSAGES },
  });
}
