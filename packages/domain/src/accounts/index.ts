export * from './purge-timing.ts';
