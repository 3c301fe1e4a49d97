import { RuleViolationError } from '../src/index.ts';

/** Returns the code of the RuleViolationError that `action` throws, or null if it returns. */
export function captureViolationCode(action: () => unknown): string | null {
  try {
    action();
    return null;
  } catch (error) {
    if (error instanceof RuleViolationError) {
      return error.code;
    }
    throw error;
  }
}
