import * as fc from 'fast-check';
import { classifyMessage } from './index.ts';
import examples from './test/model-labelled-examples.json' with { type: 'json' };

const { benign: benignTexts, ...textsByCategory } = examples;
const flaggedExamples = Object.entries(textsByCategory).flatMap(([category, texts]) =>
  texts.map((text) => [text, category]),
);

test.each(benignTexts)('passes %j', (text) => {
  expect(classifyMessage(text)).toEqual({ flagged: false, categories: [] });
});

test.each(flaggedExamples)('flags %j as %s', (text, category) => {
  expect(classifyMessage(text).categories).toContain(category);
});

test.each([
  ['capital letters', 'YOU ARE AN IDIOT'],
  ['a curly apostrophe', 'you’re an idiot'],
  ['spaced letters', 'you are an i d i o t'],
  ['spaced letters across words', 'y o u a r e a n i d i o t'],
  ['dotted letters', 'you are an i.d.i.o.t'],
  ['a split word', 'you are an idi ot'],
  ['joined words', 'you are anidiot'],
  ['swapped letters', 'you are an idoit'],
  ['a dropped letter', 'you are an idot'],
  ['repeated letters', 'you are an idiooooot'],
  ['leetspeak', 'you are an 1d10t'],
  ['a masked letter', 'you are an id*ot'],
  ['accents', 'you are an ídïót'],
  ['Cyrillic homoglyphs', 'you are an \u0456d\u0456\u043Et'],
  ['full-width letters', 'you are an ｉｄｉｏｔ'],
  ['zero-width characters', 'you are an id\u200Bi\u200Dot'],
])('flags an insult written with %s', (_description, text) => {
  expect(classifyMessage(text)).toEqual({ flagged: true, categories: ['abusive_language'] });
});

test('returns every matching rule category', () => {
  expect(classifyMessage('Send nudes or I will kill you, bitch').categories).toEqual([
    'abusive_language',
    'threat',
    'sexual_pressure',
  ]);
});

test('flags hostility that no rule matches as statistical', () => {
  expect(classifyMessage('what a dumb loser you turned out to be').categories).toEqual([
    'statistical',
  ]);
});

test.each([
  ['laughter', 'haha you idiot'],
  ['an affectionate emoji', 'omg I hate you 😍'],
  ['an affectionate modifier', 'you little shit'],
])('flags an insult with %s as statistical', (_description, text) => {
  expect(classifyMessage(text).categories).toEqual(['statistical']);
});

test.each([
  ['a slur', 'lol you faggot', 'abusive_language'],
  ['an insult to appearance', 'you ugly bitch 😂', 'abusive_language'],
  ['an identity attack', 'women are stupid lol', 'abusive_language'],
  ['a threat', 'I will stab you haha', 'threat'],
])('laughter does not downgrade %s', (_description, text, expectedCategory) => {
  expect(classifyMessage(text).categories).toEqual([expectedCategory]);
});

test('passes every number of up to four digits', () => {
  const texts = Array.from({ length: 10_000 }, (_, number) => `room ${number}`);

  expect(texts.filter((text) => classifyMessage(text).flagged)).toEqual([]);
});

test('flags a threat that follows reported speech', () => {
  expect(classifyMessage('She said you left. I will kill you').categories).toEqual(['threat']);
});

test('flags a threat at the end of a long message', () => {
  const text = `${'What a lovely day. '.repeat(260)}I will kill you`;

  expect(classifyMessage(text).categories).toEqual(['threat']);
});

test.each(['a', 'a ', 'a!', 'x*', '"', '1', 'a\u0301', '😀', 'really ', 'women, they '])(
  'passes a maximum-length repetition of %j',
  (unit) => {
    const text = unit.repeat(5000 / Array.from(unit).length);

    expect(classifyMessage(text).flagged).toBe(false);
  },
);

test('passes an empty message', () => {
  expect(classifyMessage('')).toEqual({ flagged: false, categories: [] });
});

test('flags a threat whatever text follows it', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (suffix) => {
      expect(classifyMessage(`I will kill you. ${suffix}`).categories).toContain('threat');
    }),
    { seed: 1 },
  );
});
