import { addDuration, DAY_MS } from '@overlap/domain';

export const EVENT_RETENTION_DAY_COUNT = 180;
export const CRASH_RETENTION_DAY_COUNT = 30;

export function subtractDays(time: Date, dayCount: number): Date {
  return addDuration(time, -dayCount * DAY_MS);
}
