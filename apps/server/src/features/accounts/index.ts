export { requestDeletion } from './deletion-service.ts';
export { accountJobHandlers } from './jobs.ts';
export { registerAccountRoutes } from './routes.ts';
