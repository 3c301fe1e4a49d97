import { INTERESTS } from './interests.ts';
import { searchInterests } from './search-interests.ts';

test.each([
  ['hik', 'hiking'],
  ['  PÉTANQUE! ', 'petanque'],
  ['socc', 'football'],
  ['#kpop', 'k_pop'],
  ['tennis', 'tennis'],
  ['board g', 'board_games'],
])('for query "%s" ranks %s first', (query, expectedId) => {
  expect(searchInterests(query)[0]?.id).toBe(expectedId);
});

test('ranks every interest first for its own label', () => {
  expect(INTERESTS.filter((interest) => searchInterests(interest.label)[0] !== interest)).toEqual(
    [],
  );
});

test('matches the label of a category', () => {
  expect(searchInterests('drinks').map(({ id }) => id)).toContain('tea');
});

test('returns every interest for a blank query', () => {
  expect(searchInterests(' ')).toEqual(INTERESTS);
});

test('does not match inside a word', () => {
  expect(searchInterests('iking')).toEqual([]);
});
