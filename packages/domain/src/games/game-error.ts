export type GameErrorCode =
  | 'game_not_participant'
  | 'game_prompt_not_found'
  | 'game_kind_mismatch'
  | 'game_out_of_turn'
  | 'game_already_answered';
