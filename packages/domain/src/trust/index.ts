export * from './trust-levels.ts';
export * from './trust-rules.ts';
export * from './trust-suggestions.ts';
