import type { components } from './schema.generated.ts';

type ErrorResponse = components['schemas']['ErrorResponse'];

/** A server error, or the client's own `offline` or `unreachable` with `statusCode` 0. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly details: NonNullable<ErrorResponse['details']>;

  constructor(statusCode: number, { code, message, details = {} }: ErrorResponse) {
    super(message);
    this.name = 'ApiError';
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

export function hasErrorCode(error: unknown, ...codes: string[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the same request could succeed later. */
export function isTransientError(error: unknown): boolean {
  return error instanceof ApiError && (error.statusCode === 0 || error.statusCode >= 500);
}
