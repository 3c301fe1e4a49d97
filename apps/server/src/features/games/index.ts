export { registerGameRoutes } from './routes.ts';
export { loadGameViews } from './service.ts';
