export * from './prompt-bank.ts';
export * from './prompt-lookup.ts';
