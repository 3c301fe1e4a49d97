import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { getErrorMessage } from '../../api/error-messages.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Text } from '../../ui/text.tsx';
import { PENDING_PAYMENT_MESSAGE, PREMIUM_ERROR_MESSAGES } from './error-messages.ts';
import { PLAN_LABELS } from './labels.ts';
import type { PlanOffer } from './use-plan-offers.ts';
import { useSubscribe, type SubscribeOutcome } from './use-subscribe.ts';

const FAILURE_MESSAGES: Partial<Record<SubscribeOutcome, string>> = {
  declined: "The payment didn't go through. Check your payment method and try again.",
  timed_out: "The store didn't answer in time. Please try again.",
  inactive: "The store didn't start the subscription. Please try again.",
  unconfirmed: "We couldn't confirm your purchase yet. Try again: you won't be charged twice.",
};

export function SubscribeButton({ offer }: { offer: PlanOffer }): ReactElement {
  const { mutate: subscribe, data: outcome, error, isPending } = useSubscribe();
  const failureMessage = error
    ? getErrorMessage(error, PREMIUM_ERROR_MESSAGES)
    : outcome && FAILURE_MESSAGES[outcome];
  const message = outcome === 'pending' ? PENDING_PAYMENT_MESSAGE : failureMessage;

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    <>
      {message && <Notice message={message} color={failureMessage ? 'primary' : 'accent'} />}
      <Button
        label={failureMessage ? 'Try again' : 'Subscribe'}
        isLoading={isPending}
        onPress={() => subscribe(offer.productId)}
      />
      <Text variant="small" color="textMuted" align="center">
        {`${offer.displayPrice} ${PLAN_LABELS[offer.plan].period} until you cancel.`}
      </Text>
    </>
  );
}
