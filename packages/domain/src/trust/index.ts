export * from './trust-rules.ts';
