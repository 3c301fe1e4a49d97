import createEmojiRegex from 'emoji-regex';

// emoji-regex alone matches only the sequences that Unicode recommends. Keyboards also produce
// redundant variation selectors (U+FE0F) and other joined (U+200D) sequences, such as a family
// with skin tones.
const { source, flags } = createEmojiRegex();
const ELEMENT_SOURCE = `(?:${source})\\uFE0F?`;
const EMOJI_PATTERN = new RegExp(`${ELEMENT_SOURCE}(?:\\u200D${ELEMENT_SOURCE})*`, flags);

/** A flag, keycap, skin tone or family sequence is one emoji. Plain digits, # and * are none. */
export function listEmoji(text: string): string[] {
  return text.match(EMOJI_PATTERN) ?? [];
}

export function countEmoji(text: string): number {
  return listEmoji(text).length;
}

export function hasOnlyEmojiAndSpaces(text: string): boolean {
  return text.replace(EMOJI_PATTERN, '').trim() === '';
}
