import { isPunctuation, type Tokens } from '../normalization/tokenize.ts';

/** Every pattern consumes a bounded number of tokens, so a search is linear in the text length. */
export interface Pattern {
  /** Returns the exclusive end index of each match that starts at `startIndex`. */
  findEndIndexes: (tokens: Tokens, startIndex: number) => readonly number[];
  /** The words that a match can start with, if known. A search skips the pattern elsewhere. */
  firstWords?: ReadonlySet<string>;
}

/** A string is a comma-separated phrase list; "/" separates alternatives for one word. */
type PatternSource = Pattern | string;

/** Matches no word list, so the words on either side of it do not form a new phrase. */
export const MASK_TOKEN = '_';

const ANY_FIRST_WORD_OF_CLAUSE = '^';
const NO_MATCH: readonly number[] = [];
const NEGATIONS = new Set(['not', 'never', 'no']);

function isClauseBoundary(token: string | undefined): boolean {
  return token === undefined || isPunctuation(token);
}

function isClauseStart(tokens: Tokens, index: number): boolean {
  return (index === 0 || isClauseBoundary(tokens[index - 1])) && !isClauseBoundary(tokens[index]);
}

function applyPattern(pattern: Pattern, tokens: Tokens, index: number): readonly number[] {
  const { firstWords } = pattern;
  const canMatch =
    firstWords === undefined ||
    firstWords.has(tokens[index] ?? '') ||
    (isClauseStart(tokens, index) && firstWords.has(ANY_FIRST_WORD_OF_CLAUSE));
  return canMatch ? pattern.findEndIndexes(tokens, index) : NO_MATCH;
}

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
  return {
    findEndIndexes: (tokens, startIndex) =>
      (phrasesByFirstWord.get(tokens[startIndex] ?? '') ?? [])
        .filter((phrase) =>
          phrase.every((words, offset) => words.includes(tokens[startIndex + offset] ?? '')),
        )
        .map((phrase) => startIndex + phrase.length),
    firstWords: new Set(phrasesByFirstWord.keys()),
  };
}

function compilePattern(source: PatternSource): Pattern {
  return typeof source === 'string' ? compilePhraseList(source) : source;
}

function mergeIndexes(left: readonly number[], right: readonly number[]): readonly number[] {
  return right.length === 0 ? left : [...left, ...right.filter((index) => !left.includes(index))];
}

function mergeFirstWords(patterns: readonly Pattern[]): ReadonlySet<string> | undefined {
  let mergedWords = new Set<string>();
  for (const { firstWords } of patterns) {
    if (firstWords === undefined) {
      return undefined;
    }
    mergedWords = mergedWords.union(firstWords);
  }
  return mergedWords;
}

export function matchAny(...sources: PatternSource[]): Pattern {
  const patterns = sources.map(compilePattern);
  return {
    findEndIndexes: (tokens, index) =>
      patterns.reduce(
        (endIndexes, pattern) => mergeIndexes(endIndexes, applyPattern(pattern, tokens, index)),
        NO_MATCH,
      ),
    firstWords: mergeFirstWords(patterns),
  };
}

export function matchSequence(...sources: PatternSource[]): Pattern {
  return sources.map(compilePattern).reduceRight((tail, head) => ({
    findEndIndexes: (tokens, startIndex) =>
      applyPattern(head, tokens, startIndex).reduce(
        (endIndexes, index) => mergeIndexes(endIndexes, applyPattern(tail, tokens, index)),
        NO_MATCH,
      ),
    firstWords: head.firstWords,
  }));
}

export function matchOptional(source: PatternSource): Pattern {
  return matchAny(skipTokens(0), source);
}

/** Matches `source` from 0 to `maxCount` times. */
export function matchRepeated(source: PatternSource, maxCount: number): Pattern {
  const pattern = compilePattern(source);
  return matchOptional(
    maxCount === 1 ? pattern : matchSequence(pattern, matchRepeated(pattern, maxCount - 1)),
  );
}

export function matchToken(predicate: (token: string) => boolean): Pattern {
  return {
    findEndIndexes: (tokens, index) => {
      const token = tokens[index];
      return token !== undefined && predicate(token) ? [index + 1] : NO_MATCH;
    },
  };
}

/** Matches up to `maxCount` words of one clause, none of them a negation. */
export function skipWords(maxCount: number): Pattern {
  return matchRepeated(
    matchToken((token) => !isPunctuation(token) && !NEGATIONS.has(token)),
    maxCount,
  );
}

/** Matches up to `maxCount` tokens of any kind, across sentences. */
export function skipTokens(maxCount: number): Pattern {
  const offsets = Array.from({ length: maxCount + 1 }, (_, offset) => offset);
  return { findEndIndexes: (_tokens, index) => offsets.map((offset) => index + offset) };
}

/** Negative lookahead. */
export function rejectNext(source: PatternSource): Pattern {
  const pattern = compilePattern(source);
  return {
    findEndIndexes: (tokens, index) =>
      applyPattern(pattern, tokens, index).length > 0 ? NO_MATCH : [index],
  };
}

/** Positive lookahead. */
export function requireNext(source: PatternSource): Pattern {
  return rejectNext(rejectNext(source));
}

/** Matches `source` unless the token before it is one of `previousWords`. */
export function matchUnlessAfter(previousWords: string, source: PatternSource): Pattern {
  const previousPattern = compilePattern(previousWords);
  const pattern = compilePattern(source);
  return {
    findEndIndexes: (tokens, index) =>
      applyPattern(previousPattern, tokens, index - 1).length > 0
        ? NO_MATCH
        : applyPattern(pattern, tokens, index),
    firstWords: pattern.firstWords,
  };
}

export const CLAUSE_START: Pattern = {
  findEndIndexes: (tokens, index) => (isClauseStart(tokens, index) ? [index] : NO_MATCH),
  firstWords: new Set([ANY_FIRST_WORD_OF_CLAUSE]),
};

export const CLAUSE_END: Pattern = {
  findEndIndexes: (tokens, index) => (isClauseBoundary(tokens[index]) ? [index] : NO_MATCH),
};

export function containsMatch(tokens: Tokens, pattern: Pattern): boolean {
  return tokens.some((_token, index) => applyPattern(pattern, tokens, index).length > 0);
}

/** Replaces each longest match of `pattern` with one `MASK_TOKEN`. */
export function maskMatches(tokens: Tokens, pattern: Pattern): Tokens {
  const maskedTokens = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index >= nextIndex) {
      const endIndexes = applyPattern(pattern, tokens, index);
      maskedTokens.push(endIndexes.length > 0 ? MASK_TOKEN : token);
      nextIndex = Math.max(index + 1, ...endIndexes);
    }
  }
  return maskedTokens;
}
