import * as fc from 'fast-check';
import {
  buildDatePlan,
  PROMPT_DEADLINE,
  PROMPT_TIME,
  PROPOSER_ID,
  RECIPIENT_ID,
} from '../../test/date-plan-factories.ts';
import { RuleViolationError } from '../rule-violation-error.ts';
import { addDuration } from '../time.ts';
import { answerMeetingPrompt, resolveDatePlan } from './date-plan-transitions.ts';
import { buildDatePlanView, datePlanViewSchema } from './date-plan-view.ts';
import { DATE_PLAN_STATES, type DatePlan } from './date-plan.ts';

const timeArbitrary = fc.oneof(
  fc.constantFrom(PROMPT_TIME, addDuration(PROMPT_DEADLINE, -1), PROMPT_DEADLINE),
  fc.date({ min: PROMPT_TIME, max: new Date('2027-03-21T00:00:00Z'), noInvalidDate: true }),
);

/** Two plans that differ only in whether the viewer's partner answered "no" or did not answer. */
const planPairArbitrary = fc
  .record({
    viewerId: fc.constantFrom(PROPOSER_ID, RECIPIENT_ID),
    viewerAnswer: fc.constantFrom(true, false, null),
    hasResolutionJobRun: fc.boolean(),
    time: timeArbitrary,
  })
  .map(({ viewerId, viewerAnswer, hasResolutionJobRun, time }) => {
    const partnerId = viewerId === PROPOSER_ID ? RECIPIENT_ID : PROPOSER_ID;
    const meetingAnswers = viewerAnswer === null ? {} : { [viewerId]: viewerAnswer };
    const datePlan = buildDatePlan('confirmed', { meetingAnswers });
    const runJobs = (plan: DatePlan) => (hasResolutionJobRun ? resolveDatePlan(plan, time) : plan);
    return {
      viewerId,
      time,
      unansweredPlan: runJobs(datePlan),
      answeredNoPlan: runJobs(answerMeetingPrompt(datePlan, partnerId, false, PROMPT_TIME)),
    };
  });

function getAnswerResponse(datePlan: DatePlan, userId: string, hasMet: boolean, time: Date) {
  try {
    return buildDatePlanView(answerMeetingPrompt(datePlan, userId, hasMet, time), userId, time);
  } catch (error) {
    if (error instanceof RuleViolationError) {
      return { code: error.code, message: error.message };
    }
    throw error;
  }
}

test('the view is identical for a partner who answered "no" and one who did not answer', async () => {
  await fc.assert(
    fc.property(planPairArbitrary, ({ answeredNoPlan, unansweredPlan, viewerId, time }) => {
      expect(buildDatePlanView(answeredNoPlan, viewerId, time)).toStrictEqual(
        buildDatePlanView(unansweredPlan, viewerId, time),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a "no" from the partner changes neither the result nor the error of an answer', async () => {
  await fc.assert(
    fc.property(planPairArbitrary, fc.boolean(), (planPair, hasMet) => {
      const { answeredNoPlan, unansweredPlan, viewerId, time } = planPair;

      expect(getAnswerResponse(answeredNoPlan, viewerId, hasMet, time)).toStrictEqual(
        getAnswerResponse(unansweredPlan, viewerId, hasMet, time),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a "yes" from the partner is not disclosed before the viewer answers', () => {
  const datePlan = buildDatePlan('confirmed', { meetingAnswers: { [RECIPIENT_ID]: true } });

  expect(buildDatePlanView(datePlan, PROPOSER_ID, PROMPT_TIME)).toStrictEqual(
    buildDatePlanView(buildDatePlan('confirmed'), PROPOSER_ID, PROMPT_TIME),
  );
});

test('the member who answered "no" sees the plan as ended at once', () => {
  const datePlan = buildDatePlan('confirmed', { meetingAnswers: { [PROPOSER_ID]: false } });

  expect(buildDatePlanView(datePlan, PROPOSER_ID, PROMPT_TIME)).toMatchObject({
    state: 'not_met',
    isMeetingPromptOpen: false,
  });
});

test('the state is not_met at the deadline before the resolution job runs', () => {
  expect(buildDatePlanView(buildDatePlan('confirmed'), PROPOSER_ID, PROMPT_DEADLINE).state).toBe(
    'not_met',
  );
});

test.each(DATE_PLAN_STATES)('a %s view survives a JSON round trip through its schema', (state) => {
  const datePlan = buildDatePlan(state, { pin: { latitude: 37.8, longitude: -122.26 } });
  const view = buildDatePlanView(datePlan, PROPOSER_ID, PROMPT_TIME);

  expect(datePlanViewSchema.parse(JSON.parse(JSON.stringify(view)))).toEqual(view);
});
