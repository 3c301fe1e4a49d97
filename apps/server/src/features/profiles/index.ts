export { registerProfileRoutes } from './routes.ts';
export {
  loadMemberSummaries,
  memberSummarySchema,
  type MemberSummary,
} from './member-summaries.ts';
