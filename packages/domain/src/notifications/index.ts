export * from './notification-types.ts';
