import { PERSONAL_VALUES, type PersonalValue } from '@overlap/domain';
import { applyRanking, toggleTopValue } from './value-selection.ts';

const valueRanking = [...PERSONAL_VALUES];
const reversedRanking = [...PERSONAL_VALUES].reverse();

test('the initial top values follow a new ranking', () => {
  const current = { valueRanking, topValues: valueRanking.slice(0, 3) };

  const { topValues } = applyRanking(current, reversedRanking);

  expect(topValues).toEqual(['faith', 'ambition', 'independence']);
});

test('changed top values ignore a new ranking', () => {
  const topValues: PersonalValue[] = ['kindness', 'honesty', 'family'];

  expect(applyRanking({ valueRanking, topValues }, reversedRanking).topValues).toEqual(topValues);
});

test('three selections replace the three previous top values', () => {
  const selections: PersonalValue[] = ['kindness', 'adventure', 'faith'];

  const topValues = selections.reduce(toggleTopValue, valueRanking.slice(0, 3));

  expect(topValues).toEqual(['faith', 'adventure', 'kindness']);
});

test('toggling a top value removes it', () => {
  expect(toggleTopValue(['honesty', 'family', 'growth'], 'family')).toEqual(['honesty', 'growth']);
});
