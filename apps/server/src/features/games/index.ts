export { registerGameRoutes } from './routes.ts';
export { createGame, loadGameViews, playGameMove } from './service.ts';
