import { getInterestLabel, INTERESTS, isInterestId } from './interests.ts';

test('has at least 300 interests', () => {
  expect(INTERESTS.length).toBeGreaterThanOrEqual(300);
});

test.each(['id', 'label'] as const)('gives each interest a unique %s', (key) => {
  expect(new Set(INTERESTS.map((interest) => interest[key])).size).toBe(INTERESTS.length);
});

test.each([
  ['hiking', true],
  ['Hiking', false],
  ['constructor', false],
])('isInterestId("%s") is %s', (id, expectedResult) => {
  expect(isInterestId(id)).toBe(expectedResult);
});

test('returns a label in sentence case', () => {
  expect(getInterestLabel('board_games')).toBe('Board games');
});

test('returns an unknown id as its own label', () => {
  expect(getInterestLabel('curling')).toBe('curling');
});
