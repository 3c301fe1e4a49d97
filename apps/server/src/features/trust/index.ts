export { registerTrustRoutes } from './routes.ts';
export { adjustTrust } from './service.ts';
