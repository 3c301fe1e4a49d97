/**
 * Thrown by a pure rule that refuses an action in the current state.
 * The server responds with status 409 and `code`.
 */
export class RuleViolationError<Code extends string = string> extends Error {
  readonly code: Code;

  constructor(code: Code, message: string) {
    super(message);
    this.name = 'RuleViolationError';
    this.code = code;
  }
}
