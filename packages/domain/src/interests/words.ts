const IGNORED_CHARACTER_PATTERN = /[\p{M}\p{Default_Ignorable_Code_Point}]/gu;
const APOSTROPHE_PATTERN = /['‘’ʼ`´]/g;
const HASHTAG_BEFORE_HASHTAG_PATTERN = /#[\p{L}\p{N}_]+(?= *#)/gu;
const LIST_PUNCTUATION_PATTERN = /[/|+•·、\p{Extended_Pictographic}]/gu;
const SENTENCE_PUNCTUATION_PATTERN = /[!;()\n\r–—。]| - /g;
const WORD_PATTERN = /[\p{L}\p{N}]+|[,.?]/gu;

/**
 * Splits `text` into lowercase words without accents or apostrophes. Punctuation between list
 * items becomes the word ",", and punctuation between sentences becomes "." or "?".
 */
export function splitIntoWords(text: string): string[] {
  const normalizedText = text
    .replace(APOSTROPHE_PATTERN, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTER_PATTERN, '')
    .replace(/&/g, ' and ')
    .replace(HASHTAG_BEFORE_HASHTAG_PATTERN, '$&,')
    .replace(LIST_PUNCTUATION_PATTERN, ',')
    .replace(SENTENCE_PUNCTUATION_PATTERN, '.');
  return normalizedText.match(WORD_PATTERN) ?? [];
}

export function normalizePhrase(phrase: string): string {
  return splitIntoWords(phrase).join(' ');
}

export function parsePhraseList(commaSeparatedPhrases: string): string[] {
  return commaSeparatedPhrases.split(',').map((phrase) => phrase.trim());
}

function pluralizePhrase(phrase: string): string {
  if (/(s|x|z|ch|sh)$/.test(phrase)) {
    return `${phrase}es`;
  }
  return /[^aeiou]y$/.test(phrase) ? `${phrase.slice(0, -1)}ies` : `${phrase}s`;
}

/** Returns the normalized `term` and its regular plural, each with and without spaces. */
export function listSpellings(term: string): string[] {
  const phrase = normalizePhrase(term);
  return [phrase, pluralizePhrase(phrase)].flatMap((form) => [form, form.replace(/ /g, '')]);
}
