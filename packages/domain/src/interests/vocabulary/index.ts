import { ARTS_TERMS } from './arts.ts';
import { COMMUNITY_TERMS } from './community.ts';
import { DRINKS_TERMS } from './drinks.ts';
import { ENTERTAINMENT_TERMS } from './entertainment.ts';
import { FOOD_TERMS } from './food.ts';
import { GAMES_TERMS } from './games.ts';
import { HOME_TERMS } from './home.ts';
import { LEARNING_TERMS } from './learning.ts';
import { MUSIC_TERMS } from './music.ts';
import { OUTDOORS_TERMS } from './outdoors.ts';
import { PERFORMANCE_TERMS } from './performance.ts';
import { SPORTS_TERMS } from './sports.ts';
import { TRAVEL_TERMS } from './travel.ts';
import { WELLBEING_TERMS } from './wellbeing.ts';
import type { InterestCategory } from '../categories.ts';

/**
 * Maps each interest id to its comma-separated terms. The first term is the interest's name as
 * written inside a sentence. Regular plurals and hashtag spellings are derived, not listed.
 * Profiles store the ids, so renaming or removing one needs a migration.
 */
export const INTEREST_TERMS: Record<InterestCategory, Record<string, string>> = {
  outdoors: OUTDOORS_TERMS,
  food: FOOD_TERMS,
  drinks: DRINKS_TERMS,
  music: MUSIC_TERMS,
  arts: ARTS_TERMS,
  performance: PERFORMANCE_TERMS,
  entertainment: ENTERTAINMENT_TERMS,
  learning: LEARNING_TERMS,
  games: GAMES_TERMS,
  sports: SPORTS_TERMS,
  wellbeing: WELLBEING_TERMS,
  travel: TRAVEL_TERMS,
  home: HOME_TERMS,
  community: COMMUNITY_TERMS,
};
