import { Temporal } from 'temporal-polyfill';
import { z } from 'zod';
import type { Transaction } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';

// Temporal also accepts an offset or a timestamp as a time zone.
export const timeZoneNameSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z][\w+/-]{0,63}$/, 'expected an IANA time zone name');

function normalizeTimeZone(timeZone: string): string {
  try {
    return new Temporal.ZonedDateTime(0n, timeZone).timeZoneId;
  } catch {
    throw new ApiError(400, 'unknown_time_zone', `timeZone ${timeZone} is not an IANA name`);
  }
}

export async function updateTimeZone(context: RequestContext, timeZone: string): Promise<void> {
  await context.transaction
    .updateTable('users')
    .set({ timeZone: normalizeTimeZone(timeZone) })
    .where('id', '=', context.userId)
    .execute();
}

export async function getTimeZone(transaction: Transaction, userId: string): Promise<string> {
  const { timeZone } = await transaction
    .selectFrom('users')
    .select('timeZone')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return timeZone;
}

export function computeLocalDate(time: Date, timeZone: string): Temporal.PlainDate {
  return Temporal.Instant.fromEpochMilliseconds(time.getTime())
    .toZonedDateTimeISO(timeZone)
    .toPlainDate();
}
