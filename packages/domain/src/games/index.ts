export { countEmoji, listEmoji } from './emoji.ts';
export * from './game-input.ts';
export {
  GAME_DESCRIPTIONS,
  GAME_KINDS,
  GAME_LABELS,
  type ChoiceGameKind,
  type GameKind,
} from './game-kinds.ts';
export {
  drawGamePrompt,
  getGamePrompt,
  type BankGameKind,
  type PromptUseCounts,
} from './game-prompts.ts';
export { gameSessionSchema, type GameSession } from './game-session.ts';
export * from './game-status.ts';
export * from './game-transitions.ts';
export * from './game-view.ts';
