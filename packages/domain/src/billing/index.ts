export * from './ad-reports.ts';
export * from './boost.ts';
export * from './plans.ts';
