export type { DateIdea } from './date-ideas/date-idea.ts';
export * from './suggest-date-ideas.ts';
export * from './suggest-game.ts';
export * from './suggest-openers.ts';
