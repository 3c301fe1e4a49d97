export * from './identifier.ts';
export * from './sign-in-code.ts';
