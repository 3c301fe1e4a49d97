import { useCurrentTime } from '../../ui/use-current-time.ts';

/** Returns `YYYY-MM-DD` in the device's time zone. `toISOString` would return the UTC date. */
export function formatCalendarDate(time: Date): string {
  return [time.getFullYear(), time.getMonth() + 1, time.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/** Returns local noon of a `YYYY-MM-DD` date. Without a time, it would parse as UTC. */
export function parseCalendarDate(date: string): Date {
  return new Date(`${date}T12:00:00`);
}

export function useCurrentDate(): string {
  return formatCalendarDate(useCurrentTime());
}
