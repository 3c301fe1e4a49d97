import * as fc from 'fast-check';
import { buildComparison, comparisonArbitrary } from '../../test/compatibility-factories.ts';
import { PERSONAL_VALUES } from '../profile/vocabulary.ts';
import { COMPATIBILITY_AXES } from './axes.ts';
import { explainAxis } from './explain-axis.ts';

test('describes equal top values in a similar order', () => {
  const comparison = buildComparison({
    valueRanking: ['family', 'honesty', ...PERSONAL_VALUES.slice(2)],
  });

  expect(explainAxis('values', comparison)).toBe('The same top three, in a similar order.');
});

test('names the top values that differ', () => {
  const comparison = buildComparison({}, { topValues: ['honesty', 'family', 'faith'] });

  expect(explainAxis('values', comparison)).toContain(
    'You also chose growth, while Maya chose faith.',
  );
});

test('names shared and additional goals', () => {
  const comparison = buildComparison({}, { goals: ['partnership', 'casual'] });

  expect(explainAxis('goals', comparison)).toBe(
    "You're both looking for partnership. Maya is also open to something casual.",
  );
});

test('names the largest lifestyle difference with both answers', () => {
  const comparison = buildComparison({ lifestyle: { smoking: 0 } }, { lifestyle: { smoking: 4 } });

  expect(explainAxis('lifestyle', comparison)).toBe(
    "You're close on drinking, activity, social energy and kids. You differ most on smoking: you said “Never” and Maya said “Every day”.",
  );
});

test.each([
  [0, "Maya lives nearby, well within the distance you'd both travel."],
  [40, "Maya lives about 40 km away. That's in range for you both"],
  [80, "Maya lives about 80 km away. That's a long way"],
])('describes a distance of %i km against a limit of 50 km', (distanceKm, expectedText) => {
  expect(explainAxis('proximity', buildComparison({}, {}, distanceKm))).toContain(expectedText);
});

test('names shared interests and those of the other member', () => {
  const comparison = buildComparison({ interests: ['tea'] }, { interests: ['tea', 'thai_food'] });

  expect(explainAxis('interests', comparison)).toBe(
    "You're both into tea. Maya could tell you about Thai food.",
  );
});

test('returns one or two sentences with no empty placeholder', async () => {
  await fc.assert(
    fc.property(fc.constantFrom(...COMPATIBILITY_AXES), comparisonArbitrary, (axis, comparison) => {
      const explanation = explainAxis(axis, comparison);

      expect(explanation).toMatch(/^[A-Z][^.]+\.( [A-Z][^.]+\.)?$/);
      expect(explanation).not.toMatch(/undefined|false| [ ,.]/);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
