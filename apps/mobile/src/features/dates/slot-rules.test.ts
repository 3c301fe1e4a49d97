import { datePlanCounterSchema } from '@overlap/domain';
import { getDefaultSlot, replaceSlot, validateSlotsForm } from './slot-rules.ts';

const CURRENT_TIME = new Date('2027-03-10T09:15');

test('the first slot defaults to tomorrow evening', () => {
  expect(getDefaultSlot([], CURRENT_TIME)).toEqual(new Date('2027-03-11T18:00'));
});

test('a further slot defaults to the same local time on the next day', () => {
  const slots = [new Date('2027-03-13T11:00').toISOString()];

  expect(getDefaultSlot(slots, CURRENT_TIME)).toEqual(new Date('2027-03-14T11:00'));
});

test('the default ignores a slot of an old draft', () => {
  const slots = ['2027-01-05T11:00:00.000Z'];

  expect(getDefaultSlot(slots, CURRENT_TIME)).toEqual(new Date('2027-03-11T18:00'));
});

test('a picked time loses its seconds', () => {
  expect(replaceSlot([], 0, new Date('2027-03-12T18:30:45.678Z'))).toEqual([
    '2027-03-12T18:30:00.000Z',
  ]);
});

test('an edited slot moves to its chronological position', () => {
  const slots = ['2027-03-12T18:00:00.000Z', '2027-03-13T18:00:00.000Z'];

  expect(replaceSlot(slots, 0, new Date('2027-03-14T18:00:00Z'))).toEqual([
    '2027-03-13T18:00:00.000Z',
    '2027-03-14T18:00:00.000Z',
  ]);
});

test('a slot that has passed is an error of the slots field', () => {
  const values = { revision: 0, slots: ['2027-01-05T11:00:00.000Z'] };

  expect(validateSlotsForm(datePlanCounterSchema, values, CURRENT_TIME)).toEqual({
    slots: 'That time has passed. Pick a later one.',
  });
});
