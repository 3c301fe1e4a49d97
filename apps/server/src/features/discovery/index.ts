export { startRankingIndex } from './ranking/ranking-index.ts';
export { registerDiscoveryRoutes } from './routes.ts';
