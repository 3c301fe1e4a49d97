import { computeAge } from './age.ts';

test.each([
  ['2009-01-09', '2027-01-08', 17],
  ['2009-01-08', '2027-01-08', 18],
  ['2008-02-29', '2026-02-28', 17],
  ['2008-02-29', '2026-03-01', 18],
  ['2008-02-29', '2028-02-29', 20],
])('birthdate %s on %s gives age %i', (birthdate, currentDate, expectedAge) => {
  expect(computeAge(birthdate, currentDate)).toBe(expectedAge);
});
