import { SECOND_MS } from '@overlap/domain';
import { gaxios } from 'google-auth-library';
import { z } from 'zod';
import type { PushResult } from './push-sender.ts';

const DEFAULT_QUOTA_RETRY_SECONDS = 60;

const errorBodySchema = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z
      .array(
        z.object({
          errorCode: z.string().optional(),
          fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
        }),
      )
      .optional(),
  }),
});

const networkErrorSchema = z.object({
  name: z.string(),
  cause: z.object({ code: z.string() }).optional().catch(undefined),
});

/** Classifies a non-2xx response of `messages:send`. */
export function classifyErrorResponse(response: Response, responseBody: unknown): PushResult {
  const error = errorBodySchema.safeParse(responseBody).data?.error;
  const details = error?.details ?? [];
  const errorCode = details.find((detail) => detail.errorCode !== undefined)?.errorCode;
  const isPayloadValid = details
    .flatMap((detail) => detail.fieldViolations)
    .every((violation) => violation.field === 'message.token');
  if (errorCode === 'UNREGISTERED' || (errorCode === 'INVALID_ARGUMENT' && isPayloadValid)) {
    return { status: 'invalid_token' };
  }

  const reason = errorCode ?? error?.status ?? `status ${response.status}`;
  return classifyHttpFailure(response, reason);
}

/** Classifies a refused access token request, a network failure or a timeout. */
export function classifyRequestError(error: unknown): PushResult {
  if (error instanceof gaxios.GaxiosError) {
    return error.response === undefined
      ? { status: 'retryable', reason: 'access token request got no response' }
      : classifyHttpFailure(error.response, `access token request got status ${error.status}`);
  }
  const networkError = networkErrorSchema.parse(error);
  return { status: 'retryable', reason: networkError.cause?.code ?? networkError.name };
}

function classifyHttpFailure({ status, headers }: Response, reason: string): PushResult {
  const retryAfterSeconds = parseRetryAfterSeconds(headers.get('retry-after') ?? '');
  if (status === 429) {
    return {
      status: 'retryable',
      reason,
      retryAfterSeconds: retryAfterSeconds ?? DEFAULT_QUOTA_RETRY_SECONDS,
    };
  }
  if (status >= 500) {
    return { status: 'retryable', reason, retryAfterSeconds };
  }
  return { status: 'rejected', reason };
}

/** `headerValue` is a number of seconds or an HTTP date. */
function parseRetryAfterSeconds(headerValue: string): number | undefined {
  if (/^\d+$/.test(headerValue)) {
    return Number(headerValue);
  }
  const delayMs = Date.parse(headerValue) - Date.now();
  return delayMs > 0 ? Math.ceil(delayMs / SECOND_MS) : undefined;
}
