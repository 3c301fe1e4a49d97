import type { ReactElement } from 'react';
import { QueryContent } from '../../ui/query-content.tsx';
import { PremiumOffer } from './premium-offer.tsx';
import { useBillingStatus } from './use-billing-status.ts';

const PREMIUM_HEADING = {
  title: 'You have Premium',
  message: "Thank you. Here's what it includes.",
};
const FREE_HEADING = {
  title: 'More ways to be found',
  message: 'Matching and chatting are always free. Premium adds a little more.',
};

export function PremiumScreen(): ReactElement {
  return (
    <QueryContent query={useBillingStatus()}>
      {({ isPremium }) => <PremiumOffer {...(isPremium ? PREMIUM_HEADING : FREE_HEADING)} />}
    </QueryContent>
  );
}
