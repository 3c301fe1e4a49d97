import {
  buildDatePlan,
  CHOSEN_SLOT,
  CURRENT_TIME,
  DATE_PLAN_IDS,
  FIRST_SLOT,
  PROMPT_DEADLINE,
  PROMPT_TIME,
  PROPOSER_ID,
  RECIPIENT_ID,
} from '../../test/date-plan-factories.ts';
import { captureViolationCode } from '../../test/rule-violation.ts';
import { addDuration } from '../time.ts';
import {
  answerMeetingPrompt,
  assertDatePlanRevision,
  cancelDatePlan,
  cancelDatePlanAsSystem,
  confirmSlot,
  counterDatePlan,
  proposeDatePlan,
  resolveDatePlan,
} from './date-plan-transitions.ts';

const COUNTER = { revision: 0, slots: ['2027-03-07T10:00:00Z'] };

function proposeSlot(slot: string) {
  return proposeDatePlan(
    DATE_PLAN_IDS,
    { title: 'Tea', place: 'Park', slots: [slot] },
    CURRENT_TIME,
  );
}

function buildCounteredPlan() {
  return counterDatePlan(buildDatePlan('proposed'), RECIPIENT_ID, COUNTER, CURRENT_TIME);
}

test('a proposal creates a proposed plan at revision 0', () => {
  expect(proposeSlot(FIRST_SLOT.toISOString())).toEqual(
    buildDatePlan('proposed', { title: 'Tea', place: 'Park', slots: [FIRST_SLOT], revision: 0 }),
  );
});

test('converts a slot with an offset to its instant', () => {
  expect(proposeSlot('2027-03-06T16:45:00+05:45').slots).toEqual([
    new Date('2027-03-06T11:00:00Z'),
  ]);
});

test.each([
  ['2027-03-01T12:00:00.000Z', 'date_slot_in_past'],
  ['2027-03-01T12:00:00.001Z', null],
  ['2028-03-01T12:00:00.000Z', null],
  ['2028-03-01T12:00:00.001Z', 'date_slot_too_far_ahead'],
])('proposing the boundary slot %s gives violation %s', (slot, expectedCode) => {
  expect(captureViolationCode(() => proposeSlot(slot))).toBe(expectedCode);
});

test('confirms a future slot after an earlier one has passed', () => {
  const datePlan = confirmSlot(buildDatePlan('proposed'), RECIPIENT_ID, 1, FIRST_SLOT);

  expect(datePlan).toMatchObject({ state: 'confirmed', chosenSlot: CHOSEN_SLOT });
});

test.each([
  [0, 'date_slot_in_past'],
  [2, 'date_slot_not_found'],
  [-1, 'date_slot_not_found'],
])('rejects slotIndex %d with %s', (slotIndex, expectedCode) => {
  const acceptSlot = () =>
    confirmSlot(buildDatePlan('proposed'), RECIPIENT_ID, slotIndex, FIRST_SLOT);

  expect(captureViolationCode(acceptSlot)).toBe(expectedCode);
});

test('rejects a different slot after confirmation', () => {
  const acceptSlot = () => confirmSlot(buildDatePlan('confirmed'), RECIPIENT_ID, 0, CURRENT_TIME);

  expect(captureViolationCode(acceptSlot)).toBe('date_plan_not_open');
});

test('a counter swaps the roles', () => {
  expect(buildCounteredPlan()).toMatchObject({
    proposerId: RECIPIENT_ID,
    recipientId: PROPOSER_ID,
  });
});

test('a counter replaces the slots under the next revision', () => {
  expect(buildCounteredPlan()).toMatchObject({
    slots: [new Date('2027-03-07T10:00:00Z')],
    revision: 1,
  });
});

test('rejects a counter with a past slot', () => {
  const sendCounter = () =>
    counterDatePlan(buildDatePlan('proposed'), RECIPIENT_ID, COUNTER, PROMPT_DEADLINE);

  expect(captureViolationCode(sendCounter)).toBe('date_slot_in_past');
});

test('a retried counter returns the same plan', () => {
  const datePlan = buildCounteredPlan();

  expect(counterDatePlan(datePlan, RECIPIENT_ID, COUNTER, CURRENT_TIME)).toBe(datePlan);
});

test('a counter retried after its acceptance returns the same plan', () => {
  const datePlan = confirmSlot(buildCounteredPlan(), PROPOSER_ID, 0, CURRENT_TIME);

  expect(counterDatePlan(datePlan, RECIPIENT_ID, COUNTER, CURRENT_TIME)).toBe(datePlan);
});

test('a second counter with different slots is not a retry', () => {
  const counter = { ...COUNTER, slots: ['2027-03-08T10:00:00Z'] };
  const sendCounter = () =>
    counterDatePlan(buildCounteredPlan(), RECIPIENT_ID, counter, CURRENT_TIME);

  expect(captureViolationCode(sendCounter)).toBe('date_plan_not_recipient');
});

test("a delayed counter does not replace the partner's newer slots", () => {
  const datePlan = buildDatePlan('countered', { revision: 2 });
  const sendCounter = () => counterDatePlan(datePlan, RECIPIENT_ID, COUNTER, CURRENT_TIME);

  expect(captureViolationCode(sendCounter)).toBe('date_plan_revision_mismatch');
});

test.each([
  [0, 'date_plan_revision_mismatch'],
  [1, null],
])('expectedRevision %d after one counter gives violation %s', (expectedRevision, expectedCode) => {
  const checkRevision = () => assertDatePlanRevision(buildCounteredPlan(), expectedRevision);

  expect(captureViolationCode(checkRevision)).toBe(expectedCode);
});

test("a system cancellation is indistinguishable from a member's", () => {
  const datePlan = buildDatePlan('confirmed');

  expect(cancelDatePlanAsSystem(datePlan, CURRENT_TIME)).toEqual(
    cancelDatePlan(datePlan, PROPOSER_ID, CURRENT_TIME),
  );
});

test.each([
  [true, true, 'met'],
  [true, false, 'not_met'],
  [false, true, 'not_met'],
  [false, false, 'not_met'],
])('the answers %s and %s resolve to %s', (firstAnswer, secondAnswer, expectedState) => {
  let datePlan = buildDatePlan('confirmed');

  datePlan = answerMeetingPrompt(datePlan, PROPOSER_ID, firstAnswer, PROMPT_TIME);
  datePlan = answerMeetingPrompt(
    datePlan,
    RECIPIENT_ID,
    secondAnswer,
    addDuration(PROMPT_DEADLINE, -1),
  );

  expect(resolveDatePlan(datePlan, PROMPT_DEADLINE).state).toBe(expectedState);
});

test('a "no" does not change the stored state', () => {
  const datePlan = answerMeetingPrompt(buildDatePlan('confirmed'), PROPOSER_ID, false, PROMPT_TIME);

  expect(datePlan.state).toBe('confirmed');
});

test.each([true, false])('a retried meeting answer %s returns the same plan', (hasMet) => {
  const datePlan = buildDatePlan('confirmed', { meetingAnswers: { [PROPOSER_ID]: hasMet } });

  expect(answerMeetingPrompt(datePlan, PROPOSER_ID, hasMet, PROMPT_TIME)).toBe(datePlan);
});

test.each([true, false])('rejects a change to the meeting answer %s', (hasMet) => {
  const datePlan = buildDatePlan('confirmed', { meetingAnswers: { [PROPOSER_ID]: hasMet } });
  const changeAnswer = () => answerMeetingPrompt(datePlan, PROPOSER_ID, !hasMet, PROMPT_TIME);

  expect(captureViolationCode(changeAnswer)).toBe('meeting_prompt_already_answered');
});
