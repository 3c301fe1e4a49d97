import { isPunctuation, type Tokens } from '../normalization/tokenize.ts';

/**
 * Returns the exclusive end index of each match that starts at `startIndex`. Every combinator
 * consumes a bounded number of tokens, so a search is linear in the length of `tokens`.
 */
export type Pattern = (tokens: Tokens, startIndex: number) => readonly number[];

/** A string is a comma-separated phrase list; "/" separates alternatives for one word. */
type PatternSource = Pattern | string;

const NO_MATCH: readonly number[] = [];
const NEGATIONS = new Set(['not', 'never', 'no']);

function compilePhraseList(phraseList: string): Pattern {
  const phrasesByFirstWord = new Map<string, string[][][]>();
  for (const phraseText of phraseList.split(',')) {
    const phrase = phraseText
      .trim()
      .split(/\s+/)
      .map((alternatives) => alternatives.split('/'));
    for (const firstWord of phrase[0] ?? []) {
      phrasesByFirstWord.set(firstWord, [...(phrasesByFirstWord.get(firstWord) ?? []), phrase]);
    }
  }
  return (tokens, startIndex) =>
    phrasesByFirstWord
      .get(tokens[startIndex] ?? '')
      ?.filter((phrase) =>
        phrase.every((words, offset) => words.includes(tokens[startIndex + offset] ?? '')),
      )
      .map((phrase) => startIndex + phrase.length) ?? NO_MATCH;
}

function compilePattern(source: PatternSource): Pattern {
  return typeof source === 'string' ? compilePhraseList(source) : source;
}

function mergeIndexes(left: readonly number[], right: readonly number[]): readonly number[] {
  return right.length === 0 ? left : [...left, ...right.filter((index) => !left.includes(index))];
}

export function matchAny(...sources: PatternSource[]): Pattern {
  const patterns = sources.map(compilePattern);
  return (tokens, startIndex) => {
    let endIndexes = NO_MATCH;
    for (const pattern of patterns) {
      endIndexes = mergeIndexes(endIndexes, pattern(tokens, startIndex));
    }
    return endIndexes;
  };
}

export function matchSequence(...sources: PatternSource[]): Pattern {
  return sources.map(compilePattern).reduceRight((tail, head) => (tokens, startIndex) => {
    let endIndexes = NO_MATCH;
    for (const index of head(tokens, startIndex)) {
      endIndexes = mergeIndexes(endIndexes, tail(tokens, index));
    }
    return endIndexes;
  });
}

export function matchOptional(source: PatternSource): Pattern {
  return matchAny((_tokens, startIndex) => [startIndex], source);
}

/** Matches `source` from 0 to `maxCount` times. */
export function matchRepeated(source: PatternSource, maxCount: number): Pattern {
  const pattern = compilePattern(source);
  return matchOptional(
    maxCount === 1 ? pattern : matchSequence(pattern, matchRepeated(pattern, maxCount - 1)),
  );
}

/** Matches up to `maxCount` words of one clause, none of them a negation. */
export function skipWords(maxCount: number): Pattern {
  return matchRepeated((tokens, index) => {
    const token = tokens[index];
    return token === undefined || isPunctuation(token) || NEGATIONS.has(token)
      ? NO_MATCH
      : [index + 1];
  }, maxCount);
}

/** Matches up to `maxCount` tokens of any kind, across sentences. */
export function skipTokens(maxCount: number): Pattern {
  return (_tokens, index) => Array.from({ length: maxCount + 1 }, (_, offset) => index + offset);
}

/** Negative lookahead. */
export function rejectNext(source: PatternSource): Pattern {
  const pattern = compilePattern(source);
  return (tokens, index) => (pattern(tokens, index).length > 0 ? NO_MATCH : [index]);
}

/** Matches `source` unless the token before it is one of `previousWords`. */
export function matchUnlessAfter(previousWords: string, source: PatternSource): Pattern {
  const previousPattern = compilePattern(previousWords);
  const pattern = compilePattern(source);
  return (tokens, index) =>
    previousPattern(tokens, index - 1).length > 0 ? NO_MATCH : pattern(tokens, index);
}

function isClauseBoundary(token: string | undefined): boolean {
  return token === undefined || isPunctuation(token);
}

export const CLAUSE_START: Pattern = (tokens, index) =>
  isClauseBoundary(tokens[index - 1]) ? [index] : NO_MATCH;

export const CLAUSE_END: Pattern = (tokens, index) =>
  isClauseBoundary(tokens[index]) ? [index] : NO_MATCH;

export function containsMatch(tokens: Tokens, pattern: Pattern): boolean {
  return tokens.some((_token, index) => pattern(tokens, index).length > 0);
}
