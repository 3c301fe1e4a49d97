import {
  buildDatePlan,
  CHOSEN_SLOT,
  CURRENT_TIME,
  PROMPT_DEADLINE,
  PROMPT_TIME,
  PROPOSER_ID,
  RECIPIENT_ID,
} from '../../test/date-plan-factories.ts';
import { NON_PARTICIPANT_ID } from '../../test/match-ids.ts';
import { captureViolationCode } from '../../test/rule-violation.ts';
import { addDuration } from '../time.ts';
import { DATE_PLAN_STATES } from './date-plan.ts';
import {
  answerMeetingPrompt,
  buildDatePlanView,
  cancelDatePlan,
  cancelDatePlanAsSystem,
  confirmSlot,
  counterDatePlan,
  declineDatePlan,
  listDatePlanActions,
  resolveDatePlan,
  type DatePlan,
} from './index.ts';

const TRANSITIONS = {
  accept: (datePlan, userId, time) => confirmSlot(datePlan, userId, 1, time),
  counter: (datePlan, userId, time) =>
    counterDatePlan(
      datePlan,
      userId,
      { revision: datePlan.revision, slots: ['2027-04-01T18:00:00Z'] },
      time,
    ),
  decline: declineDatePlan,
  cancel: cancelDatePlan,
  answer_meeting_prompt: (datePlan, userId, time) =>
    answerMeetingPrompt(datePlan, userId, true, time),
} satisfies Record<string, (datePlan: DatePlan, userId: string, time: Date) => DatePlan>;
const ACTIONS = ['accept', 'counter', 'decline', 'cancel', 'answer_meeting_prompt'] as const;

// An outcome is the resulting state, 'unchanged' or an error code: [proposer, recipient].
const INACTIVE_OUTCOMES = {
  accept: ['date_plan_not_open', 'date_plan_not_open'],
  counter: ['date_plan_not_open', 'date_plan_not_open'],
  decline: ['date_plan_not_open', 'date_plan_not_open'],
  cancel: ['date_plan_not_upcoming', 'date_plan_not_upcoming'],
  answer_meeting_prompt: ['meeting_prompt_not_open', 'meeting_prompt_not_open'],
  systemCancel: 'unchanged',
  resolve: 'unchanged',
};
const OPEN_OUTCOMES = {
  ...INACTIVE_OUTCOMES,
  accept: ['date_plan_not_recipient', 'confirmed'],
  counter: ['date_plan_not_recipient', 'countered'],
  decline: ['date_plan_not_recipient', 'declined'],
  cancel: ['cancelled', 'date_plan_not_proposer'],
  systemCancel: 'cancelled',
};
const ACCEPTED_OUTCOMES = { ...INACTIVE_OUTCOMES, accept: ['date_plan_not_open', 'unchanged'] };
const PAST_SLOTS_OUTCOMES = {
  ...OPEN_OUTCOMES,
  accept: ['date_plan_not_recipient', 'date_slot_in_past'],
};

const STATE_TABLE = [
  {
    name: 'proposed',
    datePlan: buildDatePlan('proposed'),
    time: CURRENT_TIME,
    outcomes: OPEN_OUTCOMES,
  },
  {
    name: 'proposed with past slots',
    datePlan: buildDatePlan('proposed'),
    time: CHOSEN_SLOT,
    outcomes: PAST_SLOTS_OUTCOMES,
  },
  {
    name: 'countered',
    datePlan: buildDatePlan('countered'),
    time: CURRENT_TIME,
    outcomes: OPEN_OUTCOMES,
  },
  {
    name: 'countered with past slots',
    datePlan: buildDatePlan('countered'),
    time: CHOSEN_SLOT,
    outcomes: PAST_SLOTS_OUTCOMES,
  },
  {
    name: 'confirmed before the prompt',
    datePlan: buildDatePlan('confirmed'),
    time: addDuration(PROMPT_TIME, -1),
    outcomes: {
      ...ACCEPTED_OUTCOMES,
      cancel: ['cancelled', 'cancelled'],
      systemCancel: 'cancelled',
    },
  },
  {
    name: 'confirmed with the prompt open',
    datePlan: buildDatePlan('confirmed'),
    time: PROMPT_TIME,
    outcomes: { ...ACCEPTED_OUTCOMES, answer_meeting_prompt: ['confirmed', 'confirmed'] },
  },
  {
    name: 'confirmed at the deadline',
    datePlan: buildDatePlan('confirmed'),
    time: PROMPT_DEADLINE,
    outcomes: { ...ACCEPTED_OUTCOMES, resolve: 'not_met' },
  },
  {
    name: 'declined',
    datePlan: buildDatePlan('declined'),
    time: CURRENT_TIME,
    outcomes: { ...INACTIVE_OUTCOMES, decline: ['date_plan_not_open', 'unchanged'] },
  },
  {
    name: 'cancelled before confirmation',
    datePlan: buildDatePlan('cancelled'),
    time: CURRENT_TIME,
    outcomes: { ...INACTIVE_OUTCOMES, cancel: ['unchanged', 'unchanged'] },
  },
  {
    name: 'cancelled after confirmation',
    datePlan: buildDatePlan('cancelled', { chosenSlot: CHOSEN_SLOT }),
    time: PROMPT_TIME,
    outcomes: { ...ACCEPTED_OUTCOMES, cancel: ['unchanged', 'unchanged'] },
  },
  {
    name: 'met',
    datePlan: buildDatePlan('met'),
    time: PROMPT_DEADLINE,
    outcomes: { ...ACCEPTED_OUTCOMES, answer_meeting_prompt: ['unchanged', 'unchanged'] },
  },
  {
    name: 'not_met',
    datePlan: buildDatePlan('not_met'),
    time: PROMPT_DEADLINE,
    outcomes: ACCEPTED_OUTCOMES,
  },
];

const ACTION_CASES = STATE_TABLE.flatMap((row) => ACTIONS.map((action) => ({ ...row, action })));
const PARTICIPANT_CASES = ACTION_CASES.flatMap((row) => {
  const [proposerOutcome, recipientOutcome] = row.outcomes[row.action];
  return [
    { ...row, actor: 'proposer', userId: PROPOSER_ID, expectedOutcome: proposerOutcome },
    { ...row, actor: 'recipient', userId: RECIPIENT_ID, expectedOutcome: recipientOutcome },
  ];
});

function getOutcome(datePlan: DatePlan, applyTransition: () => DatePlan) {
  const errorCode = captureViolationCode(applyTransition);
  if (errorCode !== null) {
    return errorCode;
  }
  const nextPlan = applyTransition();
  return nextPlan === datePlan ? 'unchanged' : nextPlan.state;
}

test.each(PARTICIPANT_CASES)(
  '$name: $action by the $actor gives $expectedOutcome',
  ({ datePlan, time, action, userId, expectedOutcome }) => {
    const outcome = getOutcome(datePlan, () => TRANSITIONS[action](datePlan, userId, time));

    expect(outcome).toBe(expectedOutcome);
  },
);

test.each(ACTION_CASES)(
  '$name: rejects $action by a non-participant',
  ({ datePlan, time, action }) => {
    const outcome = getOutcome(datePlan, () =>
      TRANSITIONS[action](datePlan, NON_PARTICIPANT_ID, time),
    );

    expect(outcome).toBe('date_plan_not_participant');
  },
);

test.each(STATE_TABLE)(
  '$name: system cancellation gives $outcomes.systemCancel',
  ({ datePlan, time, outcomes }) => {
    expect(getOutcome(datePlan, () => cancelDatePlanAsSystem(datePlan, time))).toBe(
      outcomes.systemCancel,
    );
  },
);

test.each(STATE_TABLE)(
  '$name: resolution gives $outcomes.resolve',
  ({ datePlan, time, outcomes }) => {
    expect(getOutcome(datePlan, () => resolveDatePlan(datePlan, time))).toBe(outcomes.resolve);
  },
);

test.each(PARTICIPANT_CASES)(
  "$name: the $actor's cached view lists $action exactly when it changes the plan",
  ({ datePlan, time, action, userId, expectedOutcome }) => {
    const cachedView = buildDatePlanView(datePlan, userId, CURRENT_TIME);
    const isChangeExpected = DATE_PLAN_STATES.some((state) => state === expectedOutcome);

    expect(listDatePlanActions(cachedView, time).includes(action)).toBe(isChangeExpected);
  },
);

test('only an upcoming confirmed plan lists export_to_calendar', () => {
  const exportableRows = STATE_TABLE.filter(({ datePlan, time }) => {
    const view = buildDatePlanView(datePlan, PROPOSER_ID, time);
    return listDatePlanActions(view, time).includes('export_to_calendar');
  });

  expect(exportableRows.map(({ name }) => name)).toEqual(['confirmed before the prompt']);
});

test('the table covers every state', () => {
  expect(new Set(STATE_TABLE.map(({ datePlan }) => datePlan.state))).toEqual(
    new Set(DATE_PLAN_STATES),
  );
});
