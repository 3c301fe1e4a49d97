import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useAppConfig } from '../../api/use-app-config.ts';
import { useServices } from '../../platform/services.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { formatDate } from '../../ui/format-time.ts';
import { Text } from '../../ui/text.tsx';
import { PENDING_PAYMENT_MESSAGE } from './error-messages.ts';
import { PLAN_LABELS, STORE_NAMES } from './labels.ts';
import type { Subscription } from './use-billing-status.ts';

function describeSubscription({ state, expiresAt, willRenew }: Subscription): string {
  const endDate = expiresAt && formatDate(expiresAt);
  switch (state) {
    case 'active':
      return willRenew
        ? `Renews on ${endDate}. If you cancel, you keep Premium until then.`
        : `You have Premium until ${endDate}. It won't renew.`;
    case 'grace_period':
      return `Your last payment didn't go through. Update your payment method by ${endDate} to keep Premium.`;
    case 'billing_retry':
      return "Your last payment didn't go through. Update your payment method to get Premium back.";
    case 'pending':
      return PENDING_PAYMENT_MESSAGE;
    case 'paused':
      return 'Your subscription is paused. Resume it to get Premium back.';
    case 'expired':
      return 'Your subscription has ended.';
  }
}

export function SubscriptionCard({ subscription }: { subscription: Subscription }): ReactElement {
  const { plan, state, storePlatform, willRenew } = subscription;
  const { device, paymentProvider } = useServices();
  const productId = useAppConfig().data?.productIds[plan];
  const { mutate: openStorePage } = useMutation({
    mutationFn: () => paymentProvider.cancelSubscription(productId),
  });

  return (
    <Card>
      <Text variant="subheading">{`${PLAN_LABELS[plan].name} plan`}</Text>
      <Text color="textMuted">{describeSubscription(subscription)}</Text>
      {storePlatform === device.platform && (
        <Button
          variant="outlined"
          isCompact
          label={state === 'active' && willRenew ? 'Cancel subscription' : 'Manage subscription'}
          onPress={openStorePage}
        />
      )}
      {storePlatform && storePlatform !== device.platform && (
        <Text color="textMuted">{`You subscribed in ${STORE_NAMES[storePlatform]}. Change or cancel it there.`}</Text>
      )}
    </Card>
  );
}
