export const INTEREST_CATEGORIES = [
  'outdoors',
  'food',
  'drinks',
  'music',
  'arts',
  'performance',
  'entertainment',
  'learning',
  'games',
  'sports',
  'wellbeing',
  'travel',
  'home',
  'community',
] as const;
export type InterestCategory = (typeof INTEREST_CATEGORIES)[number];

export const INTEREST_CATEGORY_LABELS: Record<InterestCategory, string> = {
  outdoors: 'Outdoors',
  food: 'Food',
  drinks: 'Drinks',
  music: 'Music',
  arts: 'Arts and crafts',
  performance: 'Dance and stage',
  entertainment: 'Film and TV',
  learning: 'Books and ideas',
  games: 'Games',
  sports: 'Sports',
  wellbeing: 'Fitness and wellbeing',
  travel: 'Travel',
  home: 'Home and animals',
  community: 'Community',
};
