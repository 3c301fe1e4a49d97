export type NotificationRoutes = {
  Notifications: undefined;
  NotificationSettings: undefined;
};
