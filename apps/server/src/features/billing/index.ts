export { registerBillingRoutes } from './routes.ts';
export { billingJobHandlers } from './jobs.ts';
export { hasPremium, requirePremium } from './premium-status.ts';
