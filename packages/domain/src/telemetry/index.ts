export * from './analytics-events.ts';
export * from './crash-reports.ts';
