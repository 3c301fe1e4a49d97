import { getTrustLevel } from './trust-levels.ts';

test.each([
  [0, 'low'],
  [39, 'low'],
  [40, 'standard'],
  [69, 'standard'],
  [70, 'high'],
  [84, 'high'],
  [85, 'highest'],
  [100, 'highest'],
])('score %i has level %s', (trustScore, expectedLevel) => {
  expect(getTrustLevel(trustScore)).toBe(expectedLevel);
});
