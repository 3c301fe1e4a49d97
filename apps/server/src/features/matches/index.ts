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
} from './match-access.ts';
export {
  createMatch,
  endAllMatches,
  insertMatch,
  matchEndedJob,
  queueMatchSignal,
  restoreMatches,
} from './match-lifecycle.ts';
