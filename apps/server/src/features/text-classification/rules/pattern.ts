import { isPunctuation, type Tokens } from '../normalization/tokenize.ts';

/** Every pattern consumes a bounded number of tokens, so a search is linear in the text length. */
export interface Pattern {
  /** Returns the exclusive end index of each match that starts at `startIndex`. */
  findEndIndexes: (tokens: Tokens, startIndex: number) => readonly number[];
  /** The words that a non-empty match can start with, or undefined for any word. */
  firstWords: ReadonlySet<string> | undefined;
  canBeEmpty: boolean;
  /** Set by `matchAny`, so that nested alternations share one index. */
  alternatives?: readonly Pattern[];
}

/** A string is a comma-separated phrase list; "/" separates alternatives for one word. */
type PatternSource = Pattern | string;

interface TrieNode {
  children: Map<string, TrieNode>;
  isPhraseEnd: boolean;
}

/** Matches no word list, so the words on either side of it do not form a new phrase. */
export const MASK_TOKEN = '_';

const NO_MATCH: readonly number[] = [];
const UNSKIPPABLE_WORDS = new Set(['not', 'never', 'no', MASK_TOKEN]);

function insertPhrase(node: TrieNode, [alternatives, ...remainingWords]: string[]): void {
  if (alternatives === undefined) {
    node.isPhraseEnd = true;
    return;
  }
  for (const word of alternatives.split('/')) {
    const child = node.children.get(word) ?? { children: new Map(), isPhraseEnd: false };
    node.children.set(word, child);
    insertPhrase(child, remainingWords);
  }
}

function compilePhraseList(phraseList: string): Pattern {
  const root: TrieNode = { children: new Map(), isPhraseEnd: false };
  for (const phrase of phraseList.split(',')) {
    insertPhrase(root, phrase.trim().split(/\s+/));
  }
  return {
    findEndIndexes: (tokens, startIndex) => {
      let endIndexes = NO_MATCH;
      let node = root.children.get(tokens[startIndex] ?? '');
      for (let index = startIndex + 1; node !== undefined; index += 1) {
        endIndexes = node.isPhraseEnd ? [...endIndexes, index] : endIndexes;
        node = node.children.get(tokens[index] ?? '');
      }
      return endIndexes;
    },
    firstWords: new Set(root.children.keys()),
    canBeEmpty: false,
  };
}

function compilePattern(source: PatternSource): Pattern {
  return typeof source === 'string' ? compilePhraseList(source) : source;
}

function mergeIndexes(left: readonly number[], right: readonly number[]): readonly number[] {
  if (left.length === 0) {
    return right;
  }
  return right.length === 0 ? left : [...left, ...right.filter((index) => !left.includes(index))];
}

function mergeFirstWords(patterns: readonly Pattern[]): ReadonlySet<string> | undefined {
  return patterns
    .map(({ firstWords }) => firstWords)
    .reduce((left, right) => (left && right ? left.union(right) : undefined));
}

/** Indexes the alternatives by first word, so that most tokens cost one map lookup. */
export function matchAny(...sources: PatternSource[]): Pattern {
  const patterns = sources
    .map(compilePattern)
    .flatMap((pattern) => pattern.alternatives ?? pattern);
  const unindexedPatterns = patterns.filter((pattern) => pattern.canBeEmpty || !pattern.firstWords);
  const patternsByWord = new Map<string, Pattern[]>();
  for (const pattern of patterns.filter((candidate) => !unindexedPatterns.includes(candidate))) {
    for (const word of pattern.firstWords ?? []) {
      patternsByWord.set(word, [...(patternsByWord.get(word) ?? unindexedPatterns), pattern]);
    }
  }
  return {
    findEndIndexes: (tokens, index) => {
      let endIndexes = NO_MATCH;
      for (const pattern of patternsByWord.get(tokens[index] ?? '') ?? unindexedPatterns) {
        endIndexes = mergeIndexes(endIndexes, pattern.findEndIndexes(tokens, index));
      }
      return endIndexes;
    },
    firstWords: mergeFirstWords(patterns),
    canBeEmpty: patterns.some((pattern) => pattern.canBeEmpty),
    alternatives: patterns,
  };
}

export function matchSequence(...sources: PatternSource[]): Pattern {
  return sources.map(compilePattern).reduceRight((tail, head) => ({
    findEndIndexes: (tokens, startIndex) => {
      let endIndexes = NO_MATCH;
      for (const index of head.findEndIndexes(tokens, startIndex)) {
        endIndexes = mergeIndexes(endIndexes, tail.findEndIndexes(tokens, index));
      }
      return endIndexes;
    },
    firstWords: head.canBeEmpty ? mergeFirstWords([head, tail]) : head.firstWords,
    canBeEmpty: head.canBeEmpty && tail.canBeEmpty,
  }));
}

/** Caches the matches in the latest text, for a pattern that many rules start with. */
export function memoizePattern(pattern: Pattern): Pattern {
  let cachedTokens: Tokens | undefined;
  let cachedEndIndexes: (readonly number[])[] = [];
  return {
    firstWords: pattern.firstWords,
    canBeEmpty: pattern.canBeEmpty,
    findEndIndexes: (tokens, index) => {
      if (tokens !== cachedTokens) {
        cachedTokens = tokens;
        cachedEndIndexes = [];
      }
      cachedEndIndexes[index] ??= pattern.findEndIndexes(tokens, index);
      return cachedEndIndexes[index];
    },
  };
}

/** A zero-width assertion. */
function matchPosition(predicate: (tokens: Tokens, index: number) => boolean): Pattern {
  return {
    findEndIndexes: (tokens, index) => (predicate(tokens, index) ? [index] : NO_MATCH),
    firstWords: new Set(),
    canBeEmpty: true,
  };
}

export function matchOptional(source: PatternSource): Pattern {
  const pattern = compilePattern(source);
  return {
    findEndIndexes: (tokens, index) => mergeIndexes([index], pattern.findEndIndexes(tokens, index)),
    firstWords: pattern.firstWords,
    canBeEmpty: true,
  };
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
    firstWords: undefined,
    canBeEmpty: false,
  };
}

function isClauseBoundary(token: string | undefined): boolean {
  return token === undefined || isPunctuation(token);
}

function isSkippable(token: string | undefined): boolean {
  return !isClauseBoundary(token) && !UNSKIPPABLE_WORDS.has(token ?? '');
}

/** Matches up to `maxCount` words of one clause, none of them a negation or masked. */
export function skipWords(maxCount: number): Pattern {
  return {
    findEndIndexes: (tokens, startIndex) => {
      const endIndexes = [startIndex];
      const maxEndIndex = startIndex + maxCount;
      for (let index = startIndex; index < maxEndIndex && isSkippable(tokens[index]); index += 1) {
        endIndexes.push(index + 1);
      }
      return endIndexes;
    },
    firstWords: undefined,
    canBeEmpty: true,
  };
}

/** Matches up to `maxCount` tokens of any kind, across sentences. */
export function skipTokens(maxCount: number): Pattern {
  const offsets = Array.from({ length: maxCount + 1 }, (_, offset) => offset);
  return {
    findEndIndexes: (_tokens, index) => offsets.map((offset) => index + offset),
    firstWords: undefined,
    canBeEmpty: true,
  };
}

function isMatchAt(tokens: Tokens, index: number, pattern: Pattern): boolean {
  return pattern.findEndIndexes(tokens, index).length > 0;
}

/** Negative lookahead. */
export function rejectNext(source: PatternSource): Pattern {
  const pattern = compilePattern(source);
  return matchPosition((tokens, index) => !isMatchAt(tokens, index, pattern));
}

/** Positive lookahead. */
export function requireNext(source: PatternSource): Pattern {
  return rejectNext(rejectNext(source));
}

/** Matches `source` unless the token before it is one of `previousWords`. */
export function matchUnlessAfter(previousWords: string, source: PatternSource): Pattern {
  const previousPattern = compilePattern(previousWords);
  return matchSequence(
    matchPosition((tokens, index) => index === 0 || !isMatchAt(tokens, index - 1, previousPattern)),
    source,
  );
}

export const CLAUSE_START = matchPosition(
  (tokens, index) => index === 0 || isClauseBoundary(tokens[index - 1]),
);

export const CLAUSE_END = matchPosition((tokens, index) => isClauseBoundary(tokens[index]));

export const TEXT_END = matchSequence(
  matchOptional(matchToken(isPunctuation)),
  matchPosition((tokens, index) => index >= tokens.length),
);

export function containsMatch(tokens: Tokens, pattern: Pattern): boolean {
  return tokens.some((_token, index) => isMatchAt(tokens, index, pattern));
}

/** Replaces each longest match of `pattern` with one `MASK_TOKEN`. */
export function maskMatches(tokens: Tokens, pattern: Pattern): Tokens {
  const maskedTokens = [];
  let index = 0;
  for (let token = tokens[0]; token !== undefined; token = tokens[index]) {
    const endIndexes = pattern.findEndIndexes(tokens, index);
    maskedTokens.push(endIndexes.length > 0 ? MASK_TOKEN : token);
    index = Math.max(index + 1, ...endIndexes);
  }
  return maskedTokens;
}
