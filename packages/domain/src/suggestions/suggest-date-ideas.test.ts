import * as fc from 'fast-check';
import { buildComparison, profileArbitrary } from '../../test/compatibility-factories.ts';
import { MAX_DATE_PLACE_LENGTH, MAX_DATE_TITLE_LENGTH } from '../date-plans/index.ts';
import { INTERESTS, isInterestId, MAX_INTEREST_COUNT } from '../interests/index.ts';
import type { Lifestyle } from '../profile/vocabulary.ts';
import { ALCOHOL_IDEAS } from './date-ideas/alcohol-ideas.ts';
import { CULTURE_IDEAS } from './date-ideas/culture-ideas.ts';
import { FOOD_IDEAS } from './date-ideas/food-ideas.ts';
import {
  FALLBACK_IDEAS,
  HIGH_ACTIVITY_IDEA,
  HIGH_SOCIAL_ENERGY_IDEA,
} from './date-ideas/general-ideas.ts';
import { LEISURE_IDEAS } from './date-ideas/leisure-ideas.ts';
import { STRENUOUS_IDEAS } from './date-ideas/strenuous-ideas.ts';
import { suggestDateIdeas } from './suggest-date-ideas.ts';

// The patterns match the wording, not list membership, so they detect an idea in the wrong list.
const ALCOHOL_PATTERN = /\b(bar|pub|wines?|beers?|brewery|cocktails?|whisky|drinks?|club)\b/i;
const STRENUOUS_PATTERN =
  /\b(hike|trail|bouldering|gym|run|bike|paddling|swim|courts|skating|dance|yoga|workout|brisk)\b/i;
const PUBLIC_PLACE_PATTERN =
  /\b(public|busy|popular|café|restaurant|shop|bookshop|bakery|market|museum|bar|pub|taproom|gym|center|studio|school|tea house|planetarium|cinema|theater|hall|bandstand|square|botanical garden|arcade|course|stadium)(?!\w)/;

const INTEREST_IDS = INTERESTS.map(({ id }) => id);
const INTEREST_IDEAS = [
  ALCOHOL_IDEAS,
  CULTURE_IDEAS,
  FOOD_IDEAS,
  LEISURE_IDEAS,
  STRENUOUS_IDEAS,
].flat();
const ALL_IDEAS = [
  ...INTEREST_IDEAS,
  ...FALLBACK_IDEAS,
  HIGH_ACTIVITY_IDEA,
  HIGH_SOCIAL_ENERGY_IDEA,
];

const RESTRICTIONS = [
  { name: 'alcohol', restriction: { drinking: 0 }, pattern: ALCOHOL_PATTERN },
  { name: 'strenuous', restriction: { activity: 0 }, pattern: STRENUOUS_PATTERN },
  { name: 'strenuous', restriction: { activity: 1 }, pattern: STRENUOUS_PATTERN },
];

const interestsArbitrary = fc.uniqueArray(fc.constantFrom(...INTEREST_IDS), {
  maxLength: MAX_INTEREST_COUNT,
});

/** Returns the text of both members' ideas when `restriction` applies to one of them. */
function formatIdeas(
  interests: string[],
  lifestyle: Partial<Lifestyle>,
  restriction: Partial<Lifestyle>,
) {
  const { viewer, other } = buildComparison(
    { interests, lifestyle },
    { interests, lifestyle: { ...lifestyle, ...restriction } },
  );
  return JSON.stringify([
    suggestDateIdeas({ viewer, other }),
    suggestDateIdeas({ viewer: other, other: viewer }),
  ]);
}

test('ranks first the idea that covers the most shared interests', () => {
  const interests = ['coffee', 'reading', 'bookshops'];

  expect(suggestDateIdeas(buildComparison({ interests }, { interests }))[0]).toEqual({
    title: 'Choose a book for each other',
    place: 'An independent bookshop',
  });
});

test('ignores an interest that only one member has', () => {
  expect(suggestDateIdeas(buildComparison({ interests: ['wine'] }))).toEqual(
    FALLBACK_IDEAS.slice(0, 4),
  );
});

test('suggests a bar when both members drink and share wine', () => {
  expect(formatIdeas(['wine'], {}, { drinking: 1 })).toContain('A wine bar');
});

test('suggests a hike when both members are active and share hiking', () => {
  expect(formatIdeas(['hiking'], {}, { activity: 2 })).toContain('A morning hike');
});

test.each(RESTRICTIONS)(
  'omits $name ideas for $restriction with each interest',
  ({ restriction, pattern }) => {
    const violatingIds = INTEREST_IDS.filter((id) =>
      pattern.test(formatIdeas([id], { drinking: 4, activity: 4, socialEnergy: 4 }, restriction)),
    );

    expect(violatingIds).toEqual([]);
  },
);

test.each(RESTRICTIONS)(
  'omits $name ideas for $restriction with any interests and lifestyle',
  async ({ restriction, pattern }) => {
    await fc.assert(
      fc.property(interestsArbitrary, profileArbitrary, (interests, { lifestyle }) => {
        expect(formatIdeas(interests, lifestyle, restriction)).not.toMatch(pattern);
      }),
      { seed: 1, numRuns: 200 },
    );
  },
);

test('returns four ideas in distinct places', async () => {
  await fc.assert(
    fc.property(interestsArbitrary, profileArbitrary, (interests, { lifestyle }) => {
      const ideas = suggestDateIdeas(buildComparison({ interests, lifestyle }, { interests }));

      expect(new Set(ideas.map(({ place }) => place)).size).toBe(4);
    }),
    { seed: 1 },
  );
});

test('sets every idea in a public place', () => {
  expect(ALL_IDEAS.filter(({ place }) => !PUBLIC_PLACE_PATTERN.test(place))).toEqual([]);
});

test('keeps every idea within the length limits of a date plan', () => {
  expect(
    ALL_IDEAS.filter(
      ({ title, place }) =>
        title.length > MAX_DATE_TITLE_LENGTH || place.length > MAX_DATE_PLACE_LENGTH,
    ),
  ).toEqual([]);
});

test('references only known interest ids', () => {
  expect(
    INTEREST_IDEAS.flatMap(({ interestIds }) => interestIds).filter((id) => !isInterestId(id)),
  ).toEqual([]);
});
