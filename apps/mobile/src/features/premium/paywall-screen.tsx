import { HOUR_MS } from '@overlap/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/root-stack.ts';
import { useCurrentUser } from '../../session/use-current-user.ts';
import { formatTime } from '../../ui/format-time.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { useCurrentTime } from '../../ui/use-current-time.ts';
import { BOOST_MINUTE_COUNT } from './labels.ts';
import { PremiumOffer } from './premium-offer.tsx';
import type { PaywallRequest } from './routes.ts';
import { useBillingStatus } from './use-billing-status.ts';

const TITLES: Record<PaywallRequest['reason'], string> = {
  like_limit: "You've used today's likes",
  super_like_limit: "You've used today's Super Like",
  liked_you: 'Find out who liked you',
  advanced_filters: 'Filter by what matters to you',
  boost: `Be seen first for ${BOOST_MINUTE_COUNT} minutes`,
};

function describeReset(resetsAt: string, currentTime: Date): string {
  const hourCount = Math.round((Date.parse(resetsAt) - currentTime.getTime()) / HOUR_MS);
  const remainingTime = hourCount > 1 ? `, in about ${hourCount} hours` : '';
  return `Your limit resets at ${formatTime(resetsAt)}${remainingTime}.`;
}

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { reason, resetsAt } = route.params;
  const currentTime = useCurrentTime();
  const currentUser = useCurrentUser();
  const showToast = useShowToast();
  // The interrupted action reads the current user, so that must be up to date too.
  const isPremium = useBillingStatus().data?.isPremium && currentUser.isPremium;

  useFocusEffect(
    useCallback(() => {
      if (isPremium) {
        showToast({ message: 'Welcome to Premium.' });
        navigation.goBack();
      }
    }, [isPremium, navigation, showToast]),
  );

  const message = resetsAt ? describeReset(resetsAt, currentTime) : 'This is part of Premium.';
  return <PremiumOffer title={TITLES[reason]} message={message} />;
}
