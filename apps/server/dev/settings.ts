import type { Settings } from '../src/dependencies.ts';

export const DEVELOPMENT_PORT = Number(process.env.PORT || 3000);

export const DEVELOPMENT_SETTINGS: Settings = {
  trustedProxies: [],
  secretKey: 'development-secret-key',
  identifierHashKey: 'development-identifier-hash-key',
  operatorName: 'Example Operator',
  supportEmail: 'support@example.com',
  adFrequency: 10,
  productIds: { monthly: 'premium_monthly', quarterly: 'premium_quarterly' },
};
