export { registerTrustRoutes } from './routes.ts';
export { adjustTrust } from './adjust-trust.ts';
