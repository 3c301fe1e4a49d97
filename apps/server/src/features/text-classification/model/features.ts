import { crc32 } from 'node:zlib';
import { isNumeric, isPunctuation, type Tokens } from '../normalization/tokenize.ts';
import { getRank, type Vocabulary } from '../normalization/vocabulary.ts';
import {
  addPlurals,
  INSULT_ADJECTIVES,
  INSULT_NOUNS,
  LETHAL_VERBS,
  splitWordLists,
} from '../rules/hostile-words.ts';
import { IDENTITY_ADJECTIVES, IDENTITY_NOUNS } from '../rules/identity-groups.ts';
import { MASK_TOKEN } from '../rules/pattern.ts';
import { findWordListEntries } from '../rules/word-list.ts';

export const FEATURE_COUNT = 2 ** 17;

const CHARACTER_NGRAM_LENGTH = 4;
const MIN_RARE_WORD_RANK = 1000;
// With a plain L2 norm, the few features of a one-word message would produce extreme scores.
const LENGTH_SMOOTHING = 6;
const IDENTITY_TERMS = splitWordLists(IDENTITY_ADJECTIVES, IDENTITY_NOUNS, 'girl, feminism');
const HOSTILE_WORDS = splitWordLists(addPlurals(INSULT_NOUNS), INSULT_ADJECTIVES, LETHAL_VERBS);
const SECOND_PERSON_WORDS = splitWordLists('you, your, yourself');

// Slang and dialect predict abuse in the training data only because its tweets use them.
const NEUTRAL_SLANG = splitWordLists(`
  af, bout, bruh, da, dat, dem, dis, lil, lmao, lmfao, smh, tryna, tweet, tweets, wit, yo`);

// Addressing the recipient predicts abuse in the training data, but is the norm in dating chat.
const ADDRESS_NGRAMS = new Set(['you', '^ you', 'you are', 'are a', 'are an', 'are you']);

/** A sparse vector that maps a weight index to its feature value. */
export type FeatureVector = ReadonlyMap<number, number>;

export function containsIdentityTerm(tokens: Tokens): boolean {
  return tokens.some((token) => IDENTITY_TERMS.has(token));
}

function listWordNgrams(words: Tokens): string[] {
  const bigrams = [...words, '$'].map(
    (word, index) => `${index === 0 ? '^' : words[index - 1]} ${word}`,
  );
  return [...words, ...bigrams].filter(
    (ngram) => !ngram.includes(MASK_TOKEN) && !ADDRESS_NGRAMS.has(ngram),
  );
}

/** Skips frequent words, whose own weights are reliable. */
function listCharacterNgrams(words: Tokens, vocabulary: Vocabulary): string[] {
  const ngrams = [];
  for (const word of words) {
    if (getRank(word, vocabulary) >= MIN_RARE_WORD_RANK) {
      const paddedWord = `<${word}>`;
      for (let index = 0; index + CHARACTER_NGRAM_LENGTH <= paddedWord.length; index += 1) {
        ngrams.push(`#${paddedWord.slice(index, index + CHARACTER_NGRAM_LENGTH)}`);
      }
    }
  }
  return ngrams;
}

function listLexiconFeatures(words: Tokens): string[] {
  const features = findWordListEntries(words).flatMap((entry) => [':listed', `:listed:${entry}`]);
  if (words.some((word) => HOSTILE_WORDS.has(word))) {
    features.push(':hostile');
  }
  const targets = [''];
  if (words.some((word) => SECOND_PERSON_WORDS.has(word))) {
    targets.push(':recipient');
  }
  if (containsIdentityTerm(words)) {
    targets.push(':identity');
  }
  return targets.flatMap((target) => features.map((feature) => feature + target));
}

/** In the training data an identity term alone predicts abuse. Numbers add only collisions. */
function isExcludedFromNgrams(word: string): boolean {
  return IDENTITY_TERMS.has(word) || NEUTRAL_SLANG.has(word) || isNumeric(word);
}

export function extractFeatures(tokens: Tokens, vocabulary: Vocabulary): FeatureVector {
  const words = tokens.filter((token) => !isPunctuation(token));
  const maskedWords = words.map((word) => (isExcludedFromNgrams(word) ? MASK_TOKEN : word));
  const featureGroups = [
    listWordNgrams(maskedWords),
    listCharacterNgrams(maskedWords, vocabulary),
    listLexiconFeatures(words),
  ];

  const vector = new Map<number, number>();
  for (const group of featureGroups) {
    const features = new Set(group);
    for (const feature of features) {
      vector.set(crc32(feature) % FEATURE_COUNT, 1 / Math.sqrt(features.size + LENGTH_SMOOTHING));
    }
  }
  return vector;
}
