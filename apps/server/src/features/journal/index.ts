export { registerJournalRoutes } from './routes.ts';
