import type { DevicePlatform, SubscriptionPlan } from '@overlap/domain';

export const PLAN_LABELS: Record<SubscriptionPlan, { name: string; period: string }> = {
  monthly: { name: 'Monthly', period: 'a month' },
  quarterly: { name: 'Quarterly', period: 'every 3 months' },
};

export const STORE_NAMES: Record<DevicePlatform, string> = {
  ios: 'the App Store',
  android: 'Google Play',
};
