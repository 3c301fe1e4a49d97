import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { RuleViolationError } from '@overlap/domain';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from './api-error.ts';
import { isTransientError } from './transient-error.ts';

const CODES_BY_STATUS: Record<number, string> = {
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};
const STATUS_CODES_BY_CLIENT_ERROR: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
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

/** Answers a request that Node's HTTP parser rejected, for which no reply object exists. */
export function sendClientError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const statusCode = STATUS_CODES_BY_CLIENT_ERROR[error.code] ?? 400;
    const body = JSON.stringify({
      code: 'invalid_request',
      message: `the request is unreadable: ${error.code}`,
    });
    socket.write(
      `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}\r\n` +
        `Content-Type: application/json\r\nContent-Length: ${body.length}\r\n\r\n${body}`,
    );
  }
  socket.destroy(error);
}
