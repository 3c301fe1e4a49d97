import * as fc from 'fast-check';
import { GAME_PROMPT_BANKS, drawGamePrompt } from './game-prompts.ts';

const BANK_KINDS = ['this_or_that', 'would_you_rather', 'roulette'] as const;
const ALL_PROMPTS = Object.values(GAME_PROMPT_BANKS).flat();

test.each(BANK_KINDS)('the %s bank has at least 60 prompts', (kind) => {
  expect(GAME_PROMPT_BANKS[kind].length).toBeGreaterThanOrEqual(60);
});

test('prompt ids are unique across banks', () => {
  expect(new Set(ALL_PROMPTS.map(({ id }) => id)).size).toBe(ALL_PROMPTS.length);
});

test('no question or option occurs twice', () => {
  const texts = ALL_PROMPTS.flatMap((prompt) =>
    'options' in prompt ? prompt.options : prompt.question,
  );

  expect(new Set(texts).size).toBe(texts.length);
});

test.each(['this_or_that', 'would_you_rather'] as const)(
  'each %s prompt has two options',
  (kind) => {
    expect(GAME_PROMPT_BANKS[kind].filter(({ options }) => options.length !== 2)).toEqual([]);
  },
);

test.each(BANK_KINDS)('each cycle draws every %s prompt once', async (kind) => {
  const bankSize = GAME_PROMPT_BANKS[kind].length;
  const drawCount = 2 * bankSize;
  await fc.assert(
    fc.property(
      fc.array(fc.nat(), { minLength: drawCount, maxLength: drawCount }),
      (randomValues) => {
        const usedIds: string[] = [];
        const useCounts: Record<string, number> = {};
        for (const randomValue of randomValues) {
          const { id } = drawGamePrompt(kind, useCounts, (max) => randomValue % max);
          usedIds.push(id);
          useCounts[id] = (useCounts[id] ?? 0) + 1;
        }

        expect(new Set(usedIds.slice(0, bankSize)).size).toBe(bankSize);
        expect(new Set(usedIds.slice(bankSize)).size).toBe(bankSize);
      },
    ),
    { seed: 1, numRuns: 10 },
  );
});

test('selects among unused prompts by the random integer', () => {
  expect(drawGamePrompt('roulette', { roulette_1: 1 }, () => 1).id).toBe('roulette_3');
});

test('ignores used ids that are not in the bank', () => {
  expect(drawGamePrompt('roulette', { removed: 1, rather_1: 1 }, () => 0).id).toBe('roulette_1');
});

test('rejects a random integer that is out of range', () => {
  expect(() => drawGamePrompt('roulette', {}, (exclusiveMax) => exclusiveMax)).toThrow(RangeError);
});
