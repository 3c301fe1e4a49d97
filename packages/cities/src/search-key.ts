// Unicode decomposition leaves these letters unchanged.
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
  ǝ: 'a',
  ς: 'σ',
};
const NON_ASCII_CHARACTER_PATTERN = /[^ -~]/g;
// U+02B0 to U+02FF are modifier letters, such as the ʻokina, which people type as apostrophes.
const DIACRITIC_PATTERN = /[\p{M}\u02b0-\u02ff]/gu;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

/** Returns the words of `text` in lower case, without diacritics or punctuation. */
export function splitSearchWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(
      NON_ASCII_CHARACTER_PATTERN,
      (character) => LETTER_REPLACEMENTS[character] ?? character,
    );
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** A key has no spaces, so that "O'Fallon", "O Fallon" and "OFallon" are equal. */
export function createSearchKey(text: string): string {
  return splitSearchWords(text).join('');
}
