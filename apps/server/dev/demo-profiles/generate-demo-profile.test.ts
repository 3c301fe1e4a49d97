import { countCodePoints, GENDERS, MAX_INTEREST_COUNT, PERSONAL_VALUES } from '@overlap/domain';
import { Temporal } from 'temporal-polyfill';
import { generateDemoProfile } from './generate-demo-profile.ts';

const OPTIONS = { currentDate: '2027-01-08' };
const SEEDS = Array.from({ length: 300 }, (_, seed) => seed);
const PROFILES = SEEDS.map((seed) => generateDemoProfile(seed, OPTIONS));

test('returns an equal profile for an equal seed', () => {
  expect(generateDemoProfile(7, OPTIONS)).toEqual(PROFILES[7]);
});

test.each(GENDERS)('uses the gender option %s', (gender) => {
  expect(generateDemoProfile(7, { ...OPTIONS, gender }).gender).toBe(gender);
});

test.each(['2027-01-08', '2027-02-28', '2028-02-29'])(
  'the birthdate matches the age option on %s',
  (currentDate) => {
    const ages = SEEDS.map((seed) => {
      const { birthdate } = generateDemoProfile(seed, { currentDate, age: 31 });
      return Temporal.PlainDate.from(birthdate).until(currentDate, { largestUnit: 'years' }).years;
    });

    expect(new Set(ages)).toEqual(new Set([31]));
  },
);

test('bios have at most 500 code points', () => {
  expect(PROFILES.filter(({ bio }) => countCodePoints(bio) > 500)).toEqual([]);
});

test('answers have at most 200 code points', () => {
  const prompts = PROFILES.flatMap((profile) => profile.prompts);

  expect(prompts.filter(({ answer }) => countCodePoints(answer) > 200)).toEqual([]);
});

test('each profile answers three distinct prompts', () => {
  for (const { prompts } of PROFILES) {
    expect(new Set(prompts.map(({ promptId }) => promptId)).size).toBe(3);
  }
});

test('each profile has between 2 and MAX_INTEREST_COUNT interests', () => {
  for (const { interests } of PROFILES) {
    expect(interests.length).toBeGreaterThanOrEqual(2);
    expect(interests.length).toBeLessThanOrEqual(MAX_INTEREST_COUNT);
  }
});

test('valueRanking is a permutation of PERSONAL_VALUES', () => {
  for (const { valueRanking } of PROFILES) {
    expect(valueRanking.toSorted()).toEqual(PERSONAL_VALUES.toSorted());
  }
});

test('no profile has the social_protection goal', () => {
  expect(PROFILES.flatMap(({ goals }) => goals)).not.toContain('social_protection');
});

test('a profile with drinking level 0 does not mention wine', () => {
  const nonDrinkers = PROFILES.filter(({ lifestyle }) => lifestyle.drinking === 0);

  expect(JSON.stringify(nonDrinkers)).not.toMatch(/wine/i);
});

test('300 profiles have 300 distinct bios', () => {
  expect(new Set(PROFILES.map(({ bio }) => bio)).size).toBe(300);
});

test('at least 25% of pairs share two or more interests', () => {
  const sharedCounts = PROFILES.flatMap((profile, index) =>
    PROFILES.slice(index + 1).map(
      ({ interests }) => interests.filter((id) => profile.interests.includes(id)).length,
    ),
  );
  const matchingPairCount = sharedCounts.filter((count) => count >= 2).length;

  expect(matchingPairCount / sharedCounts.length).toBeGreaterThanOrEqual(0.25);
});
