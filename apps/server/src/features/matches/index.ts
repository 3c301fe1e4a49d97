export { registerMatchRoutes } from './routes.ts';
export {
  buildOwnSideFilter,
  findMatchForUpdate,
  getActiveMatch,
  getActiveMatchForUpdate,
  getPartnerId,
  lockPair,
  sortPair,
  type Match,
} from './repository.ts';
export {
  createMatch,
  endAllMatches,
  insertMatch,
  matchEndedJob,
  queueMatchSignal,
  restoreMatches,
} from './lifecycle-service.ts';
