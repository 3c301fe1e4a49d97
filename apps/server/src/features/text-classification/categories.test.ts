import { isStatisticalOnly, isUrgent, MESSAGE_CATEGORIES } from './index.ts';

test('a flag from the model alone is statistical only', () => {
  expect(isStatisticalOnly(['statistical'])).toBe(true);
});

test('a flag with a rule category is not statistical only', () => {
  expect(isStatisticalOnly(['threat', 'statistical'])).toBe(false);
});

test('an unflagged message is not statistical only', () => {
  expect(isStatisticalOnly([])).toBe(false);
});

test('only threats, outing and blackmail are urgent', () => {
  const urgentCategories = MESSAGE_CATEGORIES.filter((category) => isUrgent([category]));

  expect(urgentCategories).toEqual(['threat', 'outing_or_blackmail']);
});
