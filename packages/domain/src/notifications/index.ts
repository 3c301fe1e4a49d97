export * from './describe-notification.ts';
export * from './notification-preferences.ts';
export * from './notification-types.ts';
