import type { ErrorMessages } from '../../api/error-messages.ts';

export const GAME_ERROR_MESSAGES: ErrorMessages = {
  not_found: 'This chat has ended.',
  game_already_answered: "You've already played this turn.",
  game_out_of_turn: "It isn't your turn yet.",
  game_prompt_not_found: "That one isn't available. Draw another.",
};
