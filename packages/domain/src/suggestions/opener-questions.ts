import type { InterestCategory } from '../interests/index.ts';
import type { PersonalValue } from '../profile/vocabulary.ts';

/** Each must suit every interest of its category that `INTEREST_QUESTIONS` lacks. */
export const CATEGORY_QUESTIONS: Record<InterestCategory, string> = {
  outdoors: 'Do you have a favorite spot?',
  food: "What's the best thing you've eaten lately?",
  drinks: "What's your usual order?",
  music: 'What have you had on repeat lately?',
  arts: 'What has inspired you lately?',
  performance: 'What got you hooked?',
  entertainment: 'What do you end up recommending to everyone?',
  learning: "What's the best thing you've come across lately?",
  games: 'Be honest, how competitive do you get?',
  sports: 'Do you take part, watch, or both?',
  wellbeing: 'How did you get started?',
  travel: 'If you could leave tomorrow, where would you go?',
  home: 'Where did that start for you?',
  community: 'What does it mean to you?',
};

export const INTEREST_QUESTIONS: Record<string, string> = {
  hiking: 'Which trail would you happily do again?',
  camping: "What's the one luxury you always pack?",
  cooking: 'What do you make when friends come over?',
  baking: "What's your proudest bake, or your best disaster?",
  restaurants: 'Which place do you keep going back to?',
  coffee: 'Who makes the best cup in town?',
  tea: "What's in your cup most days?",
  live_music: "What's the best show you've ever been to?",
  karaoke: "What's your go-to song?",
  vinyl: 'What was the first one you bought?',
  dancing: 'Which song always gets you on the floor?',
  theater: "What's the best thing you've seen on stage?",
  comedy: 'Who never fails to make you laugh?',
  museums: 'Which one could you spend a whole day in?',
  photography: 'What do you most like to photograph?',
  movies: 'Which one could you watch again and again?',
  reading: "What's the last book you couldn't put down?",
  writing: 'Are you working on anything right now?',
  languages: "Do you have a favorite word that won't translate?",
  history: 'Which era would you visit for a day?',
  board_games: 'Which one do you always bring to the table?',
  video_games: 'What are you playing at the moment?',
  trivia: "What's your specialist subject?",
  football: 'Who do you support?',
  running: 'Do you have a favorite route?',
  cycling: "What's the best ride you've been on?",
  travel: 'Which place surprised you the most?',
  cars: 'What would you drive if you could pick anything?',
  dogs: "Who's the best dog you know?",
  cats: 'Is there one in charge of your life?',
  gardening: 'What are you growing at the moment?',
  houseplants: 'Which one are you proudest of keeping alive?',
  thrifting: "What's your best find so far?",
  volunteering: 'Which cause is closest to your heart?',
  nightlife: 'What makes a great night out for you?',
};

export const VALUE_QUESTIONS: Record<PersonalValue, string> = {
  honesty: "What's the best honest advice you've been given?",
  family: 'Is there a tradition you love, inherited or invented?',
  growth: 'What have you been learning lately?',
  kindness: "What's a small kind thing that made your day?",
  adventure: "What's the best thing you've said yes to on a whim?",
  independence: 'What do you most enjoy doing on your own?',
  ambition: 'What are you excited to be working toward?',
  faith: 'What keeps you grounded in a busy week?',
};

export const FALLBACK_OPENERS = [
  "Hi! What's been the best part of your week so far?",
  'You get a whole day with no plans. How do you spend it?',
  "What's something small you're looking forward to?",
  'What could you talk about for an hour with no notes?',
  'Where do you take friends who are visiting for the first time?',
  "Hello! What's the last thing that really made you laugh?",
  "What's something you tried recently and would do again?",
];
