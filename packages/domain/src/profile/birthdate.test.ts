import { findBirthdateViolation } from './birthdate.ts';

test.each([
  ['2009-01-08', undefined],
  ['1907-01-08', undefined],
  ['2009-01-09', 'under_age'],
  ['2027-01-09', 'implausible_birthdate'],
  ['1906-01-08', 'implausible_birthdate'],
  ['0000-01-01', 'implausible_birthdate'],
])('birthdate %s on 2027-01-08 has violation %s', (birthdate, expectedViolation) => {
  expect(findBirthdateViolation(birthdate, '2027-01-08')).toBe(expectedViolation);
});
