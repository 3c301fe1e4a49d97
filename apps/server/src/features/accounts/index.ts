export { registerAccountRoutes } from './routes.ts';
export { accountJobHandlers } from './jobs.ts';
