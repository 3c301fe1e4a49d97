import { DAY_MS } from '@overlap/domain';

type TimeValue = Date | string;

/** "6:30 PM", in the device's locale and time zone, like every format in this module. */
export function formatTime(time: TimeValue): string {
  return new Date(time).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** "Mar 6, 2027" */
export function formatDate(time: TimeValue): string {
  return new Date(time).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

/** "Mar 6, 2027 at 6:30 PM" */
export function formatDateTime(time: TimeValue): string {
  return `${formatDate(time)} at ${formatTime(time)}`;
}

function countCalendarDays(startTime: TimeValue, endTime: TimeValue): number {
  const durationMs =
    new Date(endTime).setHours(12, 0, 0, 0) - new Date(startTime).setHours(12, 0, 0, 0);
  return Math.round(durationMs / DAY_MS);
}

export function isSameDay(firstTime: TimeValue, secondTime: TimeValue): boolean {
  return countCalendarDays(firstTime, secondTime) === 0;
}

/** "Today", "Yesterday", "Tomorrow", a weekday of the past week, or the date. */
export function formatDay(time: TimeValue, currentTime: Date): string {
  const dayOffset = countCalendarDays(currentTime, time);
  if (dayOffset < -1 && dayOffset > -7) {
    return new Date(time).toLocaleDateString(undefined, { weekday: 'long' });
  }
  return ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1] ?? formatDate(time);
}

/** The time for today, and the day otherwise: for list rows. */
export function formatRecentTime(time: TimeValue, currentTime: Date): string {
  return isSameDay(currentTime, time) ? formatTime(time) : formatDay(time, currentTime);
}
