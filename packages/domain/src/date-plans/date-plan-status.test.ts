import {
  buildDatePlan,
  CHOSEN_SLOT,
  CURRENT_TIME,
  PROMPT_DEADLINE,
  PROMPT_TIME,
  PROPOSER_ID,
  RECIPIENT_ID,
} from '../../test/date-plan-factories.ts';
import { describeDatePlanStatus, formatDateSlot } from './date-plan-status.ts';
import { buildDatePlanView } from './date-plan-view.ts';

const SLOT_LABEL = formatDateSlot(CHOSEN_SLOT.toISOString());

test.each([
  ['proposed', 'You suggested a date', PROPOSER_ID],
  ['proposed', 'Maya suggests a date', RECIPIENT_ID],
  ['countered', 'You suggested new times', PROPOSER_ID],
  ['countered', 'Maya suggests new times', RECIPIENT_ID],
  ['confirmed', `Picked ${SLOT_LABEL}`, PROPOSER_ID],
  ['confirmed', `You picked ${SLOT_LABEL}`, RECIPIENT_ID],
  ['declined', 'Maya declined this date', PROPOSER_ID],
  ['declined', 'You declined this date', RECIPIENT_ID],
  ['cancelled', 'This date was cancelled', PROPOSER_ID],
  ['met', 'You and Maya met', PROPOSER_ID],
] as const)('describes a %s plan as "%s"', (state, expectedStatus, viewerId) => {
  const view = buildDatePlanView(buildDatePlan(state), viewerId, CURRENT_TIME);

  expect(describeDatePlanStatus(view, 'Maya')).toBe(expectedStatus);
});

test.each<[string, Record<string, boolean>, Date]>([
  ['Did you meet Maya?', {}, PROMPT_TIME],
  ['Waiting for Maya to confirm you met', { [PROPOSER_ID]: true }, PROMPT_TIME],
  ["You didn't meet", { [PROPOSER_ID]: false }, PROMPT_TIME],
  ['Meeting not confirmed', { [PROPOSER_ID]: true }, PROMPT_DEADLINE],
])('describes a past date as "%s"', (expectedStatus, meetingAnswers, time) => {
  const view = buildDatePlanView(buildDatePlan('confirmed', { meetingAnswers }), PROPOSER_ID, time);

  expect(describeDatePlanStatus(view, 'Maya')).toBe(expectedStatus);
});

test.each([
  ['2027-03-14T06:30:00Z', 'America/New_York', /^Sun,? 14 Mar, 0?1:30$/],
  ['2027-03-14T07:30:00Z', 'America/New_York', /^Sun,? 14 Mar, 0?3:30$/],
  ['2027-03-14T07:30:00Z', 'Pacific/Honolulu', /^Sat,? 13 Mar, 21:30$/],
  ['2027-03-14T07:30:00Z', 'Asia/Kathmandu', /^Sun,? 14 Mar, 13:15$/],
])('formats %s in the local time of %s', (slot, timeZone, expectedPattern) => {
  expect(formatDateSlot(slot, { locale: 'en-GB', timeZone })).toMatch(expectedPattern);
});
