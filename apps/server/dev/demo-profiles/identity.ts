import { GENDERS, type Gender } from '@overlap/domain';
import { Temporal } from 'temporal-polyfill';
import type { SeededRandom } from './seeded-random.ts';

export interface Identity {
  gender: Gender;
  genderDescription: string;
  orientation: string;
  isOrientationVisible: boolean;
  seeking: Gender[];
}

interface Orientation {
  label: string;
  seeking: readonly Gender[];
  weight: number;
}

const GENDER_WEIGHTS: Record<Gender, number> = { woman: 45, man: 45, non_binary: 10 };

const GENDER_DESCRIPTIONS: Record<Gender, { probability: number; labels: string[] }> = {
  woman: { probability: 0.04, labels: ['Trans woman'] },
  man: { probability: 0.04, labels: ['Trans man'] },
  non_binary: { probability: 0.4, labels: ['Genderfluid', 'Agender', 'Genderqueer'] },
};

const ORIENTATIONS: Record<Gender, Orientation[]> = {
  woman: [
    { label: 'Straight', seeking: ['man'], weight: 52 },
    { label: 'Lesbian', seeking: ['woman'], weight: 8 },
    { label: 'Lesbian', seeking: ['woman', 'non_binary'], weight: 5 },
    { label: 'Bisexual', seeking: ['woman', 'man'], weight: 5 },
    { label: 'Bisexual', seeking: GENDERS, weight: 14 },
    { label: 'Pansexual', seeking: GENDERS, weight: 7 },
    { label: 'Queer', seeking: ['woman', 'non_binary'], weight: 6 },
    { label: 'Asexual', seeking: GENDERS, weight: 3 },
  ],
  man: [
    { label: 'Straight', seeking: ['woman'], weight: 54 },
    { label: 'Gay', seeking: ['man'], weight: 13 },
    { label: 'Gay', seeking: ['man', 'non_binary'], weight: 3 },
    { label: 'Bisexual', seeking: ['woman', 'man'], weight: 4 },
    { label: 'Bisexual', seeking: GENDERS, weight: 12 },
    { label: 'Pansexual', seeking: GENDERS, weight: 7 },
    { label: 'Queer', seeking: ['man', 'non_binary'], weight: 5 },
    { label: 'Asexual', seeking: GENDERS, weight: 2 },
  ],
  non_binary: [
    { label: 'Queer', seeking: GENDERS, weight: 30 },
    { label: 'Pansexual', seeking: GENDERS, weight: 25 },
    { label: 'Bisexual', seeking: GENDERS, weight: 15 },
    { label: 'Lesbian', seeking: ['woman', 'non_binary'], weight: 12 },
    { label: 'Gay', seeking: ['man', 'non_binary'], weight: 10 },
    { label: 'Asexual', seeking: GENDERS, weight: 8 },
  ],
};

const AGE_RANGES = [
  { min: 19, max: 23, weight: 8 },
  { min: 24, max: 33, weight: 46 },
  { min: 34, max: 40, weight: 25 },
  { min: 41, max: 52, weight: 13 },
  { min: 53, max: 65, weight: 8 },
];

export function generateGender(random: SeededRandom): Gender {
  return random.pickItem(GENDERS, (gender) => GENDER_WEIGHTS[gender]);
}

export function generateAge(random: SeededRandom): number {
  const { min, max } = random.pickItem(AGE_RANGES, ({ weight }) => weight);
  return random.generateInteger(min, max);
}

export function generateBirthdate(random: SeededRandom, age: number, currentDate: string): string {
  return Temporal.PlainDate.from(currentDate)
    .subtract({ years: age, days: random.generateInteger(0, 364) })
    .toString();
}

export function generateIdentity(random: SeededRandom, gender: Gender): Identity {
  const orientation = random.pickItem(ORIENTATIONS[gender], ({ weight }) => weight);
  const { probability, labels } = GENDER_DESCRIPTIONS[gender];
  return {
    gender,
    genderDescription: random.generateBoolean(probability) ? random.pickItem(labels) : '',
    orientation: orientation.label,
    isOrientationVisible: random.generateBoolean(0.5),
    seeking: [...orientation.seeking],
  };
}
