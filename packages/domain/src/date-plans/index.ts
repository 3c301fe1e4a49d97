export * from './calendar-event.ts';
export { listDatePlanActions, type DatePlanAction } from './date-plan-actions.ts';
export type { DatePlanErrorCode } from './date-plan-error.ts';
export * from './date-plan-input.ts';
export * from './date-plan-status.ts';
export {
  MEETING_PROMPT_DELAY_MS,
  MEETING_PROMPT_TIMEOUT_MS,
  findSlotViolation,
  getMaxSlotTime,
  getMeetingPromptDeadline,
  getMeetingPromptTime,
} from './date-plan-timing.ts';
export * from './date-plan-transitions.ts';
export * from './date-plan-view.ts';
export type { DatePlan, DatePlanPin, DatePlanState } from './date-plan.ts';
