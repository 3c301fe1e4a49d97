import {
  BOOST_DURATION_MS,
  MINUTE_MS,
  type DevicePlatform,
  type SubscriptionPlan,
} from '@overlap/domain';

export const BOOST_MINUTE_COUNT = BOOST_DURATION_MS / MINUTE_MS;

export const PLAN_LABELS: Record<SubscriptionPlan, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'a month' },
  quarterly: { name: 'Quarterly', period: 'every 3 months' },
};

export const STORE_NAMES: Record<DevicePlatform, string> = {
  ios: 'the App Store',
  android: 'Google Play',
};
