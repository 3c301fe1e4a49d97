import * as fc from 'fast-check';
import {
  buildAnsweredSession,
  buildCompletedStory,
  buildSession,
  GAME_SETUPS,
  RESPONDER_ID,
  SESSION_ID,
  STARTER_ID,
} from '../../test/game-factories.ts';
import { NON_PARTICIPANT_ID } from '../../test/match-ids.ts';
import { captureViolationCode } from '../../test/rule-violation.ts';
import type { GameSetup } from './game-input.ts';
import { GAME_KINDS } from './game-kinds.ts';
import { buildGameView, gameViewSchema } from './game-view.ts';

test.each<[string, fc.Arbitrary<GameSetup>]>([
  ['two_truths', fc.nat(2).map((lieIndex) => ({ ...GAME_SETUPS.two_truths, lieIndex }))],
  ['this_or_that', fc.nat(1).map((optionIndex) => ({ ...GAME_SETUPS.this_or_that, optionIndex }))],
  [
    'would_you_rather',
    fc.nat(1).map((optionIndex) => ({ ...GAME_SETUPS.would_you_rather, optionIndex })),
  ],
  ['roulette', fc.string({ minLength: 1 }).map((answer) => ({ ...GAME_SETUPS.roulette, answer }))],
])(
  '%s sessions that differ only in the hidden value give identical views',
  async (_kind, setupArbitrary) => {
    await fc.assert(
      fc.property(setupArbitrary, setupArbitrary, (firstSetup, secondSetup) => {
        const firstView = buildGameView(buildSession(firstSetup), RESPONDER_ID);
        const secondView = buildGameView(buildSession(secondSetup), RESPONDER_ID);

        expect(firstView).toStrictEqual(secondView);
      }),
      { seed: 1 },
    );
  },
);

test.each([
  ['two_truths', { lieIndex: 1, guessIndex: null }],
  ['this_or_that', { viewerOptionIndex: 0, partnerOptionIndex: null }],
  ['roulette', { viewerAnswer: 'A long lunch', partnerAnswer: null }],
] as const)('the starter sees their own %s input before the reveal', (kind, expectedFields) => {
  expect(buildGameView(buildSession(GAME_SETUPS[kind]), STARTER_ID)).toMatchObject(expectedFields);
});

test.each([
  ['two_truths', { lieIndex: 1, guessIndex: 0 }],
  ['would_you_rather', { viewerOptionIndex: 1, partnerOptionIndex: 0 }],
  ['roulette', { viewerAnswer: 'Fresh bread', partnerAnswer: 'A long lunch' }],
] as const)('reveals %s to the responder', (kind, expectedFields) => {
  expect(buildGameView(buildAnsweredSession(kind), RESPONDER_ID)).toMatchObject(expectedFields);
});

test.each([
  ['two_truths', { lieIndex: 1, guessIndex: 0 }],
  ['would_you_rather', { viewerOptionIndex: 0, partnerOptionIndex: 1 }],
  ['roulette', { viewerAnswer: 'A long lunch', partnerAnswer: 'Fresh bread' }],
] as const)('reveals %s to the starter', (kind, expectedFields) => {
  expect(buildGameView(buildAnsweredSession(kind), STARTER_ID)).toMatchObject(expectedFields);
});

test.each(GAME_KINDS)('the responder has the turn in a new %s session', (kind) => {
  expect(buildGameView(buildSession(GAME_SETUPS[kind]), RESPONDER_ID)).toMatchObject({
    id: SESSION_ID,
    nextPlayer: 'viewer',
  });
});

test('lists story turns in order with their authors', () => {
  expect(buildGameView(buildCompletedStory(), RESPONDER_ID)).toHaveProperty('turns', [
    { author: 'partner', emoji: '🚀' },
    { author: 'viewer', emoji: '🌕' },
    { author: 'partner', emoji: '👽' },
    { author: 'viewer', emoji: '🎉' },
  ]);
});

test('rejects a non-participant', () => {
  const session = buildAnsweredSession('roulette');

  expect(captureViolationCode(() => buildGameView(session, NON_PARTICIPANT_ID))).toBe(
    'game_not_participant',
  );
});

test.each(GAME_KINDS)('a %s view survives a JSON round trip through its schema', (kind) => {
  const view = buildGameView(buildSession(GAME_SETUPS[kind]), RESPONDER_ID);

  expect(gameViewSchema.parse(JSON.parse(JSON.stringify(view)))).toEqual(view);
});
