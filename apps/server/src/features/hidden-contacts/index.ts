export { registerHiddenContactRoutes } from './routes.ts';
