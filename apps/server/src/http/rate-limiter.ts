import { SECOND_MS } from '@overlap/domain';
import ipaddr from 'ipaddr.js';
import type { Pool } from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { ApiError } from './api-error.ts';

// Some proxies write `203.0.113.7:4711` or `[2001:db8::1]:4711` in `X-Forwarded-For`.
const ADDRESS_WITH_PORT_PATTERN = /^([\d.]+):\d+$|^\[(.+)\](?::\d+)?$/;

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

export interface RateLimiter {
  /** Counts one request by `subjectKey`. Throws `rate_limited` past the limit. */
  countRequest: (rateLimit: RateLimit, subjectKey: string) => Promise<void>;
}

/** The counters are in PostgreSQL, so a limit holds across processes. */
export function createRateLimiter(pool: Pool): RateLimiter {
  const counters = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    // Unused: each RateLimit supplies its own count and window.
    points: 1,
    duration: 1,
  });

  return {
    async countRequest({ name, maxRequestCount, windowSeconds }, subjectKey) {
      const counter = await counters.penalty(`${name}:${subjectKey}`, 1, {
        customDuration: windowSeconds,
      });
      if (counter.consumedPoints > maxRequestCount) {
        throw new ApiError(
          429,
          'rate_limited',
          `rate limit ${name} allows ${maxRequestCount} requests in ${windowSeconds} s`,
          { retryAfterSeconds: Math.ceil(counter.msBeforeNext / SECOND_MS) },
        );
      }
    },
  };
}

/** One IPv6 subscriber controls a whole /64, so its addresses share a key. */
export function getAddressKey(clientAddress: string): string {
  const ipAddress = clientAddress.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  if (!ipaddr.isValid(ipAddress)) {
    return 'unknown';
  }
  const address = ipaddr.process(ipAddress);
  return 'parts' in address ? address.parts.slice(0, 4).join(':') : address.toString();
}
