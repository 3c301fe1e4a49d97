import * as fc from 'fast-check';
import {
  buildComparison,
  comparisonArbitrary,
  DISJOINT_TOP_VALUES,
} from '../../test/compatibility-factories.ts';
import { suggestGame } from './suggest-game.ts';

test.each([
  ['emoji_story', 'painting'],
  ['would_you_rather', 'travel'],
])('suggests %s for a shared interest in %s', (kind, interestId) => {
  const pair = buildComparison({ interests: [interestId] }, { interests: [interestId] });

  expect(suggestGame(pair)).toEqual({ kind, reason: expect.stringContaining(interestId) });
});

test('suggests roulette for shared values', () => {
  expect(suggestGame(buildComparison())).toEqual({
    kind: 'roulette',
    reason: 'You both value honesty, family and growth, so skip the small talk.',
  });
});

test.each([
  ['this_or_that', 1],
  ['two_truths', 2],
])('suggests %s when nothing is shared and socialEnergy is %i', (kind, socialEnergy) => {
  const pair = buildComparison({ topValues: DISJOINT_TOP_VALUES, lifestyle: { socialEnergy } });

  expect(suggestGame(pair).kind).toBe(kind);
});

test('suggests the same kind to both members', async () => {
  await fc.assert(
    fc.property(comparisonArbitrary, ({ viewer, other }) => {
      expect(suggestGame({ viewer, other }).kind).toBe(
        suggestGame({ viewer: other, other: viewer }).kind,
      );
    }),
    { seed: 1 },
  );
});
