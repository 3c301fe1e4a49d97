export { registerGameRoutes } from './routes.ts';
