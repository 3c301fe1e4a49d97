import * as fc from 'fast-check';
import { extractInterests } from './extract-interests.ts';
import { INTERESTS } from './interests.ts';
import { AMBIGUOUS_TERMS, IDIOMS } from './word-senses.ts';

test('maps every name and synonym to its own interest', () => {
  const mismatchedTerms = INTERESTS.flatMap(({ id, name, synonyms }) =>
    [name, ...synonyms].filter((term) => extractInterests(`I love ${term}.`).join() !== id),
  );

  expect(mismatchedTerms).toEqual([]);
});

test('marks only terms of the vocabulary as ambiguous', () => {
  expect([...AMBIGUOUS_TERMS].filter((term) => extractInterests(term).length === 0)).toEqual([]);
});

test('extracts nothing from any idiom', () => {
  expect(IDIOMS.filter((idiom) => extractInterests(idiom).length > 0)).toEqual([]);
});

test('returns distinct ids in order of appearance', () => {
  expect(extractInterests('Tea, hikes, cooking, more trekking')).toEqual([
    'tea',
    'hiking',
    'cooking',
  ]);
});

test('does not cap the result', () => {
  expect(extractInterests(INTERESTS.map(({ label }) => label).join(', '))).toHaveLength(
    INTERESTS.length,
  );
});

test.each([
  ['HIKING!!!', ['hiking']],
  ['Cafés and futbol', ['coffee', 'football']],
  ['#BoardGames#rock #road_trips', ['board_games', 'rock_music', 'road_trips']],
  ['𝗬𝗼𝗴𝗮🧘🏽‍♀️tea/ＪＡＺＺ', ['yoga', 'tea', 'jazz']],
  ['D&D, R & B, rock ’n’ roll', ['role_playing_games', 'rnb', 'rock_music']],
])('normalizes "%s"', (text, expectedIds) => {
  expect(extractInterests(text)).toEqual(expectedIds);
});

test.each([
  ['rock climbing', 'climbing'],
  ['table-tennis', 'table_tennis'],
  ['science fiction', 'science_fiction'],
  ['Star Trek', 'science_fiction'],
])('prefers the longest phrase in "%s"', (text, expectedId) => {
  expect(extractInterests(text)).toEqual([expectedId]);
});

test('does not join a phrase across a comma', () => {
  expect(extractInterests('rock, climbing')).toEqual(['rock_music', 'climbing']);
});

test('does not match inside a word', () => {
  expect(extractInterests('A smart team player with an education in therapy')).toEqual([]);
});

test.each([
  'I hate running',
  'not into golf',
  'Not so keen on golf',
  'I don’t really like camping',
  'dont like jazz or watching football',
  'I hate mornings, running and golf',
  'Allergic to cats',
  'Golf and tennis are not my thing',
  'Camping? No thanks.',
  'Anything but opera',
])('skips the negated mention in "%s"', (text) => {
  expect(extractInterests(text)).toEqual([]);
});

test.each([
  "can't live without coffee",
  'I never say no to coffee',
  'Can’t get enough coffee',
  'Nothing beats coffee',
  'Don’t talk to me before coffee',
])('keeps the affirmed mention in "%s"', (text) => {
  expect(extractInterests(text)).toEqual(['coffee']);
});

test.each([
  'I hate running but love hiking',
  'Hate golf, love hiking',
  'Not into golf. Hiking!',
  'No drama, hiking',
  'A non-smoker who loves hiking',
  'Never happier than when hiking',
  'I don’t drive so hiking is my thing',
  'I’m not from here and spend my weekends hiking',
  'I hate all exercise except hiking',
])('ends the negation in "%s"', (text) => {
  expect(extractInterests(text)).toEqual(['hiking']);
});

test.each([
  'Always running late',
  'I run a small team',
  'I’ll book a table',
  'My sister is my rock',
  'New to this country',
  'Hey, folks!',
  'An old soul',
  'Back in the dating pool',
  'I keep things running smoothly',
])('skips the unrelated sense in "%s"', (text) => {
  expect(extractInterests(text)).toEqual([]);
});

test.each([
  ['I run every morning', 'running'],
  ['I read a lot', 'reading'],
  ['I listen to rock', 'rock_music'],
  ['We could play pool', 'billiards'],
])('accepts the ambiguous term in "%s"', (text, expectedId) => {
  expect(extractInterests(text)).toEqual([expectedId]);
});

test('extracts a sentence that follows arbitrary Unicode text', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(extractInterests(`${text}. I love chess`)).toContain('chess');
    }),
    { seed: 1 },
  );
});
