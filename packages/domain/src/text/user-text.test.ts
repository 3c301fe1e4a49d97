import * as fc from 'fast-check';
import { createTextSchema } from './user-text.ts';

const singleLineSchema = createTextSchema({ maxLength: 5, requiredMessage: 'Required.' });
const multilineSchema = createTextSchema({ maxLength: 100, isMultiline: true });

test('counts an astral character as one code point', () => {
  expect(singleLineSchema.safeParse('😀😀😀😀😀').success).toBe(true);
});

test('rejects text longer than maxLength', () => {
  expect(singleLineSchema.safeParse('abcdef').success).toBe(false);
});

test('composes a combining accent', () => {
  expect(singleLineSchema.parse('Zoe\u0308')).toBe('Zoë');
});

test('collapses whitespace in single-line text', () => {
  expect(singleLineSchema.parse('  a \n\t b ')).toBe('a b');
});

test('converts CRLF to LF in multiline text', () => {
  expect(multilineSchema.parse('a\r\nb')).toBe('a\nb');
});

test.each(['', '   ', '\u200b', '\u3164'])('treats %j as empty', (text) => {
  expect(singleLineSchema.safeParse(text).error?.issues[0]?.message).toBe('Required.');
});

test.each(['a\u0000b', 'a\ud800b'])('rejects %j, which PostgreSQL cannot store', (text) => {
  expect(multilineSchema.safeParse(text).success).toBe(false);
});

test('parsing is idempotent', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 10 }), (text) => {
      const parsedText = multilineSchema.parse(text);
      expect(multilineSchema.parse(parsedText)).toBe(parsedText);
    }),
    { seed: 1 },
  );
});
