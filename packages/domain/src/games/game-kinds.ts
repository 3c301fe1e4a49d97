export const GAME_KINDS = [
  'two_truths',
  'this_or_that',
  'would_you_rather',
  'roulette',
  'emoji_story',
] as const;
export type GameKind = (typeof GAME_KINDS)[number];

/** The games in which each member selects one of two options. */
export const CHOICE_GAME_KINDS = ['this_or_that', 'would_you_rather'] as const;
export type ChoiceGameKind = (typeof CHOICE_GAME_KINDS)[number];

export const GAME_LABELS: Record<GameKind, string> = {
  two_truths: 'Two Truths & a Lie',
  this_or_that: 'This or That',
  would_you_rather: 'Would You Rather',
  roulette: 'Question Roulette',
  emoji_story: 'Emoji Story',
};

export const GAME_DESCRIPTIONS: Record<GameKind, string> = {
  two_truths: 'Share three things. Can they spot the lie?',
  this_or_that: 'One quick pick each. See if you agree.',
  would_you_rather: 'Two tempting options, and you only get one.',
  roulette: 'Both answer a surprise question, then compare.',
  emoji_story: 'Take turns telling a story without words.',
};
