import createEmojiRegex from 'emoji-regex';

// emoji-regex alone matches only the sequences that Unicode recommends. Keyboards also produce
// redundant variation selectors (U+FE0F) and other joined (U+200D) sequences, such as a family
// with skin tones.
const { source, flags } = createEmojiRegex();
const ELEMENT_SOURCE = `(?:${source})\\uFE0F?`;
const EMOJI_PATTERN = new RegExp(`${ELEMENT_SOURCE}(?:\\u200D${ELEMENT_SOURCE})*`, flags);

/** Counts a flag, keycap, skin tone or family sequence as one. Plain digits, # and * are not emoji. */
export function countEmoji(text: string): number {
  return text.match(EMOJI_PATTERN)?.length ?? 0;
}

export function hasOnlyEmojiAndSpaces(text: string): boolean {
  return text.replace(EMOJI_PATTERN, '').trim() === '';
}
