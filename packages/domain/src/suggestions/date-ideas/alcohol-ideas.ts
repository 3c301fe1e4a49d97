import type { InterestDateIdea } from './date-idea.ts';

/** Every idea that involves alcohol or a bar belongs here. None is strenuous. */
export const ALCOHOL_IDEAS: readonly InterestDateIdea[] = [
  {
    title: 'Taste three wines and pick a winner',
    place: 'A wine bar',
    interestIds: ['wine', 'cheese'],
  },
  {
    title: 'Share a flight of local beers',
    place: 'A brewery taproom',
    interestIds: ['craft_beer'],
  },
  {
    title: "Order a cocktail you've never tried",
    place: 'A cocktail bar',
    interestIds: ['cocktails', 'nightlife'],
  },
  { title: 'A small whisky tasting', place: 'A whisky bar', interestIds: ['whisky'] },
  { title: 'Team up for quiz night', place: 'A local pub', interestIds: ['trivia'] },
  {
    title: 'Catch an early set',
    place: 'A live music bar',
    interestIds: ['jazz', 'blues', 'soul_music'],
  },
  {
    title: 'A few rounds of pool or darts',
    place: 'A bar with games',
    interestIds: ['billiards', 'darts'],
  },
];
