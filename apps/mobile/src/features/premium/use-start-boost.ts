import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { readBody, type ApiClient } from '../../api/api-client.ts';
import { useApi } from '../../api/api-context.ts';
import type { Confirmation } from '../../platform/dialogs.ts';
import { useServices } from '../../platform/services.ts';
import { useCurrentUser } from '../../session/use-current-user.ts';
import { formatDateTime } from '../../ui/format-time.ts';
import { useShowToast } from '../../ui/toast.tsx';
import { findVisibilityRestriction } from '../profile/visibility-restriction.ts';
import { PREMIUM_ERROR_MESSAGES } from './error-messages.ts';
import { BOOST_MINUTE_COUNT } from './labels.ts';
import { useCacheBillingStatus } from './use-billing-status.ts';
import { useShowPaywall } from './use-show-paywall.ts';

const CONFIRMATION: Confirmation = {
  title: 'Start your boost?',
  message: `For ${BOOST_MINUTE_COUNT} minutes, people nearby see you first in Discover. You get one boost a week.`,
  confirmLabel: 'Start boost',
};

async function isShownInDiscover(api: ApiClient, trustScore: number): Promise<boolean> {
  const [profile, { photos }] = await Promise.all([
    readBody(api.GET('/v1/me/profile')),
    readBody(api.GET('/v1/photos')),
  ]);
  return findVisibilityRestriction({ ...profile, trustScore, photos }) === undefined;
}

/** Offers premium if needed, and asks before it spends the week's boost. */
export function useStartBoost(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { device, dialogs } = useServices();
  const { trustScore } = useCurrentUser();
  const cacheBillingStatus = useCacheBillingStatus();
  const showPaywall = useShowPaywall();
  const showToast = useShowToast();

  return useMutation({
    async mutationFn() {
      const { isPremium, boost } = await readBody(api.GET('/v1/billing/status'));
      if (!isPremium && !(await showPaywall({ reason: 'boost' }))) {
        return;
      }
      if (boost.nextAvailableAt) {
        const timeText = formatDateTime(boost.nextAvailableAt);
        showToast({ message: `Your next boost is ready on ${timeText}.` });
      } else if (!(await isShownInDiscover(api, trustScore))) {
        showToast({ message: "New people can't see you right now, so keep your boost for later." });
      } else if (await dialogs.requestConfirmation(CONFIRMATION)) {
        await cacheBillingStatus(await readBody(api.POST('/v1/billing/boosts')));
        device.playHaptic('success');
      }
    },
    meta: { errorMessages: PREMIUM_ERROR_MESSAGES },
  });
}
