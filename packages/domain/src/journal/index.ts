export * from './journal-note-input.ts';
