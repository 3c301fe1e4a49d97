import { addDuration } from '../time.ts';
import { DATE_DURATION_MS } from './date-plan-timing.ts';
import type { DatePlan } from './date-plan.ts';

interface DateCalendarEvent {
  title: string;
  location: string;
  startTime: Date;
  endTime: Date;
}

/** The event names neither the match nor the app, because calendars are often shared. */
export function buildCalendarEvent(
  { title, place }: Pick<DatePlan, 'title' | 'place'>,
  chosenSlot: Date,
): DateCalendarEvent {
  return {
    title,
    location: place,
    startTime: chosenSlot,
    endTime: addDuration(chosenSlot, DATE_DURATION_MS),
  };
}
