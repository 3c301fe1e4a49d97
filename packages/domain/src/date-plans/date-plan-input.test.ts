import { datePlanProposalSchema } from './date-plan-input.ts';

const PROPOSAL = { title: 'Tea', place: 'Lakeside Park', slots: ['2027-03-06T11:00:00Z'] };
const DUPLICATE_MESSAGE = 'Two of these times are the same. Change or remove one.';

function listErrorMessages(overrides: object) {
  const result = datePlanProposalSchema.safeParse({ ...PROPOSAL, ...overrides });
  return result.error?.issues.map((issue) => issue.message) ?? [];
}

test('normalizes whitespace in the title and the place', () => {
  const proposal = { ...PROPOSAL, title: ' Tea ', place: 'Lakeside\n Park' };

  expect(datePlanProposalSchema.parse(proposal)).toEqual(PROPOSAL);
});

test.each([undefined, null, { latitude: 0, longitude: -180 }])('accepts the pin %j', (pin) => {
  expect(listErrorMessages({ pin })).toEqual([]);
});

test.each([
  [{ title: ' ' }, "Say what you'd like to do."],
  [{ title: 'a'.repeat(81) }, 'Keep this to 80 characters or fewer.'],
  [{ place: '' }, "Say where you'd like to meet."],
  [{ pin: { latitude: 91, longitude: 0 } }, 'Drop the pin on the map again.'],
  [{ pin: { latitude: 0 } }, 'Drop the pin on the map again.'],
  [{ slots: [] }, 'Suggest at least one time.'],
  [{ slots: [1, 2, 3, 4].map((day) => `2027-03-0${day}T11:00:00Z`) }, 'Suggest up to 3 times.'],
  [{ slots: ['2027-03-06T11:00:00'] }, 'Pick a day and a time.'],
  [{ slots: ['2027-02-30T11:00:00Z'] }, 'Pick a day and a time.'],
  [{ slots: ['2027-03-06T11:00:00Z', '2027-03-06T12:00:00+01:00'] }, DUPLICATE_MESSAGE],
  [{ slots: ['2027-03-06T11:00:00Z', '2027-03-06T11:00:42Z'] }, DUPLICATE_MESSAGE],
])('rejects %j', (overrides, expectedMessage) => {
  expect(listErrorMessages(overrides)).toEqual([expectedMessage]);
});

test('does not report empty slots as duplicates', () => {
  expect(listErrorMessages({ slots: ['', ''] })).not.toContain(DUPLICATE_MESSAGE);
});

test('accepts both occurrences of a local time that daylight saving repeats', () => {
  const slots = ['2027-11-07T01:30:00-04:00', '2027-11-07T01:30:00-05:00'];

  expect(listErrorMessages({ slots })).toEqual([]);
});
