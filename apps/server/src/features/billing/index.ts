export { hasPremium, assertPremium } from './entitlement-service.ts';
export { billingJobHandlers } from './jobs.ts';
export { registerBillingRoutes } from './routes.ts';
