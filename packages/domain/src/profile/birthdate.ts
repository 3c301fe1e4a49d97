import { computeAge } from './age.ts';
import { MIN_AGE } from './limits.ts';

const MAX_PLAUSIBLE_AGE = 120;

export type BirthdateViolation = 'under_age' | 'implausible_birthdate';

/** Both parameters are `YYYY-MM-DD`; `currentDate` is the member's own calendar date. */
export function findBirthdateViolation(
  birthdate: string,
  currentDate: string,
): BirthdateViolation | undefined {
  const age = computeAge(birthdate, currentDate);
  if (age < 0 || age > MAX_PLAUSIBLE_AGE) {
    return 'implausible_birthdate';
  }
  return age < MIN_AGE ? 'under_age' : undefined;
}
