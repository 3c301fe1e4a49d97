import type { Gender, Goal, LifestyleDimension, PersonalValue } from './vocabulary.ts';

export const GENDER_LABELS: Record<Gender, string> = {
  woman: 'Woman',
  man: 'Man',
  non_binary: 'Non-binary',
};

export const GOAL_LABELS: Record<Goal, string> = {
  companionship: 'Companionship',
  partnership: 'Partnership',
  marriage: 'Marriage',
  social_protection: 'Social protection',
  friendship: 'Friendship',
  casual: 'Something casual',
};

export const PERSONAL_VALUE_LABELS: Record<PersonalValue, string> = {
  honesty: 'Honesty',
  family: 'Family',
  growth: 'Growth',
  kindness: 'Kindness',
  adventure: 'Adventure',
  independence: 'Independence',
  ambition: 'Ambition',
  faith: 'Faith',
};

export const LIFESTYLE_DIMENSION_LABELS: Record<LifestyleDimension, string> = {
  drinking: 'Drinking',
  smoking: 'Smoking',
  activity: 'Activity',
  socialEnergy: 'Social energy',
  childrenPreference: 'Kids',
};

const LIFESTYLE_LEVEL_LABELS: Record<LifestyleDimension, readonly string[]> = {
  drinking: ['Never', 'Rarely', 'Socially', 'Often', 'Most days'],
  smoking: ['Never', 'Rarely', 'Socially', 'Often', 'Every day'],
  activity: ['Taking it easy', 'Now and then', 'Every week', 'Most days', 'Always moving'],
  socialEnergy: ['Homebody', 'Small circles', 'A bit of both', 'Out a lot', 'Life of the party'],
  childrenPreference: ["Don't want kids", 'Probably not', 'Open to it', 'Probably', 'Want kids'],
};

export function getLifestyleLevelLabel(dimension: LifestyleDimension, level: number): string {
  const label = LIFESTYLE_LEVEL_LABELS[dimension][level];
  if (label === undefined) {
    throw new RangeError(`level ${level} is out of range for dimension ${dimension}`);
  }
  return label;
}
