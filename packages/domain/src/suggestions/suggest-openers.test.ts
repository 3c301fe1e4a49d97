import * as fc from 'fast-check';
import {
  buildComparison,
  comparisonArbitrary,
  DISJOINT_TOP_VALUES,
} from '../../test/compatibility-factories.ts';
import { isInterestId } from '../interests/index.ts';
import { FALLBACK_OPENERS, INTEREST_QUESTIONS } from './opener-questions.ts';
import { suggestOpeners, type OpenerInput } from './suggest-openers.ts';

const PROMPTS = [
  { question: 'A perfect Sunday', answer: 'A long ridge walk, then cooking for too many people.' },
  { question: "I'm looking for", answer: 'Social protection, and a friend.' },
];

const inputArbitrary = fc
  .tuple(comparisonArbitrary, fc.subarray(PROMPTS), fc.string())
  .map(([pair, otherPrompts, seed]) => ({ ...pair, otherPrompts, seed }));

function buildInput(overrides: Partial<OpenerInput>) {
  return { ...buildComparison(), otherPrompts: [], seed: 'match-1', ...overrides };
}

test('draws on a shared interest, a prompt answer and a shared value', () => {
  const pair = buildComparison(
    { interests: ['hiking'] },
    { interests: ['hiking', 'cooking'], topValues: ['growth', 'faith', 'ambition'] },
  );

  expect(suggestOpeners(buildInput({ ...pair, otherPrompts: PROMPTS.slice(0, 1) }))).toEqual([
    "We're both into hiking! Which trail would you happily do again?",
    'Your answer to “A perfect Sunday” had me at cooking. Tell me more?',
    'I like that we both picked growth. What have you been learning lately?',
  ]);
});

test('uses fallbacks when the pair share nothing', () => {
  const openers = suggestOpeners(buildInput(buildComparison({ topValues: DISJOINT_TOP_VALUES })));

  expect(FALLBACK_OPENERS.filter((opener) => openers.includes(opener))).toHaveLength(3);
});

test('returns exactly three distinct openers', async () => {
  await fc.assert(
    fc.property(inputArbitrary, (input) => {
      const openers = suggestOpeners(input);

      expect(openers).toHaveLength(3);
      expect(new Set(openers).size).toBe(3);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('never mentions social protection, even from a prompt answer', async () => {
  await fc.assert(
    fc.property(inputArbitrary, (input) => {
      expect(suggestOpeners(input).join()).not.toMatch(/protection/i);
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('returns the same openers for the same seed', () => {
  expect(suggestOpeners(buildInput({ seed: 'a' }))).toEqual(
    suggestOpeners(buildInput({ seed: 'a' })),
  );
});

test('varies the openers with the seed', () => {
  expect(suggestOpeners(buildInput({ seed: 'a' }))).not.toEqual(
    suggestOpeners(buildInput({ seed: 'b' })),
  );
});

test('keys every question by a known interest id', () => {
  expect(Object.keys(INTEREST_QUESTIONS).filter((id) => !isInterestId(id))).toEqual([]);
});
