import { listSharedItems } from '../arrays.ts';
import type { ProfilePair } from '../compatibility/index.ts';
import { ALCOHOL_IDEAS } from './date-ideas/alcohol-ideas.ts';
import { CULTURE_IDEAS } from './date-ideas/culture-ideas.ts';
import type { DateIdea, InterestDateIdea } from './date-ideas/date-idea.ts';
import { FOOD_IDEAS } from './date-ideas/food-ideas.ts';
import {
  FALLBACK_IDEAS,
  HIGH_ACTIVITY_IDEA,
  HIGH_SOCIAL_ENERGY_IDEA,
} from './date-ideas/general-ideas.ts';
import { LEISURE_IDEAS } from './date-ideas/leisure-ideas.ts';
import { STRENUOUS_IDEAS } from './date-ideas/strenuous-ideas.ts';
import { getMinLevel, MAX_LOW_LEVEL, MIN_HIGH_LEVEL } from './lifestyle-levels.ts';

const DATE_IDEA_COUNT = 4;

function listEligibleIdeas(pair: ProfilePair): InterestDateIdea[] {
  return [
    ...(getMinLevel(pair, 'activity') > MAX_LOW_LEVEL ? STRENUOUS_IDEAS : []),
    ...FOOD_IDEAS,
    ...CULTURE_IDEAS,
    ...LEISURE_IDEAS,
    ...(getMinLevel(pair, 'drinking') > 0 ? ALCOHOL_IDEAS : []),
  ];
}

function rankInterestIdeas(pair: ProfilePair): DateIdea[] {
  const sharedIds = listSharedItems(pair.viewer.interests, pair.other.interests);
  return listEligibleIdeas(pair)
    .map((idea) => ({ idea, sharedCount: listSharedItems(idea.interestIds, sharedIds).length }))
    .filter(({ sharedCount }) => sharedCount > 0)
    .sort((first, second) => second.sharedCount - first.sharedCount)
    .map(({ idea }) => idea);
}

function listLifestyleIdeas(pair: ProfilePair): DateIdea[] {
  return [
    ...(getMinLevel(pair, 'activity') >= MIN_HIGH_LEVEL ? [HIGH_ACTIVITY_IDEA] : []),
    ...(getMinLevel(pair, 'socialEnergy') >= MIN_HIGH_LEVEL ? [HIGH_SOCIAL_ENERGY_IDEA] : []),
  ];
}

/** Returns four ideas in distinct public places, best first, that suit both lifestyles. */
export function suggestDateIdeas(pair: ProfilePair): DateIdea[] {
  const ideas = [...rankInterestIdeas(pair), ...listLifestyleIdeas(pair), ...FALLBACK_IDEAS];
  return ideas
    .filter((idea, index) => ideas.findIndex(({ place }) => place === idea.place) === index)
    .slice(0, DATE_IDEA_COUNT)
    .map(({ title, place }) => ({ title, place }));
}
