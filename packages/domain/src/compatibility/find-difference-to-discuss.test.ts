import { buildComparison } from '../../test/compatibility-factories.ts';
import { findDifferenceToDiscuss } from './find-difference-to-discuss.ts';

test('prefers children to larger differences', () => {
  const comparison = buildComparison(
    { lifestyle: { childrenPreference: 4, smoking: 0 }, goals: ['casual'] },
    { lifestyle: { smoking: 4 } },
  );

  expect(findDifferenceToDiscuss(comparison)).toEqual({
    topic: 'Kids',
    description: 'On kids, you said “Want kids” and Maya said “Open to it”.',
  });
});

test('prefers disjoint goals to a habit', () => {
  const comparison = buildComparison({ goals: ['friendship'], lifestyle: { smoking: 0 } });

  expect(findDifferenceToDiscuss(comparison)?.topic).toBe('Goals');
});

test('selects the habit with the largest difference', () => {
  const comparison = buildComparison(
    { lifestyle: { drinking: 0, activity: 0 } },
    { lifestyle: { activity: 4 } },
  );

  expect(findDifferenceToDiscuss(comparison)?.topic).toBe('Activity');
});

test('names a top value that the viewer ranks last', () => {
  const comparison = buildComparison({}, { topValues: ['honesty', 'family', 'faith'] });

  expect(findDifferenceToDiscuss(comparison)?.description).toBe(
    'Faith is a top value for Maya, and further down the list for you.',
  );
});

test('returns undefined for a difference of one level', () => {
  expect(
    findDifferenceToDiscuss(buildComparison({ lifestyle: { childrenPreference: 3 } })),
  ).toBeUndefined();
});
