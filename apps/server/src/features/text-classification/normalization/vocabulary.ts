import {
  addPlurals,
  AMBIGUOUS_SLURS,
  DEHUMANIZING_NOUNS,
  HATE_VERBS,
  INSULT_ADJECTIVES,
  INSULT_NOUNS,
  LETHAL_VERBS,
  MILD_INSULT_ADJECTIVES,
  MILD_INSULT_NOUNS,
  SEXUAL_WORDS,
  SLURS,
  splitWordLists,
  VIOLENT_PARTICIPLES,
} from '../rules/hostile-words.ts';
import { IDENTITY_ADJECTIVES, IDENTITY_NOUNS } from '../rules/identity-groups.ts';
import type { Tokens } from './tokenize.ts';

/** Maps each known word to its frequency rank; 1 is the most frequent. */
export type Vocabulary = ReadonlyMap<string, number>;

/** The words that a sender has a reason to obfuscate. A masked word resolves to the first match. */
export const SCREENED_WORDS = splitWordLists(
  'fuck, fucking, fucked, shit, cunt, cock, tits, nudes, tranny, die, kys, stfu',
  addPlurals(DEHUMANIZING_NOUNS),
  addPlurals(INSULT_NOUNS),
  addPlurals(SLURS),
  addPlurals(AMBIGUOUS_SLURS),
  INSULT_ADJECTIVES,
  HATE_VERBS,
  LETHAL_VERBS,
  VIOLENT_PARTICIPLES,
  IDENTITY_ADJECTIVES,
  IDENTITY_NOUNS,
);

/** Known words, even if no benign training example contains them. */
const RULE_WORDS = splitWordLists(
  MILD_INSULT_ADJECTIVES,
  addPlurals(MILD_INSULT_NOUNS),
  SEXUAL_WORDS,
);

export const MAX_WORD_LENGTH = 20;

// Unlike "a", "is" or "to", these are not common words of other languages.
const ENGLISH_FUNCTION_WORDS = splitWordLists(
  'and, should, that, they, this, what, with, would, you, your',
);

const SCREENED_WORD_RANK_DIVISOR = 4;
const MAX_UNKNOWN_WORD_RATIO = 0.34;
const MAX_COMMON_WORD_RANK = 1000;
const MIN_SENTENCE_TOKEN_COUNT = 4;

export function createVocabulary(wordsByFrequency: readonly string[]): Vocabulary {
  const ranks = new Map(wordsByFrequency.map((word, index) => [word, index + 1]));
  for (const word of RULE_WORDS.difference(ranks)) {
    ranks.set(word, wordsByFrequency.length);
  }
  for (const word of SCREENED_WORDS) {
    const rank = ranks.get(word) ?? wordsByFrequency.length;
    ranks.set(word, Math.ceil(rank / SCREENED_WORD_RANK_DIVISOR));
  }
  return ranks;
}

export function getRank(word: string, vocabulary: Vocabulary): number {
  return vocabulary.get(word) ?? Number.POSITIVE_INFINITY;
}

export function isEnglish(tokens: Tokens, vocabulary: Vocabulary): boolean {
  if (tokens.some((token) => ENGLISH_FUNCTION_WORDS.has(token))) {
    return true;
  }
  // Nearly every pair of letters is a known word, so shorter tokens indicate no language.
  const words = tokens.filter((token) => /^\p{L}{3,}$/u.test(token));
  const unknownWordCount = words.filter((word) => !vocabulary.has(word)).length;
  const hasCommonWord = tokens.some(
    (token) => !SCREENED_WORDS.has(token) && getRank(token, vocabulary) <= MAX_COMMON_WORD_RANK,
  );
  if (!hasCommonWord) {
    return tokens.length < MIN_SENTENCE_TOKEN_COUNT && unknownWordCount === 0;
  }
  return unknownWordCount <= Math.max(1, words.length * MAX_UNKNOWN_WORD_RATIO);
}
