import {
  addDuration,
  DAY_MS,
  DEFAULT_ADVANCED_FILTERS,
  GENDERS,
  GOALS,
  INTERESTS,
  LIFESTYLE_DIMENSIONS,
  PERSONAL_VALUES,
  SWIPE_KINDS,
} from '@overlap/domain';
import * as fc from 'fast-check';
import { getCityId } from '../factories.ts';

export const MODEL_TIME = new Date('2030-02-28T12:00:00Z');
const MODEL_MEMBER_COUNT = 90;

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;

/** Mostly `defaultValue`, so that enough members are eligible for the pruning to take effect. */
function biasArbitrary<Value>(defaultValue: NoInfer<Value>, arbitrary: fc.Arbitrary<Value>) {
  return fc.oneof({ weight: 9, arbitrary: fc.constant(defaultValue) }, { weight: 1, arbitrary });
}

function offsetModelTime(dayCount: number) {
  return addDuration(MODEL_TIME, dayCount * DAY_MS);
}

const CITY_IDS = ['San Francisco', 'Oakland', 'Berkeley', 'Daly City', 'Palo Alto'].map((name) =>
  getCityId(`${name}, California`),
);
const BIRTHDATES = ['2000-02-28', '2000-02-29', '1989-02-28', '1989-03-01', '1940-01-01'];

const levelArbitrary = fc.nat(4);

const lifestyleRangesArbitrary = fc
  .tuple(fc.constantFrom(...LIFESTYLE_DIMENSIONS), fc.nat(2), fc.integer({ min: 2, max: 4 }))
  .map(([dimension, min, max]) => ({
    ...DEFAULT_ADVANCED_FILTERS.lifestyleRanges,
    [dimension]: { min, max },
  }));

/** Each property is the content of one table. */
const STATE_ARBITRARIES = {
  user: fc.record({
    status: biasArbitrary('active', fc.constantFrom('active', 'warned')),
    isVerified: fc.boolean(),
    trustPoints: biasArbitrary<number>(50, fc.constantFrom(19, 20, 80)),
    lastActiveAt: biasArbitrary(MODEL_TIME, fc.constantFrom(-89, -90).map(offsetModelTime)),
  }),
  profile: fc.record({
    birthdate: fc.constantFrom(...BIRTHDATES),
    gender: fc.constantFrom(...GENDERS),
    isDiscoverable: biasArbitrary(true, fc.boolean()),
    isIncognito: biasArbitrary(false, fc.boolean()),
  }),
  photoState: biasArbitrary('approved', fc.constantFrom('approved', 'pending')),
  interests: fc.subarray(
    INTERESTS.slice(0, 16).map(({ id }) => id),
    { maxLength: 12 },
  ),
  lifestyle: fc.record({
    activity: levelArbitrary,
    childrenPreference: levelArbitrary,
    drinking: levelArbitrary,
    smoking: levelArbitrary,
    socialEnergy: levelArbitrary,
  }),
  values: fc.record({
    valueRanking: fc.shuffledSubarray([...PERSONAL_VALUES], { minLength: 8 }),
    topValues: fc.subarray([...PERSONAL_VALUES], { minLength: 3, maxLength: 3 }),
  }),
  preferences: fc.record({
    goals: fc.subarray([...GOALS], { minLength: 1, maxLength: 3 }),
    isSocialProtectionDiscoverable: fc.boolean(),
    seeking: biasArbitrary([...GENDERS], fc.subarray([...GENDERS], { minLength: 1 })),
    minAge: biasArbitrary(18, fc.integer({ min: 29, max: 31 })),
    maxAge: biasArbitrary(80, fc.integer({ min: 39, max: 41 })),
    maxDistanceKm: fc.constantFrom(15, 50, 60, 100, 300),
    cityId: fc.constantFrom(...CITY_IDS),
  }),
  entitlement: fc.record({
    premiumExpiresAt: fc.constantFrom(-2, -1, 1).map(offsetModelTime),
    boostExpiresAt: biasArbitrary<Date | null>(null, fc.constantFrom(-1, 1).map(offsetModelTime)),
  }),
  filters: fc.record({
    goals: fc.oneof(fc.constant<never[]>([]), fc.subarray([...GOALS])),
    advanced: fc.record({
      values: fc.subarray([...PERSONAL_VALUES]),
      lifestyleRanges: lifestyleRangesArbitrary,
      isVerifiedOnly: fc.boolean(),
      minTrustScore: fc.constantFrom(0, 20, 50, 51),
    }),
  }),
};
export const STATE_PARTS = Object.keys(STATE_ARBITRARIES) as (keyof MemberState)[];

const memberStateArbitrary = fc.record(STATE_ARBITRARIES);
export type MemberState = ValueOf<typeof memberStateArbitrary>;

const memberIndexArbitrary = fc.nat(MODEL_MEMBER_COUNT - 1);

const relationArbitrary = fc
  .record({
    sourceIndex: memberIndexArbitrary,
    targetIndex: memberIndexArbitrary,
    kind: fc.constantFrom(...SWIPE_KINDS, 'block', 'hide'),
  })
  .filter(({ sourceIndex, targetIndex }) => sourceIndex !== targetIndex);
export type Relation = ValueOf<typeof relationArbitrary>;

/** Replaces one part of one member's state. */
const editArbitrary = fc.record({
  memberIndex: memberIndexArbitrary,
  part: fc.constantFrom(...STATE_PARTS),
  state: memberStateArbitrary,
});

export const scenarioArbitrary = fc.noBias(
  fc.record({
    states: fc.array(memberStateArbitrary, {
      minLength: MODEL_MEMBER_COUNT,
      maxLength: MODEL_MEMBER_COUNT,
    }),
    relations: fc.uniqueArray(relationArbitrary, {
      minLength: 600,
      maxLength: 900,
      selector: ({ sourceIndex, targetIndex }) => `${sourceIndex}:${targetIndex}`,
    }),
    edits: fc.array(editArbitrary, { minLength: 100, maxLength: 150 }),
  }),
);
