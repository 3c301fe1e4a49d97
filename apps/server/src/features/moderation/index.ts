export { registerModerationRoutes } from './routes.ts';
