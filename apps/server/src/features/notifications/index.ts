export { registerNotificationRoutes } from './routes.ts';
export { notificationJobHandlers } from './jobs.ts';
export { sendNotification } from './notification-service.ts';
