export const GENDERS = ['woman', 'man', 'non_binary'] as const;
export type Gender = (typeof GENDERS)[number];

export const GOALS = [
  'companionship',
  'partnership',
  'marriage',
  'social_protection',
  'friendship',
  'casual',
] as const;
export type Goal = (typeof GOALS)[number];

export const PERSONAL_VALUES = [
  'honesty',
  'family',
  'growth',
  'kindness',
  'adventure',
  'independence',
  'ambition',
  'faith',
] as const;
export type PersonalValue = (typeof PERSONAL_VALUES)[number];
export const TOP_VALUE_COUNT = 3;

export const LIFESTYLE_DIMENSIONS = [
  'drinking',
  'smoking',
  'activity',
  'socialEnergy',
  'childrenPreference',
] as const;
export type LifestyleDimension = (typeof LIFESTYLE_DIMENSIONS)[number];
export const MAX_LIFESTYLE_LEVEL = 4;

/** Each level is an integer from 0 to `MAX_LIFESTYLE_LEVEL`. */
export type Lifestyle = Record<LifestyleDimension, number>;

export interface PromptAnswer {
  promptId: string;
  answer: string;
}
