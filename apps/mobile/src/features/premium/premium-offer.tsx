import type { SubscriptionPlan } from '@overlap/domain';
import { useState, type ReactElement } from 'react';
import { useAppConfig } from '../../api/use-app-config.ts';
import { useServices } from '../../platform/services.ts';
import { Column } from '../../ui/layout.tsx';
import { Notice } from '../../ui/notice.tsx';
import { OptionRow } from '../../ui/option-row.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { BenefitList } from './benefit-list.tsx';
import { PLAN_LABELS } from './labels.ts';
import { OfferTerms } from './offer-terms.tsx';
import { SubscribeButton } from './subscribe-button.tsx';
import { SubscriptionCard } from './subscription-card.tsx';
import { useBillingStatus } from './use-billing-status.ts';
import { useHasStore } from './use-has-store.ts';
import { usePlanOffers } from './use-plan-offers.ts';

function formatSaving(savingPercent: number): string {
  return savingPercent > 0 ? ` · Save ${savingPercent}%` : '';
}

function PlanSelection({ heading }: { heading: ReactElement }): ReactElement {
  const configQuery = useAppConfig();
  const offersQuery = usePlanOffers(configQuery.data?.productIds);
  const [selectedPlan, setSelectedPlan] = useState<SubscriptionPlan>();
  const offers = offersQuery.data ?? [];
  const selectedOffer = offers.find((offer) => offer.plan === selectedPlan) ?? offers[0];

  return (
    <Screen footer={selectedOffer && <SubscribeButton offer={selectedOffer} />}>
      {heading}
      <BenefitList />
      <QueryContent<unknown> query={configQuery.data ? offersQuery : configQuery}>
        {() => (
          <Column gap={8} role="radiogroup">
            {offers.map(({ plan, displayPrice, savingPercent }) => (
              <OptionRow
                key={plan}
                label={PLAN_LABELS[plan].name}
                description={`${displayPrice} ${PLAN_LABELS[plan].period}${formatSaving(savingPercent)}`}
                isSelected={plan === selectedOffer?.plan}
                onPress={() => setSelectedPlan(plan)}
              />
            ))}
          </Column>
        )}
      </QueryContent>
      <OfferTerms />
    </Screen>
  );
}

/** The plans, or the member's subscription if they have one, which a purchase would duplicate. */
export function PremiumOffer({ title, message }: { title: string; message: string }): ReactElement {
  const { device } = useServices();
  const { isPremium, subscription } = useBillingStatus().data ?? {};
  const isRecoverable =
    subscription?.storePlatform === device.platform && subscription.state !== 'expired';
  const hasStore = useHasStore();
  const heading = (
    <Column gap={4}>
      <Text variant="heading">{title}</Text>
      <Text color="textMuted">{message}</Text>
    </Column>
  );

  if (subscription && (isPremium || isRecoverable)) {
    return (
      <Screen>
        {heading}
        <BenefitList />
        <SubscriptionCard subscription={subscription} />
      </Screen>
    );
  }
  if (hasStore === false) {
    return (
      <Screen>
        {heading}
        <Notice message="Premium can't be bought on this phone yet." />
      </Screen>
    );
  }
  return <PlanSelection heading={heading} />;
}
