import * as fc from 'fast-check';
import { countEmoji } from '../index.ts';
import { hasOnlyEmojiAndSpaces } from './emoji.ts';

const SINGLE_EMOJI = {
  'a face': '😀',
  'a country flag': '🇧🇷',
  'a subdivision flag': '🏴\u{E0067}\u{E0062}\u{E0073}\u{E0063}\u{E0074}\u{E007F}',
  'a pride flag': '🏳️‍🌈',
  'a keycap': '1️⃣',
  'a keycap without a variation selector': '#\u20E3',
  'a skin tone sequence': '👍🏽',
  'a family': '👩‍👩‍👧‍👦',
  'a family with skin tones': '👨🏽‍👩🏿‍👧🏾',
  'a kiss with two skin tones': '👩🏻‍❤️‍💋‍👩🏿',
  'a heart without a variation selector': '\u2764',
  'an emoji with a redundant variation selector': '🚀\uFE0F',
};

test.each(Object.entries(SINGLE_EMOJI))('counts %s as one', (_description, emoji) => {
  expect(countEmoji(emoji)).toBe(1);
});

test.each(['', '0123456789', '#', '*', 'café 你好', '\u200D', '\uFE0F'])(
  'counts no emoji in %j',
  (text) => {
    expect(countEmoji(text)).toBe(0);
  },
);

test('counts emoji between words', () => {
  expect(countEmoji('2 tickets 🎟️ for #1 🎸!')).toBe(2);
});

test('counts adjacent emoji separately', async () => {
  await fc.assert(
    fc.property(fc.array(fc.constantFrom(...Object.values(SINGLE_EMOJI))), (emoji) => {
      expect(countEmoji(emoji.join(''))).toBe(emoji.length);
    }),
    { seed: 1 },
  );
});

test('matches every code point of each sequence', () => {
  expect(hasOnlyEmojiAndSpaces(Object.values(SINGLE_EMOJI).join(' '))).toBe(true);
});
