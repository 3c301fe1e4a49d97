import { buildComparison, DISJOINT_TOP_VALUES } from '../../test/compatibility-factories.ts';
import { summarizeCompatibility } from './summarize-compatibility.ts';

test('names the two shared top values that the viewer ranks highest', () => {
  expect(summarizeCompatibility(buildComparison())).toBe('You both put honesty and family first.');
});

test('names interests when that axis scores above values', () => {
  const interests = ['hiking', 'k_pop', 'tea', 'chess'];
  const comparison = buildComparison(
    { interests },
    { interests, topValues: ['honesty', 'family', 'faith'] },
  );

  expect(summarizeCompatibility(comparison)).toBe("You're both into hiking and K-pop.");
});

test('names a goal when no value or interest is shared', () => {
  const comparison = buildComparison({ topValues: DISJOINT_TOP_VALUES });

  expect(summarizeCompatibility(comparison)).toBe("You're both looking for partnership.");
});

test('does not name social protection when it is the only shared answer', () => {
  const goals = ['social_protection'] as const;
  const comparison = buildComparison({ goals, topValues: DISJOINT_TOP_VALUES }, { goals });

  expect(summarizeCompatibility(comparison)).toBe('Your everyday lives look a lot alike.');
});

test('claims no similarity when the pair have none', () => {
  const comparison = buildComparison({
    goals: ['casual'],
    topValues: DISJOINT_TOP_VALUES,
    lifestyle: { smoking: 4 },
  });

  expect(summarizeCompatibility(comparison)).toBe("You'd each bring something different.");
});
