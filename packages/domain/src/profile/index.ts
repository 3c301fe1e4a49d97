export * from './age.ts';
export * from './birthdate.ts';
export * from './chapter-schemas.ts';
export * from './chapters.ts';
export * from './labels.ts';
export * from './limits.ts';
export * from './vocabulary.ts';
