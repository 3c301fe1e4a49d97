import type { InterestDateIdea } from './date-idea.ts';

/** No alcohol and nothing strenuous. */
export const LEISURE_IDEAS: readonly InterestDateIdea[] = [
  {
    title: 'A picnic by the water',
    place: 'A busy city park',
    interestIds: [
      'picnics',
      'nature',
      'hiking',
      'camping',
      'walking',
      'birdwatching',
      'kite_flying',
    ],
  },
  {
    title: 'Find the strangest plant',
    place: 'A botanical garden',
    interestIds: ['gardening', 'houseplants', 'flowers', 'nature', 'beekeeping', 'meditation'],
  },
  {
    title: 'Watch the boats go by',
    place: 'A busy waterfront',
    interestIds: ['beaches', 'sailing', 'surfing', 'sunsets', 'fishing', 'kayaking', 'cruises'],
  },
  {
    title: 'Pick a favorite fish',
    place: 'A public aquarium',
    interestIds: ['aquariums', 'scuba_diving', 'snorkeling', 'wildlife', 'reptiles'],
  },
  { title: 'Say hello to every dog', place: 'A popular dog park', interestIds: ['dogs'] },
  { title: 'Tea with some cats', place: 'A cat café', interestIds: ['cats'] },
  {
    title: 'Learn a new game together',
    place: 'A board game café',
    interestIds: [
      'board_games',
      'card_games',
      'role_playing_games',
      'puzzles',
      'word_games',
      'trivia',
      'chess',
      'mahjong',
      'backgammon',
      'dominoes',
    ],
  },
  {
    title: 'Chase a high score',
    place: 'An arcade',
    interestIds: ['video_games', 'retro_games', 'esports'],
  },
  {
    title: 'A round of mini golf',
    place: 'A mini golf course',
    interestIds: ['mini_golf', 'golf'],
  },
  {
    title: 'A relaxed game of bowling',
    place: 'A bowling center',
    interestIds: ['bowling', 'petanque'],
  },
  {
    title: 'Cheer on a local team',
    place: 'A local stadium',
    interestIds: [
      'football',
      'american_football',
      'basketball',
      'baseball',
      'cricket',
      'rugby',
      'ice_hockey',
      'volleyball',
      'handball',
      'netball',
      'kabaddi',
      'adaptive_sports',
    ],
  },
  {
    title: 'Find the best bargain',
    place: 'A flea market',
    interestIds: ['thrifting', 'antiques', 'collecting', 'fashion', 'interior_design', 'diy'],
  },
  {
    title: 'Choose your dream ride',
    place: 'A transport museum',
    interestIds: ['cars', 'motorcycles', 'aviation', 'model_building'],
  },
  {
    title: 'Volunteer for a morning',
    place: 'A community center',
    interestIds: ['volunteering', 'activism', 'sustainability', 'mentoring', 'animal_welfare'],
  },
];
