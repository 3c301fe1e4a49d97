export * from './filters.ts';
export * from './hidden-contacts.ts';
export * from './swipes.ts';
