import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import { isNumeric, type Tokens } from '../normalization/tokenize.ts';
import { MAX_WORD_LENGTH } from '../normalization/vocabulary.ts';

/** Entries that are abusive without a target. The others are only features of the model. */
const ABUSIVE_ENTRIES = new Set([
  'africoon',
  'arabush',
  'bitch',
  'boonga',
  'chingchong',
  'cunt',
  'nigger',
  'tranny',
  'twat',
  'whore',
]);

const WORD_SUFFIX = /^(?:s|es|z|ed|er|ers|ing|y|ty|hole|holes|head|face|sucker)?$/;
const MAX_CACHE_SIZE = 20_000;

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

// The matcher runs every expression of the list on each call, and most words recur.
const entriesByWord = new Map<string, string[]>();

/** Accepts whole words only, because substrings also match "Penistone" and "Dickens". */
function matchWord(word: string): string[] {
  return matcher
    .getAllMatches(word)
    .filter(
      ({ startIndex, endIndex }) => startIndex === 0 && WORD_SUFFIX.test(word.slice(endIndex + 1)),
    )
    .flatMap(
      (match) =>
        englishDataset.getPayloadWithPhraseMetadata(match).phraseMetadata?.originalWord ?? [],
    );
}

function matchWordWithCache(word: string): string[] {
  const cachedEntries = entriesByWord.get(word);
  if (cachedEntries) {
    return cachedEntries;
  }
  // The matcher decodes leetspeak, and would read "455" as a word.
  if (word.length > MAX_WORD_LENGTH || isNumeric(word)) {
    return [];
  }
  if (entriesByWord.size >= MAX_CACHE_SIZE) {
    entriesByWord.clear();
  }
  const entries = matchWord(word);
  entriesByWord.set(word, entries);
  return entries;
}

export function findWordListEntries(tokens: Tokens): string[] {
  const entries = [];
  for (const token of tokens) {
    entries.push(...matchWordWithCache(token));
  }
  return entries;
}

export function containsAbusiveWord(tokens: Tokens): boolean {
  return findWordListEntries(tokens).some((entry) => ABUSIVE_ENTRIES.has(entry));
}
