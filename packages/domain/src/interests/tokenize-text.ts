import { INTERESTS } from './interests.ts';
import {
  AFFIRMATION_PHRASES,
  DISLIKE_PHRASES,
  EXCEPTION_PHRASES,
  NEGATION_PHRASES,
  REJECTION_PHRASES,
} from './negation-phrases.ts';
import { AMBIGUOUS_TERMS, IDIOMS, TRAILING_CONTEXT_WORDS } from './word-senses.ts';
import { listSpellings, normalizePhrase, splitIntoWords } from './words.ts';

const MAX_PHRASE_WORD_COUNT = 5;

const PHRASES_BY_KIND = [
  ['other', [...IDIOMS, ...TRAILING_CONTEXT_WORDS]],
  ['separator', [',', 'and', 'or']],
  ['terminator', ['.', '?', 'but', 'so', 'though', 'although', 'however']],
  ['negation', NEGATION_PHRASES],
  ['dislike', DISLIKE_PHRASES],
  ['exception', EXCEPTION_PHRASES],
  ['affirmation', AFFIRMATION_PHRASES],
  ['rejection', REJECTION_PHRASES],
] as const;

export type Token =
  | { kind: 'interest'; text: string; interestId: string; isAmbiguous: boolean }
  | { kind: (typeof PHRASES_BY_KIND)[number][0]; text: string };

// Built on first use: at import it would delay every launch of the app.
let lexicon: Map<string, Token> | undefined;

function createLexicon(): Map<string, Token> {
  const interestTokens = INTERESTS.flatMap(({ id, name, synonyms }) =>
    [name, ...synonyms].flatMap((term) => createInterestTokens(id, term)),
  );
  const contextTokens = PHRASES_BY_KIND.flatMap(([kind, phrases]) =>
    phrases.map((phrase): Token => ({ kind, text: normalizePhrase(phrase) })),
  );
  return new Map([...interestTokens, ...contextTokens].map((token) => [token.text, token]));
}

function createInterestTokens(interestId: string, term: string): Token[] {
  const isAmbiguous = AMBIGUOUS_TERMS.has(term);
  // The plural of an ambiguous term is usually another word altogether: "folks", "countries".
  const spellings = isAmbiguous ? [term] : listSpellings(term);
  return spellings.map((text) => ({ kind: 'interest', text, interestId, isAmbiguous }));
}

function readLongestToken(words: readonly string[]): Token {
  lexicon ??= createLexicon();
  const text = words.join(' ');
  const token = lexicon.get(text);
  if (token) {
    return token;
  }
  return words.length === 1 ? { kind: 'other', text } : readLongestToken(words.slice(0, -1));
}

/** Splits `text` from left to right, taking the longest known phrase at each position. */
export function tokenizeText(text: string): Token[] {
  const words = splitIntoWords(text);
  const tokens: Token[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const token = readLongestToken(words.slice(wordIndex, wordIndex + MAX_PHRASE_WORD_COUNT));
    tokens.push(token);
    wordIndex += token.text.split(' ').length;
  }
  return tokens;
}
