import { DatabaseError } from 'pg';
import { isStaleStatementError } from '../database/prepared-statements.ts';

/** Connection exception, insufficient resources, and operator intervention (statement timeout). */
const TRANSIENT_SQLSTATE_PATTERN = /^(08|53|57)/;

const NETWORK_ERROR_CODES = new Set([
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
]);

// pg gives these errors neither a code nor a class.
const DRIVER_ERROR_MESSAGES = new Set([
  'Client has encountered a connection error and is not queryable',
  'Connection terminated due to connection timeout',
  'Connection terminated unexpectedly',
  'timeout exceeded when trying to connect',
]);

/** Whether the database or the file storage is unreachable or saturated, so a retry can succeed. */
export function isTransientError(error: NodeJS.ErrnoException): boolean {
  const { code = '', message, syscall } = error;
  if (error instanceof DatabaseError) {
    return (
      error.severity === 'FATAL' ||
      TRANSIENT_SQLSTATE_PATTERN.test(code) ||
      isStaleStatementError(error)
    );
  }
  return (
    syscall === 'connect' || NETWORK_ERROR_CODES.has(code) || DRIVER_ERROR_MESSAGES.has(message)
  );
}
