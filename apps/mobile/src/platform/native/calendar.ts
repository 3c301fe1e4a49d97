import { CalendarDialogResultActions, createEventInCalendarAsync } from 'expo-calendar/legacy';
import type { Calendar } from '../calendar.ts';

/** The system's editor needs no calendar permission on Android, or on iOS 17 and later. */
export const calendar: Calendar = {
  async openEventEditor({ title, location, startTime, endTime }) {
    const { action } = await createEventInCalendarAsync({
      title,
      location,
      startDate: startTime,
      endDate: endTime,
    });
    if (action === CalendarDialogResultActions.done) {
      return 'unknown';
    }
    return action === CalendarDialogResultActions.saved ? 'saved' : 'cancelled';
  },
};
