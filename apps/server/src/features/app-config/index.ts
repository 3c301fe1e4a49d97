export { registerAppConfigRoutes } from './routes.ts';
