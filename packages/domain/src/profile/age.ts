/**
 * Computes the age in whole years from two `YYYY-MM-DD` calendar dates.
 * A 29 February birthday falls on 1 March in a common year.
 */
export function computeAge(birthdate: string, currentDate: string): number {
  const yearDifference = Number(currentDate.slice(0, 4)) - Number(birthdate.slice(0, 4));
  const hasHadBirthday = currentDate.slice(5) >= birthdate.slice(5);
  return hasHadBirthday ? yearDifference : yearDifference - 1;
}
