import { formatDistance } from './phrases.ts';

test.each([
  [0, 'Nearby'],
  [15, '15 km away'],
  [1250, '1,250 km away'],
])('formats %i km as "%s"', (roundedKm, expectedText) => {
  expect(formatDistance(roundedKm)).toBe(expectedText);
});
