import { buildStoryMove, GAME_MOVES, GAME_SETUPS } from '../../test/game-factories.ts';
import { gameMoveSchema, gameSetupSchema, listGameTexts } from './game-input.ts';

function listErrorMessages(setup: unknown) {
  return gameSetupSchema.safeParse(setup).error?.issues.map((issue) => issue.message) ?? [];
}

test.each(Object.values(GAME_SETUPS))('accepts a $kind setup', (setup) => {
  expect(gameSetupSchema.parse(setup)).toEqual(setup);
});

test.each(Object.values(GAME_MOVES))('accepts a $kind move', (move) => {
  expect(gameMoveSchema.parse(move)).toEqual(move);
});

test('rejects statements that differ only in case and spacing', () => {
  const setup = { ...GAME_SETUPS.two_truths, statements: ['I sail', ' i  SAIL', 'I bake'] };

  expect(listErrorMessages(setup)).toEqual(['Make all three different.']);
});

test('does not report empty statements as duplicates', () => {
  expect(listErrorMessages({ ...GAME_SETUPS.two_truths, statements: ['I sail', '', ' '] })).toEqual(
    ['Write something about yourself.', 'Write something about yourself.'],
  );
});

test.each([
  [
    'Write two truths and one lie.',
    { ...GAME_SETUPS.two_truths, statements: ['I sail', 'I bake'] },
  ],
  ['Pick which one is the lie.', { ...GAME_SETUPS.two_truths, lieIndex: null }],
  ['Pick which one is the lie.', { ...GAME_SETUPS.two_truths, lieIndex: 3 }],
  ['Pick one of the two.', { ...GAME_SETUPS.this_or_that, optionIndex: undefined }],
  ['Pick one of the two.', { ...GAME_SETUPS.this_or_that, optionIndex: -1 }],
  ['Write your answer.', { ...GAME_SETUPS.roulette, answer: ' \n' }],
])('reports "%s" for %j', (expectedMessage, setup) => {
  expect(listErrorMessages(setup)).toEqual([expectedMessage]);
});

test.each(['🚀', ' 🚀  🌕\u00A0👽 ', '👩🏻‍❤️‍💋‍👩🏿 '.repeat(5)])('accepts the story turn %j', (emoji) => {
  expect(listErrorMessages({ kind: 'emoji_story', emoji })).toEqual([]);
});

test.each([
  [' ', 'Add at least one emoji.'],
  ['🚀'.repeat(6), 'Use up to 5 emoji.'],
  ['🚀 go', 'Use only emoji, with no letters, numbers or punctuation.'],
  ['1#*', 'Use only emoji, with no letters, numbers or punctuation.'],
])('rejects the story turn %j', (emoji, expectedMessage) => {
  expect(listErrorMessages({ kind: 'emoji_story', emoji })).toEqual([expectedMessage]);
});

test.each([
  { kind: 'two_truths', guessIndex: 3 },
  { kind: 'two_truths', guessIndex: 0.5 },
  { kind: 'would_you_rather', optionIndex: 2 },
  buildStoryMove(4),
  buildStoryMove(-1),
])('rejects the index in the move %j', (move) => {
  expect(gameMoveSchema.safeParse(move).success).toBe(false);
});

test.each([
  [GAME_SETUPS.two_truths, ['I sail', 'I juggle', 'I bake']],
  [GAME_SETUPS.this_or_that, []],
  [GAME_SETUPS.roulette, ['A long lunch']],
  [GAME_SETUPS.emoji_story, ['🚀']],
  [GAME_MOVES.two_truths, []],
  [GAME_MOVES.would_you_rather, []],
  [GAME_MOVES.roulette, ['Fresh bread']],
  [GAME_MOVES.emoji_story, ['🌕']],
])('lists the free text of %j', (setupOrMove, expectedTexts) => {
  expect(listGameTexts(setupOrMove)).toEqual(expectedTexts);
});
