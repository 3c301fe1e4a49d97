import type { DatePlan, DatePlanState } from '../src/index.ts';
import { FIRST_USER_ID, MATCH_ID, SECOND_USER_ID } from './match-ids.ts';

export const PROPOSER_ID = FIRST_USER_ID;
export const RECIPIENT_ID = SECOND_USER_ID;
export const DATE_PLAN_IDS = {
  id: '00000000-0000-4000-8000-000000000030',
  matchId: MATCH_ID,
  proposerId: PROPOSER_ID,
  recipientId: RECIPIENT_ID,
};

export const CURRENT_TIME = new Date('2027-03-01T12:00:00Z');
export const FIRST_SLOT = new Date('2027-03-05T18:30:00Z');
export const CHOSEN_SLOT = new Date('2027-03-06T11:00:00Z');
export const PROMPT_TIME = new Date('2027-03-06T13:00:00Z');
export const PROMPT_DEADLINE = new Date('2027-03-13T13:00:00Z');

/** Builds a plan whose other fields are consistent with `state`. */
export function buildDatePlan(state: DatePlanState, overrides: Partial<DatePlan> = {}): DatePlan {
  return {
    ...DATE_PLAN_IDS,
    title: 'Tea and a lake walk',
    place: 'Lakeside Park boathouse',
    pin: null,
    slots: [FIRST_SLOT, CHOSEN_SLOT],
    chosenSlot: ['confirmed', 'met', 'not_met'].includes(state) ? CHOSEN_SLOT : null,
    state,
    revision: state === 'countered' ? 1 : 0,
    meetingAnswers: state === 'met' ? { [PROPOSER_ID]: true, [RECIPIENT_ID]: true } : {},
    ...overrides,
  };
}
