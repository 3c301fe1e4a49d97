export { registerLegalRoutes } from './routes.ts';
