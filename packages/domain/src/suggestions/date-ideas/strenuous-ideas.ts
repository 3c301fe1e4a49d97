import type { InterestDateIdea } from './date-idea.ts';

/** Every idea that takes physical effort belongs here. None involves alcohol. */
export const STRENUOUS_IDEAS: readonly InterestDateIdea[] = [
  {
    title: 'A morning hike with a view',
    place: 'A popular, well-marked trail',
    interestIds: ['hiking', 'mountains', 'trail_running', 'backpacking', 'camping'],
  },
  {
    title: 'Try some bouldering',
    place: 'A climbing gym',
    interestIds: ['climbing', 'parkour', 'calisthenics', 'caving', 'gymnastics', 'aerial_arts'],
  },
  {
    title: 'A run, then breakfast',
    place: 'A popular park loop',
    interestIds: ['running', 'marathons', 'athletics', 'triathlon'],
  },
  {
    title: 'A bike ride with a pastry stop',
    place: 'A busy cycle path',
    interestIds: ['cycling', 'mountain_biking', 'spin_classes'],
  },
  {
    title: 'A group paddling session',
    place: 'A water sports center',
    interestIds: ['kayaking', 'canoeing', 'paddleboarding', 'rowing', 'rafting'],
  },
  {
    title: 'A swim, then lunch',
    place: 'A public pool',
    interestIds: ['swimming', 'wild_swimming', 'water_polo'],
  },
  {
    title: 'A friendly racket match',
    place: 'The public courts',
    interestIds: ['tennis', 'badminton', 'padel', 'pickleball', 'squash', 'table_tennis'],
  },
  {
    title: 'A few laps of skating',
    place: 'A public rink',
    interestIds: [
      'ice_skating',
      'roller_skating',
      'ice_hockey',
      'skateboarding',
      'skiing',
      'snowboarding',
    ],
  },
  {
    title: 'Take a drop-in dance class',
    place: 'A dance studio',
    interestIds: [
      'dancing',
      'salsa',
      'bachata',
      'tango',
      'samba',
      'swing_dancing',
      'ballroom_dancing',
      'zumba',
    ],
  },
  { title: 'A yoga or Pilates class', place: 'A yoga studio', interestIds: ['yoga', 'pilates'] },
  {
    title: 'A workout class, then smoothies',
    place: 'A fitness studio',
    interestIds: ['gym', 'crossfit', 'weightlifting', 'boxing', 'kickboxing'],
  },
];
