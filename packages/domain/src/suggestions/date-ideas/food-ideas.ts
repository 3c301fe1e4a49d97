import type { InterestDateIdea } from './date-idea.ts';

/** No alcohol and nothing strenuous. */
export const FOOD_IDEAS: readonly InterestDateIdea[] = [
  { title: 'Find the best coffee in town', place: 'A neighborhood café', interestIds: ['coffee'] },
  {
    title: 'Share a pot of something new',
    place: 'A tea house',
    interestIds: ['tea', 'yerba_mate'],
  },
  {
    title: 'Try the brightest thing on the menu',
    place: 'A juice or bubble tea shop',
    interestIds: ['bubble_tea', 'smoothies', 'mocktails', 'nutrition'],
  },
  {
    title: 'Take a cooking class',
    place: 'A cooking school',
    interestIds: ['cooking', 'dinner_parties', 'fermenting'],
  },
  {
    title: 'Split two pastries and rank them',
    place: 'A local bakery',
    interestIds: ['baking', 'bread_making', 'desserts', 'chocolate'],
  },
  {
    title: "Pick each other's flavor",
    place: 'An ice cream shop',
    interestIds: ['ice_cream', 'desserts'],
  },
  {
    title: 'Taste your way around the stalls',
    place: 'A weekend market',
    interestIds: ['street_food', 'farmers_markets', 'cheese', 'foraging', 'spicy_food', 'barbecue'],
  },
  { title: 'A long, slow brunch', place: 'A brunch café', interestIds: ['brunch'] },
  {
    title: 'Try a plant-based menu',
    place: 'A vegetarian restaurant',
    interestIds: ['vegan_food', 'vegetarian_food'],
  },
  {
    title: 'Pizza or pasta, to share',
    place: 'An Italian restaurant',
    interestIds: ['pizza', 'italian_food'],
  },
  {
    title: 'Two seats at the counter',
    place: 'A Japanese restaurant',
    interestIds: ['sushi', 'japanese_food'],
  },
  {
    title: 'Noodles and too many dumplings',
    place: 'A noodle shop',
    interestIds: ['noodles', 'dumplings', 'chinese_food'],
  },
  {
    title: 'Share the food you both love',
    place: 'A casual restaurant',
    interestIds: [
      'restaurants',
      'seafood',
      'mexican_food',
      'indian_food',
      'korean_food',
      'thai_food',
      'vietnamese_food',
      'filipino_food',
      'middle_eastern_food',
      'mediterranean_food',
      'west_african_food',
      'ethiopian_food',
      'caribbean_food',
      'south_american_food',
    ],
  },
];
