export { registerDatePlanRoutes } from './routes.ts';
export { datePlanJobHandlers } from './jobs.ts';
export { loadDatePlanViews } from './views.ts';
