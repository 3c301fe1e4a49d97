import { buildComparison } from '../../test/compatibility-factories.ts';
import { listAxisAnswers } from './list-axis-answers.ts';

test('lists top values with their ranks', () => {
  const pair = buildComparison({}, { topValues: ['faith', 'family', 'honesty'] });

  expect(listAxisAnswers('values', pair)).toEqual([
    { viewerAnswer: '1 Honesty', otherAnswer: '1 Honesty' },
    { viewerAnswer: '2 Family', otherAnswer: '2 Family' },
    { viewerAnswer: '3 Growth', otherAnswer: '8 Faith' },
  ]);
});

test('labels each lifestyle row', () => {
  const pair = buildComparison({ lifestyle: { childrenPreference: 4 } });

  expect(listAxisAnswers('lifestyle', pair)).toContainEqual({
    label: 'Kids',
    viewerAnswer: 'Want kids',
    otherAnswer: 'Open to it',
  });
});

test('lists shared interests first and pads the shorter list', () => {
  const pair = buildComparison({ interests: ['chess', 'tea'] }, { interests: ['tea'] });

  expect(listAxisAnswers('interests', pair)).toEqual([
    { viewerAnswer: 'Tea', otherAnswer: 'Tea' },
    { viewerAnswer: 'Chess', otherAnswer: '' },
  ]);
});

test('lists no rows for proximity', () => {
  expect(listAxisAnswers('proximity', buildComparison())).toEqual([]);
});
