import * as fc from 'fast-check';
import { comparisonArbitrary } from '../../test/compatibility-factories.ts';
import { INTERESTS, MAX_INTEREST_COUNT } from '../interests/index.ts';
import { countSharedInterests, createInterestFlags, encodeInterests } from './interests-score.ts';

test('encodes interests in 24 bytes', () => {
  expect(encodeInterests(['hiking']).byteLength).toBe(24);
});

test('counts the shared interests of the member at the offset only', async () => {
  await fc.assert(
    fc.property(comparisonArbitrary, ({ viewer, other }) => {
      const column = Uint16Array.from(
        [viewer, other, viewer].flatMap(({ interests }) => [...encodeInterests(interests)]),
      );
      const expectedCount = viewer.interests.filter((id) => other.interests.includes(id)).length;

      expect(
        countSharedInterests(createInterestFlags(viewer.interests), column, MAX_INTEREST_COUNT),
      ).toBe(expectedCount);
    }),
    { seed: 1 },
  );
});

test('does not count an unknown id against the padding', () => {
  expect(countSharedInterests(createInterestFlags(['unknown']), encodeInterests([]), 0)).toBe(0);
});

test('rejects more ids than MAX_INTEREST_COUNT', () => {
  const interestIds = INTERESTS.slice(0, 13).map(({ id }) => id);

  expect(() => encodeInterests(interestIds)).toThrow('interestIds has 13 ids');
});
