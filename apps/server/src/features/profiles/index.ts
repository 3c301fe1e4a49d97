export { registerProfileRoutes } from './routes.ts';
export { loadMemberSummaries, memberSummarySchema } from './member-summaries.ts';
export { computeLocalDate, getTimeZone } from './time-zone.ts';
