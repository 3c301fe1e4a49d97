export { hasOpenReport } from './reports/repository.ts';
export { registerModerationRoutes } from './routes.ts';
