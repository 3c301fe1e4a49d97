import { addPlurals, AMBIGUOUS_SLURS, splitWordLists } from '../rules/hostile-words.ts';
import { containsAbusiveWord } from '../rules/word-list.ts';
import { isContraction } from './contractions.ts';
import { isNumeric, isPunctuation, type Tokens } from './tokenize.ts';
import {
  getRank,
  isEnglish,
  MAX_WORD_LENGTH,
  SCREENED_WORDS,
  type Vocabulary,
} from './vocabulary.ts';

const LEETSPEAK_LETTERS: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
  8: 'b',
  9: 'g',
  '@': 'a',
  $: 's',
  '!': 'i',
};
const SHORT_SLURS = splitWordLists(addPlurals(AMBIGUOUS_SLURS));
const GRAMMAR_WORDS = splitWordLists('are, going, people, should, want, will');
const MASK_CHARACTER = /[*#@\d]/;
const LETTER_RUN = /([a-z])\1{2,}/g;
const MAX_SHORT_WORD_LENGTH = 4;
const MIN_LONG_WORD_LENGTH = 7;
const MIN_JOINED_WORD_LENGTH = 4;
const MAX_FUNCTION_WORD_RANK = 200;

function isWellFormed(token: string, vocabulary: Vocabulary): boolean {
  return vocabulary.has(token) || isPunctuation(token) || isContraction(token) || isNumeric(token);
}

function findMostFrequentWord(
  candidates: readonly string[],
  vocabulary: Vocabulary,
): string | undefined {
  return candidates
    .filter((candidate) => vocabulary.has(candidate))
    .sort((left, right) => getRank(left, vocabulary) - getRank(right, vocabulary))[0];
}

function decodeLeetspeak(token: string): string {
  return token.replace(/[\d@$!]/g, (symbol) => LEETSPEAK_LETTERS[symbol] ?? symbol);
}

function findMaskedWord(token: string): string | undefined {
  if (token.search(MASK_CHARACTER) < 1 || /\d\d/.test(token)) {
    return undefined;
  }
  const characters = token.split('');
  return SCREENED_WORDS.values().find(
    (word) =>
      word.length === token.length &&
      characters.every(
        (character, index) => character === word[index] || MASK_CHARACTER.test(character),
      ),
  );
}

/** Resolves leetspeak ("b1tch"), repeated letters ("biiitch") and masks ("b*tch"). */
function decodeWord(token: string, vocabulary: Vocabulary): string {
  if (isWellFormed(token, vocabulary)) {
    return token;
  }
  const candidates = [token, token.replaceAll('1', 'l'), token.replace(/11(?!1)/, 'll')]
    .map(decodeLeetspeak)
    .flatMap((word) => [word.replace(LETTER_RUN, '$1$1'), word.replace(LETTER_RUN, '$1')]);
  return findMostFrequentWord(candidates, vocabulary) ?? findMaskedWord(token) ?? token;
}

/** Lists the words that become `word` by a transposition or by losing a non-initial letter. */
function listTypoCandidates(word: string): string[] {
  const candidates = [];
  for (let index = 1; index <= word.length; index += 1) {
    const prefix = word.slice(0, index);
    const suffix = word.slice(index);
    candidates.push(prefix.slice(0, -1) + suffix.slice(0, 1) + prefix.slice(-1) + suffix.slice(1));
    for (const letter of 'abcdefghijklmnopqrstuvwxyz') {
      candidates.push(prefix + letter + suffix);
    }
  }
  return candidates;
}

/** Splits "ihate" and "killyou". The other part must be frequent, or surnames would split too. */
function splitJoinedWords(word: string, vocabulary: Vocabulary): string[] | undefined {
  const isScreened = (part: string): boolean =>
    part.length >= MIN_JOINED_WORD_LENGTH && SCREENED_WORDS.has(part);
  const isFrequent = (part: string): boolean =>
    getRank(part, vocabulary) <= MAX_FUNCTION_WORD_RANK || part === 'yourself' || part === 'off';
  for (let index = 1; index < word.length - 1; index += 1) {
    const parts = [word.slice(0, index), word.slice(index)];
    if (parts.some(isScreened) && parts.every((part) => isScreened(part) || isFrequent(part))) {
      return parts;
    }
  }
  return undefined;
}

function isSlur(word: string): boolean {
  return SHORT_SLURS.has(word) || containsAbusiveWord([word]);
}

function correctWord(word: string, vocabulary: Vocabulary): string[] {
  if (
    isWellFormed(word, vocabulary) ||
    word.length > MAX_WORD_LENGTH ||
    !/^[a-z]{3,}$/.test(word)
  ) {
    return [word];
  }
  // A slur needs more evidence: "twas" and "Niger" are no typos.
  const candidates = listTypoCandidates(word).filter(
    (candidate) =>
      vocabulary.has(candidate) &&
      ((word.length > MAX_SHORT_WORD_LENGTH && candidate.length === word.length) ||
        !isSlur(candidate)),
  );
  const correction = findMostFrequentWord(candidates, vocabulary);
  if (correction === undefined) {
    return splitJoinedWords(word, vocabulary) ?? [word];
  }
  // An unknown short word is often a rare word ("slit") rather than a typo ("split").
  const isLikelyTypo =
    SCREENED_WORDS.has(correction) ||
    word.length >= MIN_LONG_WORD_LENGTH ||
    GRAMMAR_WORDS.has(correction);
  return isLikelyTypo ? [correction] : [word];
}

export function correctSpelling(tokens: Tokens, vocabulary: Vocabulary): Tokens {
  if (tokens.every((token) => isWellFormed(token, vocabulary))) {
    return tokens;
  }
  const decodedTokens = tokens.map((token) => decodeWord(token, vocabulary));
  const correctedTokens = decodedTokens.flatMap((token) => correctWord(token, vocabulary));
  // Correct words of other languages are often one letter away from an English insult.
  return isEnglish(correctedTokens, vocabulary) ? correctedTokens : decodedTokens;
}
