import {
  CLAUSE_START,
  containsMatch,
  MASK_TOKEN,
  maskMatches,
  matchAny,
  matchOptional,
  matchSequence,
  memoizePattern,
  rejectNext,
  skipWords,
} from './pattern.ts';

test('a sequence tries every alternative of an earlier element', () => {
  expect(containsMatch(['a', 'b', 'c'], matchSequence('a b, a', 'b c'))).toBe(true);
});

test('a sequence matches without its optional first element', () => {
  expect(containsMatch(['b'], matchSequence(matchOptional('a'), 'b'))).toBe(true);
});

test('skipWords does not skip a negation', () => {
  expect(containsMatch(['a', 'not', 'b'], matchSequence('a', skipWords(3), 'b'))).toBe(false);
});

test('CLAUSE_START matches after punctuation', () => {
  expect(containsMatch(['a', ',', 'b'], matchSequence(CLAUSE_START, 'b'))).toBe(true);
});

test('CLAUSE_START does not match after a word', () => {
  expect(containsMatch(['a', 'b'], matchSequence(CLAUSE_START, 'b'))).toBe(false);
});

test('maskMatches replaces the longest match', () => {
  expect(maskMatches(['a', 'b', 'c'], matchAny('a, a b'))).toEqual([MASK_TOKEN, 'c']);
});

test('matchAny finds an alternative that starts with an optional element', () => {
  expect(containsMatch(['b'], matchAny('c', matchSequence(matchOptional('a'), 'b')))).toBe(true);
});

test('matchAny finds an alternative that starts with a lookahead', () => {
  expect(containsMatch(['b'], matchAny('c', matchSequence(rejectNext('a'), 'b')))).toBe(true);
});

test('matchAny tries an unindexed alternative at the first word of an indexed one', () => {
  expect(maskMatches(['a', 'b'], matchAny('a', matchSequence(skipWords(1), 'b')))).toEqual([
    MASK_TOKEN,
  ]);
});

test('a memoized pattern does not reuse the matches of another text', () => {
  const pattern = memoizePattern(matchAny('a'));
  containsMatch(['a'], pattern);

  expect(containsMatch(['b'], pattern)).toBe(false);
});
