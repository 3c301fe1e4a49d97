import type { DateIdea } from './date-idea.ts';

export const HIGH_ACTIVITY_IDEA: DateIdea = {
  title: 'A brisk walk up to a view',
  place: 'A popular city viewpoint',
};

export const HIGH_SOCIAL_ENERGY_IDEA: DateIdea = {
  title: "See what's on this weekend",
  place: 'The main square',
};

/** These suit any pair: no alcohol and nothing strenuous. */
export const FALLBACK_IDEAS: readonly DateIdea[] = [
  { title: 'Something warm and a good chat', place: 'A neighborhood café' },
  { title: 'Browse the stalls and share a snack', place: 'A weekend market' },
  { title: 'Pick a favorite piece each', place: 'A museum or gallery' },
  { title: 'People-watching from a bench', place: 'A busy city park' },
  { title: 'Lunch somewhere new to you both', place: 'A casual restaurant' },
];
