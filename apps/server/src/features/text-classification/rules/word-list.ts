import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';
import type { Tokens } from '../normalization/tokenize.ts';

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

const INFLECTION_AND_WORD_END = /^(?:s|es|z|ed|er|ers|ing|y|ty|hole|holes|head|face|sucker)? /;
const MAX_INFLECTION_LENGTH = 8;

const matcher = new RegExpMatcher({ ...englishDataset.build(), ...englishRecommendedTransformers });

/** Returns the obscenity entries that occur as whole words; substrings also match "Penistone". */
export function findWordListEntries(tokens: Tokens): string[] {
  const text = ` ${[...new Set(tokens)].join(' ')} `;
  return matcher
    .getAllMatches(text)
    .filter(
      ({ startIndex, endIndex }) =>
        text[startIndex - 1] === ' ' &&
        INFLECTION_AND_WORD_END.test(
          text.slice(endIndex + 1, endIndex + 1 + MAX_INFLECTION_LENGTH),
        ),
    )
    .flatMap(
      (match) =>
        englishDataset.getPayloadWithPhraseMetadata(match).phraseMetadata?.originalWord ?? [],
    );
}

export function containsAbusiveWord(tokens: Tokens): boolean {
  return findWordListEntries(tokens).some((entry) => ABUSIVE_ENTRIES.has(entry));
}
