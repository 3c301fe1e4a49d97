import { addDuration, DAY_MS, HOUR_MS } from '../time.ts';
import type { DatePlanErrorCode } from './date-plan-error.ts';
import type { DatePlanState } from './date-plan.ts';

/** The duration of the calendar event. */
export const DATE_DURATION_MS = 2 * HOUR_MS;
/** From the chosen slot to the opening of the meeting prompt. */
export const MEETING_PROMPT_DELAY_MS = 2 * HOUR_MS;
/** From the opening of the meeting prompt to its deadline. */
export const MEETING_PROMPT_TIMEOUT_MS = 7 * DAY_MS;

export function getMeetingPromptTime(chosenSlot: Date): Date {
  return addDuration(chosenSlot, MEETING_PROMPT_DELAY_MS);
}

export function getMeetingPromptDeadline(chosenSlot: Date): Date {
  return addDuration(getMeetingPromptTime(chosenSlot), MEETING_PROMPT_TIMEOUT_MS);
}

/** Returns the phase of a confirmed plan or view at `currentTime`, or null in any other state. */
export function findConfirmedPhase(
  datePlan: { state: DatePlanState; chosenSlot: Date | string | null },
  currentTime: Date,
): 'upcoming' | 'prompt_open' | 'expired' | null {
  if (datePlan.state !== 'confirmed' || datePlan.chosenSlot === null) {
    return null;
  }
  const chosenSlot = new Date(datePlan.chosenSlot);
  if (currentTime < getMeetingPromptTime(chosenSlot)) {
    return 'upcoming';
  }
  return currentTime < getMeetingPromptDeadline(chosenSlot) ? 'prompt_open' : 'expired';
}

/** Returns the latest slot that can be offered: one calendar year after `currentTime`. */
export function getMaxSlotTime(currentTime: Date): Date {
  const maxSlotTime = new Date(currentTime);
  maxSlotTime.setUTCFullYear(currentTime.getUTCFullYear() + 1);
  return maxSlotTime;
}

/** Returns why `slot` cannot be offered or accepted at `currentTime`, or null if it can. */
export function findSlotViolation(slot: Date, currentTime: Date): DatePlanErrorCode | null {
  if (slot <= currentTime) {
    return 'date_slot_in_past';
  }
  return slot > getMaxSlotTime(currentTime) ? 'date_slot_too_far_ahead' : null;
}
