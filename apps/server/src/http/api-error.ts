import { z } from 'zod';

export const errorResponseSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()])).optional(),
  })
  .meta({ id: 'ErrorResponse' });

type ErrorDetails = z.infer<typeof errorResponseSchema>['details'];

/** An expected failure. `code` is stable; the app maps it to the member's words. */
export class ApiError extends Error {
  readonly statusCode: number;
  readonly code: string;
  readonly details: ErrorDetails;

  constructor(statusCode: number, code: string, message: string, details?: ErrorDetails) {
    super(message);
    this.name = 'ApiError';
    this.statusCode = statusCode;
    this.code = code;
    this.details = details;
  }
}

/** For both a missing and a forbidden resource, so that the response discloses neither. */
export class NotFoundError extends ApiError {
  constructor(parameterName: string, value: string | number) {
    super(404, 'not_found', `${parameterName} ${value} was not found`);
  }
}
