import {
  PERSONAL_VALUES,
  TOP_VALUE_COUNT,
  type Goal,
  type Lifestyle,
  type PersonalValue,
} from '@overlap/domain';
import type { SeededRandom } from './seeded-random.ts';

/** The structured answers that a profile's text must agree with. */
export interface Traits {
  age: number;
  lifestyle: Lifestyle;
  valueRanking: PersonalValue[];
  topValues: PersonalValue[];
  /** The first element is the primary goal. */
  goals: Goal[];
}

const GOAL_SETS: { goals: Goal[]; weight: number }[] = [
  { goals: ['partnership'], weight: 18 },
  { goals: ['partnership', 'marriage'], weight: 16 },
  { goals: ['partnership', 'companionship'], weight: 14 },
  { goals: ['marriage', 'partnership'], weight: 12 },
  { goals: ['marriage', 'partnership', 'companionship'], weight: 6 },
  { goals: ['marriage'], weight: 6 },
  { goals: ['companionship', 'partnership'], weight: 8 },
  { goals: ['companionship', 'friendship'], weight: 7 },
  { goals: ['friendship', 'partnership'], weight: 5 },
  { goals: ['friendship'], weight: 2 },
  { goals: ['casual', 'friendship'], weight: 4 },
  { goals: ['casual'], weight: 2 },
];

const VALUE_WEIGHTS: Record<PersonalValue, number> = {
  honesty: 10,
  kindness: 10,
  family: 7,
  growth: 7,
  adventure: 5,
  independence: 3,
  ambition: 3,
  faith: 2,
};

function pickLevel(random: SeededRandom, weightsByLevel: number[]): number {
  const [level] = random.pickItem([...weightsByLevel.entries()], ([, weight]) => weight);
  return level;
}

function getChildrenPreferenceWeights(age: number, goals: Goal[]): number[] {
  if (age >= 47) {
    return [6, 3, 1, 0, 0];
  }
  return goals.includes('marriage') ? [1, 1, 3, 5, 8] : [3, 3, 6, 3, 2];
}

export function generateTraits(random: SeededRandom, age: number): Traits {
  const goals = [...random.pickItem(GOAL_SETS, ({ weight }) => weight).goals];
  const valueRanking = random.sampleItems(
    PERSONAL_VALUES,
    PERSONAL_VALUES.length,
    (value) => VALUE_WEIGHTS[value],
  );
  const lifestyle = {
    drinking: pickLevel(random, [18, 25, 42, 12, 3]),
    smoking: pickLevel(random, [74, 12, 8, 4, 2]),
    activity: pickLevel(random, [6, 18, 36, 28, 12]),
    socialEnergy: pickLevel(random, [10, 27, 36, 20, 7]),
    childrenPreference: pickLevel(random, getChildrenPreferenceWeights(age, goals)),
  };
  return { age, lifestyle, valueRanking, topValues: valueRanking.slice(0, TOP_VALUE_COUNT), goals };
}
