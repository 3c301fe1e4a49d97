export * from './suggest-date-ideas.ts';
export * from './suggest-game.ts';
export * from './suggest-openers.ts';
