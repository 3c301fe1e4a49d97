export { registerDatePlanRoutes } from './routes.ts';
export { datePlanJobHandlers } from './jobs.ts';
