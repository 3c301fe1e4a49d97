import { RuleViolationError } from '@overlap/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error.ts';
import { isTransientError } from './transient-error.ts';

const CODES_BY_STATUS: Record<number, string> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};
const MAX_MESSAGE_LENGTH = 500;

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode !== undefined && error.statusCode >= 400 && error.statusCode < 500) {
    const code = CODES_BY_STATUS[error.statusCode] ?? 'invalid_request';
    return new ApiError(error.statusCode, code, error.message.slice(0, MAX_MESSAGE_LENGTH));
  }
  if (error instanceof RuleViolationError) {
    return new ApiError(409, error.code, error.message);
  }
  if (isTransientError(error)) {
    return new ApiError(
      503,
      'service_unavailable',
      'a backing service is unreachable or saturated',
    );
  }
  return new ApiError(500, 'internal_error', 'the server failed to process the request');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } = convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({ error, route: request.routeOptions.url }, 'request failed');
  }
  if (details?.retryAfterSeconds !== undefined) {
    reply.header('retry-after', details.retryAfterSeconds);
  }
  reply.code(statusCode).type('application/json').send({ code, message, details });
}
