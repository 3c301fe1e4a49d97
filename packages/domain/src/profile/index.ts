export * from './age.ts';
export * from './labels.ts';
export * from './limits.ts';
export * from './vocabulary.ts';
