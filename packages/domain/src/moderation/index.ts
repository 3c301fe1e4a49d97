export * from './decisions.ts';
export * from './reports.ts';
export * from './sanctions.ts';
export * from './verification-poses.ts';
