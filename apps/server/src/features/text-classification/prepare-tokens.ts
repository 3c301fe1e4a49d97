import { expandContractions } from './normalization/contractions.ts';
import { joinSeparatedLetters } from './normalization/separated-letters.ts';
import { correctSpelling } from './normalization/spelling.ts';
import { tokenizeText, type Tokens } from './normalization/tokenize.ts';
import type { Vocabulary } from './normalization/vocabulary.ts';
import { maskHarmlessPhrases } from './rules/harmless-phrases.ts';
import { maskReportedSpeech } from './rules/reported-speech.ts';

/** Returns the input of the rules and of the model, both in training and at run time. */
export function prepareTokens(text: string, vocabulary: Vocabulary): Tokens {
  const joinedTokens = joinSeparatedLetters(tokenizeText(text), vocabulary);
  const normalizedTokens = expandContractions(correctSpelling(joinedTokens, vocabulary));
  return maskHarmlessPhrases(maskReportedSpeech(normalizedTokens));
}
